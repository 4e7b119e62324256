// The server's own record of the prices it served. A bank's or a dealer's is of dealing hours alone.
import type { Quote } from '@kesedar/core/api';
import { inHoursQuote } from '@kesedar/core/market';
import type { ServerContext } from '../../context';
import type { Db } from '../../db/database';
import { createLeases } from '../../outbound';
import { gramOf, isDealt, marketOf, ALWAYS_QUOTED_IDS } from '../instruments';
import type { Board } from '../quotes/board';
import { isOpenAt } from '../quotes/markets';
import { FINEST_STEP_MS, RANGE_MS, stepNumber, thinByAge, type Point } from './ranges';
import { loadManySeries, saveSeries } from './series-store';

/** For a dealer's or a bank's price, the instrument whose published history moves with it. */
export function guideOf(id: string) {
  if (marketOf(id) === 'bank' || id === 'gremse-gold') return gramOf(id);
  return marketOf(id) === 'bazaar' ? id.replace(/-old$/, '') : undefined;
}

/** How many times its guide's price the instrument costs now. Guides' histories are canlidoviz's. */
export function premiumNow(board: Board, id: string) {
  const guide = guideOf(id);
  const quote = board.quoteOf(id);
  if (!guide || !quote) return undefined;
  const guideAsk =
    marketOf(guide) === 'metal'
      ? board.quoteOf(guide)?.ask
      : board.currentAskAt('canlidoviz', guide);
  return guideAsk && inHoursQuote(quote).ask / guideAsk;
}

/** The points with the quote at their end, unless they already reach past it. */
export function endingWith(quote: Quote | undefined, points: Point[]) {
  if (!quote) return points;
  const { asOf = quote.at, last: price } = inHoursQuote(quote);
  const at = Date.parse(asOf);
  if (at < (points.at(-1)?.at ?? 0) - FINEST_STEP_MS) return points;
  return [
    ...points.filter((point) => point.at < at),
    { at, price, ...(quote.valuation && { estimated: true }) },
  ];
}

export const isRecorded = (id: string) => ALWAYS_QUOTED_IDS.includes(id);

const kindOfRecord = (id: string) => (isDealt(id) ? 'in-hours' : 'recorded');

export interface PriceRecord {
  points: Point[];
  premium?: number | null;
}

/** In one query. A record of dealing hours starts from what a round-the-clock one holds of them. */
export async function loadRecords(db: Db, ids: string[]) {
  const recorded = ids.filter(isRecorded);
  const rows =
    recorded.length > 0 ? await loadManySeries(db, recorded, ['in-hours', 'recorded']) : [];
  return (id: string): PriceRecord => {
    const find = (kind: string) => rows.find((row) => row.instrumentId === id && row.kind === kind);
    const { points = [] } = find('recorded') ?? {};
    return find(kindOfRecord(id)) ?? { points: points.filter(({ at }) => isOpenAt(id, at)) };
  };
}

const loadRecord = async (db: Db, id: string) => (await loadRecords(db, [id]))(id);

/** Returns a task to call often. Every five minutes, on one instance, it records each quote. */
export function createRecorder(context: ServerContext, board: Board) {
  const { db, now } = context;
  const leases = createLeases(context);
  let lastStep = stepNumber(now(), FINEST_STEP_MS);

  return async function recordWhenDue() {
    const step = stepNumber(now(), FINEST_STEP_MS);
    if (step === lastStep) return;
    lastStep = step;
    if (!(await leases.take('recording', FINEST_STEP_MS))) return;
    for (const quote of ALWAYS_QUOTED_IDS.flatMap((id) => board.quoteOf(id) ?? [])) {
      const { instrumentId, outOfHours } = quote;
      if (outOfHours) continue;
      const { points, premium } = await loadRecord(db, instrumentId);
      await saveSeries(db, {
        instrumentId,
        kind: kindOfRecord(instrumentId),
        points: thinByAge(endingWith(quote, points), RANGE_MS['5Y']),
        premium: premium ?? premiumNow(board, instrumentId),
        refreshAt: now() + FINEST_STEP_MS,
      });
    }
  };
}
