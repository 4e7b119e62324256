import { EMPTY_BOOK } from '@kesedar/core/book';
import { addDays, istanbulDay } from '@kesedar/core/calendar';
import { holdingIdOf, planTransactions } from '@kesedar/core/portfolio';

export const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold' };
export const THYAO = { type: 'stock', instrumentId: 'stock:THYAO' };
export const COINS = { type: 'gold-physical', instrumentId: 'quarter-gold' };
export const FUND = { type: 'fund', instrumentId: 'fund:AAL' };
export const FROTO = { type: 'stock', instrumentId: 'stock:FROTO' };
export const DEPOSIT = { type: 'deposit', instrumentId: 'try', bank: 'akbank', serial: 'one' };

export const daysAgo = (days) => addDays(istanbulDay(Date.now()), -days);

export const urlOf = (holding) => `/holding/${holdingIdOf(holding)}`;

/** ₺100,000 for 32 days at 45%. */
export const depositOpened = (days) => ({
  side: 'open',
  date: daysAgo(days),
  quantity: '100000',
  unitPrice: '1',
  term: { yearlyRate: '45', days: 32, withholding: '17.5' },
});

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
