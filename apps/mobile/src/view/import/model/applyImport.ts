import type { Book } from '@kesedar/core/book';
import { effectiveWrites, planBatch, planUndo, type ImportPlan } from '@kesedar/core/import';
import { commit, transactLong } from '~/shared/db';
import { i18n } from '~/shared/i18n';
import { currentTime } from '~/shared/lib';
import { feelSaved, showFailure, showToast } from '~/shared/ui';
import type { Draft } from './draft';

export const undoImport = (batchId: string, withLater?: number) =>
  commit((book) => planUndo(book, batchId, withLater)).then(
    () => showToast(i18n.t('imports:undone')),
    showFailure
  );

/** Applies the plan and records its batch in one transaction, then offers Undo. */
export async function applyImport(
  { batchId: id, reading: { docType } }: Draft,
  planOn: (book: Book) => ImportPlan
) {
  const applied = await transactLong('import', async (device) => {
    const plan = planOn(device.book);
    const changes = await device.write(effectiveWrites(device.book, plan.writes));
    if (changes.length === 0) return false;
    await device.write([planBatch(device.book, { ...plan, id, docType }, changes, currentTime())]);
    return true;
  });
  if (!applied) return showToast(i18n.t('imports:nothingNew'));
  feelSaved();
  showToast(i18n.t('imports:applied'), {
    action: { label: i18n.t('undo'), onPress: () => undoImport(id) },
  });
}
