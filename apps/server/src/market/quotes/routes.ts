import { instrumentSchema, quoteSchema, quotesQuerySchema } from '@kesedar/core/api';
import { BUILT_IN_INSTRUMENTS } from '@kesedar/core/market';
import { memoize, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import memoizeOne from 'memoize-one';
import type { Api } from '../../context';
import { isListedId, marketOf, ALWAYS_QUOTED_IDS } from '../instruments';
import type { Board } from './board';
import { DATA_ONLY, prepare, prepareStartingWith, sendPrepared, type Prepared } from '../prepared';
import type { WantedStocks } from './wanted';

/** Time alone can hand an instrument to its fallback, so replies are rebuilt at least this often. */
const REBUILD_EVERY_MS = 5000;

/** Replies by list of ids. Every phone has its own list, so their parts are shared too. */
function prepareReplies(board: Board, wanted: WantedStocks) {
  const jsonOf = memoize((id: string) => {
    if (marketOf(id) === 'stock') wanted.note(id);
    const quote = board.quoteOf(id);
    return quote ? [JSON.stringify(quote)] : [];
  });
  const alwaysQuoted = ALWAYS_QUOTED_IDS.flatMap(jsonOf).join();
  const withEnding = prepareStartingWith(`[${alwaysQuoted}`);

  return new LRUCache<string, Prepared>({
    max: 200,
    memoMethod(idList) {
      const ids = uniq(idList.split(',')).filter((id) => isListedId(id) && board.knows(id));
      const asked = ids.flatMap(jsonOf).join();
      return withEnding(`${alwaysQuoted && asked ? ',' : ''}${asked}]`);
    },
  });
}

export function serveQuotes(app: Api, board: Board, wanted: WantedStocks, now: () => number) {
  const repliesAt = memoizeOne((_version: unknown, _tick: number) => prepareReplies(board, wanted));
  const replies = () => repliesAt(board.version(), Math.floor(now() / REBUILD_EVERY_MS));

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
  const catalogueAt = memoizeOne((_version: unknown) =>
    prepare(JSON.stringify([...builtIn, ...board.listings()]))
  );

  app.get(
    '/instruments',
    { schema: { summary: 'The whole catalogue', response: { 200: instrumentSchema.array() } } },
    (request, reply) => sendPrepared(request, reply, catalogueAt(board.version()))
  );
}
