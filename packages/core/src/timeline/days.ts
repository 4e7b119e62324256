import { range as countTo } from 'es-toolkit';
import { addDays, daysBetween, type Day } from '../calendar';
import { countedOn, type Position } from '../portfolio';

const DAYS_BACK = { '1W': 7, '1M': 30, '1Y': 365, all: Infinity };
export type TimelineRange = keyof typeof DAYS_BACK;
export const TIMELINE_RANGES = Object.keys(DAYS_BACK) as TimelineRange[];

/** The days to chart, from no earlier than the first transaction. Past a year they are spaced out. */
export function timelineDays(positions: readonly Position[], range: TimelineRange, today: Day) {
  const ages = positions.map(({ steps }) =>
    daysBetween(steps[0] ? countedOn(steps[0].transaction) : today, today)
  );
  const span = Math.min(DAYS_BACK[range], Math.max(0, ...ages));
  const gaps = Math.min(span, DAYS_BACK['1Y']);
  const past = countTo(gaps).map((gap) => addDays(today, Math.round((gap * span) / gaps) - span));
  return [...past, today];
}
