import { MINUTE_MS } from '@kesedar/core/calendar';
import { isStale } from '@kesedar/core/market';
import { sortBy } from 'es-toolkit';
import type { Job, SourceRequest, Sources } from '../../outbound';
import { isListedId, marketOf, ALWAYS_QUOTED_IDS } from '../instruments';
import { ifInTime, sharedFor } from '../waiting';
import type { Board } from './board';
import type { FeedStore } from './feed-store';
import { isRemembered, review } from './review';
import type { QuoteSource } from './track';
import type { WantedStocks } from './wanted';

const STOCKS_PER_POLL = 150;
const FIRST_LOOK = { mostStocks: 10, patienceMs: 2500, againAfterMs: 5 * MINUTE_MS };

interface Parts {
  store: FeedStore;
  board: Board;
  wanted: WantedStocks;
  now(): number;
}

/** Reads one source, judges what it says and stores the outcome. */
async function readSource(
  source: QuoteSource,
  request: SourceRequest,
  stockIds: string[],
  { store, board, now }: Parts
) {
  const rows = await source.read(request, now(), stockIds);
  const readings = rows.filter(({ id }) => isListedId(id) || ALWAYS_QUOTED_IDS.includes(id));
  const others = { ...board, witnessesOf: (id: string) => board.witnesses(source, id) };
  const { tracks, problem } = review(source, readings, store.tracksOf(source.name), others, now());
  await store.save(source.name, tracks);
  return problem;
}

/** Whether a source that takes a request per stock should spend one on this stock. */
function isWorthAsking(source: QuoteSource, id: string, { store, board, now }: Parts) {
  if (source.perStockOf !== marketOf(id) || board.isCoveredAhead(source, id)) return false;
  const track = store.tracksOf(source.name).get(id);
  return !track?.isUnknown || track.good !== undefined || !isRemembered(track, now());
}

export function quoteJob(source: QuoteSource, parts: Parts): Job {
  const { name, everyMs, perStockOf } = source;
  const { store, board, wanted } = parts;

  async function stocksToRead() {
    const stocks = (perStockOf ? await wanted.list() : [])
      .filter((id) => isWorthAsking(source, id, parts))
      .map((id) => ({
        id,
        isUnlisted: !board.knows(id),
        readAt: store.tracksOf(name).get(id)?.readAt ?? 0,
      }));
    return sortBy(stocks, ['isUnlisted', 'readAt'])
      .slice(0, STOCKS_PER_POLL)
      .map(({ id }) => id);
  }

  return {
    name,
    everyMs,
    isInMemory: true,
    isNeeded: async () => !perStockOf || (await stocksToRead()).length > 0,
    run: async (request) => readSource(source, request, await stocksToRead(), parts),
  };
}

/** A stock that nobody was following is read while its first asker waits, not at the next poll. */
export function createFirstLook(quoteSources: QuoteSource[], sources: Sources, parts: Parts) {
  const { board, now } = parts;
  const perStock = quoteSources.filter(({ name, perStockOf }) => perStockOf && sources.isOn(name));
  const looks = sharedFor<void>(FIRST_LOOK.againAfterMs, now);

  async function look(id: string) {
    for (const source of perStock) {
      if (!isWorthAsking(source, id, parts)) continue;
      await sources.onDemand(source.name, (request) => readSource(source, request, [id], parts));
    }
  }

  async function lookInTurn(ids: string[]) {
    for (const id of ids.slice(0, FIRST_LOOK.mostStocks)) await looks(id, () => look(id));
  }

  return {
    isDue(id: string) {
      if (!perStock.some((source) => isWorthAsking(source, id, parts))) return false;
      const quote = board.quoteOf(id);
      return !quote || isStale(quote.at, now());
    },
    take: (ids: string[]) => ifInTime(lookInTurn(ids), FIRST_LOOK.patienceMs),
  };
}

export type FirstLook = ReturnType<typeof createFirstLook>;
