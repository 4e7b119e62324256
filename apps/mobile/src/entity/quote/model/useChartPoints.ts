import type { HistoryRange } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import { isStock, joinSplits, withLivePoint, withoutSplitSteps } from '@kesedar/core/market';
import type { Decimal } from '@kesedar/core/money';
import { useQuery } from '@tanstack/react-query';
import { historyQuery, stockActionsQuery } from '../api/past';
import { useQuote } from './useQuotes';

interface Ratio {
  factor?: Decimal | number;
  divisor?: Decimal | number;
}

export interface Trade extends Ratio {
  date: Day;
  side: string;
}

const withRatio = <Split extends Ratio>(split: Split) => ({
  ...split,
  ratio: Number(split.factor ?? 1) / Number(split.divisor ?? 1),
});

/** A range's prices up to the live one, in today's shares. */
export function useChartPoints(id: string, range: HistoryRange, trades: readonly Trade[]) {
  const history = useQuery(historyQuery(id, range));
  const listed = useQuery(stockActionsQuery(isStock(id) ? [id] : []));
  const actions = listed.data?.[0]?.actions ?? [];
  const asTraded = withLivePoint(history.data ?? [], useQuote(id));
  const splits = joinSplits(
    actions.filter((action) => action.kind === 'split').map(withRatio),
    trades.filter(({ side }) => side === 'split').map(withRatio)
  );
  const points = withoutSplitSteps(asTraded, splits);
  return {
    history,
    loading: history.isPending || listed.isLoading,
    points,
    restated: points !== asTraded,
  };
}
