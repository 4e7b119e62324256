// The server's own record of the prices it served. Nobody publishes one dealer's or one bank's.
import type { Quote } from '@kesedar/core/api';
import type { ServerContext } from '../../context';
import { createLeases } from '../../outbound';
import { gramOf, marketOf, ALWAYS_QUOTED_IDS } from '../instruments';
import type { Board } from '../quotes/board';
import { FINEST_STEP_MS, RANGE_MS, stepNumber, thinByAge, type Point } from './ranges';
import { loadSeries, saveSeries } from './series-store';

/** For a dealer's or a bank's price, the instrument whose published history moves with it. */
export function guideOf(id: string) {
  if (marketOf(id) === 'bank' || id === 'gremse-gold') return gramOf(id);
  return marketOf(id) === 'bazaar' ? id.replace(/-old$/, '') : undefined;
}

/** How many times its guide's price the instrument costs now. Guides' histories are canlidoviz's. */
export function premiumNow(board: Board, id: string) {
  const guide = guideOf(id);
  if (!guide) return undefined;
  const ask = board.quoteOf(id)?.ask;
  const guideAsk =
    marketOf(guide) === 'metal'
      ? board.quoteOf(guide)?.ask
      : board.currentAskAt('canlidoviz', guide);
  return ask && guideAsk && ask / guideAsk;
}

/** The points with the quote at their end, unless they already reach past it. */
export function endingWith(quote: Quote | undefined, points: Point[]) {
  if (!quote) return points;
  const at = Date.parse(quote.asOf ?? quote.at);
  if (at < (points.at(-1)?.at ?? 0) - FINEST_STEP_MS) return points;
  return [...points.filter((point) => point.at < at), { at, price: quote.last }];
}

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
      const { instrumentId } = quote;
      const stored = await loadSeries(db, instrumentId, 'recorded');
      await saveSeries(db, {
        instrumentId,
        kind: 'recorded',
        points: thinByAge(endingWith(quote, stored?.points ?? []), RANGE_MS['5Y']),
        premium: stored?.premium ?? premiumNow(board, instrumentId),
        refreshAt: now() + FINEST_STEP_MS,
      });
    }
  };
}
