import type { CardReading } from '@kesedar/core/document';
import {
  IMPORT_KINDS,
  lastRowDay,
  summaryFiguresForm,
  summaryFiguresValues,
} from '@kesedar/core/import';
import { uniq } from 'es-toolkit';
import { useWatch } from 'react-hook-form';
import { ChoiceField, DateField, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { Chips } from '~/shared/ui';
import type { PreviewProps } from '../../model/props';
import { useDocumentCard } from '../../model/useDocumentCard';
import { CardPreview } from '../CardPreview';

export function SummaryPreview({ draft, tile }: PreviewProps<CardReading>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const card = useDocumentCard(draft);
  const { reading } = draft;
  const schema = summaryFiguresForm(today);
  const form = useSchemaForm(schema, summaryFiguresValues(reading.fields));
  const [kind, asOf] = useWatch({ control: form.control, name: ['kind', 'asOf'] });
  const lastDay = lastRowDay(reading, today);
  const before = card?.bankDebtKind === kind ? card.bankCurrentDebt : undefined;
  return (
    <CardPreview
      {...{ draft, tile, card, form, schema }}
      plan={(book, { figures = { kind, asOf: lastDay }, ...review }, context) =>
        IMPORT_KINDS.midPeriod.plan(book, { ...review, figures }, context)
      }>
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
      <DateField
        name="asOf"
        label={t('fields.asOf')}
        max={today}
        hint={reading.fields.asOf ? undefined : t('undated')}
      />
      {!reading.fields.asOf && (
        <Chips
          label={t('undated')}
          options={uniq([today, lastDay]).map((value) => ({
            value,
            label:
              value === today
                ? t('asOfToday')
                : t('asOfLastRow', { day: format.nearDay(value, today) }),
          }))}
          value={asOf}
          onChange={(day) => form.setValue('asOf', day, { shouldValidate: true })}
        />
      )}
    </CardPreview>
  );
}
