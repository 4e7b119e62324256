import type { HistoryRange, PricePoint } from '@kesedar/core/api';
import { DAY_MS, HOUR_MS, type Day } from '@kesedar/core/calendar';
import { HttpError } from '../../http/errors';
import { marketOf } from '../instruments';
import type { Board } from '../quotes/board';
import { isoTime, istanbulTime } from '../time';
import { publishedIdOf, type Lines } from './lines';
import type { Grain, PublishedHistory } from './published';
import { FINEST_STEP_MS, lastPerStep, thin, within, type Point } from './ranges';

const INTRADAY_STEP_MS: Partial<Record<HistoryRange, number>> = {
  '1D': FINEST_STEP_MS,
  '1W': HOUR_MS / 2,
};

/** A range of one instrument's line, thinned for drawing. Undefined if there is no such instrument. */
export function createCharts(board: Board, published: PublishedHistory, lines: Lines) {
  async function finestPublished(id: string, grain: Grain): Promise<Point[]> {
    const { state, items } = await published[grain].one(id);
    if (items.length > 0) return items;
    if (state === 'pending') {
      throw new HttpError(503, 'busy', 'This history is still being fetched. Try again shortly.');
    }
    return grain === 'daily' ? [] : finestPublished(id, 'daily');
  }

  return async (
    instrumentId: string,
    range: HistoryRange,
    until?: Day,
    retry?: boolean
  ): Promise<PricePoint[] | undefined> => {
    if (!board.mayExist(instrumentId)) return undefined;
    if (retry) {
      for (const keeper of Object.values(published))
        keeper.forgetFailure(publishedIdOf(instrumentId));
    }
    const stepMs = until ? undefined : INTRADAY_STEP_MS[range];
    const grain = stepMs ? 'intraday' : 'daily';
    const [market, atBank] = await Promise.all([
      finestPublished(publishedIdOf(instrumentId), grain),
      marketOf(instrumentId) === 'bank' ? published[grain].one(instrumentId) : undefined,
    ]);
    if (market.length === 0 && !board.knows(instrumentId)) return undefined;

    const end = until ? istanbulTime(until) + DAY_MS : Infinity;
    const line = await lines.upToNow(instrumentId, market, grain, atBank?.items);
    const even = lastPerStep(line, () => stepMs ?? DAY_MS).filter(({ at }) => at < end);
    return thin(within(range, even)).map((point) => ({
      instrumentId,
      ...point,
      at: isoTime(point.at),
    }));
  };
}
