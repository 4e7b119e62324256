import type { Instrument } from '@kesedar/core/api';
import { bankOf, BUILT_IN_INSTRUMENTS, instrumentOf, isSecurity, LIRA } from '@kesedar/core/market';
import { holdingKeyOf } from '@kesedar/core/portfolio';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useFormat } from '~/shared/format';
import { catalogueQuery } from '../api/catalogue';
import { indexedBy } from './indexedBy';

const byId = indexedBy(({ id }: Instrument) => id);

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
  const listed = byId(useQuery({ ...catalogueQuery, enabled: false }).data?.body);
  return useCallback(
    (id: string): { title: string; subtitle?: string } => {
      const nameOf = (of: string) => {
        const { name, englishName = name } = instrumentOf(of);
        return language === 'tr' ? name : englishName;
      };
      if (isSecurity(id)) return { title: nameOf(id), subtitle: listed.get(id)?.name };
      return { title: nameOf(id), subtitle: bankOf(id) && nameOf(holdingKeyOf(id).instrumentId) };
    },
    [language, listed]
  );
}
