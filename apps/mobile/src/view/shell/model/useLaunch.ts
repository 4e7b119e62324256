import { useQuery } from '@tanstack/react-query';
import { once } from 'es-toolkit';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { recallQuotes } from '~/entity/quote';
import { recallRules } from '~/entity/rules';
import { claimDatabase, loadDevice, retryOpening } from '~/shared/db';
import { FONTS } from '~/shared/theme';
import { keepOfflineCopy } from './offlineCopy';

const claimOnce = once(claimDatabase);

/** Loads the fonts, the records and the last prices and rules side by side. */
export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const [openElsewhere, setOpenElsewhere] = useState(false);
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['launch'],
    staleTime: 'static',
    queryFn: async () => {
      await claimOnce(() => setOpenElsewhere(true));
      setOpenElsewhere(false);
      await Promise.all([recallQuotes(), recallRules(), loadDevice(), keepOfflineCopy()]);
      return true;
    },
  });
  return {
    ready: isSuccess && (fontsLoaded || fontError !== null),
    openElsewhere,
    error,
    retry: () => retryOpening(refetch),
  };
}
