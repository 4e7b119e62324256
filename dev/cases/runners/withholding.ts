import {
  positionsOf,
  saleProceedsOf,
  valuePortfolio,
  type TransactionTerms,
} from '@kesedar/core/portfolio';
import { bookOfTrades, marketOfBids } from '../../portfolio/trades';
import type { CaseRunner } from '../runner';

interface WithholdingCase {
  entries: Omit<TransactionTerms, 'currency'>[];
  bid: string;
  equityHeavy: boolean;
}

const holding = { type: 'fund', instrumentId: 'fund:CASE' } as const;

export const run: CaseRunner<WithholdingCase> = ({ entries, bid, equityHeavy }) => {
  const book = bookOfTrades(
    entries.map((entry) => ({ holding, terms: { ...entry, currency: 'TRY' } }))
  );
  const Holding = book.Holding.map((fund) => ({ ...fund, equityHeavy }));
  const market = marketOfBids({ [holding.instrumentId]: bid });
  const { holdings } = valuePortfolio(positionsOf({ ...book, Holding }), market);
  return saleProceedsOf(holdings, () => undefined, market.today);
};
