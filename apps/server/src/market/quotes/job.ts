import { sortBy } from 'es-toolkit';
import type { Job } from '../../outbound';
import { isListedId, ALWAYS_QUOTED_IDS } from '../instruments';
import type { Board } from './board';
import type { FeedStore } from './feed-store';
import { review } from './review';
import type { QuoteSource } from './track';
import type { WantedStocks } from './wanted';

const STOCKS_PER_POLL = 60;

interface Parts {
  store: FeedStore;
  board: Board;
  wanted: WantedStocks;
  now(): number;
}

/** Reads one source, judges what it says and stores the outcome. */
export function quoteJob(source: QuoteSource, { store, board, wanted, now }: Parts): Job {
  const { name, everyMs, isPerStock } = source;
  const others = { bidOf: board.bidOf, witnessesOf: (id: string) => board.witnesses(source, id) };

  async function uncoveredStocks() {
    const uncovered = (await wanted.list())
      .filter((id) => !board.isCoveredAhead(source, id))
      .map((id) => ({ id, readAt: store.tracksOf(name).get(id)?.readAt ?? 0 }));
    return sortBy(uncovered, ['readAt'])
      .slice(0, STOCKS_PER_POLL)
      .map(({ id }) => id);
  }

  return {
    name,
    everyMs,
    isNeeded: async () => !isPerStock || (await uncoveredStocks()).length > 0,
    async run(request) {
      const rows = await source.read(request, now(), isPerStock ? await uncoveredStocks() : []);
      const readings = rows.filter(({ id }) => isListedId(id) || ALWAYS_QUOTED_IDS.includes(id));
      const { tracks, problem } = review(source, readings, store.tracksOf(name), others, now());
      await store.save(name, tracks);
      return problem;
    },
  };
}
