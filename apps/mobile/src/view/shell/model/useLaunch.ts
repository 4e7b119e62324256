import { useQuery } from '@tanstack/react-query';
import { retryOpening } from '~/shared/db';
import { launchQuery, useOpenElsewhere } from './launch';

export function useLaunch() {
  const { isSuccess, error, refetch } = useQuery(launchQuery);
  return {
    ready: isSuccess,
    openElsewhere: useOpenElsewhere(),
    error,
    retry: () => retryOpening(refetch),
  };
}
