// A transaction before it is saved: what it would do, and what can be proposed for it.
import type { Day } from '../calendar';
import {
  Big,
  convert,
  fixedToDecimal,
  parseFixed,
  ratesOf,
  toDecimal,
  type Currency,
  type Decimal,
  type LiraRates,
} from '../money';
import { EXCHANGE_TAX, ruleOn } from '../regulation';
import { termBegunBy } from './deposit';
import { holdingIdOf } from './holding-keys';
import { Ledger, type Step } from './ledger';
import { linkedTransactions, replayWith, type Position } from './positions';
import type { HoldingKey, Transaction, TransactionTerms } from './records';
import { byReplayOrder, heldOvernight, replay, type Replay } from './replay';
import { describeStep } from './steps';
import { transactionRulesOf } from './transaction-kinds';

export interface DraftContext {
  positions: readonly Position[];
  editing?: Transaction;
}

/** An edit keeps its place in its day, and a new transaction goes last. */
function draftOf({ editing }: DraftContext, holding: HoldingKey, terms: TransactionTerms) {
  const { id = '', entryOrder = Number.MAX_SAFE_INTEGER, appliesTo } = editing ?? {};
  const holdingId = editing?.holdingId ?? holdingIdOf(holding);
  return { ...terms, id, entryOrder, holdingId, appliesTo, updatedAt: '' };
}

/** The holding as a sale on that day would find it. */
export function holdingBefore(context: DraftContext, holding: HoldingKey, date: Day): Replay {
  const sale = draftOf(context, holding, { side: 'sell', date, currency: 'TRY' });
  const earlier = linkedTransactions(context.positions, [sale.holdingId]).filter(
    (other) => other.id !== sale.id && byReplayOrder(other, sale) < 0
  );
  return replay(earlier).get(sale.holdingId) ?? new Ledger();
}

/** What "Sell all" sells. */
export const heldOn = (context: DraftContext, holding: HoldingKey, date: Day) =>
  fixedToDecimal(holdingBefore(context, holding, date).quantity);

function unmetNeed(draft: Transaction, steps: readonly Step[], index: number) {
  const { needs } = transactionRulesOf(draft);
  const isMet = {
    heldOvernight: heldOvernight(steps, draft.date) > 0n,
    heldOnce: steps.some((step) => step.quantity > 0n && step.transaction.date <= draft.date),
    runningTerm:
      termBegunBy(steps[index - 1]) !== undefined &&
      (draft.id !== '' || index === steps.length - 1),
  };
  return needs && !isMet[needs] ? needs : undefined;
}

export function previewTransaction(
  context: DraftContext,
  holding: HoldingKey,
  terms: TransactionTerms
) {
  const { positions } = context;
  const draft = draftOf(context, holding, terms);
  const replays = replayWith(positions, [draft]);
  const steps = replays.get(draft.holdingId)?.steps ?? [];
  const index = steps.findIndex(({ transaction }) => transaction === draft);
  const before = (id: string) => positions.find((position) => position.holding.id === id);
  const isDropped = ({ transaction: { id, actionId } }: Step) =>
    actionId && !steps.some(({ transaction }) => transaction.id === id);
  return {
    ...describeStep(steps[index] as Step),
    /** The deposit terms that it would end and begin. */
    endedTerm: termBegunBy(steps[index - 1]),
    term: termBegunBy(steps[index]),
    /** The date of the same event, recorded from a found action, that it would take the place of. */
    replaces: before(draft.holdingId)?.steps.find(isDropped)?.transaction.date,
    unmetNeed: unmetNeed(draft, steps, index),
    oversells: [...replays].some(([id, { oversold }]) => oversold > (before(id)?.oversold ?? 0n)),
  };
}

export function exchangeTaxOn(amount: Decimal, date: Day) {
  const { rate, from } = ruleOn(EXCHANGE_TAX, date);
  return { rate, from, amount: toDecimal(new Big(amount).times(rate).times('0.01'), 2) };
}

const PRICE_DIGITS = 7;

/** A price in another currency, short enough to read in a field. */
export function convertPrice(price: Decimal, from: Currency, to: Currency, rates: LiraRates) {
  if (from === to) return price;
  const converted = convert(parseFixed(price), from, ratesOf(rates))[to];
  return converted ? toDecimal(new Big(fixedToDecimal(converted)).prec(PRICE_DIGITS)) : undefined;
}
