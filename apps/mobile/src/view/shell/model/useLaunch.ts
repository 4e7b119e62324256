import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { retryOpening } from '~/shared/db';
import { launchQuery, useOpenElsewhere } from './launch';

export function useLaunch() {
  const { isSuccess, error, refetch } = useQuery(launchQuery);
  const [ready, setReady] = useState(isSuccess);
  // Drawn straight from a store's change, the first screen would run all its effects before showing.
  // eslint-disable-next-line react-hooks/set-state-in-effect -- the second render is the point
  useEffect(() => setReady(isSuccess), [isSuccess]);
  return {
    ready,
    openElsewhere: useOpenElsewhere(),
    error,
    retry: () => retryOpening(refetch),
  };
}
