import { addDays, HOUR_MS, istanbulDay, MINUTE_MS, type Day } from '@kesedar/core/calendar';
import { feastOn, isWorkingDay } from '@kesedar/core/regulation';
import { marketOf, type MarketName } from '../instruments';
import { factorBetween } from '../price';
import { istanbulTime } from '../time';

interface Market {
  /** Istanbul hours in which prices surely move on a working day. */
  hours: [opens: string, closes: string];
  /** The longest they stand still in those hours. */
  quietMs: number;
  /** A move by more than this factor has to be confirmed. */
  jump: number;
}

const MARKETS: Record<MarketName, Market> = {
  currency: { hours: ['03:00', '23:30'], quietMs: 15 * MINUTE_MS, jump: 1.04 },
  metal: { hours: ['03:00', '23:30'], quietMs: 15 * MINUTE_MS, jump: 1.05 },
  bazaar: { hours: ['09:30', '17:30'], quietMs: 20 * MINUTE_MS, jump: 1.06 },
  bank: { hours: ['09:30', '17:00'], quietMs: 20 * MINUTE_MS, jump: 1.1 },
  stock: { hours: ['10:00', '18:00'], quietMs: 30 * MINUTE_MS, jump: 1.12 },
  // New York is open then in summer and in winter. Its holidays pass for one long lull.
  us: { hours: ['17:30', '23:00'], quietMs: 9 * HOUR_MS, jump: 1.2 },
  fund: { hours: ['09:00', '18:00'], quietMs: 18 * HOUR_MS, jump: 1.12 },
};

const HALF_DAY_CLOSES = '12:30';

function isHalfDay(day: Day) {
  const next = addDays(day, 1);
  return feastOn(next) !== undefined || next.endsWith('10-29');
}

export const isJump = (id: string, from: number, to: number) =>
  factorBetween(from, to) > MARKETS[marketOf(id)].jump;

/** Undefined on a weekend or a holiday. */
function sessionOn(id: string, day: Day) {
  if (!isWorkingDay(day)) return undefined;
  const [opens, closes] = MARKETS[marketOf(id)].hours;
  return {
    opens: istanbulTime(`${day} ${opens}`),
    closes: istanbulTime(`${day} ${isHalfDay(day) ? HALF_DAY_CLOSES : closes}`),
  };
}

export function isOpenAt(id: string, at: number) {
  const session = sessionOn(id, istanbulDay(at));
  return session !== undefined && at >= session.opens && at < session.closes;
}

/** Whether more trading time lies between two instants than that many of the market's lulls. */
export function outlastsLull(id: string, from: number, to: number, lulls = 1) {
  let leftMs = MARKETS[marketOf(id)].quietMs * lulls;
  if (to - from <= leftMs) return false;
  for (let day = istanbulDay(from); leftMs >= 0 && day <= istanbulDay(to); day = addDays(day, 1)) {
    const { opens = 0, closes = 0 } = sessionOn(id, day) ?? {};
    leftMs -= Math.max(0, Math.min(to, closes) - Math.max(from, opens));
  }
  return leftMs < 0;
}
