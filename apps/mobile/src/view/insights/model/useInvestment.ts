import type { Day } from '@kesedar/core/calendar';
import { dailyFlows, freeGiftsIn, investmentOf, type ValuedHolding } from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useDayValues, usePositions } from '~/entity/holding';

/** The holdings as one investment, without the units that came on a day that `reaches` refuses. */
export function useInvestment(holdings: readonly ValuedHolding[], reaches?: (day: Day) => boolean) {
  const all = usePositions();
  // As one text, so that a price refresh that counts the same holdings walks no history.
  const ids = holdings.map(({ holding }) => holding.id).join();
  const positions = useMemo(() => {
    const wanted = new Set(ids.split(','));
    return all.filter(({ holding }) => wanted.has(holding.id));
  }, [all, ids]);

  const gifts = useMemo(() => freeGiftsIn(positions), [positions]);
  const { valueOn } = useDayValues(gifts);
  const giftValueOn = gifts.length > 0 ? valueOn : undefined;
  const flows = useMemo(
    () => dailyFlows(positions, { reaches, bidOn: (...held) => giftValueOn?.(...held)?.bid }),
    [positions, reaches, giftValueOn]
  );
  return { investment: investmentOf(holdings, flows), leftOut: flows.leftOut };
}
