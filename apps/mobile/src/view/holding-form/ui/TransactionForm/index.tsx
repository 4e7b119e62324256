import {
  isAccountMetal,
  LIRA_ID,
  planTransactionEdit,
  planTransactions,
  type Transaction,
  type TransactionDraft,
  type TransactionFormValues,
  type TransactionKind,
} from '@kesedar/core/portfolio';
import { remove } from '@kesedar/core/record';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useHoldingText } from '~/entity/holding';
import { commit } from '~/shared/db';
import { DateField, FormScreen, NumberField } from '~/shared/form';
import { goBack, newId, useToday } from '~/shared/lib';
import { commitWithUndo, IconButton, PillSwitch } from '~/shared/ui';
import { useTransactionForm } from '../../model/useTransactionForm';
import { AmountFields } from '../AmountFields';
import { FeeField, RateFields } from '../DetailFields';
import { BankField, HoldingHeading, TypeField } from '../HoldingFields';
import { Outcome } from '../Outcome';

/** The kinds that the switch on top moves between. */
function siblingKinds({ kind, instrumentId }: TransactionFormValues, newHolding = false) {
  if (kind === 'dividend') return [];
  const kinds: TransactionKind[] =
    kind === 'bonus' || kind === 'split' ? ['bonus', 'split'] : ['buy', 'sell', 'gift'];
  return kinds.filter(
    (one) => !(one === 'sell' && newHolding) && !(one === 'gift' && instrumentId === LIRA_ID)
  );
}

interface TransactionFormProps {
  initial: TransactionFormValues;
  editing?: Transaction;
  /** Also asks for what makes the holding: its type, its bank and any price it lacks. */
  newHolding?: boolean;
  onSaved?: () => void;
}

export function TransactionForm({ initial, editing, newHolding, onSaved }: TransactionFormProps) {
  const { t } = useTranslation(['portfolio', 'common']);
  const text = useHoldingText();
  const today = useToday();
  const state = useTransactionForm(initial, editing);
  const { form, values, context, unquoted, typedRates } = state;
  const { kind, instrumentId, type } = values;
  const kinds = siblingKinds(values, newHolding);
  const bankFirst = isAccountMetal(type) || type === 'cash';
  const asksPrice = newHolding && unquoted;
  const addTitle = t(kind === 'dividend' ? 'holding.addDividend' : 'form.addTitle');

  async function save({ holding, currentPrice, ...draft }: TransactionDraft) {
    if (!(await state.confirmPrice())) return false;
    const terms = { ...draft.terms, ...(typedRates.length > 0 && { typedRates }) };
    const entry = {
      id: newId(),
      holding,
      terms,
      currentPrice: asksPrice ? currentPrice : undefined,
    };
    await commit((book) =>
      editing ? [planTransactionEdit(editing, terms)] : planTransactions(book, [entry], Date.now())
    );
    return onSaved;
  }

  async function erase({ id, holdingId }: Transaction) {
    const isLast = context.positions.some(
      ({ holding, steps }) => holding.id === holdingId && steps.length === 1
    );
    // Deleting gives up what was typed, so leaving need not ask.
    form.reset(form.getValues());
    if (!(await commitWithUndo([remove('Transaction', id)], t('form.deleted')))) return;
    if (isLast) router.dismissTo('/');
    else goBack();
  }

  return (
    <FormScreen
      title={editing ? t('form.editTitle') : newHolding ? t('addHolding') : addTitle}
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
      <HoldingHeading holding={values} />
      {kinds.length > 1 && (
        <PillSwitch
          label={t('form.kind')}
          options={kinds.map((value) => ({ value, label: text.kind(value, instrumentId) }))}
          value={kind}
          onChange={(value) => state.enter('kind', value)}
        />
      )}
      {newHolding && <TypeField instrumentId={instrumentId} />}
      {newHolding && bankFirst && <BankField />}
      <AmountFields state={state} />
      <DateField name="date" label={t('common:date')} max={today} />
      {asksPrice && (
        <NumberField
          {...state.proposed('currentPrice')}
          label={t('form.currentPrice')}
          unit={initial.currency}
          hint={t('form.currentPriceHint')}
        />
      )}
      <Outcome state={state} />
      {newHolding && !bankFirst && <BankField />}
      {(kind === 'buy' || kind === 'sell') && instrumentId !== LIRA_ID && (
        <FeeField state={state} />
      )}
      {kind !== 'gift' && !kinds.includes('split') && <RateFields state={state} />}
    </FormScreen>
  );
}
