// The tax withheld from a fund's gain at a sale. It is an estimate beside the profit, never in it.
import { sortBy, uniq } from 'es-toolkit';
import { fixedToDecimal, multiply, parseFixed, roundFixed, type Fixed } from '../money';
import { FUND_WITHHOLDING, ruleOn } from '../regulation';
import { foldText } from '../text';
import { takeOldest, type Lot } from './lots';
import type { Holding } from './records';
import type { ValuedHolding } from './valued-holding';

/** The catalogue's name of an instrument, once it is known. */
export type NameOf = (instrumentId: string) => string | undefined;

/** Such a fund must say so in its registered name. The user's own answer comes first. */
export const isEquityHeavy = (
  { equityHeavy, instrumentId }: Pick<Holding, 'equityHeavy' | 'instrumentId'>,
  nameOf: NameOf
) => equityHeavy ?? /hisse senedi yogun|\bhsyf\b/.test(foldText(nameOf(instrumentId) ?? ''));

const sum = (amounts: readonly Fixed[]) => amounts.reduce((a, b) => a + b, 0n);

/** Each lot's gain at the rate of its purchase date. A loss counts as no gain. */
function withholdingOn(lots: readonly Lot[], liraPrice: Fixed) {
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

/** What selling all of these today would bring in lira, when any of them is a fund with a price. */
export function saleProceedsOf(holdings: readonly ValuedHolding[], nameOf: NameOf) {
  const funds = holdings.flatMap(({ holding, position, unitPrice, closed }) => {
    if (!position.rules.withholding || closed || !unitPrice) return [];
    return [withholdingOn(isEquityHeavy(holding, nameOf) ? [] : position.lots, unitPrice.now)];
  });
  const known = funds.filter((fund) => fund !== undefined);
  if (funds.length === 0 || known.length < funds.length) return undefined;
  const withheld = sum(known.map(({ amount }) => amount));
  return {
    withholding: fixedToDecimal(withheld),
    net: fixedToDecimal(sum(holdings.map(({ sums }) => sums.value.TRY ?? 0n)) - withheld),
    /** The rates that it rests on, oldest first. */
    rates: sortBy(uniq(known.flatMap(({ rates }) => rates)), ['from']),
  };
}
