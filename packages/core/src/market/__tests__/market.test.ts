import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { holdingKeyOf } from '../../portfolio';
import {
  bankTable,
  BUILT_IN_INSTRUMENTS,
  changeOf,
  convertTyped,
  dealPrice,
  instrumentOf,
  instrumentSearch,
  isStale,
  lateStartOf,
  mergeQuotes,
  priceNatureOf,
  trendOf,
  unitOf,
  withLivePoint,
} from '..';

const NOW = Date.parse('2027-01-07T11:32:00Z');
const minutesAgo = (minutes) => new Date(NOW - minutes * 60_000).toISOString();
const quote = (instrumentId, bid, ask, rest) => ({
  instrumentId,
  bid,
  ask,
  last: ask,
  prevClose: ask,
  at: minutesAgo(0),
  ...rest,
});

describe('a quote', () => {
  test.each([
    [101, 1, '1'],
    [99.9, -1, '-0.1'],
    [100, 0, '0'],
  ])('at %d after a close of 100 has trend %d', (last, trend, change) => {
    expect(trendOf({ last, prevClose: 100 })).toBe(trend);
    expect(changeOf({ last, prevClose: 100 })).toEqual({ amount: change, percent: change });
  });

  test('is stale only past 15 minutes', () => {
    expect([-5, 15, 15.01].map((age) => isStale(minutesAgo(age), NOW))).toEqual([
      false,
      false,
      true,
    ]);
  });

  test.each([
    ['usd', 1, 'live'],
    ['stock:THYAO', 16, 'delayed'],
    ['stock:THYAO', 2 * 24 * 60, 'close'],
    ['gram-gold', 2 * 24 * 60, 'close'],
    ['fund:AAL', 600, 'daily'],
  ])('of %s made %d minutes before it was confirmed is %s', (id, age, nature) => {
    const delayMinutes = id.startsWith('stock:') ? 15 : undefined;
    expect(priceNatureOf(quote(id, 1, 1, { asOf: minutesAgo(age), delayMinutes }))).toBe(nature);
  });

  test('missing from a reply keeps its value and age', () => {
    const [old, fresh] = [quote('eur', 2, 2, { at: minutesAgo(40) }), quote('usd', 3, 3)];
    expect(mergeQuotes([quote('usd', 1, 1), old], [fresh], [], NOW)).toEqual([fresh, old]);
  });

  test('of a stock nobody asks for any more is dropped once it is stale', () => {
    const [held, searched] = ['stock:A', 'stock:B'].map((id) =>
      quote(id, 1, 1, { at: minutesAgo(40) })
    );
    const justSeen = quote('fund:C', 1, 1);
    expect(mergeQuotes([held, searched, justSeen], [], ['stock:A'], NOW)).toEqual([held, justSeen]);
  });
});

test.each([
  ['try', 'Türk lirası', 'money', { type: 'cash' }],
  ['ounce-silver', 'Ons gümüş', 'ounce', { type: 'silver-physical' }],
  ['half-gold-old', 'Eski yarım', 'piece', { type: 'gold-physical' }],
  ['bracelet-22k', '22 ayar bilezik', 'gram', { type: 'gold-physical' }],
  [
    'bank:isbankasi:silver',
    'İş Bankası',
    'gram',
    { type: 'silver-digital', instrumentId: 'gram-silver', bank: 'isbankasi' },
  ],
  ['stock:NEWCO', 'NEWCO', 'share', { type: 'stock' }],
  ['fund:AAL', 'AAL', 'unit', { type: 'fund' }],
])('the id %s names its instrument, unit and holding', (id, name, unit, holding) => {
  expect([instrumentOf(id).name, unitOf(id)]).toEqual([name, unit]);
  expect(holdingKeyOf(id)).toEqual({ instrumentId: id, ...holding });
});

describe('the bank table', () => {
  const quotes = [
    quote('bank:ziraat-bankasi:gold', 6900, 7000),
    quote('bank:isbankasi:gold', 6950, 7100),
    quote('bank:akbank:gold', 6990, 6995, { at: minutesAgo(30) }),
    quote('bank:akbank:silver', 100, 105),
    quote('gram-gold', 6999, 7000),
  ];
  const names = (order) =>
    bankTable(quotes, 'gold', order, NOW).map(({ name }) => name.slice(0, 2));

  test('adds 0.2% to the ask, and counts it in the spread', () => {
    const [first] = bankTable(quotes, 'gold', 'cost', NOW);
    expect(first).toMatchObject({ cost: '7014', spread: '1.625320787' });
  });

  test('sorts best first, with old prices last', () => {
    expect(names('cost')).toEqual(['Zi', 'İş', 'Ak']);
    expect(names('bid')).toEqual(['İş', 'Zi', 'Ak']);
    expect(names('name')).toEqual(['Ak', 'İş', 'Zi']);
  });

  test('never calls an old price the best', () => {
    expect(bankTable(quotes, 'gold', 'name', NOW).map(({ best }) => best)).toEqual([
      { cost: false, bid: false, spread: false },
      { cost: false, bid: true, spread: false },
      { cost: true, bid: false, spread: true },
    ]);
  });
});

describe('the converter', () => {
  test('taxes only a purchase from a bank', () => {
    const prices = ['gram-gold', 'bank:akbank:gold'].flatMap((id) =>
      ['buy', 'sell'].map((side) => dealPrice(quote(id, 990, 1000), side, '2027-01-07'))
    );
    expect(prices).toEqual(['1000', '990', '1002', '990']);
  });

  test.each([
    ['1.005', '1.01', undefined],
    ['12.', '12.00', undefined],
    ['', '', undefined],
    ['-1', '', 'negative'],
    ['abc', '', 'notANumber'],
  ])('turns the quantity "%s" into the amount "%s"', (text, amount, fault) => {
    const result = convertTyped({ field: 'quantity', text }, '1');
    expect(result).toEqual({ values: { quantity: text, amount }, fault });
  });

  test('never offers more than the money buys', () => {
    const amount = fc.integer({ min: 1, max: 1e9 }).map((kurus) => (kurus / 100).toFixed(2));
    fc.assert(
      fc.property(amount, amount, (money, price) =>
        new Big(convertTyped({ field: 'amount', text: money }, price).values.quantity)
          .times(price)
          .lte(money)
      )
    );
  });
});

describe('search', () => {
  const stock = (symbol, name) => ({ id: `stock:${symbol}`, symbol, name });
  const search = instrumentSearch([
    ...BUILT_IN_INSTRUMENTS,
    stock('SISE', 'ŞİŞECAM'),
    stock('TI2', 'İŞ PORTFÖY HİSSE'),
    stock('ISCTR', 'TÜRKİYE İŞ BANKASI'),
    stock('IS', 'ÖRNEK'),
    stock('ALTIN.S1', 'Darphane Altın Sertifikası'),
  ]);
  const ids = (query) => search(query).map(({ id }) => id);

  test('ignores case, Turkish letters, word order and language', () => {
    expect(ids(' CEYREK ')).toEqual(['quarter-gold', 'quarter-gold-old']);
    expect(ids('coin quarter')).toEqual(ids('çeyrek'));
    expect(ids('(.*')).toEqual([]);
  });

  test('gold itself comes before a code that starts with its name', () => {
    expect([ids('altın')[0], ids('altın.s')[0]]).toEqual(['gram-gold', 'stock:ALTIN.S1']);
  });

  test('ranks the code, then the start of a word, then the middle', () => {
    const stocks = ids('iş').filter((id) => id.startsWith('stock:'));
    expect(stocks).toEqual(['stock:IS', 'stock:ISCTR', 'stock:TI2', 'stock:SISE']);
  });
});

describe('history', () => {
  const point = (day, price) => ({ instrumentId: 'usd', at: `${day}T15:00:00.000Z`, price });
  const points = [point('2026-12-03', 1), point('2026-12-04', 2)];

  test('a day of prices fills a day but not a month', () => {
    expect([lateStartOf(points, '1D'), lateStartOf(points, '1M')]).toEqual([
      undefined,
      points[0].at,
    ]);
  });

  test('ends at the live price only when that is newer', () => {
    expect(withLivePoint(points, quote('usd', 3, 4)).at(-1).price).toBe(4);
    expect(withLivePoint(points, quote('usd', 3, 4, { asOf: points[1].at }))).toBe(points);
  });
});
