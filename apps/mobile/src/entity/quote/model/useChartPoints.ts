import type { HistoryRange } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import {
  isStock,
  joinSplits,
  splitsIn,
  withLivePoint,
  withoutSplitSteps,
  type Split,
} from '@kesedar/core/market';
import type { Decimal } from '@kesedar/core/money';
import { useQuery } from '@tanstack/react-query';
import { historyQuery, stockActionsQuery } from '../api/past';
import { useQuote } from './useQuotes';

export interface Trade {
  date: Day;
  side: string;
  factor?: Decimal;
  divisor?: Decimal;
}

const asSplit = ({ date, factor = '1', divisor = '1' }: Trade): Split => ({
  date,
  terms: [{ kind: 'split', factor: Number(factor), divisor: Number(divisor) }],
});

/** A range's prices up to the live one, in today's shares. */
export function useChartPoints(id: string, range: HistoryRange, trades: readonly Trade[]) {
  const history = useQuery(historyQuery(id, range));
  const listed = useQuery(stockActionsQuery(isStock(id) ? [id] : []));
  const actions = listed.data?.[0]?.actions ?? [];
  const asTraded = withLivePoint(history.data ?? [], useQuote(id));
  const splits = joinSplits(
    splitsIn(actions),
    trades.filter(({ side }) => side === 'split').map(asSplit)
  );
  const points = withoutSplitSteps(asTraded, splits);
  return {
    history,
    loading: history.isPending || listed.isLoading,
    points,
    restated: points !== asTraded,
  };
}
