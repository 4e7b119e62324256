import { partition } from 'es-toolkit';
import type { InflationPoint } from '../api';
import { daysBetween, monthOf, type Day } from '../calendar';
import {
  addAmounts,
  amountToDecimal,
  divide,
  fixedToDecimal,
  multiply,
  ONE,
  parseFixed,
  perCurrency,
  signOf,
  subtractAmounts,
  sumAmounts,
  toDecimal,
  type Amount,
  type Amounts,
  type Currency,
  type Decimal,
  type Fixed,
} from '../money';
import { percentOver } from './figures';
import { shareOfAmounts, type DayFlow, type Flows } from './flows';
import { isInvested } from './holding-kinds';
import type { Valuation } from './valuation';
import type { ValuedHolding } from './valued-holding';
import { xirr } from './xirr';

export const MIN_DAYS_TO_ANNUALISE = 90;

/** Only a holding whose lira profit is known can be part of an investment. */
export const hasKnownProfit = ({ figures }: ValuedHolding) => figures.TRY.total !== null;

/** Which holdings a return can be measured on. Those that transfers join count together or not at all. */
export function measurableIn(holdings: readonly ValuedHolding[]) {
  const invested = holdings.filter(({ holding }) => isInvested(holding));
  const unknown = invested.filter((valued) => !hasKnownProfit(valued));
  const [leftOut, counted] = partition(invested, ({ position }) =>
    unknown.some((valued) => valued.position.linked === position.linked)
  );
  return { counted, leftOut };
}

/** One or more holdings seen as money put in, money taken out and what is left. */
export function investmentOf(holdings: readonly ValuedHolding[], { days: flows, shares }: Flows) {
  const value = sumAmounts(
    holdings.map(({ holding, sums }) => shareOfAmounts(sums.value, shares.get(holding.id) ?? 0n))
  );
  const paidIn = sumAmounts(flows.map((flow) => flow.paidIn));
  const takenOut = sumAmounts(flows.map((flow) => flow.takenOut));
  const outcome = addAmounts(value, takenOut);
  return { flows, value, paidIn, takenOut, outcome, gain: subtractAmounts(outcome, paidIn) };
}
export type Investment = ReturnType<typeof investmentOf>;

function yearlyPercent({ flows, value }: Investment, currency: Currency, end: Day) {
  const amountOf = (amounts: Amounts) => Number(amounts[currency]);
  const rate = xirr([
    ...flows.map((f) => ({
      date: f.date,
      amount: amountOf(subtractAmounts(f.takenOut, f.paidIn)),
    })),
    { date: end, amount: amountOf(value) },
  ]);
  return rate === null ? null : toDecimal(rate * 100, 4);
}

/** A yearly rate (XIRR), or the plain gain over the money paid in while that would mislead. */
export function returnOf(investment: Investment, today: Day) {
  const { flows, value, gain, paidIn } = investment;
  const [first, last] = [flows[0], flows.at(-1)];
  if (!first || !last) return null;
  const end = value.TRY === 0n || last.date > today ? last.date : today;
  const days = daysBetween(first.date, end);
  const annualised = days >= MIN_DAYS_TO_ANNUALISE;
  const percent = perCurrency((c) =>
    annualised && Number(amountToDecimal(gain[c]))
      ? yearlyPercent(investment, c, end)
      : percentOver(gain[c], paidIn[c])
  );
  return {
    since: first.date,
    days,
    annualised,
    percent,
    gain: perCurrency((c) => amountToDecimal(gain[c])),
  };
}

type PriceOn = (day: Day) => Decimal | number | null | undefined;

/** The lira flows, each grown by how much a price has risen since its day. */
function grownWith(flows: readonly DayFlow[], priceOn: PriceOn, priceNow: Fixed) {
  const grown = { paidIn: 0n, takenOut: 0n };
  for (const { date, paidIn, takenOut } of flows) {
    const price = priceOn(date);
    if (!price || paidIn.TRY === null || takenOut.TRY === null) return null;
    const growth = divide(priceNow, parseFixed(price));
    grown.paidIn += multiply(paidIn.TRY, growth);
    grown.takenOut += multiply(takenOut.TRY, growth);
  }
  return grown;
}

/** The price index of a day's month. After the last month known, it stands still. */
export function priceIndexOf(index: readonly InflationPoint[]) {
  if (index.length === 0) return undefined;
  const latest = index.reduce((a, b) => (b.month > a.month ? b : a));
  const byMonth = new Map(index.map((point) => [point.month, point.index]));
  const on = (day: Day) => (monthOf(day) > latest.month ? latest.index : byMonth.get(monthOf(day)));
  return { latest, on, reaches: (day: Day) => on(day) !== undefined };
}

/** The gain in the lira of the last month whose index is known. Later flows count as they are. */
export function afterInflation(
  { flows, value, gain: nominal }: Investment,
  index: readonly InflationPoint[]
) {
  const prices = priceIndexOf(index);
  if (!prices || flows.length === 0 || value.TRY === null) return null;
  const { latest } = prices;
  const real = grownWith(flows, prices.on, parseFixed(latest.index));
  if (!real) return null;
  const gain = value.TRY + real.takenOut - real.paidIn;
  return {
    lastMonth: latest.month,
    /** False until an index is out for a month after the first purchase. */
    measured: flows.some(({ date }) => monthOf(date) < latest.month),
    nominalGain: amountToDecimal(nominal.TRY),
    gain: fixedToDecimal(gain),
    percent: percentOver(gain, real.paidIn),
  };
}

const inLira = (amount: Amount, rate: Decimal | null) =>
  amount === null || rate === null ? null : multiply(amount, parseFixed(rate));

/** The dollar's part is what the same money would have gained as dollars; the asset made the rest. */
export function attributionOf({ gain }: Investment, rates: Valuation['rates']) {
  const asset = inLira(gain.USD, rates.USD);
  if (asset === null || gain.TRY === null) return null;
  const dollar = gain.TRY - asset;
  const downInDollars = gain.TRY > -ONE ? 'onlyLift' : 'softened';
  return {
    story: dollar < ONE ? 'noLift' : asset > -ONE ? 'shared' : downInDollars,
    asset: fixedToDecimal(asset),
    dollar: fixedToDecimal(dollar),
    /** Only a gain on both counts has shares. */
    dollarPercent: asset >= 0n && dollar >= 0n ? percentOver(dollar, gain.TRY) : null,
  } as const;
}

interface GoldPrices {
  /** What a form would propose for a purchase, a sale or a gift on that day. */
  priceOn: (day: Day, kind: 'buy' | 'sell' | 'gift') => ReturnType<PriceOn>;
  now: number | undefined;
}

/** How far the lira result is ahead of having bought, sold and been given gram gold instead. */
export function leadOverGold({ flows, value }: Investment, gold: GoldPrices): Amount {
  if (!gold.now || value.TRY === null || flows.length === 0) return null;
  let grams = 0n;
  for (const { date, paidIn, takenOut, inKind } of flows) {
    const spent = (paidIn.TRY ?? 0n) - (takenOut.TRY ?? 0n) - inKind;
    const traded = gold.priceOn(date, spent > 0n ? 'buy' : 'sell');
    const given = inKind ? gold.priceOn(date, 'gift') : traded;
    if (!traded || !given) return null;
    grams += divide(spent, parseFixed(traded)) + divide(inKind, parseFixed(given));
  }
  return value.TRY - multiply(grams, parseFixed(gold.now));
}

/** What rounds to no kuruş is a tie. */
export const verdictOn = (lead: Decimal) =>
  (['behind', 'level', 'ahead'] as const)[(signOf(toDecimal(lead, 2)) + 1) as 0 | 1 | 2];

/**
 * What the user would have in lira, counting the money already taken out, had every payment gone
 * into gram gold, dollars or euros on its day and every withdrawal come out of them.
 */
export function alternativesTo(
  { flows, gain, outcome, takenOut }: Investment,
  rates: Valuation['rates'],
  goldLead: Amount
) {
  const actual = outcome.TRY;
  if (actual === null || takenOut.TRY === null || flows.length === 0) return null;
  const behindBy = (lead: Amount) =>
    lead === null ? null : { worth: fixedToDecimal(actual - lead), lead: fixedToDecimal(lead) };
  return {
    actual: fixedToDecimal(actual),
    takenOut: fixedToDecimal(takenOut.TRY),
    gold: behindBy(goldLead),
    USD: behindBy(inLira(gain.USD, rates.USD)),
    EUR: behindBy(inLira(gain.EUR, rates.EUR)),
  };
}

/** Each type's share of the total value, largest first. */
export const allocationOf = ({ groups, figures }: Valuation) =>
  groups
    .flatMap((group) => {
      const [part, whole] = [group.figures.TRY.value, figures.TRY.value];
      const percent = part && whole && percentOver(parseFixed(part), parseFixed(whole));
      return percent ? { ...group, percent } : [];
    })
    .sort((a, b) => Number(b.percent) - Number(a.percent));

const RANKED = 3;

/** The open holdings at either end by percentage gain. None is in both lists. */
export function bestAndWorst({ open }: Valuation, currency: Currency) {
  const percentOf = ({ figures }: ValuedHolding) => figures[currency].percent;
  const ranked = open
    .filter((holding) => percentOf(holding) !== null)
    .sort((a, b) => Number(percentOf(b)) - Number(percentOf(a)));
  const count = Math.min(RANKED, Math.floor(ranked.length / 2));
  return { best: ranked.slice(0, count), worst: ranked.reverse().slice(0, count) };
}
