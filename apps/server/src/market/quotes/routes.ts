import { instrumentSchema, quoteSchema, quotesQuerySchema } from '@kesedar/core/api';
import { BUILT_IN_INSTRUMENTS } from '@kesedar/core/market';
import { compact, memoize, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import memoizeOne from 'memoize-one';
import type { Api } from '../../context';
import { isListedId, ALWAYS_QUOTED_IDS } from '../instruments';
import type { Board } from './board';
import { DATA_ONLY, prepare, prepareStartingWith, sendPrepared, type Prepared } from '../prepared';
import type { FirstLook } from './job';
import type { WantedStocks } from './wanted';

/** Time alone can hand an instrument to its fallback, so replies are rebuilt at least this often. */
const REBUILD_EVERY_MS = 5000;

interface Parts {
  board: Board;
  wanted: WantedStocks;
  firstLook: FirstLook;
  now(): number;
}

/** Replies by list of ids. Every phone has its own list, so their parts are shared too. */
function prepareReplies({ board, wanted, firstLook }: Parts) {
  const partOf = memoize((id: string) => {
    if (isListedId(id)) wanted.note(id);
    const quote = board.quoteOf(id);
    return { json: quote && JSON.stringify(quote), isUnread: firstLook.isDue(id) };
  });
  const jsonOf = (ids: string[]) => compact(ids.map((id) => partOf(id).json)).join();
  const isServed = (id: string) => isListedId(id) && (partOf.cache.has(id) || board.mayExist(id));
  const alwaysQuoted = jsonOf(ALWAYS_QUOTED_IDS);
  const withEnding = prepareStartingWith(`[${alwaysQuoted}`);

  return new LRUCache<string, { body: Prepared; unread: string[] }>({
    max: 200,
    memoMethod(idList) {
      const ids = uniq(idList.split(',')).filter(isServed);
      const asked = jsonOf(ids);
      return {
        body: withEnding(`${alwaysQuoted && asked ? ',' : ''}${asked}]`),
        unread: ids.filter((id) => partOf(id).isUnread),
      };
    },
  });
}

export function serveQuotes(app: Api, parts: Parts) {
  const { board, firstLook, now } = parts;
  const repliesAt = memoizeOne((_version: unknown, _tick: number) => prepareReplies(parts));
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
    (request, reply) => {
      const { ids = '' } = request.query;
      const { body, unread } = replies().memo(ids);
      if (unread.length === 0) return sendPrepared(request, reply, body);
      const sendRead = () => sendPrepared(request, reply, replies().memo(ids).body);
      void firstLook
        .take(unread)
        .then(sendRead)
        .catch((error) => reply.send(error));
    }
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
