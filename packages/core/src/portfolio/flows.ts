// The value put into holdings and taken out of them, day by day.
import { sortBy } from 'es-toolkit';
import type { Day } from '../calendar';
import {
  addAmounts,
  convert,
  divide,
  MAX_DECIMALS,
  multiply,
  NOTHING,
  ONE,
  parseFixed,
  perCurrency,
  ratesOf,
  roundFixed,
  type Amounts,
  type Decimal,
  type Fixed,
} from '../money';
import type { Step } from './ledger';
import type { Position } from './positions';
import type { Holding } from './records';
import { byReplayOrder } from './replay';
import { countedOn, isUnvalued, transactionRulesOf } from './transaction-kinds';

/** One day's net movement. In each currency one of the two is nothing. */
export interface DayFlow {
  date: Day;
  paidIn: Amounts;
  takenOut: Amounts;
  /** The lira worth of gifts received less those given, which is part of the above. */
  inKind: Fixed;
}

interface FlowOptions {
  /** A holding's bid on a day, for a gift that is stored without a value. */
  bidOn?: (holding: Holding, day: Day) => Decimal | undefined;
  /** The days that the question can be answered for. Units that came on another are left out. */
  reaches?: (day: Day) => boolean;
}

export const shareOfAmounts = (amounts: Amounts, share: Fixed) =>
  share === ONE ? amounts : perCurrency((c) => amounts[c] && multiply(amounts[c], share));

function cashOf(position: Position, { transaction, cash, change }: Step, { bidOn }: FlowOptions) {
  if (!isUnvalued(transaction)) return cash;
  const bid = bidOn?.(position.holding, transaction.date);
  if (!bid) return undefined;
  return convert(multiply(-change, parseFixed(bid)), position.currency, ratesOf(transaction));
}

/**
 * The flows of holdings that transfers join. Units that cannot be counted take their share of
 * every later sale, dividend and of today's value with them, as in a moving average.
 */
function flowsOfPool(pool: readonly Position[], options: FlowOptions) {
  const { reaches = () => true } = options;
  const entries = pool.flatMap((position) => position.steps.map((step) => ({ position, step })));
  if (pool.length > 1)
    entries.sort((a, b) => byReplayOrder(a.step.transaction, b.step.transaction));
  const first = entries.find(({ step }) => step.change > 0n)?.step.transaction;
  const start = first ? countedOn(first) : '';

  const flows: { date: Day; cash: Amounts; isGift: boolean }[] = [];
  let [held, share, whole] = [0n, ONE, true];
  for (const { position, step } of entries) {
    const before = held > 0n ? held : 0n;
    held += step.change;
    const { flow, price } = transactionRulesOf(step.transaction);
    if (flow === 'none' || (flow === 'out' && (share === 0n || step.cash === NOTHING))) continue;
    // Income dated before anything was held counts from the first day that something was.
    const day = countedOn(step.transaction);
    const date = flow === 'out' && day < start ? start : day;
    const cash = cashOf(position, step, options);
    const counts = cash !== undefined && cash.TRY !== null && reaches(date);
    if (!counts && flow === 'out') return { flows: [], share: 0n, whole: false };
    const isGift = price === 'dayValue' || isUnvalued(step.transaction);
    if (counts)
      flows.push({ date, isGift, cash: flow === 'in' ? cash : shareOfAmounts(cash, share) });
    else whole = false;
    if (flow === 'in' && !whole && step.change > 0n)
      share = divide(multiply(share, before) + (counts ? step.change : 0n), before + step.change);
  }
  return { flows, share, whole };
}

const above = (sign: 1n | -1n, net: Amounts) =>
  perCurrency((c) => {
    const amount = net[c] && net[c] * sign;
    return amount && (roundFixed(amount, 2 * MAX_DECIMALS) > 0n ? amount : 0n);
  });

/** Each day's flows are netted, so selling and buying back at one price is no flow at all. */
export function dailyFlows(positions: readonly Position[], options: FlowOptions = {}) {
  const netByDay = new Map<Day, { net: Amounts; inKind: Fixed }>();
  const shares = new Map<string, Fixed>();
  const leftOut: Position[] = [];
  for (const ids of new Set(positions.map(({ linked }) => linked))) {
    const pool = positions.filter(({ linked }) => linked === ids);
    const { flows, share, whole } = flowsOfPool(pool, options);
    for (const { date, cash, isGift } of flows) {
      const { net = NOTHING, inKind = 0n } = netByDay.get(date) ?? {};
      netByDay.set(date, {
        net: addAmounts(net, cash),
        inKind: isGift ? inKind - (cash.TRY ?? 0n) : inKind,
      });
    }
    for (const { holding } of pool) shares.set(holding.id, share);
    if (!whole) leftOut.push(...pool);
  }
  const days = [...netByDay]
    .map(([date, { net, inKind }]): DayFlow => ({
      date,
      inKind,
      paidIn: above(-1n, net),
      takenOut: above(1n, net),
    }))
    .filter(({ paidIn, takenOut }) => Object.values(addAmounts(paidIn, takenOut)).some(Boolean));
  return {
    /** Oldest first. */
    days: sortBy(days, ['date']),
    /** How much of each holding's value these flows account for. */
    shares,
    /** The holdings of which some or all units are not counted. */
    leftOut,
  };
}

export type Flows = ReturnType<typeof dailyFlows>;
