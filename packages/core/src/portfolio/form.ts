// Checks the transaction form, and turns it into writes.
import { memoize } from 'es-toolkit';
import { z } from 'zod';
import type { Day } from '../calendar';
import { dayField, decimalField, labelField, optionalField, precisionFault } from '../form';
import { unitOf } from '../market';
import { Big, MAX_KURUS, signOf, toLira } from '../money';
import { repeatableId } from '../record';
import { heldOn, previewTransaction, type DraftContext } from './draft';
import type { TransactionFormValues } from './form-values';
import { holdingFormSchema, holdingFormValues } from './holding-forms';
import { holdingIdOf } from './holding-keys';
import { placeOf } from './places';
import type { PortfolioBook } from './positions';
import type { Transaction, TransactionTerms } from './records';
import { destinationOf, TRANSACTION_RULES } from './transaction-kinds';
import { planHoldings, planTransactionEdit, planTransactions } from './writes';

type Values = TransactionFormValues;
type Fault = readonly [field: keyof Values, message: string] | undefined;

const fieldsOf = memoize((kind: Values['kind']) => TRANSACTION_RULES[kind].fields());

/** The same fields hold money for one holding, and grams or coins for another. */
function precisionFaultOf(values: Values, terms: TransactionTerms, context: DraftContext): Fault {
  const { instrumentId, quantity, price, date } = values;
  const unit = terms.quantity && unitOf(instrumentId);
  // A part of a coin that is already on record can still be edited and sold.
  const isOnRecord = () =>
    [context.editing?.quantity, heldOn(context, values, date)].includes(quantity);
  if (unit === 'piece' && precisionFault(quantity, 0) && !isOnRecord())
    return ['quantity', 'portfolio:errors.partOfCoin'];
  const ofQuantity = unit === 'money' && precisionFault(quantity, 2);
  if (ofQuantity) return ['quantity', ofQuantity];
  const ofTotal = terms.total && precisionFault(price, 2);
  return ofTotal ? ['price', ofTotal] : undefined;
}

/** Where sound fields make an unsound transaction. */
function outcomeFaultOf(
  values: Values,
  terms: TransactionTerms,
  outcome: ReturnType<typeof previewTransaction>
): Fault {
  const fault = (field: keyof Values, key: string) => [field, `portfolio:errors.${key}`] as const;
  const size = terms.quantity ? 'quantity' : terms.divisor ? 'factor' : 'bonusPercent';
  if (new Big(outcome.gross).gt(toLira(MAX_KURUS)))
    return fault(
      TRANSACTION_RULES[values.kind].price === 'paid' ? 'price' : size,
      'amountTooLarge'
    );
  if (signOf(outcome.net) < 0) return fault('fee', 'feeOverAmount');
  if (terms.toHoldingId === holdingIdOf(values)) return fault('toBank', 'samePlace');
  if (outcome.unmetNeed) return fault('date', outcome.unmetNeed);
  if (!outcome.oversells) return undefined;
  if (terms.term || terms.interest) return fault('date', 'strandsTerm');
  return fault(size, outcome.uncovered ? 'oversell' : 'starvesSale');
}

/** Gives what to save, what it would do, and any current price that was set by hand. */
export function transactionFormSchema(context: DraftContext, today: Day) {
  const holdings = context.positions.map(({ holding }) => holding);
  const commonFields = holdingFormSchema(holdings).extend({
    date: dayField({ notAfter: today }),
    note: labelField,
    currentPrice: optionalField(decimalField()),
  });
  return z.custom<Values>().transform((typed, check) => {
    const refuse = (...faults: (readonly [PropertyKey, string])[]) => {
      for (const [field, message] of faults)
        check.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    };
    const values = { ...typed, toBank: placeOf(typed.toBank, holdings) };
    const own = fieldsOf(values.kind).safeParse(values);
    const common = commonFields.safeParse(values);
    if (!own.success || !common.success) {
      const issues = [own, common].flatMap(({ error }) => error?.issues ?? []);
      return refuse(...issues.map(({ path: [field = ''], message }) => [field, message] as const));
    }

    const { date, note, currentPrice } = common.data;
    const holding = holdingFormValues(common.data);
    const terms: TransactionTerms = { ...own.data, date, note: note || undefined };
    const outcome = previewTransaction(context, holding, terms);
    const fault =
      precisionFaultOf(values, terms, context) ?? outcomeFaultOf(values, terms, outcome);
    if (fault) return refuse(fault);
    const destination = terms.toHoldingId ? destinationOf(values) : undefined;
    return { holding, destination, terms, outcome, currentPrice };
  });
}

export type TransactionDraft = z.output<ReturnType<typeof transactionFormSchema>>;

export function planDraft(
  book: PortfolioBook,
  draft: TransactionDraft,
  { newId, editing, now }: { newId: string; editing?: Transaction; now: number }
) {
  if (editing)
    return [...planHoldings(book, [draft], now), planTransactionEdit(editing, draft.terms)];
  // A term ends once, however many devices renew or close it.
  const { endedTerm } = draft.outcome;
  const id = endedTerm ? repeatableId('TermEnd', endedTerm.id) : newId;
  return planTransactions(book, [{ ...draft, id }], now);
}
