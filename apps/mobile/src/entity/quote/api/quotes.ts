import { quoteSchema, type Quote } from '@kesedar/core/api';
import { mergeQuotes } from '@kesedar/core/market';
import { uniq } from 'es-toolkit';
import { cachedQuery, recallReply } from '~/shared/db';
import { queryClient, serverTime } from '~/shared/lib';
import { getTagged } from './getTagged';
import { asRetry } from './retry';

/** Keeps the address within what the server accepts. */
const MOST_IDS = 500;

/** The stocks and funds that each mounted screen needs. The rest come with every reply. */
export const watchLists = new Set<readonly string[]>();

interface KnownQuotes {
  quotes: Quote[];
  asked: string[];
  tag?: string;
}

export const quotesQuery = cachedQuery<KnownQuotes>(['quotes'], async (previous) => {
  const { quotes = [], tag } = previous ?? {};
  const asked = uniq([...watchLists].flat());
  const ids = asked.slice(0, MOST_IDS).sort().join() || undefined;
  const reply = await getTagged('/quotes', quoteSchema.array(), tag, { ids });
  return reply
    ? { quotes: mergeQuotes(quotes, reply.body, asked, serverTime()), asked, tag: reply.tag }
    : { quotes, asked, tag };
});

/** For launch, so that the first screen drawn already has its total. */
export const recallQuotes = () => recallReply(quotesQuery.queryKey);

/** For Retry and pull to refresh: the quotes, and the charts on screen. */
export const refreshPrices = () =>
  asRetry(() =>
    Promise.all(
      [quotesQuery.queryKey, ['history']].map((queryKey) =>
        queryClient.refetchQueries({ queryKey, type: 'active' })
      )
    )
  );
