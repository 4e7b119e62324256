import { MINUTE_MS } from '@kesedar/core/calendar';
import { useQuery } from '@tanstack/react-query';
import { useRecords, useSetting } from '~/shared/db';
import { catalogueQuery } from '../../api/catalogue';
import { quotesQuery } from '../../api/quotes';
import { useQuotes } from '../../model/useQuotes';

/** Refreshes prices each minute in the foreground, on return and on reconnect. */
export function QuoteRunner() {
  const held = useRecords('Holding').map(({ instrumentId }) => instrumentId);
  useQuotes([...held, ...useSetting('favourites')]);
  useQuery({ ...quotesQuery, refetchInterval: MINUTE_MS });
  useQuery(catalogueQuery);
  return null;
}
