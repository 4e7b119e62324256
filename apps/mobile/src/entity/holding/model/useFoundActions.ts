import type { StockActions } from '@kesedar/core/api';
import type { Day } from '@kesedar/core/calendar';
import { unansweredActions, type Position } from '@kesedar/core/portfolio';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import { stockActionsQuery } from '~/entity/quote';
import { useToday } from '~/shared/lib';
import { usePositions } from './useValuation';

const stocksIn = (positions: Position[]) => positions.filter(({ rules }) => rules.corporateActions);

// It walks every stock's history, so all screens share one answer.
const lastFound = memoizeOne(
  (positions: Position[], listed: StockActions[] | undefined, today: Day) =>
    stocksIn(positions).flatMap((position) => {
      const known = listed?.find((stock) => stock.instrumentId === position.holding.instrumentId);
      return known ? unansweredActions(position, known.actions, { positions, today }) : [];
    })
);

/** The bonus issues, splits, dividends and rights issues that wait for the user's answer. */
export function useFoundActions() {
  const positions = usePositions();
  const ids = stocksIn(positions).map(({ holding }) => holding.instrumentId);
  const { data } = useQuery({ ...stockActionsQuery(ids), placeholderData: keepPreviousData });
  return lastFound(positions, data, useToday());
}
