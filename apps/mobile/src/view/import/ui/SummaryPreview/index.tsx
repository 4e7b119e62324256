import { summaryFiguresForm, summaryFiguresValues } from '@kesedar/core/import';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceField, DateField, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { CardPreview, type CardPreviewProps } from '../CardPreview';

export function SummaryPreview({ draft, card }: CardPreviewProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const schema = summaryFiguresForm(today);
  const form = useSchemaForm(schema, summaryFiguresValues(draft.reading.fields, today));
  const kind = useWatch({ control: form.control, name: 'kind' });
  const before = card?.bankDebtKind === kind ? card.bankCurrentDebt : undefined;
  return (
    <CardPreview draft={draft} card={card} form={form} schema={schema}>
      <NumberField
        name="amount"
        label={t(`fields.${kind}`)}
        unit="TRY"
        hint={before === undefined ? undefined : t('was', { value: format.kurus(before) })}
      />
      <ChoiceField
        name="kind"
        label={t('figureKind')}
        options={schema.shape.kind.options.map((value) => ({ value, label: t(`fields.${value}`) }))}
      />
      <DateField name="asOf" label={t('fields.asOf')} max={today} />
    </CardPreview>
  );
}
