import { currentTermOf, positionsOf } from '@kesedar/core/portfolio';
import { bookOfTrades, TRADING_DAY } from '../../portfolio/trades';
import type { CaseRunner } from '../runner';

interface DepositCase {
  principal: string;
  yearlyRatePct: string;
  days: number;
  withholdingPct: string;
}

export const run: CaseRunner<DepositCase> = ({
  principal,
  yearlyRatePct,
  days,
  withholdingPct,
}) => {
  const book = bookOfTrades([
    {
      holding: { type: 'deposit', instrumentId: 'try', serial: 'case' },
      terms: {
        side: 'open',
        date: TRADING_DAY,
        currency: 'TRY',
        quantity: principal,
        unitPrice: '1',
        term: { yearlyRate: yearlyRatePct, days, withholding: withholdingPct },
      },
    },
  ]);
  const [term] = positionsOf(book).map(currentTermOf);
  return { gross: term?.gross, withholding: term?.withheld, net: term?.net };
};
