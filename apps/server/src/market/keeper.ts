// What is fetched an instrument at a time when first asked for, then stored and refreshed.
import { setTimeout as sleep } from 'node:timers/promises';
import type { FetchState } from '@kesedar/core/api';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { groupBy, limitAsync, mapAsync, uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { createLeases, type SourceRequest, type Sources } from '../outbound';
import { marketOf } from './instruments';
import { ifInTime, singleFlight } from './waiting';

const RETRY_AFTER_MS = MINUTE_MS / 2;
const LEASE_MS = MINUTE_MS;
const LEASE_CHECK_MS = 200;
/** A batch is asked for again while any of it is pending, so its reply need not wait long. */
const BATCH_PATIENCE_MS = 2000;
/** A hundred stocks' five years of closes, in about 10 MB. */
const MOST_ITEMS_IN_MEMORY = 125_000;
/** Leaves most of the database's connections to other requests. */
const LOADS_AT_A_TIME = 4;

export interface Kept<Item> {
  state: FetchState;
  items: Item[];
}

interface OnDemandSource<Item> {
  name: string;
  /** Null when the source works but has nothing trustworthy on the instrument. */
  read(request: SourceRequest, stored: Item[]): Promise<Item[] | null>;
}

interface Stored<Item> {
  items: Item[];
  refreshAt: number;
}

interface Shelf<Item> {
  name: string;
  /** In order of preference. */
  sourcesOf(id: string): OnDemandSource<Item>[];
  load(id: string): Promise<Stored<Item> | undefined>;
  /** Resolves to all that is stored afterwards. */
  save(id: string, fetched: Item[], stored: Item[]): Promise<Item[]>;
}

const settled = <Item>(items: Item[]): Kept<Item> => ({
  state: items.length > 0 ? 'ready' : 'none',
  items,
});

export function createKeeper<Item>(context: ServerContext, sources: Sources, shelf: Shelf<Item>) {
  const { now } = context;
  const leases = createLeases(context);
  const [fetching, inLine] = [singleFlight<Kept<Item>>(), singleFlight<Kept<Item>>()];
  const failed = new LRUCache<string, true>({
    max: 5000,
    ttl: RETRY_AFTER_MS,
    ttlResolution: 0,
    perf: { now },
  });
  const sourcesOf = (id: string) => shelf.sourcesOf(id).filter(({ name }) => sources.isOn(name));

  const loaded = new LRUCache<string, Stored<Item>>({
    maxSize: MOST_ITEMS_IN_MEMORY,
    sizeCalculation: ({ items }) => items.length + 1,
  });

  const readShelf = limitAsync(shelf.load, LOADS_AT_A_TIME);

  /** No instance changes what is stored before it is due. */
  async function load(id: string) {
    const known = loaded.get(id);
    if (known && known.refreshAt > now()) return known;
    const read = await readShelf(id);
    loaded.set(id, read);
    return read;
  }

  async function stored(id: string): Promise<Kept<Item>> {
    const { items = [], refreshAt = 0 } = (await load(id)) ?? {};
    if (refreshAt > now() || sourcesOf(id).length === 0) return settled(items);
    return { state: failed.has(id) ? 'failed' : 'pending', items };
  }

  /** That there is nothing is believed only when every source has said so. */
  async function fetchIfDue(id: string): Promise<Kept<Item>> {
    const { state, items } = await stored(id);
    if (state !== 'pending') return { state, items };
    let allAnswered = true;
    for (const { name, read } of sourcesOf(id)) {
      const fetched = await sources.onDemand(name, (request) => read(request, items));
      if (fetched) return settled(await shelf.save(id, fetched, items));
      allAnswered &&= fetched === null;
    }
    if (allAnswered) return settled(await shelf.save(id, [], items));
    failed.set(id, true);
    return { state: 'failed', items };
  }

  /** Instances take turns, so the second finds the work done and asks nobody. */
  const refresh = (id: string) =>
    fetching(id, async () => {
      const lease = `${shelf.name} ${id}`;
      while (!(await leases.take(lease, LEASE_MS))) await sleep(LEASE_CHECK_MS);
      return fetchIfDue(id).finally(() => leases.release(lease));
    });

  /** One after another, so that a long list takes turns with other users' requests. */
  function refreshInLine(ids: string[], results: Map<string, Kept<Item>>) {
    let ahead: Promise<unknown> = Promise.resolve();
    return ids.map(async (id) => {
      const turn = inLine(id, () => ahead.then(() => refresh(id)));
      ahead = turn;
      results.set(id, await turn);
    });
  }

  return {
    /** For a user who asks to try again. */
    forgetFailure: (id: string) => void failed.delete(id),

    async one(id: string) {
      const kept = await stored(id);
      return (kept.state === 'pending' && (await ifInTime(refresh(id)))) || kept;
    },

    /** Resolves to a lookup of the given ids. */
    async many(ids: string[]) {
      const results = new Map(
        await mapAsync(uniq(ids), async (id) => [id, await stored(id)] as const)
      );
      const due = [...results].flatMap(([id, { state }]) => (state === 'pending' ? id : []));
      const lines = Object.values(groupBy(due, marketOf));
      const turns = lines.flatMap((line) => refreshInLine(line, results));
      if (turns.length > 0) await ifInTime(Promise.all(turns), BATCH_PATIENCE_MS);
      return (id: string) => results.get(id) ?? settled<Item>([]);
    },
  };
}
