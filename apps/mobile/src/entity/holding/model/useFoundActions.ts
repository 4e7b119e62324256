import { unansweredActions } from '@kesedar/core/portfolio';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { stockActionsQuery } from '~/entity/quote';
import { useToday } from '~/shared/lib';
import { usePositions } from './useValuation';

/** The bonus issues, splits, dividends and rights issues that wait for the user's answer. */
export function useFoundActions() {
  const positions = usePositions();
  const today = useToday();
  const stocks = useMemo(
    () => positions.filter(({ rules }) => rules.corporateActions),
    [positions]
  );
  const ids = stocks.map(({ holding }) => holding.instrumentId);
  const { data } = useQuery({ ...stockActionsQuery(ids), placeholderData: keepPreviousData });
  return useMemo(
    () =>
      stocks.flatMap((position) => {
        const known = data?.find((stock) => stock.instrumentId === position.holding.instrumentId);
        return known ? unansweredActions(position, known.actions, { positions, today }) : [];
      }),
    [stocks, data, positions, today]
  );
}
