import type { TradeRow } from '@kesedar/core/document';
import { tradeAmountOf, tradeRowForm, tradeRowValues } from '@kesedar/core/import';
import { CURRENCIES } from '@kesedar/core/money';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  DateField,
  FormScreen,
  NumberField,
  TextField,
  useSchemaForm,
} from '~/shared/form';
import { useToday } from '~/shared/lib';

interface TradeRowFormProps {
  title: string;
  row: Partial<TradeRow>;
  onSave: (row: TradeRow) => Promise<void>;
}

export function TradeRowForm({ row, ...screen }: TradeRowFormProps) {
  const { t } = useTranslation(['imports', 'common']);
  const today = useToday();
  const schema = tradeRowForm(today);
  const form = useSchemaForm(schema, tradeRowValues(row));
  const followWithAmount = () =>
    form.setValue('amount', tradeAmountOf(form.getValues()), {
      shouldValidate: form.formState.isSubmitted,
    });
  return (
    <FormScreen {...screen} form={form} saveLabel={t('common:done')}>
      <ChoiceField
        control="pill"
        name="side"
        label={t('row.kind')}
        options={schema.shape.side.options.map((value) => ({ value, label: t(`sides.${value}`) }))}
      />
      <TextField
        name="symbol"
        label={t('row.symbol')}
        hint={t('row.symbolHint')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField name="quantity" label={t('row.quantity')} onEdit={followWithAmount} />
      <NumberField name="unitPrice" label={t('row.unitPrice')} onEdit={followWithAmount} />
      <NumberField name="amount" label={t('row.beforeFee')} />
      <NumberField name="fee" label={t('row.fee')} />
      <DateField name="date" label={t('common:date')} max={today} />
      <ChoiceField
        name="currency"
        label={t('row.currency')}
        options={CURRENCIES.map((value) => ({ value, label: value }))}
      />
    </FormScreen>
  );
}
