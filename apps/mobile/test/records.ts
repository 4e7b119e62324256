import { planLoan } from '@kesedar/core/loan';
import { planOverdraft } from '@kesedar/core/overdraft';
import { EMPTY_BOOK } from '@kesedar/core/book';
import { planTransactions } from '@kesedar/core/portfolio';
import { loadDevice } from '~/shared/db';

export { aSpend, aStatement, cardWrites } from '../../../dev/card-records';

export const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold' };

/** Purchases made a year before `openApp`'s day, unless their terms say otherwise. */
export const tradeWrites = (holding, ...trades) =>
  planTransactions(
    EMPTY_BOOK,
    trades.map((terms, index) => ({
      id: `${holding.type}-${index}`,
      holding,
      terms: {
        side: 'buy',
        date: '2026-01-07',
        currency: 'TRY',
        usdTry: '30',
        eurTry: '40',
        ...terms,
      },
    })),
    0
  );

/** ₺1,000 on the 20th of each month of 2027, unless the terms say otherwise. */
export const loanWrites = (terms = {}) =>
  planLoan(
    'loan',
    {
      kind: 'personal',
      principal: 12_000_00,
      monthlyRate: '0',
      termMonths: 12,
      startDate: '2026-12-20',
      reminderDay: 20,
      kkdf: '15',
      bsmv: '15',
      ...terms,
    },
    0
  );

/** ₺20,000 used of ₺50,000, at 5% a month, which is 6.5% with taxes. */
export const overdraftWrites = (drawnOn) =>
  planOverdraft(
    {
      id: 'overdraft',
      bank: 'Salary',
      limit: 50_000_00,
      used: 20_000_00,
      monthlyRate: '5',
      statementDay: 31,
    },
    [],
    { id: 'draw', date: drawnOn },
    drawnOn
  );

/** The reply to /quotes, from each instrument's one price or its bid and ask. */
export const quoting = (prices) => ({
  '/quotes': Object.entries({ usd: 40, eur: 45, ...prices }).map(([instrumentId, price]) => {
    const [bid, ask = bid] = [price].flat();
    const at = new Date('2027-01-07T14:00').toISOString();
    return { instrumentId, bid, ask, last: ask, prevClose: ask, at, source: 'constructed' };
  }),
});

export const stored = async (entity) => (await loadDevice()).book[entity];
