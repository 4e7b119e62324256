import type { HistoryRange, PricePoint } from '@kesedar/core/api';
import { DAY_MS, HOUR_MS, type Day } from '@kesedar/core/calendar';
import type { Db } from '../../db/database';
import { withoutFloatNoise } from '../price';
import type { Board } from '../quotes/board';
import { isoTime, istanbulTime } from '../time';
import type { Grain, PublishedHistory } from './published';
import { fillGaps, FINEST_STEP_MS, lastPerStep, RANGE_MS, thin, type Point } from './ranges';
import { endingWith, guideOf, premiumNow } from './recorded';
import { loadSeries } from './series-store';

const INTRADAY_STEP_MS: Partial<Record<HistoryRange, number>> = {
  '1D': FINEST_STEP_MS,
  '1W': HOUR_MS / 2,
};
const LONG_GAP_MS = { intraday: HOUR_MS, daily: DAY_MS + HOUR_MS };
const ESTIMATE_DIGITS = 6;

/** Counted back from the newest point, so that Sunday's 1D is Friday's trading. */
function within(range: HistoryRange, points: Point[]) {
  const start = (points.at(-1)?.at ?? 0) - RANGE_MS[range];
  const inRange = points.filter(({ at }) => at >= start);
  return inRange.length > 1 ? inRange : points.slice(-2);
}

const scaled = (points: Point[], premium: number) =>
  points.map(({ at, price }) => ({
    at,
    price: withoutFloatNoise(price * premium, ESTIMATE_DIGITS),
    estimated: true,
  }));

/** Joins published history, the server's own record and the live quote into one line. */
export function createCharts(db: Db, board: Board, published: PublishedHistory) {
  async function finestPublished(id: string, grain: Grain) {
    const points = await published(id, grain);
    return points.length > 0 || grain === 'daily' ? points : published(id, 'daily');
  }

  async function lineOf(id: string, grain: Grain) {
    const guide = guideOf(id);
    const market = await finestPublished(guide ?? id, grain);
    const own = await loadSeries(db, id, 'recorded');
    const recorded = own?.points ?? [];
    const join = (main: Point[], filler: Point[]) =>
      fillGaps(endingWith(board.quoteOf(id), main), filler, LONG_GAP_MS[grain]);

    if (!guide) return join(market, recorded);
    const premium = own?.premium ?? premiumNow(board, id) ?? (guide === id ? 1 : undefined);
    return join(recorded, premium ? scaled(market, premium) : []);
  }

  return async (instrumentId: string, range: HistoryRange, until?: Day): Promise<PricePoint[]> => {
    const stepMs = until ? undefined : INTRADAY_STEP_MS[range];
    const end = until ? istanbulTime(until) + DAY_MS : Infinity;
    const line = await lineOf(instrumentId, stepMs ? 'intraday' : 'daily');
    const even = lastPerStep(line, () => stepMs ?? DAY_MS).filter(({ at }) => at < end);
    return thin(within(range, even)).map((point) => ({
      instrumentId,
      ...point,
      at: isoTime(point.at),
    }));
  };
}
