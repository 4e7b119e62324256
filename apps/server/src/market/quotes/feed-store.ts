import { inArray } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { unlessDatabaseAway } from '../../http/errors';
import { feeds } from '../tables';
import type { Track } from './track';

type Tracks = ReadonlyMap<string, Track>;
const NO_TRACKS: Tracks = new Map();

/** Every source's tracks, in memory for speed and in the database for restarts and other instances. */
export function createFeedStore({ db, now }: ServerContext) {
  const known = new Map<string, { revision: number; tracks: Tracks }>();
  const revisionOf = (source: string) => known.get(source)?.revision ?? 0;
  const isNewer = (row: { source: string; revision: number }) =>
    row.revision > revisionOf(row.source);
  let changes = 0;

  function remember(source: string, revision: number, tracks: Tracks) {
    known.set(source, { revision, tracks });
    changes += 1;
  }

  return {
    tracksOf: (source: string) => known.get(source)?.tracks ?? NO_TRACKS,
    hasAnswered: (source: string) => known.has(source),
    /** Goes up with every change, so that what is built from the tracks knows when it is old. */
    version: () => changes,

    async save(source: string, tracks: Tracks) {
      const revision = Math.max(Math.floor(now()), revisionOf(source) + 1);
      const row = { source, revision, tracks: [...tracks.values()] };
      remember(source, revision, tracks);
      await db
        .insert(feeds)
        .values(row)
        .onConflictDoUpdate({ target: feeds.source, set: row })
        .catch(unlessDatabaseAway);
    },

    /** Takes in what another instance, or an earlier run, has stored. */
    async catchUp() {
      const stored = await db
        .select({ source: feeds.source, revision: feeds.revision })
        .from(feeds);
      const changed = stored.filter(isNewer).map(({ source }) => source);
      if (changed.length === 0) return;
      const rows = await db.select().from(feeds).where(inArray(feeds.source, changed));
      for (const { source, revision, tracks } of rows.filter(isNewer)) {
        remember(source, revision, new Map(tracks.map((track) => [track.id, track])));
      }
    },
  };
}

export type FeedStore = ReturnType<typeof createFeedStore>;
