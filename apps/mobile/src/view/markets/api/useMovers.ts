import { moversSchema } from '@kesedar/core/api';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { getChecked } from '~/shared/api';
import { cachedQuery } from '~/shared/db';

export const useMovers = () =>
  useQuery({
    ...cachedQuery(['quotes', 'movers'], () => getChecked('/movers', moversSchema)),
    enabled: useIsFocused(),
    refetchInterval: MINUTE_MS,
  });
