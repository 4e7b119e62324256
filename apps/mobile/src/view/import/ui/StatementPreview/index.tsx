import type { CardReading, ReadingField } from '@kesedar/core/document';
import {
  cutDateProposal,
  IMPORT_KINDS,
  interimStatement,
  statementFiguresForm,
  statementFiguresValues,
} from '@kesedar/core/import';
import { toKurus, type Kurus } from '@kesedar/core/money';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { useCardLedgers } from '~/entity/card';
import { DateField, NumberField, useProposals, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { useToday } from '~/shared/lib';
import { TextLink } from '~/shared/ui';
import { BalanceSideField } from '~/widget/card-fields';
import type { PreviewProps } from '../../model/props';
import { useDocumentCard } from '../../model/useDocumentCard';
import { CardPreview } from '../CardPreview';

const PAIR = 'flex-row flex-wrap gap-3';
const HALF = 'min-w-40 flex-1';
const FURTHER_FIELDS: ReadingField[] = ['cutDate', 'limit', 'nextCutDate', 'nextDueDate'];

export function StatementPreview({ draft, tile }: PreviewProps<CardReading>) {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const today = useToday();
  const card = useDocumentCard(draft);
  const { reading } = draft;
  const { fields, warnings } = reading;
  const values = statementFiguresValues(fields);
  const schema = statementFiguresForm(today, fields, card);
  const form = useSchemaForm(schema, values);
  const proposals = cutDateProposal(reading, card, today);
  const { values: typed, proposed, isProposed } = useProposals(form, proposals, { editing: false });
  const { errors } = useFormState({ control: form.control });
  const [opened, setOpened] = useState(values.side === 'credit' || !fields.cutDate);
  const showsAll =
    opened ||
    FURTHER_FIELDS.some((name) => name in errors || warnings.some(({ field }) => field === name));
  if (showsAll && !opened) setOpened(true);

  const ledger = useCardLedgers().find((each) => each.card.id === card?.id);
  const period = typed.cutDate && ledger?.calendar.periodOfCut(typed.cutDate);
  const replaced = ledger?.pastStatements.find((past) => past.period === period);
  /** What the records hold for the same cut, where the document changes it. */
  const was = <Value,>(old: Value | undefined, read: Value, show: (value: Value) => string) =>
    old && old !== read ? t('was', { value: show(old) }) : undefined;
  const amountWas = (old: Kurus | undefined, lira = 0) => was(old, toKurus(lira), format.kurus);
  return (
    <CardPreview
      {...{ draft, tile, card, form, schema }}
      plan={(book, review, context) => {
        const figures = review.figures ?? interimStatement(reading, review.card, today);
        return IMPORT_KINDS.cardStatement.plan(book, { ...review, figures }, context);
      }}>
      <NumberField
        name="debt"
        label={t('fields.periodDebt')}
        unit="TRY"
        hint={amountWas(replaced?.amount, fields.periodDebt)}
      />
      <View className={PAIR}>
        <NumberField
          name="minPayment"
          label={t('fields.minPayment')}
          hint={amountWas(replaced?.minimum, fields.minPayment)}
          className={HALF}
        />
        <DateField
          name="dueDate"
          label={t('fields.dueDate')}
          hint={was(replaced?.dueDate, values.dueDate, format.day)}
          className={HALF}
        />
      </View>
      {showsAll ? (
        <>
          <View className={PAIR}>
            <DateField
              {...proposed('cutDate')}
              label={t('fields.cutDate')}
              hint={isProposed('cutDate') ? t('cutFromCard') : undefined}
              max={today}
              className={HALF}
            />
            <NumberField
              name="limit"
              label={t('fields.limit')}
              hint={amountWas(ledger?.card.limit, fields.limit)}
              className={HALF}
            />
            <DateField name="nextCutDate" label={t('fields.nextCutDate')} className={HALF} />
            <DateField name="nextDueDate" label={t('fields.nextDueDate')} className={HALF} />
          </View>
          <BalanceSideField />
        </>
      ) : (
        <TextLink
          chevron
          label={t('moreFields')}
          onPress={() => setOpened(true)}
          className="-my-2"
        />
      )}
    </CardPreview>
  );
}
