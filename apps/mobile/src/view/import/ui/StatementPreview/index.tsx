import { statementFiguresForm, statementFiguresValues, type ReadingField } from '@kesedar/core';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCardStandings } from '~/entity/card';
import { ChoiceField, DateField, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useToday } from '~/shared/lib';
import { TextLink } from '~/shared/ui';
import { CardPreview, type CardPreviewProps } from '../CardPreview';

const PAIR = 'flex-row flex-wrap gap-3';
const HALF = 'min-w-40 flex-1';
const FURTHER_FIELDS: ReadingField[] = ['cutDate', 'limit', 'nextCutDate', 'nextDueDate'];

export function StatementPreview({ draft, card }: CardPreviewProps) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const { fields, warnings } = draft.reading;
  const values = statementFiguresValues(fields, card);
  const schema = statementFiguresForm(today, fields, card);
  const form = useSchemaForm(schema, values);
  const { errors } = useFormState({ control: form.control });
  const [opened, setOpened] = useState(values.side === 'credit');
  const showsAll =
    opened ||
    FURTHER_FIELDS.some((name) => name in errors || warnings.some(({ field }) => field === name));
  if (showsAll && !opened) setOpened(true);

  const before = useCardStandings().find((standing) => standing.card.id === card?.id);
  const was = (valueOf: (standing: NonNullable<typeof before>) => string) =>
    before && t('was', { value: valueOf(before) });
  return (
    <CardPreview draft={draft} card={card} form={form} schema={schema}>
      <NumberField
        name="debt"
        label={t('fields.periodDebt')}
        unit="TRY"
        hint={was(({ closedStatement }) => format.kurus(closedStatement.amount))}
      />
      <View className={PAIR}>
        <NumberField
          name="minPayment"
          label={t('fields.minPayment')}
          hint={was(({ closedStatement }) => format.kurus(closedStatement.minimum))}
          className={HALF}
        />
        <DateField
          name="dueDate"
          label={t('fields.dueDate')}
          hint={was(({ closedStatement }) => format.day(closedStatement.dueDate))}
          className={HALF}
        />
      </View>
      {showsAll ? (
        <>
          <View className={PAIR}>
            <DateField name="cutDate" label={t('fields.cutDate')} max={today} className={HALF} />
            <NumberField
              name="limit"
              label={t('fields.limit')}
              hint={was((standing) => format.kurus(standing.card.limit))}
              className={HALF}
            />
            <DateField name="nextCutDate" label={t('fields.nextCutDate')} className={HALF} />
            <DateField name="nextDueDate" label={t('fields.nextDueDate')} className={HALF} />
          </View>
          <ChoiceField
            name="side"
            label={t('balance')}
            options={(['debt', 'credit'] as const).map((value) => ({
              value,
              label: t(`balances.${value}`),
            }))}
          />
        </>
      ) : (
        <TextLink
          chevron
          label={t('moreFields')}
          onPress={() => setOpened(true)}
          className="-my-3"
        />
      )}
    </CardPreview>
  );
}
