import { groupsOf, placesIn, type Valuation } from '@kesedar/core/portfolio';
import { useMemo } from 'react';
import { useShownPlace } from '~/entity/holding';

/** The groups and their holdings as one list, of every place or of the chosen one. */
export function useHoldingList(valuation: Valuation) {
  const wanted = useShownPlace().place;
  return useMemo(() => {
    const places = placesIn(valuation);
    const chosen = places.find(({ place }) => place === wanted);
    const groups = chosen ? groupsOf(chosen.holdings) : valuation.groups;
    return { items: groups.flatMap((group) => [group, ...group.holdings]), places, chosen };
  }, [valuation, wanted]);
}

export type PlaceChoice = Omit<ReturnType<typeof useHoldingList>, 'items'>;
