import type { InflationPoint } from '../api';
import { daysBetween, monthOf, type Day } from '../calendar';
import {
  addAmounts,
  amountToDecimal,
  divide,
  fixedToDecimal,
  multiply,
  parseFixed,
  perCurrency,
  subtractAmounts,
  sumAmounts,
  toDecimal,
  type Amount,
  type Amounts,
  type Currency,
  type Decimal,
  type Fixed,
} from '../money';
import type { DayFlow } from './flows';
import { percentOver, type Valuation, type ValuedHolding } from './valuation';
import { xirr } from './xirr';

export const MIN_DAYS_TO_ANNUALISE = 90;

/** Only a holding whose lira profit is known can be part of an investment. */
export const hasKnownProfit = ({ figures }: ValuedHolding) => figures.TRY.total !== null;

/** One or more holdings seen as money put in, money taken out and what is left. */
export function investmentOf(holdings: readonly ValuedHolding[], flows: readonly DayFlow[]) {
  const value = sumAmounts(holdings.map(({ sums }) => sums.value));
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
    annualised && gain[c] !== null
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

/** The gain in the lira of the last month whose index is known. Later flows count as they are. */
export function afterInflation(
  { flows, value, gain: nominal }: Investment,
  index: readonly InflationPoint[]
) {
  if (index.length === 0 || flows.length === 0 || value.TRY === null) return null;
  const latest = index.reduce((a, b) => (b.month > a.month ? b : a));
  const byMonth = new Map(index.map((point) => [point.month, point.index]));
  const indexOn = (day: Day) =>
    monthOf(day) > latest.month ? latest.index : byMonth.get(monthOf(day));
  const real = grownWith(flows, indexOn, parseFixed(latest.index));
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
  return {
    asset: fixedToDecimal(asset),
    dollar: fixedToDecimal(dollar),
    /** Only a gain on both counts has shares. */
    dollarPercent: asset >= 0n && dollar >= 0n ? percentOver(dollar, gain.TRY) : null,
  };
}

/**
 * What the user would have in lira, counting the money already taken out, had every payment gone
 * into gram gold, dollars or euros on its day and every withdrawal come out of them.
 */
export function alternativesTo(
  { flows, gain, outcome, takenOut }: Investment,
  rates: Valuation['rates'],
  gold: { priceOn: PriceOn; now: number | undefined }
) {
  const actual = outcome.TRY;
  if (actual === null || takenOut.TRY === null || flows.length === 0) return null;
  const inGold = gold.now ? grownWith(flows, gold.priceOn, parseFixed(gold.now)) : null;
  const behindBy = (lead: Amount) =>
    lead === null ? null : { worth: fixedToDecimal(actual - lead), lead: fixedToDecimal(lead) };
  return {
    actual: fixedToDecimal(actual),
    takenOut: fixedToDecimal(takenOut.TRY),
    gold: behindBy(inGold && actual - takenOut.TRY - inGold.paidIn + inGold.takenOut),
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
