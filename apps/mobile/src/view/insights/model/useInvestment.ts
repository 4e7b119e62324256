import {
  dailyFlows,
  hasKnownProfit,
  investmentOf,
  type ValuedHolding,
} from '@kesedar/core/portfolio';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { usePositions, wasBought } from '~/entity/holding';

/** The ids come as one text, so that a price refresh that counts the same holdings walks no history. */
function useFlows(joinedIds: string) {
  const positions = usePositions();
  return useMemo(() => {
    const ids = new Set(joinedIds.split(','));
    return dailyFlows(positions.filter(({ holding }) => ids.has(holding.id)));
  }, [positions, joinedIds]);
}

export function useInvestment(holdings: readonly ValuedHolding[]) {
  const [counted, leftOut] = partition(holdings.filter(wasBought), hasKnownProfit);
  const flows = useFlows(counted.map(({ holding }) => holding.id).join());
  return { investment: investmentOf(counted, flows), leftOut };
}
