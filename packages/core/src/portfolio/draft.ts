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
import type { Position } from './positions';
import { isAccountMetal, LIRA_ID } from './price';
import type { HoldingKey, Transaction, TransactionTerms } from './records';
import { byReplayOrder, replay, type Step } from './replay';
import { describeStep } from './steps';
import { holdingIdOf } from './writes';

export interface DraftContext {
  positions: readonly Position[];
  editing?: Transaction;
}

/** An edit keeps its place in its day, and a new transaction goes last. */
export function previewTransaction(
  { positions, editing }: DraftContext,
  holding: HoldingKey,
  terms: TransactionTerms
) {
  const holdingId = editing?.holdingId ?? holdingIdOf(holding);
  const position = positions.find((held) => held.holding.id === holdingId);
  const { id = '', entryOrder = Number.MAX_SAFE_INTEGER } = editing ?? {};
  const draft = { ...terms, id, entryOrder, holdingId, updatedAt: '' };
  const others = (position?.steps ?? []).map((step) => step.transaction).filter((t) => t.id !== id);
  const { steps, oversold } = replay([...others, draft]);
  const index = others.filter((other) => byReplayOrder(other, draft) < 0).length;
  return {
    ...describeStep(steps[index] as Step),
    heldBefore: fixedToDecimal(steps[index - 1]?.quantity ?? 0n),
    oversells: oversold > (position?.oversold ?? 0n),
  };
}

/** What "Sell all" sells. */
export const heldOn = (context: DraftContext, holding: HoldingKey, date: Day) =>
  previewTransaction(context, holding, { side: 'dividend', date, currency: 'TRY' }).heldBefore;

/** Banks collect it on account gold and silver and on foreign currency. */
export const bearsExchangeTax = ({ type, instrumentId }: HoldingKey) =>
  isAccountMetal(type) || (type === 'cash' && instrumentId !== LIRA_ID);

export function exchangeTaxOn(amount: Decimal, date: Day) {
  const { rate } = ruleOn(EXCHANGE_TAX, date);
  return { rate, amount: toDecimal(new Big(amount).times(rate).times('0.01'), 2) };
}

const PRICE_DIGITS = 7;

/** A price in another currency, short enough to read in a field. */
export function convertPrice(price: Decimal, from: Currency, to: Currency, rates: LiraRates) {
  if (from === to) return price;
  const converted = convert(parseFixed(price), from, ratesOf(rates))[to];
  return converted ? toDecimal(new Big(fixedToDecimal(converted)).prec(PRICE_DIGITS)) : undefined;
}
