import { COLUMN_ROLES, docTypeOfColumns, type ColumnRole } from '@kesedar/core/document';
import { useMutation } from '@tanstack/react-query';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from '~/shared/i18n';
import { goBack } from '~/shared/lib';
import {
  Badge,
  Button,
  dotted,
  Header,
  MissingScreen,
  Notice,
  Row,
  Screen,
  showMenu,
  Text,
} from '~/shared/ui';
import { useReview } from '../../model/draft';
import { readWithColumns } from '../../model/readAgain';

const SAMPLES_SHOWN = 3;

/** The user says which column of a sheet is which. */
export function ColumnsView() {
  const { t } = useTranslation('imports');
  const { sheet, draft } = useReview();
  const [columns, setColumns] = useState(sheet?.columns ?? []);
  const [liesOverPreview] = useState(draft !== undefined);
  const { mutate, isPending } = useMutation({ mutationFn: readWithColumns, gcTime: 0 });
  if (!sheet) return <MissingScreen />;

  const docType = docTypeOfColumns(columns);
  const assign = (column: number, role: ColumnRole | null) =>
    setColumns(columns.map((old, at) => (at === column ? role : old === role ? null : old)));
  const read = () =>
    mutate(
      { id: sheet.id, columns },
      { onSuccess: (wasRead) => wasRead && liesOverPreview && goBack() }
    );

  return (
    <Screen
      header={<Header title={t('columns.title')} />}
      footer={
        <Button
          label={t('upload.read')}
          disabled={!docType}
          busy={isPending}
          onPress={read}
          className="flex-1"
        />
      }>
      <Text tone="muted" className="mb-2">
        {t('columns.why')}
      </Text>
      {columns.map((role, column) => {
        const heading = sheet.headings[column] || t('columns.unnamed', { no: column + 1 });
        const samples = compact(sheet.samples.map((cells) => cells[column]));
        const choices = [...COLUMN_ROLES, null].map((choice) => ({
          label: t(`columns.roles.${choice ?? 'none'}`),
          selected: choice === role,
          onPress: () => assign(column, choice),
        }));
        return (
          <Row
            key={column}
            title={heading}
            subtitle={dotted(...samples.slice(0, SAMPLES_SHOWN))}
            trailing={
              <Badge label={t(`columns.roles.${role ?? 'none'}`)} tone={role ? 'gain' : 'muted'} />
            }
            chevron
            onPress={() => showMenu(heading, choices)}
          />
        );
      })}
      <Notice
        className="my-3"
        icon={docType ? 'checkmark-done' : 'information-circle-outline'}
        tone={docType ? 'gain' : 'info'}
        title={docType ? t('columns.readAs', { kind: t(`types.${docType}`) }) : t('columns.needed')}
      />
    </Screen>
  );
}
