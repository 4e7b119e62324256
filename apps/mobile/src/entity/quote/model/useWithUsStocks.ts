import type { Instrument } from '@kesedar/core/api';
import { instrumentSearch } from '@kesedar/core/market';
import { foldText } from '@kesedar/core/text';
import { useQuery } from '@tanstack/react-query';
import { differenceBy, partition } from 'es-toolkit';
import { useMemo } from 'react';
import { usStocksQuery } from '../api/usStocks';

/** The catalogue's matches, then the US stocks that only the server lists. An exact code leads. */
export function useWithUsStocks(matches: Instrument[], query: string) {
  const { data, isFetching } = useQuery(usStocksQuery(query));
  const found = useMemo(() => {
    const uncatalogued = differenceBy(
      query && data ? instrumentSearch(data)(query) : [],
      matches,
      ({ id }) => id
    );
    if (uncatalogued.length === 0) return { all: matches, uncatalogued };
    const code = foldText(query);
    return {
      all: partition(
        [...matches, ...uncatalogued],
        ({ symbol }) => foldText(symbol) === code
      ).flat(),
      uncatalogued,
    };
  }, [data, matches, query]);
  return { ...found, isSearching: isFetching };
}
