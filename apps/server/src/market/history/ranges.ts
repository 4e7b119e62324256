import type { HistoryRange } from '@kesedar/core/api';
import { DAY_MS, HOUR_MS, ISTANBUL_OFFSET_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { maxBy, minBy } from 'es-toolkit';

export interface Point {
  at: number;
  price: number;
  estimated?: boolean;
}

export const RANGE_MS: Record<HistoryRange, number> = {
  '1D': DAY_MS,
  '1W': 7 * DAY_MS,
  '1M': 31 * DAY_MS,
  '1Y': 366 * DAY_MS,
  '5Y': 1827 * DAY_MS,
};

export const FINEST_STEP_MS = 5 * MINUTE_MS;
const MAX_POINTS = 400;

/** Steps of a day begin at Istanbul's midnight. */
export const stepNumber = (at: number, stepMs: number) =>
  Math.floor((at + ISTANBUL_OFFSET_MS) / stepMs);

export const dayNumber = (at: number) => stepNumber(at, DAY_MS);

/** Counted back from the newest point, so that Sunday's 1D is Friday's trading. */
export function within(range: HistoryRange, points: Point[]) {
  const start = (points.at(-1)?.at ?? 0) - RANGE_MS[range];
  const inRange = points.filter(({ at }) => at >= start);
  return inRange.length > 1 ? inRange : points.slice(-2);
}

/** Keeps the last point of each step. Points are oldest first, here and throughout. */
export const lastPerStep = <P extends Point>(points: P[], stepMsAt: (at: number) => number) =>
  points.filter(({ at }, index) => {
    const next = points[index + 1];
    return !next || stepNumber(next.at, stepMsAt(at)) !== stepNumber(at, stepMsAt(at));
  });

/** At most 400 points, evenly spread, with the first, last, lowest and highest among them. */
export function thin<P extends Point>(points: P[]) {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || points.length <= MAX_POINTS) return points;
  const landmarks = [first, minBy(points, (p) => p.price), maxBy(points, (p) => p.price)];
  const stepMs = (last.at - first.at + 1) / (MAX_POINTS - landmarks.length - 1);
  const kept = new Set([...landmarks, ...lastPerStep(points, () => stepMs)]);
  return points.filter((point) => kept.has(point));
}

/** What is stored: five minutes apart for two days, half an hour for nine, then daily. */
export function thinByAge(points: Point[], keepMs: number) {
  const ageOf = (at: number) => (points.at(-1)?.at ?? at) - at;
  return lastPerStep(
    points.filter(({ at }) => ageOf(at) <= keepMs),
    (at) => {
      if (ageOf(at) <= 2 * DAY_MS) return FINEST_STEP_MS;
      return ageOf(at) <= 9 * DAY_MS ? HOUR_MS / 2 : DAY_MS;
    }
  );
}

/** The main series, with the filler's points before its start and inside its long gaps. */
export function fillGaps(main: Point[], filler: Point[], longGapMs: number) {
  if (main.length === 0) return filler;
  if (filler.length === 0) return main;
  return main.flatMap((point, index) => {
    const from = main[index - 1]?.at ?? -Infinity;
    if (point.at - from < longGapMs) return point;
    return [...filler.filter(({ at }) => at > from && at < point.at), point];
  });
}
