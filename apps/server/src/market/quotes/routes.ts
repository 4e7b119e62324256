import {
  BUILT_IN_INSTRUMENTS,
  instrumentSchema,
  quoteSchema,
  quotesQuerySchema,
} from '@kesedar/core';
import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Api } from '../../context';
import { isListedId, marketOf, STANDING_IDS } from '../instruments';
import type { Board } from './board';
import { DATA_ONLY, prepare, prepareStartingWith, sendPrepared, type Prepared } from '../prepared';
import type { WantedStocks } from './wanted';

/** Time alone can hand an instrument to its fallback, so replies are rebuilt at least this often. */
const REBUILD_EVERY_MS = 5000;

function cachedWhile<Value>(keyOf: () => unknown, build: () => Value) {
  let cached: { key: unknown; value: Value } | undefined;
  return () => {
    const key = keyOf();
    if (!cached || cached.key !== key) cached = { key, value: build() };
    return cached.value;
  };
}

export function serveQuotes(app: Api, board: Board, wanted: WantedStocks, now: () => number) {
  const quotesOf = (ids: string[]) => ids.flatMap((id) => board.quoteOf(id) ?? []);

  const replies = cachedWhile(
    () => `${board.version()} ${Math.floor(now() / REBUILD_EVERY_MS)}`,
    () => {
      const standing = quotesOf(STANDING_IDS);
      const withEnding = prepareStartingWith(JSON.stringify(standing).slice(0, -1));
      return new LRUCache<string, Prepared>({
        max: 200,
        memoMethod(idList) {
          const ids = uniq(idList.split(',')).filter((id) => isListedId(id) && board.knows(id));
          ids.filter((id) => marketOf(id) === 'stock').forEach(wanted.note);
          const asked = quotesOf(ids);
          const comma = standing.length > 0 && asked.length > 0 ? ',' : '';
          return withEnding(comma + JSON.stringify(asked).slice(1));
        },
      });
    }
  );

  app.get(
    '/quotes',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'Currencies, metals, bazaar pieces and banks, with the stocks and funds asked for',
        querystring: quotesQuerySchema,
        response: { 200: quoteSchema.array() },
      },
    },
    (request, reply) => sendPrepared(request, reply, replies().memo(request.query.ids ?? ''))
  );

  const builtIn = instrumentSchema.array().parse(BUILT_IN_INSTRUMENTS);
  const catalogue = cachedWhile(board.version, () =>
    prepare(JSON.stringify([...builtIn, ...board.listings()]))
  );

  app.get(
    '/instruments',
    { schema: { summary: 'The whole catalogue', response: { 200: instrumentSchema.array() } } },
    (request, reply) => sendPrepared(request, reply, catalogue())
  );
}
