import { DAY_MS, istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { isWorkingDay } from '@kesedar/core/regulation';
import { gramOf, marketOf } from '@kesedar/server/market/instruments';
import { isOpenAt } from '@kesedar/server/market/quotes/markets';
import { fineGramsOf, GRAMS_PER_OUNCE } from '@kesedar/server/market/quotes/units';
import { istanbulTime, workingDayBefore } from '@kesedar/server/market/time';
import { round } from 'es-toolkit';
import { LISTINGS } from './listings';
import { DOLLARS_PER_UNIT, pathOf, scatter } from './paths';

const SESSIONS: Record<string, [opens: string, closes: string]> = {
  stock: ['10:00', '18:00'],
  us: ['17:30', '23:59'],
  fund: ['09:00', '09:00'],
};

/** The latest instant, up to the given one, at which the instrument had a new price. */
export function lastTraded(id: string, at: number) {
  const session = SESSIONS[marketOf(id)];
  if (!session) return at;
  const today = istanbulDay(at);
  const hasOpened = isWorkingDay(today) && at >= istanbulTime(`${today} ${session[0]}`);
  return Math.min(at, istanbulTime(`${hasOpened ? today : workingDayBefore(today)} ${session[1]}`));
}

/** A still market stopped when this process began, at round prices that tests can count on. */
const STOPPED_AT = Date.now() - MINUTE_MS;
const STILL_DOLLAR = 40;
const STILL: Record<string, { bid: number; ask: number; close: number }> = {
  'gram-gold': { bid: 3300, ask: 3312, close: 3290 },
  'gram-silver': { bid: 40, ask: 40.1, close: 40.35 },
  usd: { bid: STILL_DOLLAR, ask: 40.02, close: 39.98 },
  eur: { bid: 45, ask: 45.03, close: 45.12 },
  'stock:THYAO': { bid: 300, ask: 300, close: 303.75 },
};

/** When the close before the given instant was struck. */
export function previousCloseTime(id: string, at: number, moving: boolean) {
  if (!moving && !SESSIONS[marketOf(id)]) return STOPPED_AT - DAY_MS;
  const dayStart = istanbulTime(istanbulDay(lastTraded(id, moving ? at : STOPPED_AT)));
  return lastTraded(id, dayStart - 1000);
}

/** The moving path, scaled to end at the still price and bent to pass through its close. */
function stillPath(id: string, at: number) {
  const listing = LISTINGS.get(id);
  const ask = STILL[id]?.ask ?? listing?.price ?? STILL_DOLLAR * (DOLLARS_PER_UNIT[id] ?? NaN);
  const [end, closedAt] = [lastTraded(id, STOPPED_AT), previousCloseTime(id, at, false)];
  const scaled = (time: number) => (ask * pathOf(id, Math.min(time, end))) / pathOf(id, end);
  const close = STILL[id]?.close;
  if (!close || at >= end) return scaled(at);
  return scaled(at) * (close / scaled(closedAt)) ** Math.min(1, (end - at) / (end - closedAt));
}

/** How far above the bid the ask stands, as a share. */
function spreadOf(id: string) {
  const leaning = Math.abs(scatter(id));
  const spreads = {
    currency: 0.0004 + leaning * 0.0006,
    metal: 0.0003,
    bazaar: id.endsWith('k') ? 0.05 : 0.012 + leaning * 0.008,
    bank: (0.006 + leaning * 0.035) * (id.endsWith('silver') ? 2 : 1),
    stock: 0,
    us: 0,
    fund: 0,
  };
  return spreads[marketOf(id)];
}

function exactAsk(id: string, at: number, moving: boolean): number {
  const gram = () => exactAsk(gramOf(id), at, moving);
  if (id.startsWith('ounce')) return (gram() * GRAMS_PER_OUNCE) / exactAsk('usd', at, moving);
  const grams = fineGramsOf(id);
  if (!grams) return (moving ? pathOf : stillPath)(id, lastTraded(id, at));
  const minting = id.endsWith('-gold') ? 0.012 : 0;
  return gram() * grams * (1 + minting + spreadOf(id) / 2);
}

function rounded(id: string, price: number) {
  const decimals = { currency: 4, metal: 2, bazaar: 0, bank: 2, stock: 2, us: 2, fund: 6 };
  return round(price, decimals[marketOf(id)]);
}

/** The asking price of any simulated instrument at any instant. */
export const simulatedPrice = (instrumentId: string, atMs: number, moving: boolean) =>
  rounded(instrumentId, exactAsk(instrumentId, atMs, moving));

/** What a closed bank does to its bid and its ask. */
const WIDENING = { bid: 0.98, ask: 1.03 };

/** The model as the simulated hosts see it. */
export function simulatedMarket(moving: boolean, now: () => number) {
  const askAt = (id: string, at: number) => simulatedPrice(id, at, moving);
  return {
    now,
    askAt,
    quote(id: string, at = now()) {
      const [ask, still] = [askAt(id, at), moving ? undefined : STILL[id]];
      const bid = still ? (ask * still.bid) / still.ask : ask / (1 + spreadOf(id));
      const isWidened = moving && marketOf(id) === 'bank' && !isOpenAt(id, at);
      return {
        bid: rounded(id, isWidened ? bid * WIDENING.bid : bid),
        ask: isWidened ? rounded(id, ask * WIDENING.ask) : ask,
        close: askAt(id, previousCloseTime(id, at, moving)),
        tradedAt: lastTraded(id, at),
      };
    },
  };
}

export type SimulatedMarket = ReturnType<typeof simulatedMarket>;
