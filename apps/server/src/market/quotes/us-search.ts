import { instrumentSchema, searchQuerySchema } from '@kesedar/core/api';
import { instrumentOf, instrumentSearch } from '@kesedar/core/market';
import { sortBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import type { Api } from '../../context';
import { DATA_ONLY, sendJson } from '../prepared';
import { nasdaqTrader } from '../sources/nasdaq-trader';
import type { FeedStore } from './feed-store';
import type { Track } from './track';

const MOST_RESULTS = 20;

/** The US list is too long for a phone to keep, so it is searched here. No query leaves the server. */
export function serveUsSearch(app: Api, store: FeedStore) {
  const searchOf = memoizeOne((tracks: ReadonlyMap<string, Track>) => {
    const listed = [...tracks.values()].map(({ id, name = id }) => ({ ...instrumentOf(id), name }));
    // A company's name is shorter than those of the funds that track it.
    return instrumentSearch(sortBy(listed, [({ name }) => name.length]));
  });

  app.get(
    '/instruments/search',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'US stocks and ETFs by ticker or name, best match first',
        querystring: searchQuerySchema,
        response: { 200: instrumentSchema.array() },
      },
    },
    async (request, reply) => {
      const found = searchOf(store.tracksOf(nasdaqTrader.name))(request.query.q);
      return sendJson(request, reply, found.slice(0, MOST_RESULTS));
    }
  );
}
