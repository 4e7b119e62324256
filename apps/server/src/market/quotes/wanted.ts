import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { desc, gt, lte } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../../context';
import { unlessDatabaseAway } from '../../http/errors';
import { wantedStocks } from '../tables';

const WANTED_FOR_MS = DAY_MS;
export const REMEMBERED_FOR_MS = 14 * DAY_MS;
const NOTE_AGAIN_AFTER_MS = 10 * MINUTE_MS;
const MOST_WANTED = 5000;

/** Which stocks and funds anybody follows, across instances. Who asked is not kept. */
export function createWantedStocks({ db, now }: ServerContext) {
  const notedAt = new LRUCache<string, number>({ max: MOST_WANTED });
  const unsaved = new Set<string>();
  return {
    note(id: string) {
      if (now() - (notedAt.get(id) ?? 0) < NOTE_AGAIN_AFTER_MS) return;
      if (unsaved.size >= MOST_WANTED) return;
      notedAt.set(id, now());
      unsaved.add(id);
    },

    async save() {
      const askedAt = now();
      // In one order, so that two instances cannot deadlock.
      const rows = [...unsaved].sort().map((id) => ({ id, askedAt }));
      unsaved.clear();
      if (rows.length === 0) return;
      await db
        .insert(wantedStocks)
        .values(rows)
        .onConflictDoUpdate({ target: wantedStocks.id, set: { askedAt } });
      await db.delete(wantedStocks).where(lte(wantedStocks.askedAt, askedAt - REMEMBERED_FOR_MS));
    },

    async list(withinMs = WANTED_FOR_MS) {
      const rows = await db
        .select()
        .from(wantedStocks)
        .where(gt(wantedStocks.askedAt, now() - withinMs))
        .orderBy(desc(wantedStocks.askedAt))
        .limit(MOST_WANTED)
        .catch(unlessDatabaseAway);
      if (rows) return rows.map(({ id }) => id);
      return [...notedAt].flatMap(([id, askedAt]) => (askedAt > now() - withinMs ? id : []));
    },
  };
}

export type WantedStocks = ReturnType<typeof createWantedStocks>;
