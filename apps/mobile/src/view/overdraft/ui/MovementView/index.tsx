import { kurusText } from '@kesedar/core/form';
import {
  INTEREST_KINDS,
  isInterest,
  isInterestKind,
  MOVEMENT_KINDS,
  movementForm,
  movementsOf,
  planEntry,
  planMovementRemoval,
  removalFault,
  usageAfter,
  type Movement,
  type MovementEntry,
  type MovementKind,
  type OverdraftUsage,
} from '@kesedar/core/overdraft';
import { daySchema } from '@kesedar/core/schema';
import { sumBy } from 'es-toolkit';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useOverdraft } from '~/entity/debt';
import { commit } from '~/shared/db';
import {
  ChoiceField,
  DateField,
  DeleteButton,
  FormScreen,
  NumberField,
  useEdited,
  useSchemaForm,
} from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { newId, useToday } from '~/shared/lib';
import { Fact, MissingScreen, Panel } from '~/shared/ui';
import { AmountOffers } from '~/widget/amount-offers';

function Outcome({ entry, usage }: { entry: MovementEntry; usage: OverdraftUsage }) {
  const { t } = useTranslation('overdrafts');
  const format = useFormat();
  const after = usageAfter(entry, usage, useToday());
  const onInterest = sumBy(movementsOf(entry, usage).filter(isInterest), ({ amount }) => amount);
  return (
    <Panel title={t('after')}>
      {entry.kind === 'payment' && onInterest > 0 && (
        <Fact label={t('movements.interestPaid.label')} value={format.kurus(onInterest)} />
      )}
      <Fact label={t('used')} value={format.kurus(after.used)} />
      <Fact label={t('dailyInterest')} value={format.kurus(after.estimate.daily)} />
    </Panel>
  );
}

interface MovementFormProps {
  usage: OverdraftUsage;
  kind: MovementKind;
  edited?: Movement;
}

function MovementForm({ usage, kind, edited }: MovementFormProps) {
  const { t } = useTranslation(['overdrafts', 'common']);
  const today = useToday();
  const statementDate = daySchema.safeParse(useLocalSearchParams().statement).data;
  const { used, payoff } = usage;
  const [id] = useState(() => edited?.id ?? newId());
  const schema = movementForm(usage, today, id);
  const form = useSchemaForm(schema, {
    kind,
    amount: kurusText(edited?.amount),
    date: edited?.date ?? today,
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const subject = isInterestKind(kind) ? 'interest' : kind;
  const fault = edited && removalFault(edited, usage);

  return (
    <FormScreen
      title={t(`movements.${subject}.${edited ? 'edit' : 'add'}`)}
      action={
        edited && (
          <DeleteButton
            removal={[planMovementRemoval(edited)]}
            done={t(`movements.${subject}.removed`)}
            fault={fault && { field: 'amount', message: fault }}
          />
        )
      }
      form={form}
      onSave={(line) => commit(planEntry({ ...line, id, statementDate }, usage))}>
      {subject === 'interest' && (
        <ChoiceField
          name="kind"
          control="pill"
          label={t('interestWas.label')}
          options={INTEREST_KINDS.map((value) => ({ value, label: t(`interestWas.${value}`) }))}
        />
      )}
      <NumberField large autoFocus={!edited} name="amount" label={t('common:amount')} unit="TRY" />
      {kind === 'payment' && !edited && (
        <AmountOffers
          sums={[
            { label: t('payAll'), amount: used },
            { label: t('payWithInterest'), amount: payoff > used ? payoff : 0 },
          ]}
        />
      )}
      <DateField name="date" label={t('common:date')} max={today} />
      {typed && <Outcome entry={{ ...typed, id, statementDate }} usage={usage} />}
    </FormScreen>
  );
}

export function MovementView() {
  const { id, kind, movementId } = useLocalSearchParams<{
    id: string;
    kind?: string;
    movementId?: string;
  }>();
  const usage = useOverdraft(id);
  const edited = useEdited(usage?.movements.find((movement) => movement.id === movementId));
  if (!usage || (movementId && !edited)) return <MissingScreen />;
  const asked = MOVEMENT_KINDS.find((known) => known === kind);
  return <MovementForm usage={usage} edited={edited} kind={edited?.kind ?? asked ?? 'payment'} />;
}
