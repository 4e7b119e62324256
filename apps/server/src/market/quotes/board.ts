import type { Instrument, Quote } from '@kesedar/core/api';
import { instrumentOf, isUsStock } from '@kesedar/core/market';
import { compact, groupBy, maxBy, memoize, sortBy, uniqBy } from 'es-toolkit';
import memoizeOne from 'memoize-one';
import { providerOf } from '../../outbound';
import { gramOf, isListedId, marketOf, ALWAYS_QUOTED_IDS } from '../instruments';
import type { FeedStore } from './feed-store';
import type { Witnesses } from './guards';
import { isJump, outlastsLull } from './markets';
import { toQuote, type Candidate } from './served';
import { isRecent, type QuoteSource } from './track';
import { isRightSize } from './units';

/** Chooses, for each instrument by itself, which source's price is served. */
export function createBoard(
  sources: QuoteSource[],
  store: FeedStore,
  isOn: (name: string) => boolean,
  now: () => number
) {
  const isCurrent = ({ source, confirmedAt }: Candidate) =>
    !source.isFixing && isRecent(source, confirmedAt, now());

  /** Best source first. */
  function tracksOf(id: string) {
    const tracks = compact(
      sources.map((source) => {
        const track = store.tracksOf(source.name).get(id);
        return track && { source, ...track };
      })
    );
    return sortBy(tracks, [({ source }) => (source.primaryFor?.includes(id) ? 0 : 1)]);
  }

  const candidatesOf = (id: string): Candidate[] =>
    tracksOf(id).flatMap(({ good, source }) =>
      good && isRightSize(id, good.bid, bidOf) ? { source, ...good } : []
    );

  function chooseAfresh(id: string) {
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

  // A coin is checked against the gram and the gram against the dollar, once for each source.
  const choicesAt = memoizeOne((_version: number, _second: number) => memoize(chooseAfresh));
  const choose = (id: string): Candidate | undefined =>
    choicesAt(store.version(), Math.floor(now() / 1000))(id);

  const bidOf = (id: string): number | undefined => choose(id)?.bid;

  function quoteOf(id: string): Quote | undefined {
    const chosen = choose(id);
    return chosen && toQuote(id, chosen, chosen.isOutOfHours ? quoteOf(gramOf(id)) : undefined);
  }

  const knows = (id: string) =>
    sources.some((source) => {
      const { name, good } = store.tracksOf(source.name).get(id) ?? {};
      return name ?? good;
    }) || ALWAYS_QUOTED_IDS.includes(id);

  function hasWholeList(id: string) {
    const market = marketOf(id);
    const lists = sources.filter((source) => source.lists === market && isOn(source.name));
    return lists.length > 0 && lists.every(({ name }) => store.hasAnswered(name));
  }

  return {
    bidOf,
    quoteOf,
    knows,
    version: store.version,
    /** Until a market's lists have all been read, any well-formed id may be on them. */
    mayExist: (id: string) => knows(id) || (isListedId(id) && !hasWholeList(id)),

    currentBidOf(id: string) {
      const chosen = choose(id);
      return chosen && isCurrent(chosen) ? chosen.bid : undefined;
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

    /** Every stock and fund that a source lists. Of the twelve thousand in the US, those priced. */
    listings(): Instrument[] {
      const tracks = sources
        .flatMap(({ name }) => [...store.tracksOf(name).values()])
        .filter(({ id, name, good }) => (good ?? (name && !isUsStock(id))) && isListedId(id));
      const listed = Object.entries(groupBy(tracks, ({ id }) => id)).map(([id, same]) => {
        const instrument = instrumentOf(id);
        return { ...instrument, name: same.find(({ name }) => name)?.name ?? instrument.name };
      });
      return sortBy(listed, ['id']);
    },
  };
}

export type Board = ReturnType<typeof createBoard>;
