import type { DocumentRow } from '@kesedar/core/import';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from '~/shared/i18n';
import { MissingScreen } from '~/shared/ui';
import { addLine, correctLine, useDraft } from '../../model/draft';
import { DOCUMENT_DISPLAYS } from '../../model/kinds';
import { RowNotice } from '../RowNotice';

/** Corrects the row at `index`, or adds one. */
export function RowView() {
  const { t } = useTranslation('imports');
  const index = Number(useLocalSearchParams<{ index?: string }>().index);
  const draft = useDraft();
  if (!draft) return <MissingScreen />;
  const { RowForm } = DOCUMENT_DISPLAYS[draft.reading.docType];
  if (!RowForm) return <MissingScreen />;

  const edited = draft.lines[index]?.row;
  return (
    <RowForm
      title={t(edited ? 'row.edit' : 'row.add')}
      row={edited ?? draft.newRow ?? {}}
      notice={edited && draft.opened && <RowNotice line={draft.opened} />}
      onSave={async (row: DocumentRow) => (edited ? correctLine(index, row) : addLine(row))}
    />
  );
}
