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
import { prepare, sendPrepared, type Prepared } from '../prepared';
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
  const jsonOf = (ids: string[]) =>
    ids.flatMap((id) => board.quoteOf(id) ?? []).map((quote) => JSON.stringify(quote));

  const replies = cachedWhile(
    () => `${board.version()} ${Math.floor(now() / REBUILD_EVERY_MS)}`,
    () => {
      const standing = jsonOf(STANDING_IDS);
      return new LRUCache<string, Prepared>({
        max: 200,
        memoMethod(idList) {
          const ids = uniq(idList.split(',')).filter((id) => isListedId(id) && board.knows(id));
          ids.filter((id) => marketOf(id) === 'stock').forEach(wanted.note);
          return prepare(`[${[...standing, ...jsonOf(ids)].join()}]`);
        },
      });
    }
  );

  app.get(
    '/quotes',
    {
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
