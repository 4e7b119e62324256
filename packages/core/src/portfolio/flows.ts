import type { Day } from '../calendar';
import { addAmounts, NOTHING, subtractAmounts, type Amounts } from '../money';
import type { Position } from './positions';

/** The money that moved on one day. */
export interface DayFlow {
  date: Day;
  paidIn: Amounts;
  takenOut: Amounts;
}

/** Oldest first. Gifts and splits move no money, so a day with only those is absent. */
export function dailyFlows(positions: readonly Position[]): DayFlow[] {
  const days = new Map<Day, DayFlow>();
  for (const { transaction, cash } of positions.flatMap(({ steps }) => steps)) {
    if (cash === NOTHING) continue;
    const { date, side } = transaction;
    const day = days.get(date) ?? { date, paidIn: NOTHING, takenOut: NOTHING };
    if (side === 'buy') day.paidIn = subtractAmounts(day.paidIn, cash);
    else day.takenOut = addAmounts(day.takenOut, cash);
    days.set(date, day);
  }
  return [...days.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
