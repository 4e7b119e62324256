// The one dated table of Turkish taxes, card rules and holidays. Rates are percentages.
import { z } from 'zod';
import type { Day } from '../calendar';
import { decimalSchema as percent, kurusSchema } from '../schema';
import { datedRule } from './dated-rule';
import { FEASTS } from './feasts';

/** Move this on with every change here: of two tables, the later revised one is believed. */
export const REVISED: Day = '2027-01-07';

/** On the interest of personal and vehicle loans, cards and overdrafts. */
export const INTEREST_TAXES = datedRule(
  () => ({ kkdf: percent, bsmv: percent }),
  [
    { from: '2010-10-28', kkdf: '15', bsmv: '5' },
    { from: '2022-06-11', kkdf: '15', bsmv: '10' },
    { from: '2023-07-07', kkdf: '15', bsmv: '15' },
  ]
);

/** On the interest of a housing loan whose borrower already owns a home. */
export const SECOND_HOME_TAX = datedRule(
  () => ({ bsmv: percent }),
  [{ from: '2023-12-28', bsmv: '15' }]
);

/** On buying currency or account gold and silver from a bank. Selling bears none. */
export const EXCHANGE_TAX = datedRule(
  () => ({ rate: percent }),
  [
    { from: '2019-12-07', rate: '0.2' },
    { from: '2020-05-24', rate: '1' },
    { from: '2020-09-30', rate: '0.2' },
  ]
);

/** The share of a statement that must be paid, by the card's limit. */
export const MINIMUM_PAYMENT = datedRule(
  () => ({ lowUpToLimit: kurusSchema, low: percent, high: percent }),
  [
    { from: '2024-09-26', lowUpToLimit: 50_000_00, low: '20', high: '40' },
    { from: '2026-10-01', lowUpToLimit: 100_000_00, low: '20', high: '40' },
  ]
);

const ceiling = () => z.object({ contractual: percent, late: percent });

/**
 * The statement debt at which each tier of card interest but the last ends. Kept apart from the
 * rates, so that a month which an older server has read cannot bring back older tiers.
 */
export const CARD_TIERS = datedRule(
  () => ({ upToDebts: kurusSchema.array() }),
  [
    { from: '2026-01-01', upToDebts: [29_999_99, 180_000_00] },
    { from: '2027-01-01', upToDebts: [39_999_99, 200_000_00] },
  ]
);

/**
 * Monthly ceilings on card interest before tax. Purchases go by `CARD_TIERS`. `cash` is for cash
 * advances and overdrafts, `foreign` for foreign currency.
 */
export const CARD_INTEREST = datedRule(
  () => ({
    tiers: ceiling().array().nonempty(),
    cash: ceiling(),
    foreign: ceiling().optional(),
  }),
  [
    {
      from: '2026-01-01',
      tiers: [
        { contractual: '3.25', late: '3.55' },
        { contractual: '3.75', late: '4.05' },
        { contractual: '4.25', late: '4.55' },
      ],
      cash: { contractual: '4.25', late: '4.55' },
    },
    {
      from: '2026-12-01',
      tiers: [
        { contractual: '3.08', late: '3.38' },
        { contractual: '3.58', late: '3.88' },
        { contractual: '4.08', late: '4.38' },
      ],
      cash: { contractual: '4.08', late: '4.38' },
    },
    {
      from: '2027-01-01',
      tiers: [
        { contractual: '3.08', late: '3.38' },
        { contractual: '3.58', late: '3.88' },
        { contractual: '4.08', late: '4.38' },
      ],
      cash: { contractual: '4.08', late: '4.38' },
      foreign: { contractual: '2.86', late: '3.16' },
    },
  ]
);

/** The most a bank may charge for closing a fixed-rate housing loan early. */
export const HOUSING_CLOSING_FEE = datedRule(
  () => ({ lowUpToMonths: z.int(), low: percent, high: percent }),
  [{ from: '2014-05-28', lowUpToMonths: 36, low: '1', high: '2' }]
);

/** On the gain of fund units when they are sold, by the day they were bought. */
export const FUND_WITHHOLDING = datedRule(
  () => ({ rate: percent }),
  [
    { from: '2006-10-01', rate: '10' },
    { from: '2020-12-23', rate: '0' },
    { from: '2024-05-01', rate: '7.5' },
    { from: '2024-11-01', rate: '10' },
    { from: '2025-02-01', rate: '15' },
    { from: '2025-07-09', rate: '17.5' },
  ]
);

/** On a time deposit's interest, by the day its term began. Lira goes by the term's length. */
export const DEPOSIT_WITHHOLDING = datedRule(
  () => ({ upToSixMonths: percent, upToYear: percent, longer: percent, foreign: percent }),
  [
    { from: '2020-09-30', upToSixMonths: '5', upToYear: '3', longer: '0', foreign: '25' },
    { from: '2024-05-01', upToSixMonths: '7.5', upToYear: '5', longer: '2.5', foreign: '25' },
    { from: '2024-11-01', upToSixMonths: '10', upToYear: '7.5', longer: '5', foreign: '25' },
    { from: '2025-02-01', upToSixMonths: '15', upToYear: '12', longer: '10', foreign: '25' },
    { from: '2025-07-09', upToSixMonths: '17.5', upToYear: '15', longer: '10', foreign: '25' },
  ]
);

/** The holidays that fall on the same `MM-DD` every year. */
export const NATIONAL_HOLIDAYS = datedRule(
  () => ({
    days: z
      .string()
      .regex(/^\d\d-\d\d$/)
      .array()
      .max(40),
  }),
  [{ from: '2017-01-01', days: ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-29'] }]
);

/** Every rule, by its name in `GET /rules`. */
export const RULES = {
  interestTaxes: INTEREST_TAXES,
  secondHomeTax: SECOND_HOME_TAX,
  exchangeTax: EXCHANGE_TAX,
  minimumPayment: MINIMUM_PAYMENT,
  cardTiers: CARD_TIERS,
  cardInterest: CARD_INTEREST,
  housingClosingFee: HOUSING_CLOSING_FEE,
  fundWithholding: FUND_WITHHOLDING,
  depositWithholding: DEPOSIT_WITHHOLDING,
  nationalHolidays: NATIONAL_HOLIDAYS,
  feasts: FEASTS,
};
