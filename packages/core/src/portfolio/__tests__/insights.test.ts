import { describe, expect, it } from 'vitest';
import { addDays } from '../../calendar';
import {
  afterInflation,
  allocationOf,
  alternativesTo,
  attributionOf,
  bestAndWorst,
  dailyFlows,
  investmentOf,
  leadOverGold,
  measurableIn,
  positionsOf,
  returnOf,
} from '..';
import { bookOf, buy, entry, GOLD, PENDING, sell, THY, TODAY, valued } from './story';

const A_YEAR_AGO = addDays(TODAY, -365);
const quotes = { 'gram-gold': 150, usd: 50, eur: 54 };
const rates = { TRY: '1', USD: '50', EUR: '54' };

function investing(...trades) {
  const book = bookOf(...trades);
  return investmentOf(valued(book, quotes).holdings, dailyFlows(positionsOf(book)));
}

// ₺1,800 ($45, €40) a year ago is ₺2,700 ($54, €50) now.
const purchase = buy('18', '100', { date: A_YEAR_AGO });

describe('the return', () => {
  it('is a yearly rate in each currency', () => {
    expect(returnOf(investing(purchase), TODAY)).toMatchObject({
      annualised: true,
      percent: { TRY: '50', USD: '20', EUR: '25' },
    });
  });

  it('is not annualised under 90 days', () => {
    const after = (days) =>
      returnOf(investing(buy('1', '100', { date: addDays(TODAY, -days) })), TODAY);
    expect(after(89)).toMatchObject({ annualised: false, days: 89, percent: { TRY: '50' } });
    expect(after(90).annualised).toBe(true);
  });

  it('ends with the last sale of a closed position', () => {
    const closed = investing(purchase, sell('18', '110', { date: addDays(A_YEAR_AGO, 10) }));
    expect(returnOf(closed, TODAY)).toMatchObject({ days: 10, percent: { TRY: '10' } });
  });

  it('is unknown for a gift, and in a currency whose rates are pending', () => {
    expect(returnOf(investing(buy('1', '0')), TODAY)).toBeNull();
    const pending = investing(buy('1', '100', { date: A_YEAR_AGO, ...PENDING }));
    expect(returnOf(pending, TODAY).percent).toEqual({ TRY: '50', USD: null, EUR: null });
  });
});

describe('inflation', () => {
  const index = [
    { month: '2026-01', index: 100 },
    { month: '2026-11', index: 125 },
  ];

  it('brings each payment to the prices of the last month known', () => {
    expect(afterInflation(investing(purchase), index)).toEqual({
      lastMonth: '2026-11',
      measured: true,
      nominalGain: '900',
      gain: '450',
      percent: '20',
    });
  });

  it('has measured nothing yet for a purchase after that month', () => {
    expect(afterInflation(investing(buy('1', '100', { date: TODAY })), index).measured).toBe(false);
  });

  it('is unknown when a payment is older than the index', () => {
    expect(afterInflation(investing(buy('1', '100', { date: '2019-01-01' })), index)).toBeNull();
  });
});

it("splits the lira gain into the dollar's move and the asset's own", () => {
  expect(attributionOf(investing(purchase), rates)).toEqual({
    story: 'shared',
    dollarPercent: '50',
    dollar: '450',
    asset: '450',
  });
});

it('puts the same money into gold, dollars and euros on the same days', () => {
  // Taking out ₺900 leaves 9 − 3 g of gold, $45 − $20, or €40 − €18.
  const sale = sell('6', '150', { date: '2026-07-01', usdTry: '45', eurTry: '50' });
  const gold = { now: 600, priceOn: (day) => (day === A_YEAR_AGO ? 200 : 300) };
  const investment = investing(purchase, sale);
  expect(alternativesTo(investment, rates, leadOverGold(investment, gold))).toEqual({
    actual: '2700',
    takenOut: '900',
    gold: { worth: '4500', lead: '-1800' },
    USD: { worth: '2150', lead: '550' },
    EUR: { worth: '2088', lead: '612' },
  });
  expect(leadOverGold(investing(purchase), { ...gold, priceOn: () => null })).toBeNull();
});

it('ranks types by share and holdings by gain', () => {
  const book = bookOf(buy('2', '100'), buy('10', '100', { holding: THY }));
  const portfolio = valued(book, { ...quotes, 'stock:THYAO': 90 });
  expect(allocationOf(portfolio)).toMatchObject([
    { type: 'stock', percent: '75' },
    { type: 'gold-physical', percent: '25' },
  ]);
  expect(bestAndWorst(portfolio, 'TRY')).toMatchObject({
    best: [{ holding: GOLD }],
    worst: [{ holding: THY }],
  });
});

describe('every answer', () => {
  const index = [
    { month: '2026-01', index: 100 },
    { month: '2026-07', index: 115 },
    { month: '2026-11', index: 125 },
  ];
  const gold = { now: 600, priceOn: (day) => (day < '2020' ? undefined : 200) };
  const answers = (investment) => [
    returnOf(investment, TODAY),
    afterInflation(investment, index),
    alternativesTo(investment, rates, leadOverGold(investment, gold)),
  ];

  it('stays when everything is sold and bought back at one price', () => {
    const day = { date: '2026-07-01' };
    const roundTrip = investing(purchase, sell('18', '140', day), buy('18', '140', day));
    expect(answers(roundTrip)).toEqual(answers(investing(purchase)));
  });

  it.each([
    ['another holding', THY],
    ['the same holding', GOLD],
  ])('is given for the rest when a purchase of %s is too old, which is named', (_, holding) => {
    const book = bookOf(buy('6', '10', { holding, date: '2018-03-01' }), purchase);
    const flows = dailyFlows(positionsOf(book), { reaches: (day) => day > '2020' });
    const { holdings } = valued(book, { ...quotes, 'stock:THYAO': 300 });
    expect(flows.leftOut).toMatchObject([{ holding }]);
    expect(answers(investmentOf(holdings, flows))).toEqual(answers(investing(purchase)));
  });
});

it('has a return even when a stored dividend is dated before the first share', () => {
  const early = entry('dividend', { total: '300', date: '2020-01-01' });
  expect(returnOf(investing(early, purchase), TODAY)).toMatchObject({
    since: A_YEAR_AGO,
    percent: { TRY: '80' },
  });
});

it('says that the dollar holds a figure up only when that figure is a gain', () => {
  const story = (price) => attributionOf(investing(buy('18', price)), rates).story;
  expect(['140', '160'].map(story)).toEqual(['onlyLift', 'softened']);
});

it('measures no return on lira cash', () => {
  const cash = buy('500', '1', { holding: { type: 'cash', instrumentId: 'try' } });
  expect(measurableIn(valued(bookOf(purchase, cash), quotes).holdings)).toMatchObject({
    counted: [{ holding: GOLD }],
    leftOut: [],
  });
});
