import { EMPTY_BOOK } from '@kesedar/core/book';
import { addDays, istanbulDay } from '@kesedar/core/calendar';
import { holdingIdOf, planTransactions } from '@kesedar/core/portfolio';

export const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold' };
export const THYAO = { type: 'stock', instrumentId: 'stock:THYAO' };

export const daysAgo = (days) => addDays(istanbulDay(Date.now()), -days);

export const urlOf = (holding) => `/holding/${holdingIdOf(holding)}`;

/** Each trade is a holding and its terms: a lira purchase of 20 days ago unless they say otherwise. */
export const trades = (...list) =>
  planTransactions(
    EMPTY_BOOK,
    list.map(([holding, terms], index) => ({
      id: `trade-${index}`,
      holding,
      terms: {
        side: 'buy',
        date: daysAgo(20),
        currency: 'TRY',
        usdTry: '40',
        eurTry: '45',
        ...terms,
      },
    })),
    Date.now()
  );
