import {
  BUILT_IN_INSTRUMENTS,
  instrumentSchema,
  quoteSchema,
  quotesQuerySchema,
} from '@kesedar/core';
import { memoize, uniq } from 'es-toolkit';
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

/** Replies by list of ids. Every phone has its own list, so their parts are shared too. */
function prepareReplies(board: Board, wanted: WantedStocks) {
  const jsonOf = memoize((id: string) => {
    if (marketOf(id) === 'stock') wanted.note(id);
    const quote = board.quoteOf(id);
    return quote ? [JSON.stringify(quote)] : [];
  });
  const standing = STANDING_IDS.flatMap(jsonOf).join();
  const withEnding = prepareStartingWith(`[${standing}`);

  return new LRUCache<string, Prepared>({
    max: 200,
    memoMethod(idList) {
      const ids = uniq(idList.split(',')).filter((id) => isListedId(id) && board.knows(id));
      const asked = ids.flatMap(jsonOf).join();
      return withEnding(`${standing && asked ? ',' : ''}${asked}]`);
    },
  });
}

export function serveQuotes(app: Api, board: Board, wanted: WantedStocks, now: () => number) {
  const replies = cachedWhile(
    () => `${board.version()} ${Math.floor(now() / REBUILD_EVERY_MS)}`,
    () => prepareReplies(board, wanted)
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
