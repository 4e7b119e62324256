import type { Instrument, Quote } from '@kesedar/core/api';
import { maxBy, sortBy, uniqBy } from 'es-toolkit';
import { providerOf } from '../../outbound';
import { isListedId, marketOf, ALWAYS_QUOTED_IDS, symbolOf } from '../instruments';
import { factorBetween, isPrice, withoutFloatNoise } from '../price';
import { isoTime } from '../time';
import type { FeedStore } from './feed-store';
import type { Witnesses } from './guards';
import { isJump, outlastsLull } from './markets';
import { isRecent, type GoodPrice, type QuoteSource } from './track';
import { isRightSize } from './units';

/** A close further than this from the price belongs to another unit or to the shares before a split. */
const FARTHEST_CLOSE = 1.9;

type Candidate = GoodPrice & { source: QuoteSource };

function toQuote(instrumentId: string, price: Candidate): Quote {
  const ask = withoutFloatNoise(price.ask);
  const close = [price.prevClose, price.spareClose].find(
    (value) => isPrice(value) && factorBetween(value, ask) < FARTHEST_CLOSE
  );
  return {
    instrumentId,
    bid: withoutFloatNoise(price.bid),
    ask,
    last: ask,
    prevClose: withoutFloatNoise(close ?? ask),
    at: isoTime(price.confirmedAt),
    asOf: isoTime(price.asOf),
    source: providerOf(price.source.name),
    delayMinutes: price.source.delayMinutes,
  };
}

/** Chooses, for each instrument by itself, which source's price is served. */
export function createBoard(sources: QuoteSource[], store: FeedStore, now: () => number) {
  const isCurrent = ({ source, confirmedAt }: Candidate) =>
    !source.isFixing && isRecent(source, confirmedAt, now());

  /** Best source first. */
  function tracksOf(id: string) {
    const tracks = sources.flatMap((source) => {
      const track = store.tracksOf(source.name).get(id);
      return track ? { ...track, source } : [];
    });
    return sortBy(tracks, [({ source }) => (source.primaryFor?.includes(id) ? 0 : 1)]);
  }

  const candidatesOf = (id: string): Candidate[] =>
    tracksOf(id).flatMap(({ good, source }) =>
      good && isRightSize(id, good.bid, bidOf) ? { ...good, source } : []
    );

  function choose(id: string) {
    const candidates = candidatesOf(id);
    const current = candidates.filter(isCurrent);
    const lastMove = Math.max(...current.map(({ movedAt }) => movedAt));
    const lively = current.filter(({ movedAt }) => !outlastsLull(id, movedAt, lastMove));
    const backers = ({ bid }: Candidate) =>
      uniqBy(
        lively.filter((other) => !isJump(id, other.bid, bid)),
        ({ source }) => providerOf(source.name)
      ).length;
    return (
      lively.find((candidate) => backers(candidate) > 1) ??
      lively[0] ??
      maxBy(candidates, ({ confirmedAt }) => confirmedAt)
    );
  }

  const bidOf = (id: string): number | undefined => choose(id)?.bid;

  return {
    bidOf,
    version: store.version,
    knows: (id: string) =>
      sources.some(({ name }) => store.tracksOf(name).has(id)) || ALWAYS_QUOTED_IDS.includes(id),

    quoteOf(id: string) {
      const chosen = choose(id);
      return chosen && toQuote(id, chosen);
    },

    currentAskAt: (provider: string, id: string) =>
      candidatesOf(id)
        .filter(isCurrent)
        .find(({ source }) => providerOf(source.name) === provider)?.ask,

    witnesses(asker: QuoteSource, id: string): Witnesses {
      const isIndependent = ({ source }: { source: QuoteSource }) =>
        providerOf(source.name) !== providerOf(asker.name);
      return {
        accepted: candidatesOf(id)
          .filter(isIndependent)
          .filter((other) => isCurrent(other) && !outlastsLull(id, other.movedAt, now())),
        held: tracksOf(id)
          .filter(isIndependent)
          .flatMap(({ source, readAt, held }) =>
            held && isRecent(source, readAt, now()) ? held : []
          ),
      };
    },

    /** Whether a source listed ahead of this one has a current price that is not in doubt. */
    isCoveredAhead: (fallback: QuoteSource, id: string) =>
      tracksOf(id).some(
        ({ source, good, held }) =>
          sources.indexOf(source) < sources.indexOf(fallback) &&
          good &&
          !held &&
          isCurrent({ ...good, source })
      ),

    /** Every stock and fund that a source lists. */
    listings(): Instrument[] {
      const named = sources
        .flatMap(({ name }) => [...store.tracksOf(name).values()])
        .flatMap(({ id, name }) => (name && isListedId(id) ? { id, name } : []));
      return sortBy(
        uniqBy(named, ({ id }) => id),
        ['id']
      ).map(({ id, name }) => ({
        id,
        kind: marketOf(id) === 'stock' ? 'stock' : 'fund',
        symbol: symbolOf(id),
        name,
        currency: 'TRY',
      }));
    },
  };
}

export type Board = ReturnType<typeof createBoard>;
