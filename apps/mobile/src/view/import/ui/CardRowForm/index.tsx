import { cardRowForm, cardRowValues, type ListedCardRow } from '@kesedar/core/import';
import { View } from 'react-native';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '~/shared/form';
import { useTranslation } from '~/shared/i18n';
import type { RowFormProps } from '../../model/props';

export function CardRowForm({ row, notice, ...screen }: RowFormProps<ListedCardRow>) {
  const { t } = useTranslation(['imports', 'common']);
  const form = useSchemaForm(cardRowForm, cardRowValues(row));
  return (
    <FormScreen {...screen} form={form} saveLabel={t('common:done')}>
      {notice}
      <NumberField
        large
        name="amount"
        label={t('common:amount')}
        unit={row.currency ?? 'TRY'}
        hint={t('row.billedHint')}
      />
      <TextField name="description" label={t('row.description')} />
      <DateField name="date" label={t('common:date')} />
      <ChoiceField
        name="kind"
        label={t('row.kind')}
        options={cardRowForm.shape.kind.options.map((value) => ({
          value,
          label: t(`kinds.${value}`),
        }))}
      />
      <View className="flex-row flex-wrap gap-3">
        <NumberField whole name="part" label={t('row.part')} className="flex-1" />
        <NumberField whole name="parts" label={t('row.parts')} className="flex-1" />
      </View>
    </FormScreen>
  );
}
