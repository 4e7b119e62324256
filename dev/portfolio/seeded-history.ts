import { addDays } from '@kesedar/core/calendar';
import type { Decimal } from '@kesedar/core/money';
import { seededRandom } from '../seeded-random';
import { TRADING_DAY, type Trade } from './trades';

const INSTRUMENTS = 50;
const DAYS = 5 * 365;

const letter = (index: number) => String.fromCharCode(65 + (index % 26));

/**
 * Constructed buys and sells of 50 stocks and funds over the five years up to `today`, oldest
 * first, with the last price of each. No sale empties a holding.
 */
export function seededHistory(count: number, { seed = 1, today = TRADING_DAY } = {}) {
  const random = seededRandom(seed);
  const instruments = Array.from({ length: INSTRUMENTS }, (_, index) => {
    const type = index % 2 === 0 ? ('stock' as const) : ('fund' as const);
    const instrumentId = `${type}:X${letter(Math.floor(index / 26))}${letter(index)}`;
    const firstPrice = (1 + random() * 99) / (type === 'stock' ? 1 : 20);
    return { holding: { type, instrumentId }, firstPrice, growth: 1 + random() * 9, held: 0 };
  });

  const bids: Record<string, Decimal> = {};
  const trades = Array.from({ length: count }, (_, index): Trade => {
    const instrument = instruments[index % INSTRUMENTS] as (typeof instruments)[number];
    const { holding, firstPrice, growth, held } = instrument;
    const day = Math.ceil(((index + 1) / count) * DAYS);
    const grown = (start: number, times: number) => start * times ** (day / DAYS);
    const sells = held > 1 && random() < 0.35;
    const quantity = Math.ceil(random() * (sells ? held / 2 : 500)) || 1;
    instrument.held += sells ? -quantity : quantity;

    const price = grown(firstPrice, growth) * (0.9 + random() * 0.2);
    const unitPrice = price.toFixed(holding.type === 'stock' ? 2 : 6);
    const [usdTry, eurTry] = [grown(13.6, 3.6).toFixed(4), grown(15.4, 3.65).toFixed(4)];
    Object.assign(bids, { [holding.instrumentId]: unitPrice, usd: usdTry, eur: eurTry });
    return {
      holding,
      terms: {
        side: sells ? 'sell' : 'buy',
        date: addDays(today, day - DAYS),
        quantity: String(quantity),
        unitPrice,
        fee: holding.type === 'stock' ? (quantity * price * 0.002).toFixed(2) : undefined,
        currency: 'TRY',
        usdTry,
        eurTry,
      },
    };
  });
  return { trades, bids, today };
}
