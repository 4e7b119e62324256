// Prices the results of replays. Nothing here walks a history beyond today's transactions.
import { partition } from 'es-toolkit';
import type { Quote } from '../api';
import {
  addAmounts,
  amountToDecimal,
  convert,
  divide,
  fixedToDecimal,
  multiply,
  NOTHING,
  perCurrency,
  subtractAmounts,
  sumAmounts,
  UNKNOWN,
  type Amount,
  type Amounts,
  type Currency,
  type Decimal,
  type Fixed,
  type PerCurrency,
} from '../money';
import type { Position } from './positions';
import {
  liveRates,
  priceCurrencyOf,
  splitFactor,
  unitPriceOf,
  type MarketNow,
  type UnitPrice,
} from './price';
import { HOLDING_TYPES, type Holding } from './records';
import { averageOf } from './steps';

/** `null` is unknown. */
export interface Figures {
  value: Decimal | null;
  cost: Decimal | null;
  /** Value − cost. */
  unrealised: Decimal | null;
  /** Unrealised over cost. What cost nothing has none. */
  percent: Decimal | null;
  realised: Decimal | null;
  /** Unrealised + realised. */
  total: Decimal | null;
  today: Decimal | null;
}

type Sums = Record<'value' | 'cost' | 'unrealised' | 'realised' | 'today', Amounts>;

export interface ValuedHolding {
  holding: Holding;
  position: Position;
  quantity: Decimal;
  /** A sync merged in a sale of more than was held. */
  oversold: boolean;
  closed: boolean;
  price: { amount: Decimal; currency: Currency; source: UnitPrice['source']; quote?: Quote } | null;
  averageCost: PerCurrency<Decimal | null>;
  figures: PerCurrency<Figures>;
  /** The same figures before they are written out, for adding up. */
  sums: Sums;
}

export const percentOver = (part: Amount, whole: Amount) =>
  part === null || !whole ? null : fixedToDecimal(divide(part * 100n, whole));

function figuresOf({ value, cost, unrealised, realised, today }: Sums) {
  const total = addAmounts(unrealised, realised);
  return perCurrency((c): Figures => ({
    value: amountToDecimal(value[c]),
    cost: amountToDecimal(cost[c]),
    unrealised: amountToDecimal(unrealised[c]),
    percent: percentOver(unrealised[c], cost[c]),
    realised: amountToDecimal(realised[c]),
    total: amountToDecimal(total[c]),
    today: amountToDecimal(today[c]),
  }));
}

/** What was held overnight, counted in today's units, and the money today's transactions moved. */
function sinceLastClose(position: Position, { today }: MarketNow) {
  let cash = NOTHING;
  for (let index = position.steps.length - 1; ; index -= 1) {
    const step = position.steps[index];
    if (!step || step.transaction.date < today) {
      const factor = splitFactor(position, (date) => date >= today);
      return { overnight: multiply(step?.quantity ?? 0n, factor), cash };
    }
    cash = addAmounts(cash, step.cash);
  }
}

function valueHolding(
  position: Position,
  market: MarketNow,
  rates: ReturnType<typeof liveRates>
): ValuedHolding {
  const { holding, quantity, cost, realised } = position;
  const price = unitPriceOf(position, market);
  const currency = priceCurrencyOf(holding.instrumentId);
  const worth = (units: Fixed, when: 'now' | 'opening') => {
    if (units <= 0n) return NOTHING;
    return price ? convert(multiply(units, price[when]), currency, rates[when]) : UNKNOWN;
  };
  const value = worth(quantity, 'now');
  const { overnight, cash } = sinceLastClose(position, market);
  const today = addAmounts(subtractAmounts(value, worth(overnight, 'opening')), cash);
  const sums = { value, cost, unrealised: subtractAmounts(value, cost), realised, today };
  const oversold = position.oversold > 0n;
  return {
    holding,
    position,
    quantity: fixedToDecimal(quantity),
    oversold,
    closed: quantity === 0n && !oversold,
    price: price && {
      amount: fixedToDecimal(price.now),
      currency,
      source: price.source,
      quote: price.quote,
    },
    averageCost: averageOf(cost, quantity),
    figures: figuresOf(sums),
    sums,
  };
}

/** Leaves out what is unknown, and is itself unknown when that is everything. */
function sumKnown(amounts: readonly Amount[]): Amount {
  const known = amounts.filter((amount) => amount !== null);
  return known.length === 0 && amounts.length > 0 ? null : known.reduce((a, b) => a + b, 0n);
}

function totalOf(holdings: readonly ValuedHolding[]) {
  const open = holdings.filter(({ closed }) => !closed);
  const sum = (of: readonly ValuedHolding[], pick: (sums: Sums, currency: Currency) => Amount) =>
    perCurrency((c) => sumKnown(of.map(({ sums }) => pick(sums, c))));
  return figuresOf({
    value: sum(open, ({ value }, c) => value[c]),
    cost: sum(open, ({ cost, unrealised }, c) => (unrealised[c] === null ? null : cost[c])),
    unrealised: sum(open, ({ unrealised }, c) => unrealised[c]),
    realised: sum(holdings, ({ realised }, c) => realised[c]),
    today: sum(holdings, ({ today }, c) => today[c]),
  });
}

/** The working behind a profit. Its value and cost are those of the holdings that count in it. */
export function explainProfit(holdings: readonly ValuedHolding[], currency: Currency) {
  const known = holdings.filter(
    ({ closed, sums }) => !closed && sums.unrealised[currency] !== null
  );
  const counted = known.length > 0 ? known : holdings;
  const value = sumAmounts(counted.map(({ sums }) => sums.value));
  const cost = sumAmounts(counted.map(({ sums }) => sums.cost));
  const foreignCost = cost[currency];
  return {
    ...totalOf(holdings)[currency],
    value: amountToDecimal(value[currency]),
    valueInLira: amountToDecimal(value.TRY),
    cost: amountToDecimal(foreignCost),
    costInLira: amountToDecimal(cost.TRY),
    averageRate: amountToDecimal(foreignCost ? cost.TRY && divide(cost.TRY, foreignCost) : null),
  };
}

const largestFirst = (of: keyof Sums) => (a: ValuedHolding, b: ValuedHolding) =>
  Number((b.sums[of].TRY ?? 0n) - (a.sums[of].TRY ?? 0n)) || (a.holding.id < b.holding.id ? -1 : 1);

/** Every figure in all three currencies at once, so that switching currency computes nothing. */
export function valuePortfolio(positions: readonly Position[], market: MarketNow) {
  const rates = liveRates(market);
  const holdings = positions.map((position) => valueHolding(position, market, rates));
  const [closed, open] = partition(holdings, (holding) => holding.closed);
  open.sort(largestFirst('value'));
  return {
    holdings,
    open,
    closed: closed.sort(largestFirst('realised')),
    closedFigures: totalOf(closed),
    groups: HOLDING_TYPES.flatMap((type) => {
      const members = open.filter(({ holding }) => holding.type === type);
      return members.length > 0 ? { type, holdings: members, figures: totalOf(members) } : [];
    }),
    figures: totalOf(holdings),
    rates: perCurrency((c) => amountToDecimal(rates.now[c])),
    unpriced: gapsIn(holdings, 'TRY').unpriced,
  };
}

/** What the totals of these holdings leave out in a currency, or cannot be trusted for. */
export function gapsIn(holdings: readonly ValuedHolding[], currency: Currency) {
  const [unpriced, priced] = partition(holdings, ({ sums }) => sums.value.TRY === null);
  return {
    unpriced,
    awaitingRates: priced.filter(
      ({ sums }) => sums.cost[currency] === null || sums.realised[currency] === null
    ),
    oversold: holdings.filter(({ oversold }) => oversold),
  };
}

export type Valuation = ReturnType<typeof valuePortfolio>;
