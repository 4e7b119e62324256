import type { Instrument } from '@kesedar/core/api';
import { BUILT_IN_INSTRUMENTS, isSecurity, LIRA } from '@kesedar/core/market';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useFormat } from '~/shared/format';
import { queryReader } from '~/shared/lib';
import { catalogueQuery } from '../api/catalogue';
import { indexedBy } from './indexedBy';
import { instrumentNames } from './names';
import { CATCH_UP_MS } from './useQuotes';

const byId = indexedBy(({ id }: Instrument) => id);
const useKnownCatalogue = queryReader(catalogueQuery.queryKey, CATCH_UP_MS);

/** Currencies, metals and coins always; stocks and funds once the server has ever listed them. */
export function useCatalogue(): Instrument[] {
  const listed = useQuery(catalogueQuery).data?.body;
  return useMemo(
    () => [LIRA, ...BUILT_IN_INSTRUMENTS, ...(listed ?? []).filter(({ id }) => isSecurity(id))],
    [listed]
  );
}

/** Names any id in the user's language. A stock or fund goes by its code. */
export function useInstrumentNames() {
  const { language } = useFormat();
  const listed = useKnownCatalogue(({ data }) => byId(data?.body));
  return useCallback(
    (id: string): { title: string; subtitle?: string } => {
      const names = instrumentNames(id, language);
      return isSecurity(id) ? { ...names, subtitle: listed.get(id)?.name } : names;
    },
    [language, listed]
  );
}
