// A capital increase is often dated by its registration, days after the shares and the price changed.
import type { CorporateAction } from '@kesedar/core/api';
import { addDays, istanbulDay, type Day } from '@kesedar/core/calendar';
import { dilutedPrice } from '@kesedar/core/market';
import { groupBy, minBy, partition, sortBy, uniqBy } from 'es-toolkit';
import type { Point } from '../history/ranges';
import { factorBetween } from '../price';
import type { Announcement } from './announcement';

const SEARCHED_DAYS = { before: 15, after: 5 };
/** The daily limit of 10%, with room for the price's rounding. */
const ORDINARY_MOVE = 1.115;

/** The days on which the price fell by more than trading allows. */
function stepsIn(closes: Point[]) {
  const steps = [];
  let before = 0;
  for (const { at, price } of closes) {
    if (before / price > ORDINARY_MOVE) steps.push({ day: istanbulDay(at), before, price });
    before = price;
  }
  return steps;
}

/** Dates each increase by the step it made in the price. An undated one is left out until it has. */
export function withExDates(
  announced: Announcement[],
  closes: Point[],
  today: Day
): CorporateAction[] {
  const steps = stepsIn(closes);

  function redated(increases: Announcement[]): Announcement[] {
    const stated = increases[0]?.date ?? today;
    const [first, last] = [
      addDays(stated, -SEARCHED_DAYS.before),
      addDays(stated, SEARCHED_DAYS.after),
    ];
    const missOf = (step: (typeof steps)[number]) =>
      factorBetween(step.price, dilutedPrice(step.before, increases));
    const step = minBy(
      steps.filter(({ day }) => day >= first && day <= last),
      missOf
    );
    if (!step || missOf(step) > ORDINARY_MOVE) return increases;
    return increases.map((action) => ({ ...action, date: step.day, isExDate: true }));
  }

  const [unsure, sure] = partition(sortBy(announced, [({ date }) => !date]), needsExDate);
  const increases = Object.values(groupBy(unsure, ({ date }) => date ?? '')).flatMap(redated);
  const all = [...sure, ...uniqBy(increases, ({ kind, date }) => `${kind} ${date}`)];
  return sortBy(
    all.filter((action): action is CorporateAction => action.date !== undefined),
    ['date', 'kind']
  );
}

export const needsExDate = (action: Announcement) => action.kind !== 'dividend' && !action.isExDate;
