import {
  kindsBeside,
  planDraft,
  type Transaction,
  type TransactionDraft,
  type TransactionFormValues,
} from '@kesedar/core/portfolio';
import { remove } from '@kesedar/core/record';
import { router } from 'expo-router';
import { holdingDisplayOf, TRANSACTION_DISPLAYS, useHoldingText } from '~/entity/holding';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField } from '~/shared/form';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { currentTime, goBack, newId, useToday } from '~/shared/lib';
import { commitWithUndo, IconButton, Notice, PillSwitch } from '~/shared/ui';
import { useFolds } from '../../model/useFolds';
import { useTransactionForm } from '../../model/useTransactionForm';
import { AmountFields } from '../AmountFields';
import { HoldingHeading, TypeField } from '../HoldingFields';
import { MoreFields } from '../MoreFields';
import { Outcome } from '../Outcome';
import { PlaceField } from '../PlaceField';

interface TransactionFormProps {
  initial: TransactionFormValues;
  editing?: Transaction;
  /** Also asks for what makes the holding: its type, its place and any price it lacks. */
  newHolding?: boolean;
  onSaved?: () => void;
}

export function TransactionForm({
  initial,
  editing,
  newHolding = false,
  onSaved,
}: TransactionFormProps) {
  const { t } = useTranslation(['portfolio', 'common']);
  const format = useFormat();
  const text = useHoldingText();
  const today = useToday();
  const state = useTransactionForm(initial, editing);
  const folds = useFolds(state, newHolding);
  const { form, values, context, outcome, bidNow, unpriced, typedRates } = state;
  const kinds = kindsBeside(values);
  const display = TRANSACTION_DISPLAYS[values.kind];
  const asksPrice = newHolding && unpriced;

  function title() {
    if (editing) return t('form.editTitle');
    if (newHolding) return t('addHolding');
    if (kinds.length > 1) return t('form.addTitle');
    return display.action ? t(display.action) : text.kind(values.kind, values);
  }

  async function save(draft: TransactionDraft) {
    if (!(await state.confirmPrice())) return false;
    const entered = {
      ...draft,
      terms: { ...draft.terms, ...(typedRates.length > 0 && { typedRates }) },
      currentPrice: asksPrice ? draft.currentPrice : undefined,
    };
    await commit((book) =>
      planDraft(book, entered, { newId: newId(), editing, now: currentTime() })
    );
    return onSaved;
  }

  async function erase({ id }: Transaction) {
    const emptiesHolding = context.positions.some(({ steps }) =>
      steps.every(({ transaction }) => transaction.id === id)
    );
    // Deleting gives up what was typed, so leaving need not ask.
    form.reset(form.getValues());
    if (!(await commitWithUndo([remove('Transaction', id)], t('form.deleted')))) return;
    if (emptiesHolding) router.dismissTo('/');
    else goBack();
  }

  return (
    <FormScreen
      title={title()}
      action={
        editing && (
          <IconButton
            icon="trash-outline"
            tone="loss"
            label={t('form.delete')}
            onPress={() => erase(editing)}
          />
        )
      }
      form={form}
      onSave={save}>
      <HoldingHeading
        holding={values}
        remark={
          display.form === 'units' &&
          bidNow &&
          t('form.ifSold', { price: text.price(bidNow.amount, bidNow.currency) })
        }
      />
      {kinds.length > 1 && (
        <PillSwitch
          label={t('form.kind')}
          options={kinds.map((value) => ({
            value,
            label: t(TRANSACTION_DISPLAYS[value].choice ?? `kinds.${value}`),
          }))}
          value={values.kind}
          onChange={(value) => state.enter('kind', value)}
        />
      )}
      {newHolding && <TypeField holding={values} />}
      {newHolding && holdingDisplayOf(values).asksPlace && <PlaceField />}
      <AmountFields state={state} withCurrency={folds.shows('currency')} />
      <DateField
        name="date"
        label={display.dateLabel ? t(display.dateLabel) : t('common:date')}
        todayAs={display.todayAs && t(display.todayAs)}
        max={today}
      />
      {asksPrice && (
        <NumberField
          name="currentPrice"
          label={t('form.currentPriceOptional')}
          unit={initial.currency}
          hint={t('form.currentPriceHint')}
        />
      )}
      <MoreFields state={state} folds={folds} />
      {outcome?.replaces !== undefined && (
        <Notice
          icon="swap-horizontal"
          title={t('form.replaces', { day: format.day(outcome.replaces) })}
        />
      )}
      {outcome && <Outcome state={state} outcome={outcome} />}
    </FormScreen>
  );
}
