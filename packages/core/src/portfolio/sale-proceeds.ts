import { sortBy, uniq } from 'es-toolkit';
import type { Day } from '../calendar';
import { divide, fixedToDecimal, roundFixed } from '../money';
import { currentTermOf } from './deposit';
import type { ValuedHolding } from './valued-holding';
import { isEquityHeavy, withholdingOn, type NameOf } from './withholding';

/** The lira worth of the interest in a deposit's value, which breaking it early gives up. */
function interestAtStake({ position, unitPrice, sums }: ValuedHolding, today: Day) {
  const [term, value] = [currentTermOf(position), sums.value.TRY];
  if (!term || term.maturity <= today || !unitPrice || !value) return 0n;
  return roundFixed(value - divide(value, unitPrice.now), 2);
}

/** What cashing all of these in today would bring in lira, where that may be less than their value. */
export function saleProceedsOf(holdings: readonly ValuedHolding[], nameOf: NameOf, today: Day) {
  const funds = holdings.flatMap(({ holding, position, unitPrice, closed }) => {
    if (!position.rules.withholding || closed || !unitPrice) return [];
    return [withholdingOn(isEquityHeavy(holding, nameOf) ? [] : position.lots, unitPrice.now)];
  });
  const known = funds.filter((fund) => fund !== undefined);
  const forfeited = holdings.reduce((sum, valued) => sum + interestAtStake(valued, today), 0n);
  if (known.length < funds.length || (funds.length === 0 && forfeited === 0n)) return undefined;
  const withheld = known.reduce((sum, { amount }) => sum + amount, 0n);
  const value = holdings.reduce((sum, { sums }) => sum + (sums.value.TRY ?? 0n), 0n);
  return {
    withholding: funds.length > 0 ? fixedToDecimal(withheld) : undefined,
    forfeited: forfeited > 0n ? fixedToDecimal(forfeited) : undefined,
    net: fixedToDecimal(value - withheld - forfeited),
    /** The rates that the withholding rests on, oldest first. */
    rates: sortBy(uniq(known.flatMap(({ rates }) => rates)), ['from']),
  };
}
