// What moves no price must move no profit.
import Big from 'big.js';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays } from '../../calendar';
import { CURRENCIES, fixedToDecimal, toDecimal } from '../../money';
import { dailyFlows, investmentOf, leadOverGold, positionsOf, returnOf, verdictOn } from '..';
import { bookOf, buy, entry, move, sell, THY, TODAY, valued } from './story';

const PLACES = ['Midas', 'akbank', 'Home'].map((bank) => ({ ...THY, bank }));
const rounded = (figure) => toDecimal(figure ?? 0, 6);

const events = fc.array(
  fc.record({
    what: fc.constantFrom('buy', 'sell', 'owned', 'gift', 'giveaway', 'transfer', 'split', 'trip'),
    daysAgo: fc.oneof(fc.nat(2), fc.nat(900)),
    place: fc.nat(2),
    units: fc.integer({ min: 1, max: 500 }),
    share: fc.constantFrom(0.25, 0.5, 1),
    factor: fc.constantFrom(2, 5),
  }),
  { minLength: 1, maxLength: 25, size: 'max' }
);

/** Trades at a price that only splits change. `held` is kept here, apart from the code under test. */
function atConstantPrices(list) {
  let [price, splits, lastDay] = [new Big(1000), 0, ''];
  const held = PLACES.map(() => 0);
  const trades = [...list]
    .sort((a, b) => b.daysAgo - a.daysAgo)
    .flatMap(({ what, daysAgo, place, units, share, factor }) => {
      const date = addDays(TODAY, -daysAgo);
      const opensDay = date !== lastDay;
      lastDay = date;
      const out = Math.floor(held[place] * share);
      const trade = (side, count) =>
        entry(side, {
          holding: PLACES[place],
          date,
          quantity: String(count),
          unitPrice: price.toFixed(),
        });
      if (what === 'split') {
        if (!opensDay || (splits += 1) > 6) return [];
        price = price.div(factor);
        held.forEach((count, index) => (held[index] = count * factor));
        return PLACES.filter((_, index) => held[index] > 0).map((holding) =>
          entry('split', { holding, date, factor: String(factor) })
        );
      }
      if (['buy', 'owned', 'gift'].includes(what)) {
        held[place] += units;
        return trade(what, units);
      }
      if (out === 0) return [];
      if (what === 'trip') return [trade('sell', out), trade('buy', out)];
      held[place] -= out;
      if (what !== 'transfer') return trade(what, out);
      held[(place + 1) % 3] += out;
      return move(String(out), PLACES[place], PLACES[(place + 1) % 3], { date });
    });
  return { book: bookOf(...trades), price, total: held.reduce((a, b) => a + b) };
}

it('at constant prices, no mix of gifts, transfers, splits and round trips is a profit', () => {
  fc.assert(
    fc.property(events, (list) => {
      const { book, price, total } = atConstantPrices(list);
      const { figures, holdings } = valued(book, { 'stock:THYAO': price.toNumber() });
      const result = returnOf(investmentOf(holdings, dailyFlows(positionsOf(book))), TODAY);
      expect(figures.TRY.value).toBe(price.times(total).toFixed());
      const gains = CURRENCIES.flatMap((c) => [
        result?.percent[c],
        result?.gain[c],
        ...[figures, ...holdings.map((one) => one.figures)].flatMap(({ [c]: own }) => [
          own.unrealised,
          own.realised,
          own.today,
        ]),
      ]);
      expect(new Set(gains.map(rounded))).toEqual(new Set(['0']));
    })
  );
});

const purchases = fc.array(
  fc.record({
    daysAgo: fc.nat(900),
    quantity: fc.integer({ min: 1, max: 1e6 }).map((digits) => toDecimal(digits / 1000)),
    price: fc.integer({ min: 1, max: 1e6 }).map((digits) => toDecimal(digits / 100)),
    usdTry: fc.integer({ min: 10, max: 50 }).map(String),
    place: fc.nat(1),
  }),
  { minLength: 1 }
);

it('a transfer changes no total, whatever was paid', () => {
  fc.assert(
    fc.property(purchases, fc.nat(900), (list, later) => {
      const trades = list.map(({ daysAgo, quantity, price, usdTry, place }) =>
        buy(quantity, price, { holding: PLACES[place], date: addDays(TODAY, -daysAgo), usdTry })
      );
      const [{ daysAgo, quantity, place }] = list;
      const date = addDays(TODAY, Math.min(0, later - daysAgo));
      const totals = (...more) => {
        const quotes = { 'stock:THYAO': { bid: 300, prevClose: 290 } };
        const { figures } = valued(bookOf(...trades, ...more), quotes);
        return CURRENCIES.map((c) => Object.values(figures[c].toJSON()).map(rounded));
      };
      expect(totals(move(quantity, PLACES[place], PLACES[1 - place], { date }))).toEqual(totals());
    })
  );
});

it('buying gold at each day’s close is level with gold, and stays so through a gift and a sale', () => {
  fc.assert(
    fc.property(purchases, (list) => {
      const closes = new Map(
        list.map(({ daysAgo, price }) => [addDays(TODAY, -daysAgo - 1), price])
      );
      closes.set(TODAY, '7100');
      const trades = list.map(({ daysAgo, quantity }) => {
        const date = addDays(TODAY, -daysAgo - 1);
        return buy(quantity, closes.get(date), { date });
      });
      const gift = entry('gift', { quantity: '20', unitPrice: '7000', date: TODAY });
      const book = bookOf(...trades, gift, sell('0.001', '7100', { date: TODAY }));
      const investment = investmentOf(
        valued(book, { 'gram-gold': 7000 }).holdings,
        dailyFlows(positionsOf(book))
      );
      const lead = leadOverGold(investment, {
        priceOn: (day, kind) => (kind === 'gift' ? 7000 : closes.get(day)),
        now: 7000,
      });
      expect(verdictOn(fixedToDecimal(lead))).toBe('level');
    })
  );
});
