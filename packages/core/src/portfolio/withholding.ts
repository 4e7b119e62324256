// The tax withheld from a fund's gain at a sale. It is an estimate beside the profit, never in it.
import { uniq } from 'es-toolkit';
import { multiply, parseFixed, roundFixed, type Fixed } from '../money';
import { FUND_WITHHOLDING, ruleOn } from '../regulation';
import { foldText } from '../text';
import { takeOldest, type Lot } from './lots';
import type { Holding } from './records';

/** The catalogue's name of an instrument, once it is known. */
export type NameOf = (instrumentId: string) => string | undefined;

/** Such a fund must say so in its registered name. The user's own answer comes first. */
export const isEquityHeavy = (
  { equityHeavy, instrumentId }: Pick<Holding, 'equityHeavy' | 'instrumentId'>,
  nameOf: NameOf
) => equityHeavy ?? /hisse senedi yogun|\bhsyf\b/.test(foldText(nameOf(instrumentId) ?? ''));

const sum = (amounts: readonly Fixed[]) => amounts.reduce((a, b) => a + b, 0n);

/** Each lot's gain at the rate of its purchase date. A loss counts as no gain. */
export function withholdingOn(lots: readonly Lot[], liraPrice: Fixed) {
  if (lots.some(({ liraCost }) => liraCost === null)) return undefined;
  const taxed = lots.flatMap(({ date, quantity, liraCost }) => {
    const gain = multiply(quantity, liraPrice) - (liraCost ?? 0n);
    return gain > 0n ? { gain, rule: ruleOn(FUND_WITHHOLDING, date) } : [];
  });
  const tax = sum(taxed.map(({ gain, rule }) => multiply(gain, parseFixed(rule.rate))));
  return { amount: roundFixed(tax / 100n, 2), rates: uniq(taxed.map(({ rule }) => rule)) };
}

/** A sale of some of the units takes the oldest. */
export const withholdingOnPart = (lots: readonly Lot[], units: Fixed, liraPrice: Fixed) =>
  withholdingOn(takeOldest([...lots], units), liraPrice);
