// Adds valued holdings up.
import { groupBy, partition } from 'es-toolkit';
import {
  amountToDecimal,
  divide,
  NOTHING,
  perCurrency,
  sumAmounts,
  type Amount,
  type Amounts,
  type Currency,
} from '../money';
import { figuresOf, type Sums } from './figures';
import { isInvested } from './holding-kinds';
import { HOLDING_TYPES } from './names';
import type { Position } from './positions';
import { pricesIn, type MarketNow } from './price';
import { ValuedHolding } from './valued-holding';

type Holdings = readonly ValuedHolding[];

/**
 * Adds up one figure wherever `knownWith` is known. It is itself unknown when that leaves out
 * everything.
 */
function sumKnown(holdings: Holdings, figure: keyof Sums, knownWith = figure): Amounts {
  if (holdings.length === 0) return NOTHING;
  let [TRY, USD, EUR]: [Amount, Amount, Amount] = [null, null, null];
  for (const { sums } of holdings) {
    const amounts = sums[figure];
    const known = sums[knownWith];
    if (known.TRY !== null) TRY = (TRY ?? 0n) + (amounts.TRY ?? 0n);
    if (known.USD !== null) USD = (USD ?? 0n) + (amounts.USD ?? 0n);
    if (known.EUR !== null) EUR = (EUR ?? 0n) + (amounts.EUR ?? 0n);
  }
  return { TRY, USD, EUR };
}

/** Each figure is added up when it is read. */
function sumsOf(holdings: Holdings): Sums {
  const open = holdings.filter(({ closed }) => !closed);
  return {
    get value() {
      return sumKnown(open, 'value');
    },
    get cost() {
      return sumKnown(open, 'cost', 'unrealised');
    },
    get unrealised() {
      return sumKnown(open, 'unrealised');
    },
    get realised() {
      return sumKnown(holdings, 'realised');
    },
    get today() {
      return sumKnown(holdings, 'today');
    },
  };
}

const totalOf = (holdings: Holdings) =>
  figuresOf(sumsOf(holdings), () => sumsOf(holdings.filter(({ holding }) => isInvested(holding))));

/** The working behind a profit. Its value and cost are those of the holdings that count in it. */
export function explainProfit(holdings: Holdings, currency: Currency) {
  const known = holdings.filter(
    ({ closed, sums }) => !closed && sums.unrealised[currency] !== null
  );
  const counted = known.length > 0 ? known : holdings;
  const value = sumAmounts(counted.map(({ sums }) => sums.value));
  const cost = sumAmounts(counted.map(({ sums }) => sums.cost));
  const foreignCost = cost[currency];
  return {
    ...totalOf(holdings)[currency].toJSON(),
    value: amountToDecimal(value[currency]),
    valueInLira: amountToDecimal(value.TRY),
    cost: amountToDecimal(foreignCost),
    costInLira: amountToDecimal(cost.TRY),
    averageRate: amountToDecimal(foreignCost ? cost.TRY && divide(cost.TRY, foreignCost) : null),
  };
}

const largestFirst = (of: keyof Sums) => (a: ValuedHolding, b: ValuedHolding) => {
  const first = a.sums[of].TRY ?? 0n;
  const second = b.sums[of].TRY ?? 0n;
  return (first === second ? a.holding.id < b.holding.id : first > second) ? -1 : 1;
};

/** Holdings by type, each type with its total. */
export function groupsOf(holdings: Holdings) {
  const byType = groupBy(holdings, ({ holding }) => holding.type);
  return HOLDING_TYPES.filter((type) => type in byType).map((type) => ({
    type,
    holdings: byType[type],
    figures: totalOf(byType[type]),
  }));
}

/** Every figure in all three currencies at once, so that switching currency prices nothing. */
export function valuePortfolio(positions: readonly Position[], market: MarketNow) {
  const prices = pricesIn(market);
  const holdings = positions.map((position) => new ValuedHolding(position, prices));
  const [closed, open] = partition(holdings, (holding) => holding.closed);
  open.sort(largestFirst('value'));
  return {
    holdings,
    open,
    closed: closed.sort(largestFirst('realised')),
    closedFigures: totalOf(closed),
    groups: groupsOf(open),
    figures: totalOf(holdings),
    rates: perCurrency((c) => amountToDecimal(prices.rates.now[c])),
    unpriced: holdings.filter(isUnpriced),
  };
}

export type Valuation = ReturnType<typeof valuePortfolio>;

/** The open holdings by where they are kept, the largest first. No place is the empty text. */
export function placesIn({ open }: Valuation) {
  const places = [...new Set(open.map(({ holding }) => holding.bank ?? ''))].map((place) => {
    const holdings = open.filter(({ holding }) => (holding.bank ?? '') === place);
    return { place, holdings, figures: totalOf(holdings) };
  });
  return places.sort((a, b) => Number(b.figures.TRY.value) - Number(a.figures.TRY.value));
}

export type PlaceTotal = ReturnType<typeof placesIn>[number];

const isUnpriced = ({ sums }: ValuedHolding) => sums.value.TRY === null;

/** What the totals of these holdings leave out in a currency, or cannot be trusted for. */
export function gapsIn(holdings: Holdings, currency: Currency) {
  const [unpriced, priced] = partition(holdings, isUnpriced);
  return {
    unpriced,
    awaitingRates: priced.filter(
      ({ sums }) => sums.cost[currency] === null || sums.realised[currency] === null
    ),
    oversold: holdings.filter(({ oversold }) => oversold),
  };
}
