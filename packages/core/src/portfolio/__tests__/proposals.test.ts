import { describe, expect, it } from 'vitest';
import {
  doubtfulPrice,
  transactionFormSchema,
  transactionFormValues,
  transactionProposals,
} from '..';
import { applyProposals } from '../../form';

const TODAY = '2027-01-07';
const BANK_GOLD = { type: 'gold-digital', instrumentId: 'gram-gold', bank: 'akbank' };
const MARKETS = {
  [TODAY]: { bid: '6900', ask: '7073.6', rates: { usdTry: '50', eurTry: '58' } },
  '2026-06-01': { bid: '6000', ask: '6000', rates: { usdTry: '45', eurTry: '52' } },
  '2026-03-02': { bid: '5000', ask: '5000', rates: { usdTry: '43', eurTry: '50' } },
};

function filledIn(changes, { editing, follows = {}, focus } = {}) {
  const opened = transactionFormValues('buy', BANK_GOLD, editing ?? { date: TODAY });
  const proposals = transactionProposals({
    today: TODAY,
    editing,
    marketOn: (day) => MARKETS[day],
  });
  return applyProposals({ ...opened, ...changes }, proposals, {
    saved: editing && opened,
    follows,
    focus,
  }).values;
}

const saved = (terms) => ({
  editing: {
    date: '2026-06-01',
    entryOrder: Date.parse(`${TODAY}T09:00Z`),
    quantity: '100',
    unitPrice: '7073.6',
    usdTry: '45',
    eurTry: '52',
    ...terms,
  },
});

describe('a new purchase', () => {
  it('is filled in from the day’s market, with the bank’s tax only today', () => {
    expect(filledIn({ quantity: '100' })).toMatchObject({
      price: '7073.6',
      fee: '1414.72',
      usdTry: '50',
    });
    expect(filledIn({ quantity: '100', date: '2026-06-01' })).toMatchObject({
      price: '6000',
      fee: '',
      usdTry: '45',
    });
  });

  it('leaves the price under the caret alone until one of its inputs changes', () => {
    const focus = { name: 'price', values: { ...filledIn({}), price: '7070' } };
    expect(filledIn({ price: '7070' }, { focus }).price).toBe('7070');
    expect(filledIn({ price: '7070', date: '2026-06-01' }, { focus }).price).toBe('6000');
  });

  it('keeps a typed price, and works the tax and the total out from it', () => {
    const typed = filledIn({ quantity: '10', price: '7000' }, { follows: { price: false } });
    expect(typed).toMatchObject({ price: '7000', fee: '140' });
    expect(filledIn({ pricedBy: 'total', otherPrice: '7000' }).price).toBe('');
    expect(filledIn({ pricedBy: 'total', otherPrice: '7000', quantity: '3' }).price).toBe('21000');
  });
});

describe('an edited purchase', () => {
  it('has its tax follow the quantity, but not a fee of the user’s own', () => {
    const feeAfter = (fee) => filledIn({ quantity: '10' }, saved({ fee })).fee;
    expect(['1414.72', '25', undefined].map(feeAfter)).toEqual(['141.47', '25', '']);
  });

  it('moves only proposed values with the date', () => {
    const moved = (terms) => filledIn({ date: '2026-03-02' }, saved(terms));
    expect(moved({ usdTry: '44.5' })).toMatchObject({
      price: '7073.6',
      usdTry: '44.5',
      eurTry: '50',
    });
    expect(moved({ unitPrice: '6000' })).toMatchObject({ price: '5000', usdTry: '43' });
    expect(
      moved({ date: TODAY, usdTry: '49.9', eurTry: '57.9', typedRates: ['usdTry'] })
    ).toMatchObject({ usdTry: '49.9', eurTry: '50' });
  });

  it('changes nothing by being opened', () => {
    const opened = filledIn({}, saved({ date: TODAY, unitPrice: '7000', usdTry: '49.9' }));
    expect(opened).toMatchObject({ price: '7000', usdTry: '49.9', fee: '' });
  });
});

it.each([
  [{ price: '3' }, true],
  [{ price: '1999' }, true],
  [{ price: '2000' }, false],
  [{ price: '18000' }, false],
  [{ price: '18001' }, true],
  [{ price: '6000', pricedBy: 'total', quantity: '10' }, true],
])('at a market price of 6,000, %o is doubted: %s', (changes, doubted) => {
  const values = { ...filledIn({}), ...changes };
  expect(doubtfulPrice(values, MARKETS['2026-06-01']) !== undefined).toBe(doubted);
});

it.each([
  [
    { type: 'gold-physical', instrumentId: 'quarter-gold', quantity: '2.5' },
    'portfolio:errors.partOfCoin',
  ],
  [{ type: 'cash', instrumentId: 'usd', quantity: '3.000' }, 'tooPreciseAmount'],
  [{ quantity: '1', pricedBy: 'total', price: '7.000' }, 'tooPreciseAmount'],
])('refuses %o', (changes, message) => {
  const schema = transactionFormSchema({ positions: [] }, TODAY);
  expect(schema.safeParse({ ...filledIn({}), ...changes }).error.issues).toMatchObject([
    { message },
  ]);
});
