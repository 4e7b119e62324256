import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { entriesToRepeat, lastUsedCard, pastDescriptions, suggestDescriptions } from '..';
import { aCard, aSpend } from '../../../../../dev/card-records';
import { EMPTY_BOOK } from '../../book';

const minute = (count) => new Date(Date.UTC(2027, 0, 7, 9, count)).toISOString();
const Card = [aCard({ id: 'everyday' }), aCard({ id: 'travel', updatedAt: minute(0) })];
const spend = (savedAt, description, fields = {}) =>
  aSpend('2027-01-05', 100, 1, {
    cardId: 'everyday',
    updatedAt: minute(savedAt),
    description,
    ...fields,
  });
const bookWith = (CardSpend, rest = {}) => ({ ...EMPTY_BOOK, Card, CardSpend, ...rest });
const imported = { importBatchId: 'batch' };

describe('the card that a new spend starts on', () => {
  const cardAfter = (...spends) => lastUsedCard(bookWith(spends))?.id;

  test('is that of the purchase typed last, even one dated earlier', () => {
    const backdated = spend(2, '', { cardId: 'travel', date: '2026-12-01' });
    expect(cardAfter(spend(1, 'Bread'), backdated)).toBe('travel');
  });

  test.each([imported, { kind: 'fee' }, { amount: -100 }, { instalments: 6, settledParts: 2 }])(
    'is not moved by %j',
    (fields) => {
      expect(cardAfter(spend(1, ''), spend(2, '', { cardId: 'travel', ...fields }))).toBe(
        'everyday'
      );
    }
  );

  test('falls back on any spend, then on the newest card, and is never a deleted one', () => {
    expect(cardAfter(spend(1, '', imported), spend(2, '', { cardId: 'gone' }))).toBe('everyday');
    expect(cardAfter()).toBe('travel');
    expect(lastUsedCard(EMPTY_BOOK)).toBeUndefined();
  });
});

describe('entries to repeat', () => {
  const offered = (book) =>
    entriesToRepeat(book).spends.map(({ card, description }) => `${description} on ${card.id}`);

  test('are the three latest that differ in description or card', () => {
    const spends = [
      spend(1, 'Fuel'),
      spend(2, 'Eczane'),
      spend(3, 'ŞOK', { cardId: 'travel' }),
      spend(4, 'sok'),
      spend(5, 'Şok'),
    ];
    expect(offered(bookWith(spends))).toEqual([
      'Şok on everyday',
      'ŞOK on travel',
      'Eczane on everyday',
    ]);
  });

  test.each([
    imported,
    { instalments: 9 },
    { currency: 'USD' },
    { kind: 'interest' },
    { amount: -100 },
    { description: '' },
    { cardId: 'gone' },
  ])('leave out %j', (fields) => {
    expect(offered(bookWith([spend(1, 'Laptop', fields)]))).toEqual([]);
  });

  test('give their last place to the last purchase of something with a price', () => {
    const Holding = [
      { id: 'coins', type: 'gold-physical', instrumentId: 'quarter-gold' },
      { id: 'lira', type: 'cash', instrumentId: 'try' },
    ];
    const Transaction = [
      { quantity: '5' },
      { quantity: '2' },
      { quantity: '1', side: 'sell' },
      { quantity: '9', ...imported },
      { quantity: '500', holdingId: 'lira' },
    ].map((fields, at) => ({ holdingId: 'coins', side: 'buy', updatedAt: minute(at), ...fields }));
    const spends = ['Bread', 'Fuel', 'Taxi'].map((description, at) => spend(at, description));
    const book = bookWith(spends, { Holding, Transaction });
    expect(entriesToRepeat(book).purchase).toEqual({ holding: Holding[0], quantity: '2' });
    expect(offered(book)).toEqual(['Taxi on everyday', 'Fuel on everyday']);
  });
});

describe('suggested descriptions', () => {
  const past = pastDescriptions([
    spend(1, 'ığdır  çarşı'),
    spend(2, 'Iğdır Çarşı'),
    spend(3, 'İlaç'),
    spend(4, 'Market'),
    spend(5, 'MARKET', imported),
    spend(6, 'MİGROS KADIKÖY', imported),
    spend(7, 'Membership', { kind: 'fee' }),
    spend(8, ''),
  ]);

  test.each([
    ['', ['Iğdır Çarşı', 'Market', 'İlaç']],
    ['I', ['Iğdır Çarşı', 'İlaç']],
    ['ilac', ['İlaç']],
    ['CARS igd ', ['Iğdır Çarşı']],
    ['m', ['Market', 'MİGROS KADIKÖY']],
    ['kadikoy', ['MİGROS KADIKÖY']],
    ['ket', []],
  ])('for "%s"', (text, expected) => {
    expect(suggestDescriptions(past, text)).toEqual(expected);
  });
});

test('two devices that hold the records in different orders offer the same', () => {
  const anySpend = fc
    .tuple(
      fc.nat(3),
      fc.constantFrom('Şok', 'sok', 'Fuel', 'Taxi', 'Bread', ''),
      fc.constantFrom({}, imported, { cardId: 'travel' })
    )
    .map((fields) => spend(...fields));
  const offers = (spends) => [
    lastUsedCard(bookWith(spends)),
    entriesToRepeat(bookWith(spends)),
    suggestDescriptions(pastDescriptions(spends), ''),
  ];
  fc.assert(
    fc.property(fc.array(anySpend), (spends) => {
      expect(offers([...spends].reverse())).toEqual(offers(spends));
    })
  );
});
