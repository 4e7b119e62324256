import { kurusText } from '@kesedar/core/form';
import {
  movementForm,
  overdraftUsage,
  overpays,
  planMovement,
  planMovementRemoval,
  type Movement,
  type OverdraftUsage,
} from '@kesedar/core/overdraft';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountOffers, useOverdraft } from '~/entity/debt';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField, useSchemaForm } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { goBack, newId, useToday } from '~/shared/lib';
import { commitWithUndo, Fact, IconButton, MissingScreen, Panel } from '~/shared/ui';

interface MovementFormProps {
  usage: OverdraftUsage;
  kind: Movement['kind'];
  edited?: Movement;
}

function MovementForm({ usage, kind, edited }: MovementFormProps) {
  const { t } = useTranslation(['overdrafts', 'common']);
  const format = useFormat();
  const today = useToday();
  const { overdraft, movements, used } = usage;
  const [id] = useState(() => edited?.id ?? newId());
  const schema = movementForm(usage, today, id);
  const form = useSchemaForm(schema, {
    kind,
    amount: edited ? kurusText(edited.amount) : '',
    date: edited?.date ?? today,
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const others = movements.filter((movement) => movement.id !== id);
  const after = typed && overdraftUsage(overdraft, [...others, { ...typed, id }], today);

  async function removeMovement(movement: Movement) {
    if (overpays(movements, others))
      return form.setError('amount', { message: 'overdrafts:errors.alreadyRepaid' });
    form.reset();
    if (await commitWithUndo([planMovementRemoval(movement)], t(`movements.${kind}.removed`)))
      goBack();
  }

  return (
    <FormScreen
      title={t(`movements.${kind}.${edited ? 'edit' : 'add'}`)}
      action={
        edited && (
          <IconButton
            icon="trash-outline"
            tone="loss"
            label={t('common:delete')}
            onPress={() => removeMovement(edited)}
          />
        )
      }
      form={form}
      onSave={(line) => commit([planMovement(overdraft.id, { ...line, id })])}>
      <NumberField large autoFocus={!edited} name="amount" label={t('common:amount')} unit="TRY" />
      {kind === 'payment' && !edited && (
        <AmountOffers sums={[{ label: t('payAll'), amount: used }]} />
      )}
      <DateField name="date" label={t('common:date')} max={today} />
      {after && (
        <Panel title={t('after')}>
          <Fact label={t('used')} value={format.kurus(after.used)} />
          <Fact label={t('dailyInterest')} value={format.kurus(after.estimate.daily)} />
        </Panel>
      )}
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
  // Held on to, so that the form does not change while it slides away after a delete.
  const [edited] = useState(usage?.movements.find((movement) => movement.id === movementId));
  if (!usage || (movementId && !edited)) return <MissingScreen />;
  return (
    <MovementForm
      usage={usage}
      edited={edited}
      kind={edited?.kind ?? (kind === 'draw' ? kind : 'payment')}
    />
  );
}
