import { range } from 'es-toolkit';
import { afterEach, expect, test } from 'vitest';
import { anAccount, aStatement } from '../../../../../dev/card-records';
import { addDays, addMonths, monthOf } from '../../calendar';
import { cardInterestTier, cardLedger, estimateCardInterest } from '../../card';
import { MAX_LOAN_MONTHS } from '../../loan';
import {
  adoptRules,
  EXCHANGE_TAX,
  feastOn,
  REVISED,
  ruleOn,
  ruleTable,
  ruleTableSchema,
  waitsOnComputedFeast,
  workingDayFrom,
} from '..';

const SHIPPED = ruleTable();
const taxOn = (day) => ruleOn(EXCHANGE_TAX, day).rate;

afterEach(() => adoptRules(SHIPPED));

test.each([
  ['2026-12-15', 35_000, '3.58', '2026-12-01'],
  ['2027-01-15', 35_000, '3.08', '2027-01-01'],
  ['2027-01-15', 40_000, '3.58', '2027-01-01'],
  ['2027-01-15', 200_000, '3.58', '2027-01-01'],
  ['2027-01-15', '200000.01', '4.08', '2027-01-01'],
])('a statement of %s for %s bears %s%% by the rule of %s', (cut, debt, monthlyRate, from) => {
  const ledger = cardLedger(anAccount({ printed: [aStatement(cut, debt)] }), cut);
  expect(estimateCardInterest(ledger, 0)).toMatchObject({ monthlyRate, from });
});

test('the shipped table survives the wire, and adopting it changes nothing', () => {
  expect(adoptRules(ruleTableSchema.parse(JSON.parse(JSON.stringify(SHIPPED))))).toBe(false);
});

test('a later table corrects and extends a rule, and leaves those that it lacks', () => {
  const exchangeTax = [
    { from: '2020-09-30', rate: '0.3' },
    { from: '2030-01-01', rate: '1' },
  ];
  expect(adoptRules({ revised: addDays(REVISED, 1), exchangeTax })).toBe(true);
  expect(['2029-12-31', '2030-01-01'].map(taxOn)).toEqual(['0.3', '1']);
  expect(ruleTable().cardInterest).toEqual(SHIPPED.cardInterest);
});

test("an older server's table adds only what comes after the app's own", () => {
  const exchangeTax = [
    { from: '2020-05-24', rate: '5' },
    { from: '2030-01-01', rate: '2' },
  ];
  adoptRules({ revised: '2020-06-01', exchangeTax });
  expect(['2020-06-01', '2027-01-07', '2030-01-01'].map(taxOn)).toEqual(['1', '0.2', '2']);
});

test("an older server's new month of ceilings goes by the app's newer tiers", () => {
  const tiers = ['2.9', '3.4', '3.9'].map((contractual) => ({ contractual, late: '4.5' }));
  adoptRules({
    revised: '2026-06-01',
    cardTiers: SHIPPED.cardTiers.slice(0, 1),
    cardInterest: [{ from: '2031-02-01', tiers, cash: tiers[2] }],
  });
  expect(cardInterestTier({ cutDate: '2031-02-15', amount: 35_000_00 })).toEqual({
    contractual: '2.9',
    late: '4.5',
    from: '2031-02-01',
  });
});

test.each([
  [[]],
  [[{ from: '2027-01-01', rate: '-1' }]],
  [
    [
      { from: '2027-01-01', rate: '1' },
      { from: '2026-01-01', rate: '1' },
    ],
  ],
])('a rule of %j is refused', (exchangeTax) => {
  expect(ruleTableSchema.safeParse({ revised: REVISED, exchangeTax }).success).toBe(false);
});

test('a computed feast says so, until a newer table fixes its days', () => {
  expect([workingDayFrom('2029-02-14'), waitsOnComputedFeast('2029-02-14')]).toEqual([
    '2029-02-19',
    true,
  ]);
  expect(['2027-03-09', '2029-02-17', '2029-02-13'].some(waitsOnComputedFeast)).toBe(false);

  const fixed = { from: '2029-02-13', days: 3, computed: false };
  adoptRules({
    ...SHIPPED,
    feasts: SHIPPED.feasts.map((feast) => (feast.from === '2029-02-14' ? fixed : feast)),
  });
  expect([workingDayFrom('2029-02-14'), waitsOnComputedFeast('2029-02-14')]).toEqual([
    '2029-02-16',
    false,
  ]);
});

test('feasts follow the lunar calendar for ten years past the longest loan', () => {
  const lunar = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    timeZone: 'UTC',
    month: 'numeric',
    day: 'numeric',
  });
  const isFeast = (day) => /^(10\/[123]|12\/1[0-3])$/.test(lunar.format(new Date(day)));
  const end = addMonths(monthOf(REVISED), MAX_LOAN_MONTHS + 120);
  const days = range(20_000)
    .map((nth) => addDays('2025-01-01', nth))
    .filter((day) => day < end);
  expect(days.filter(feastOn)).toEqual(days.filter(isFeast));
});
