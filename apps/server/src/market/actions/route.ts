import { idsQuerySchema, stockActionsSchema, type StockActions } from '@kesedar/core/api';
import { HOUR_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { isStock } from '@kesedar/core/market';
import { eq } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import type { Api, ServerContext } from '../../context';
import type { Sources } from '../../outbound';
import type { PublishedHistory } from '../history/published';
import { endingWith } from '../history/recorded';
import { createKeeper } from '../keeper';
import { DATA_ONLY, sendJson } from '../prepared';
import type { Board } from '../quotes/board';
import { isOpenAt } from '../quotes/markets';
import { ACTION_SOURCES } from '../sources';
import { corporateActions } from '../tables';
import type { Announcement } from './announcement';
import { needsExDate, withExDates } from './ex-dates';

const FRESH_MS = 6 * HOUR_MS;

/** A source may list a split only once it takes effect, so no list outlasts the next opening. */
const lastsUntil = (id: string, now: number) =>
  range(now + MINUTE_MS, now + FRESH_MS, MINUTE_MS).find(
    (at) => isOpenAt(id, at) && !isOpenAt(id, at - MINUTE_MS)
  ) ?? now + FRESH_MS;

const createAnnouncements = (context: ServerContext, sources: Sources) =>
  createKeeper<Announcement>(context, sources, {
    name: 'actions',
    sourcesOf: (id) =>
      ACTION_SOURCES.filter(({ covers }) => covers(id)).map(({ name, read }) => ({
        name,
        read: (request) => read(request, id),
      })),
    async load(id) {
      const [row] = await context.db
        .select()
        .from(corporateActions)
        .where(eq(corporateActions.instrumentId, id));
      return row;
    },
    async save(instrumentId, items) {
      const row = { instrumentId, items, refreshAt: lastsUntil(instrumentId, context.now()) };
      await context.db
        .insert(corporateActions)
        .values(row)
        .onConflictDoUpdate({ target: corporateActions.instrumentId, set: row });
      return items;
    },
  });

interface Parts {
  sources: Sources;
  board: Board;
  published: PublishedHistory;
}

export function serveActions(
  app: Api,
  context: ServerContext,
  { sources, board, published }: Parts
) {
  for (const { name } of ACTION_SOURCES) sources.declare(name);
  const announcements = createAnnouncements(context, sources);

  async function actionsOf(ids: string[]) {
    const announcedOf = await announcements.many(ids.filter(isStock).filter(board.mayExist));
    const closesOf = await published.daily.many(
      ids.filter((id) => announcedOf(id).items.some(needsExDate))
    );
    return ids.map((instrumentId): StockActions => {
      const [announced, closes] = [announcedOf(instrumentId), closesOf(instrumentId)];
      // A date that is about to be corrected is not given out.
      if (closes.state === 'pending' && closes.items.length === 0)
        return { instrumentId, state: 'pending', actions: [] };
      // With days missing between them, a step from the last close to the live price has no day.
      const prices =
        closes.state === 'ready'
          ? endingWith(board.quoteOf(instrumentId), closes.items)
          : closes.items;
      return {
        instrumentId,
        state: closes.state === 'pending' ? closes.state : announced.state,
        actions: withExDates(announced.items, prices, istanbulDay(context.now())),
      };
    });
  }

  app.get(
    '/actions',
    {
      ...DATA_ONLY,
      schema: {
        summary: 'The splits, bonus issues, rights issues and dividends of many stocks',
        querystring: idsQuerySchema,
        response: { 200: stockActionsSchema.array() },
      },
    },
    async (request, reply) => {
      return sendJson(request, reply, await actionsOf(uniq(request.query.ids)));
    }
  );
}
