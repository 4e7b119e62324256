import {
  closesRequestSchema,
  dailyClosesSchema,
  dayLineSchema,
  idsQuerySchema,
  retryQuerySchema,
  type DailyCloses,
  type DayLine,
} from '@kesedar/core/api';
import { addDays, HOUR_MS, istanbulDay, type Day } from '@kesedar/core/calendar';
import { uniq, uniqBy } from 'es-toolkit';
import type { Api } from '../../context';
import type { Kept } from '../keeper';
import { DATA_ONLY, sendJson } from '../prepared';
import type { Board } from '../quotes/board';
import { dayEnd } from '../time';
import { publishedIdOf, type Lines } from './lines';
import type { PublishedHistory } from './published';
import { dayNumber, lastPerStep, type Point } from './ranges';

const CLOSES_BODY_BYTES = 64 * 1024;

/** From the close that stood on a day. */
function since(closes: Point[], from: Day) {
  const fromEnd = dayEnd(from);
  const first = closes.findLastIndex(({ at }) => at <= fromEnd);
  return closes.slice(Math.max(0, first));
}

function byCalendarDay(closes: Point[], from: Day) {
  const points = since(closes, from);
  const [first] = points;
  if (!first) return { start: from, prices: [] };
  const firstDay = dayNumber(first.at);
  const prices: DailyCloses['prices'] = [];
  for (const { at, price } of points) {
    while (prices.length < dayNumber(at) - firstDay) prices.push(null);
    prices.push(price);
  }
  const lastEstimate = points.findLast(({ estimated }) => estimated);
  return {
    start: istanbulDay(first.at),
    prices,
    estimatedThrough: lastEstimate && istanbulDay(lastEstimate.at),
  };
}

export function serveBatches(app: Api, board: Board, published: PublishedHistory, lines: Lines) {
  const publishedIdsOf = (ids: string[]) => ids.filter(board.mayExist).map(publishedIdOf);

  function closesOf(
    instrumentId: string,
    from: Day,
    market: Kept<Point>,
    lineOf: (id: string, market: Point[]) => Point[]
  ): DailyCloses {
    if (!board.mayExist(instrumentId))
      return { instrumentId, state: 'none', start: from, prices: [] };
    // From the day before, since today's published price is no close yet.
    const closes = lineOf(instrumentId, since(market.items, addDays(from, -1)));
    if (market.state === 'pending' || market.state === 'failed') {
      // Later closes of the server's own would make the days that are missing look like holidays.
      const lastKnown = dayNumber(market.items.at(-1)?.at ?? 0);
      const unbroken = closes.filter(({ at }) => dayNumber(at) <= lastKnown);
      return { instrumentId, state: market.state, ...byCalendarDay(unbroken, from) };
    }
    // The market's history is of no use to a bank whose own price could not be read.
    const ifEmpty =
      market.state === 'ready' && publishedIdOf(instrumentId) !== instrumentId ? 'failed' : 'none';
    return {
      instrumentId,
      state: closes.length > 0 ? 'ready' : ifEmpty,
      ...byCalendarDay(closes, from),
    };
  }

  app.post(
    '/closes',
    {
      ...DATA_ONLY,
      bodyLimit: CLOSES_BODY_BYTES,
      schema: {
        summary: "Every day's close of many instruments, each from its own day. Five years at most",
        querystring: retryQuerySchema,
        body: closesRequestSchema,
        response: { 200: dailyClosesSchema.array() },
      },
    },
    async (request, reply) => {
      const series = uniqBy(request.body.series, ({ instrumentId }) => instrumentId);
      const ids = series.map(({ instrumentId }) => instrumentId);
      if (request.query.retry) publishedIdsOf(ids).forEach(published.daily.forgetFailure);
      const marketOf = await published.daily.many(publishedIdsOf(ids));
      const lineOf = await lines.closes(ids);
      const closes = series.map(({ instrumentId, from }) =>
        closesOf(instrumentId, from, marketOf(publishedIdOf(instrumentId)), lineOf)
      );
      return sendJson(request, reply, closes);
    }
  );

  app.get(
    '/day-lines',
    {
      ...DATA_ONLY,
      schema: {
        summary:
          'The shape of the last day of many instruments. One that is not known yet is left out',
        querystring: idsQuerySchema,
        response: { 200: dayLineSchema.array() },
      },
    },
    async (request, reply) => {
      const ids = uniq(request.query.ids).filter(board.mayExist);
      const marketOf = await published.intraday.many(publishedIdsOf(ids));
      const lineOf = await lines.lastDay(ids);
      const dayLines = ids.map((instrumentId): DayLine => {
        const day = lineOf(instrumentId, marketOf(publishedIdOf(instrumentId)).items);
        const prices = lastPerStep(day, () => HOUR_MS / 2).map(({ price }) => price);
        return { instrumentId, prices };
      });
      const drawable = dayLines.filter(({ prices }) => prices.length > 2);
      return sendJson(request, reply, drawable);
    }
  );
}
