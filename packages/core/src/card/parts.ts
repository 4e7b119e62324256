// What each part of a spend comes to.
import { clamp, range, sum } from 'es-toolkit';
import { amortise } from '../loan';
import { taxedInterest, toDecimal, totalCharges, type Decimal, type Kurus } from '../money';
import { CARD_INTEREST, INTEREST_TAXES, ruleOn } from '../regulation';
import type { CardSpend } from './records';

export type PartTerms = Pick<
  CardSpend,
  'amount' | 'date' | 'instalments' | 'partAmounts' | 'monthlyRate'
>;

export interface Part {
  amount: Kurus;
  /** The share of `amount` that is interest and its taxes. */
  interest: Kurus;
}

const HALVINGS = 60;

/** Each part is cut down to the kuruş, and the first takes the remainder. */
export function partAmount(amount: Kurus, instalments: number, part: number): Kurus {
  const remainder = amount % instalments;
  return (amount - remainder) / instalments + (part === 1 ? remainder : 0);
}

export const evenParts = (amount: Kurus, instalments: number) =>
  range(instalments).map((index) => partAmount(amount, instalments, index + 1));

const bankParts = ({ partAmounts, instalments }: PartTerms) =>
  partAmounts?.length === instalments ? partAmounts : undefined;

export function bearsInterest(spend: PartTerms) {
  const given = bankParts(spend);
  return spend.amount > 0 && (given ? sum(given) > spend.amount : Boolean(spend.monthlyRate));
}

/** What monthly parts are worth a month before the first, at a rate given as a fraction. */
export const presentValue = (parts: readonly Kurus[], rate: number) =>
  parts.reduceRight((later, part) => (later + part) / (1 + rate), 0);

/** The monthly rate, as a fraction, at which these parts repay an amount. It is never below zero. */
export function rateOfParts(amount: Kurus, parts: readonly Kurus[]) {
  let [low, high] = [0, sum(parts) / amount];
  for (let step = 0; step < HALVINGS; step += 1) {
    const rate = (low + high) / 2;
    [low, high] = presentValue(parts, rate) > amount ? [rate, high] : [low, rate];
  }
  return low;
}

/** The monthly percentage, before taxes, at which these parts repay the principal. */
function impliedRate({ amount, date }: PartTerms, parts: readonly Kurus[]): Decimal {
  const { kkdf, bsmv } = ruleOn(INTEREST_TAXES, date);
  return toDecimal((rateOfParts(amount, parts) * 100 * 100) / (100 + Number(kkdf) + Number(bsmv)));
}

const areAlike = (given: readonly Kurus[], parts: readonly Part[]) =>
  given.every((amount, index) => amount === parts[index]?.amount);

/**
 * The rate of a plan that bears interest, as banks quote it. Several rates give a very small
 * plan's parts, and of those the legal ceiling is the likeliest.
 */
export function monthlyRateOf(spend: PartTerms) {
  const given = bankParts(spend);
  if (!bearsInterest(spend)) return undefined;
  if (!given) return spend.monthlyRate;
  const { cash, tiers } = ruleOn(CARD_INTEREST, spend.date);
  const ceiling = [cash, ...tiers].find(({ contractual }) =>
    areAlike(given, levelParts(spend, contractual))
  );
  return ceiling?.contractual ?? toDecimal(impliedRate(spend, given), 2);
}

function levelParts({ amount, instalments, date }: PartTerms, monthlyRate: Decimal): Part[] {
  const taxes = ruleOn(INTEREST_TAXES, date);
  const { rows } = amortise({ principal: amount, termMonths: instalments, monthlyRate, ...taxes });
  return rows.map((row) => ({ amount: row.amount, interest: totalCharges(row) }));
}

/** Each part pays the month's interest first, and the last one closes the principal. */
function unevenParts(spend: PartTerms, given: readonly Kurus[]): Part[] {
  const rates = { monthlyRate: impliedRate(spend, given), ...ruleOn(INTEREST_TAXES, spend.date) };
  const { billMonth } = taxedInterest(rates);
  let principal = spend.amount;
  let interestLeft = sum(given) - principal;
  return given.map((amount, index) => {
    const accrued = index === given.length - 1 ? interestLeft : totalCharges(billMonth(principal));
    const interest = clamp(accrued, 0, interestLeft);
    principal -= amount - interest;
    interestLeft -= interest;
    return { amount, interest };
  });
}

function financedParts(spend: PartTerms): Part[] {
  const given = bankParts(spend);
  // Where a quoted rate gives the bank's parts, it also gives the bank's principal to the kuruş.
  const level = levelParts(spend, monthlyRateOf(spend) ?? '0');
  return given && !areAlike(given, level) ? unevenParts(spend, given) : level;
}

// A record never changes in place, and a schedule is too dear to draw again for every ledger.
const schedules = new WeakMap<PartTerms, Part[]>();

export function partsOf(spend: PartTerms): readonly Part[] {
  if (!bearsInterest(spend)) {
    const amounts = bankParts(spend) ?? evenParts(spend.amount, spend.instalments);
    return amounts.map((amount) => ({ amount, interest: 0 }));
  }
  const parts = schedules.get(spend) ?? financedParts(spend);
  schedules.set(spend, parts);
  return parts;
}
