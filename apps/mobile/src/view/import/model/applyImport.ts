import type { Book } from '@kesedar/core/book';
import { effectiveWrites, planUndo, type ImportPlan } from '@kesedar/core/import';
import { nextUpdatedAt, put } from '@kesedar/core/record';
import { commit, transactLong } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { showFailure, showToast } from '~/shared/ui';
import type { Draft } from './draft';

export const undoImport = (batchId: string) =>
  commit((book) => planUndo(book, batchId)).then(
    () => showToast(i18n.t('imports:undone')),
    showFailure
  );

/** Applies the plan and records its batch in one transaction, then offers Undo. */
export async function applyImport(
  { batchId, reading: { docType } }: Draft,
  planOn: (book: Book) => ImportPlan
) {
  const applied = await transactLong('import', async (device) => {
    const { subject, targets, writes } = planOn(device.book);
    const changes = await device.write(effectiveWrites(device.book, writes));
    if (changes.length === 0) return false;
    // Batches are undone newest first, so their order must hold on a slow clock too.
    const latest = device.book.ImportBatch.map((batch) => batch.createdAt)
      .sort()
      .pop();
    const createdAt = nextUpdatedAt(Date.now(), latest);
    await device.write([
      put('ImportBatch', {
        id: batchId,
        docType,
        createdAt,
        status: 'applied',
        subject,
        targets,
        changes,
      }),
    ]);
    return true;
  });
  if (!applied) return showToast(i18n.t('imports:nothingNew'));
  showToast(i18n.t('imports:applied'), {
    action: { label: i18n.t('undo'), onPress: () => undoImport(batchId) },
  });
}
