import { describe, expect, it } from 'vitest';
import {
  convertPrice,
  exchangeTaxOn,
  heldOn,
  holdingTypeFor,
  kindOf,
  positionsOf,
  securityCodeOf,
  transactionFormSchema,
  transactionFormValues,
} from '..';
import { bookOf, buy, GOLD, sell, TODAY } from './story';

const positions = positionsOf(bookOf(buy('10', '100'), sell('5', '120', { date: '2026-06-01' })));
const [purchase, sale] = positions[0].steps.map(({ transaction }) => transaction);

const submit = (kind, typed, editing = undefined) =>
  transactionFormSchema({ positions, editing }, TODAY).safeParse({
    ...transactionFormValues(
      kind,
      GOLD,
      editing ?? { date: TODAY, quantity: '1', unitPrice: '150' }
    ),
    ...typed,
  });

describe('the transaction form', () => {
  it.each([
    ['buy', { quantity: '' }, 'quantity', 'required'],
    ['buy', { quantity: '0' }, 'quantity', 'notPositive'],
    ['buy', { price: '-1' }, 'price', 'notPositive'],
    ['buy', { quantity: '1000000000000' }, 'quantity', 'tooLarge'],
    ['buy', { quantity: '1000000', price: '1000000' }, 'price', 'amountTooLarge'],
    ['buy', { date: '2027-01-08' }, 'date', 'tooLate'],
    ['buy', { usdTry: '0' }, 'usdTry', 'notPositive'],
    ['sell', { quantity: '6' }, 'quantity', 'oversell'],
    ['sell', { date: '2025-12-31' }, 'quantity', 'oversell'],
    ['sell', { quantity: '6', date: '2026-02-01' }, 'quantity', 'starvesSale'],
    ['sell', { fee: '150.01' }, 'fee', 'feeOverAmount'],
    ['bonus', { bonusPercent: '100', date: '2025-12-31' }, 'date', 'heldOvernight'],
    ['bonus', { bonusPercent: '100', date: '2026-01-05' }, 'date', 'heldOvernight'],
    ['dividend', { date: '2026-01-04' }, 'date', 'heldOnce'],
    ['giveaway', { quantity: '6' }, 'quantity', 'oversell'],
    ['transfer', { quantity: '6', toBank: 'Safe' }, 'quantity', 'oversell'],
    ['transfer', {}, 'toBank', 'samePlace'],
    ['split', { divisor: '10', factor: '1', date: '2026-02-01' }, 'factor', 'starvesSale'],
  ])('refuses %s with %o under its field', (kind, typed, field, message) => {
    expect(submit(kind, typed).error.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(message) },
    ]);
  });

  it('refuses an edit that leaves a later sale uncovered', () => {
    expect(submit('buy', { quantity: '4' }, purchase).error.issues[0].message).toContain(
      'starvesSale'
    );
    expect(submit('sell', { quantity: '10' }, sale).data.outcome.heldAfter).toBe('0');
  });

  it('shows what a transaction would do', () => {
    expect(submit('sell', { fee: '2' }).data.outcome).toMatchObject({
      net: '148',
      realised: { TRY: '48' },
    });
    const byTotal = submit('buy', { quantity: '3', pricedBy: 'total', price: '700' });
    expect(byTotal.data.outcome).toMatchObject({ heldAfter: '8', averageAfter: { TRY: '150' } });
    expect(submit('bonus', { bonusPercent: '200' }).data.outcome.heldAfter).toBe('15');
  });

  it.each([
    ['buy', { pricedBy: 'total', fee: '1.5', currency: 'USD', usdTry: '40' }],
    ['sell', {}],
    ['gift', { note: 'From my aunt' }],
    ['owned', { date: '1986-05-01', valuedOn: '2020-01-02' }],
    ['giveaway', {}],
    ['freeGift', {}],
    ['dividend', {}],
    ['bonus', { bonusPercent: '117.39130' }],
    ['split', { divisor: '1', factor: '4' }],
  ])('opens a saved %s as it was typed', (kind, typed) => {
    const { terms } = submit(kind, typed).data;
    expect(kindOf(terms)).toBe(kind);
    expect(submit(kind, transactionFormValues(kind, GOLD, terms)).data.terms).toEqual(terms);
  });
});

it('proposes the quantity held on the day, the tax and a converted price', () => {
  expect([heldOn({ positions }, GOLD, TODAY), heldOn({ positions }, GOLD, '2026-02-01')]).toEqual([
    '5',
    '10',
  ]);
  expect(heldOn({ positions, editing: sale }, GOLD, sale.date)).toBe('10');
  expect(exchangeTaxOn('65000', TODAY)).toMatchObject({ rate: '0.2', amount: '130' });
  expect(convertPrice('3312', 'TRY', 'EUR', { eurTry: '45.5' })).toBe('72.79121');
  expect(convertPrice('3312', 'TRY', 'USD', {})).toBeUndefined();
});

it('finds the type for an instrument and the code in what was typed', () => {
  expect(holdingTypeFor('gram-gold', 'gold-digital')).toBe('gold-digital');
  expect(holdingTypeFor('gram-gold', 'stock')).toBe('gold-physical');
  expect([' işctr ', 'türk hava', 'x'].map(securityCodeOf)).toEqual([
    'ISCTR',
    undefined,
    undefined,
  ]);
});
