import { perCurrency } from '@kesedar/core/money';
import { positionsOf, valuePortfolio, type TransactionTerms } from '@kesedar/core/portfolio';
import { Refusal } from '@kesedar/core/record';
import { bookOfTrades, marketOfBids } from '../../portfolio/trades';
import type { CaseRunner } from '../runner';

interface PortfolioCase {
  entries: (Omit<TransactionTerms, 'currency'> & Partial<TransactionTerms>)[];
  now: { bid: string; usdTry: string; eurTry: string };
}

const holding = { type: 'stock', instrumentId: 'stock:CASE' } as const;

export const run: CaseRunner<PortfolioCase> = ({ entries, now }) => {
  try {
    const book = bookOfTrades(
      entries.map((entry) => ({ holding, terms: { currency: 'TRY', ...entry } }))
    );
    const market = marketOfBids({
      [holding.instrumentId]: now.bid,
      usd: now.usdTry,
      eur: now.eurTry,
    });
    const [valued] = valuePortfolio(positionsOf(book), market).holdings;
    return { quantity: valued?.quantity, ...perCurrency((c) => valued?.figures[c].toJSON()) };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.code };
    throw error;
  }
};
