// Prices the result of a replay. Nothing here walks a history beyond today's transactions.
import type { Day } from '../calendar';
import {
  addAmounts,
  convert,
  fixedToDecimal,
  multiply,
  NOTHING,
  subtractAmounts,
  UNKNOWN,
  type Amounts,
  type Fixed,
} from '../money';
import { figuresOf, type Sums } from './figures';
import { isInvested } from './holding-kinds';
import type { Position } from './positions';
import type { Prices, UnitPrice } from './price';
import type { Holding } from './records';
import { averageOf } from './steps';
import { isUnvalued } from './transaction-kinds';
import { atDayRates, feeOf } from './transaction-kinds/rules';

const NOT_INVESTED = { cost: NOTHING, unrealised: NOTHING };

/**
 * What was held when the market opened, the value that today's transactions took out, and the
 * units they brought in with no value on record.
 */
function sinceLastClose({ steps, rules }: Position, today: Day) {
  let [cash, unvalued, opening] = [NOTHING, 0n, steps.length];
  while ((steps[opening - 1]?.transaction.date ?? '') >= today) opening -= 1;
  while (steps[opening]?.transaction.side === 'split') opening += 1;
  for (const step of steps.slice(opening)) {
    if (isUnvalued(step.transaction)) unvalued += step.change;
    else cash = addAmounts(cash, step.cash);
    // What is withheld from a fund's sale is tax on all of its gain, and no move of today's.
    if (rules.withholding && step.transaction.side === 'sell' && step.transaction.fee)
      cash = addAmounts(cash, atDayRates(feeOf(step.transaction), step.transaction));
  }
  return { overnight: steps[opening - 1]?.quantity ?? 0n, cash, unvalued };
}

function worthOf(units: Fixed, unitPrice: Fixed | undefined, position: Position, rates: Amounts) {
  if (units === 0n) return NOTHING;
  return unitPrice === undefined
    ? UNKNOWN
    : convert(multiply(units, unitPrice), position.currency, rates);
}

const atLeastNone = (units: Fixed) => (units > 0n ? units : 0n);

function sumsOf(position: Position, price: UnitPrice | null, { today, rates }: Prices): Sums {
  const { cost, realised } = position;
  const held = atLeastNone(position.quantity);
  const { overnight, cash, unvalued } = sinceLastClose(position, today);
  const value = worthOf(held, price?.now, position, rates.now);
  const closing = unvalued ? worthOf(held - unvalued, price?.now, position, rates.now) : value;
  const opening = worthOf(atLeastNone(overnight), price?.opening, position, rates.opening);
  const moved = subtractAmounts(closing, opening);
  return {
    value,
    cost,
    realised,
    unrealised: subtractAmounts(value, cost),
    today: cash === NOTHING ? moved : addAmounts(moved, cash),
  };
}

/** A holding at the prices of one moment. What is text is written out when it is read. */
export class ValuedHolding {
  readonly holding: Holding;
  /** A sync merged in a sale of more than was held. */
  readonly oversold: boolean;
  readonly closed: boolean;
  /** Its figures before they are written out, for adding up. */
  readonly sums: Sums;
  readonly unitPrice: UnitPrice | null;

  constructor(
    readonly position: Position,
    prices: Prices
  ) {
    this.holding = position.holding;
    this.oversold = position.oversold > 0n;
    this.closed = position.quantity === 0n && !this.oversold;
    this.unitPrice = prices.priceOf(position);
    this.sums = sumsOf(position, this.unitPrice, prices);
  }

  get quantity() {
    return fixedToDecimal(this.position.quantity);
  }

  get price() {
    if (!this.unitPrice) return null;
    const { now, source, quote } = this.unitPrice;
    return { amount: fixedToDecimal(now), currency: this.position.currency, source, quote };
  }

  get averageCost() {
    return averageOf(this.position.cost, this.position.quantity);
  }

  get figures() {
    return figuresOf(this.sums, () => (isInvested(this.holding) ? this.sums : NOT_INVESTED));
  }
}
