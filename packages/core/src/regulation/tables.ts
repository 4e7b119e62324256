// The one dated table of Turkish taxes, card rules and holidays. Rates are percentages.
import { addDays, type Day } from '../calendar';
import type { Decimal, Kurus } from '../money';

/** Oldest first. The first entry also stands for any earlier day. */
type Dated<Rule> = readonly [Rule & { from: Day }, ...(Rule & { from: Day })[]];

export function ruleOn<Rule>(table: Dated<Rule>, day: Day): Rule {
  return table.reduce((current, entry) => (entry.from <= day ? entry : current));
}

/** On the interest of personal and vehicle loans, cards and overdrafts. */
export const INTEREST_TAXES: Dated<{ kkdf: Decimal; bsmv: Decimal }> = [
  { from: '2010-10-28', kkdf: '15', bsmv: '5' },
  { from: '2022-06-11', kkdf: '15', bsmv: '10' },
  { from: '2023-07-07', kkdf: '15', bsmv: '15' },
];

/** On buying currency or account gold and silver from a bank. Selling bears none. */
export const EXCHANGE_TAX: Dated<{ rate: Decimal }> = [
  { from: '2019-12-07', rate: '0.2' },
  { from: '2020-05-24', rate: '1' },
  { from: '2020-09-30', rate: '0.2' },
];

/** The share of a statement that must be paid, by the card's limit. */
export const MINIMUM_PAYMENT: Dated<{ lowUpToLimit: Kurus; low: Decimal; high: Decimal }> = [
  { from: '2024-09-26', lowUpToLimit: 50_000_00, low: '20', high: '40' },
  { from: '2026-10-01', lowUpToLimit: 100_000_00, low: '20', high: '40' },
];

/** Monthly ceilings on card interest before tax, by the statement's debt. */
export const CARD_INTEREST: Dated<{
  tiers: readonly { upToDebt: Kurus; contractual: Decimal; late: Decimal }[];
}> = [
  {
    from: '2026-01-01',
    tiers: [
      { upToDebt: 29_999_99, contractual: '3.25', late: '3.55' },
      { upToDebt: 180_000_00, contractual: '3.75', late: '4.05' },
      { upToDebt: Infinity, contractual: '4.25', late: '4.55' },
    ],
  },
  {
    from: '2026-12-01',
    tiers: [
      { upToDebt: 29_999_99, contractual: '3.08', late: '3.38' },
      { upToDebt: 180_000_00, contractual: '3.58', late: '3.88' },
      { upToDebt: Infinity, contractual: '4.08', late: '4.38' },
    ],
  },
];

/** The most a bank may charge for closing a fixed-rate housing loan early. */
export const HOUSING_CLOSING_FEE: Dated<{ lowUpToMonths: number; low: Decimal; high: Decimal }> = [
  { from: '2014-05-28', lowUpToMonths: 36, low: '1', high: '2' },
];

export const NATIONAL_HOLIDAYS: ReadonlySet<string> = new Set(
  '01-01 04-23 05-01 05-19 07-15 08-30 10-29'.split(' ')
);

const feast = (days: number) => (first: Day) =>
  Array.from({ length: days }, (_, offset) => addDays(first, offset));

/** Ramazan and Kurban Bayramı. Their half-day eves are working days. */
export const FEAST_DAYS: ReadonlySet<Day> = new Set([
  ...['2025-03-30', '2026-03-20', '2027-03-09', '2028-02-26'].flatMap(feast(3)),
  ...['2025-06-06', '2026-05-27', '2027-05-16', '2028-05-05'].flatMap(feast(4)),
]);
