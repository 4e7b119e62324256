import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { alertFormSchema, alertsToRing, watchedBy } from '..';

const NOW = Date.parse('2027-01-07T11:00:00Z');
const ago = (minutes) => new Date(NOW - minutes * 60_000).toISOString();

const offer = (sellerId, prices) => ({
  ...{ sellerId, sellerName: sellerId, productKey: 'bar-1g', at: ago(5) },
  ...{ price: prices.transferPrice, ...prices },
});
const marketOf = (quote = {}, offers = []) => ({
  quotes: new Map([
    ['gram-gold', { bid: 98, ask: 102, last: 102, prevClose: 100, at: ago(1), ...quote }],
  ]),
  offers,
  stocks: [],
  now: NOW,
});
const alertOf = (kind, level, rest) => ({ id: 'a', subject: 'gram-gold', kind, level, ...rest });
const rings = (alert, market) => alertsToRing([alert], market).length > 0;

const night = {
  bid: 70,
  ask: 130,
  last: 130,
  valuation: { bid: 98, ask: 102, at: ago(1), asOf: ago(1) },
};

test.each([
  ['the level itself', alertOf('above', '102'), {}, true],
  ['a kuruş short', alertOf('above', '102.01'), {}, false],
  [
    'the sell price when the buy price is watched',
    alertOf('above', '100', { side: 'bid' }),
    {},
    false,
  ],
  ['a fall', alertOf('below', '100', { side: 'bid' }), {}, true],
  ['a stale price', alertOf('above', '90'), { at: ago(16) }, false],
  ["a bank's night spread", alertOf('above', '110'), night, false],
  ['a move up', alertOf('move', '2'), {}, true],
  ['a move down', alertOf('move', '2'), { prevClose: 105 }, true],
  ['a smaller move', alertOf('move', '2.1'), {}, false],
  ["yesterday's move", alertOf('move', '2'), { asOf: ago(20 * 60) }, false],
  ['an unknown instrument', alertOf('below', '5', { subject: 'stock:NONE' }), {}, false],
])('%s rings or not', (_, alert, quote, expected) => {
  expect(rings(alert, marketOf(quote))).toBe(expected);
});

test('an offer alert goes by the cheapest current price for its way of paying', () => {
  const market = marketOf({}, [
    offer('Alpha', { transferPrice: 100, cardPrice: 104 }),
    offer('Old', { transferPrice: 90, cardPrice: 91, at: ago(31) }),
    offer('Frozen', { transferPrice: 90, cardPrice: 91, frozen: true }),
  ]);
  const under = (method) => alertOf('offer', '101', { subject: 'bar-1g', method });
  expect(alertsToRing([under('transfer')], market)).toMatchObject([
    { reading: { price: '100', seller: 'Alpha' } },
  ]);
  expect(rings(under('card'), market)).toBe(false);
  expect(watchedBy([under('card'), alertOf('move', '1', { rang: {} })])).toEqual({
    ids: [],
    stocks: [],
    offers: true,
  });
});

test('over any prices an alert rings once, at the first fresh one that reaches it', () => {
  const ticks = fc.array(
    fc.record({ last: fc.integer({ min: 90, max: 110 }), fresh: fc.boolean() })
  );
  const ringsOnce = (path) => {
    let alert = alertOf('above', '105');
    const rung = path.flatMap(({ last, fresh }, index) =>
      alertsToRing([alert], marketOf({ last, at: ago(fresh ? 1 : 60) })).map(({ write }) => {
        alert = write.data;
        return index;
      })
    );
    const first = path.findIndex(({ last, fresh }) => fresh && last >= 105);
    expect(rung).toEqual(first < 0 ? [] : [first]);
  };
  fc.assert(fc.property(ticks, ringsOnce));
});

describe('the form', () => {
  const save = (kind, level, market = marketOf()) =>
    alertFormSchema('gram-gold', market).safeParse({ kind, level, side: 'ask', method: 'card' });

  test.each([
    ['above', '101', 'alerts:form.reached'],
    ['below', '103', 'alerts:form.reached'],
    ['above', '', 'required'],
    ['move', '3300', 'tooLarge'],
  ])('refuses %s %j', (kind, level, message) => {
    expect(save(kind, level).error.issues).toMatchObject([{ path: ['level'], message }]);
  });

  test('takes any level while no price is known', () => {
    expect(save('above', '1', marketOf({ at: ago(99) })).data).toEqual({
      kind: 'above',
      subject: 'gram-gold',
      level: '1',
      side: 'ask',
    });
  });

  test('a move that has already happened today waits for another day', () => {
    const alert = { id: 'a', ...save('move', '1').data };
    const tomorrow = { ...marketOf({ at: ago(-1439) }), now: NOW + 86_400_000 };
    expect([rings(alert, marketOf()), rings(alert, tomorrow)]).toEqual([false, true]);
  });
});
