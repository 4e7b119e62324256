// Banks and dealers widen their spread when they close, so only in-hours prices are compared.
import type { Quote } from '@kesedar/core/api';
import { istanbulDay, MINUTE_MS } from '@kesedar/core/calendar';
import { isWorkingDay } from '@kesedar/core/regulation';
import { round } from 'es-toolkit';
import { marketOf } from '../instruments';
import { factorBetween } from '../price';
import { isoTime, workingDayBefore } from '../time';
import { isOpenAt } from './markets';
import type { Dealing, Dealt, GoodPrice, Sides } from './track';

/** Each bank keeps its own hours, within this much of the usual ones. */
const LEEWAY_MS = 30 * MINUTE_MS;
/** A night's spread is 1.7 to 14 times the day's, which changes from day to day by less than this. */
const WIDENED = 1.5;
/** A price this close to where the market would put it needs no stand-in. */
const KEEPS_TO_MARKET = 1.0005;
/** A spread under this cannot have been widened by much. */
const DAY_SPREAD = 0.03;

const spreadOf = ({ bid, ask }: Sides) => ask / bid - 1;

export const isWidened = (price: Sides, [usual]: Dealt[] = []) =>
  usual !== undefined && spreadOf(price) > spreadOf(usual) * WIDENED;

/** What is known of a bank's or a dealer's hours once this price has been read. */
export function dealingAfter(
  id: string,
  price: GoodPrice,
  dealt: Dealt[] = [],
  gram?: number
): Dealing {
  const { bid, ask, asOf, confirmedAt: at } = price;
  const margins = isWidened(price, dealt) ? [at - LEEWAY_MS, at + LEEWAY_MS] : [];
  if (![at, asOf, ...margins].every((time) => isOpenAt(id, time)))
    return { dealt, isOutOfHours: true };
  // A frozen source confirms nothing new, and the gram has moved on since its price.
  if (at <= (dealt[0]?.at ?? 0)) return { dealt };
  const earlierDays = dealt.filter((earlier) => istanbulDay(earlier.at) < istanbulDay(at));
  return { dealt: [{ bid, ask, at, gram }, ...earlierDays.slice(0, 1)] };
}

const isOfLastSession = (dealt: Dealt, at: number) =>
  istanbulDay(dealt.at) >= workingDayBefore(istanbulDay(at));

/** The last in-hours price of the working day before. */
export const closeBefore = (at: number, dealt: Dealt[] = []) =>
  dealt.find((price) => istanbulDay(price.at) < istanbulDay(at) && isOfLastSession(price, at));

const beforeMoveOf = ({ prevClose, last }: Quote, bid: number) =>
  round((bid * prevClose) / last, 2);

/** The last in-hours price, moved as the market has since. With no market to go by, it stands. */
export function valuationOf(price: GoodPrice, market?: Quote): Quote['valuation'] {
  const [last] = price.dealt ?? [];
  if (!last || !price.isOutOfHours) return undefined;
  if (!market || !last.gram) {
    if (!isOfLastSession(last, price.confirmedAt)) return undefined;
    const prevBid = closeBefore(last.at, price.dealt)?.bid;
    return {
      bid: last.bid,
      ask: last.ask,
      prevBid,
      at: isoTime(price.confirmedAt),
      asOf: isoTime(last.at),
    };
  }

  const moved = market.bid / last.gram;
  const followed = { bid: round(last.bid * moved, 2), ask: round(last.ask * moved, 2) };
  const drift = Math.max(
    factorBetween(followed.bid, price.bid),
    factorBetween(followed.ask, price.ask)
  );
  if (drift < KEEPS_TO_MARKET && isWorkingDay(istanbulDay(price.confirmedAt))) return undefined;
  const { bid, ask } = drift < KEEPS_TO_MARKET ? price : followed;
  const asOf = Math.max(last.at, Date.parse(market.asOf ?? market.at));
  // On the third day of a feast, the move since the bank closed is not today's.
  const close = isWorkingDay(istanbulDay(asOf)) ? closeBefore(asOf, price.dealt) : undefined;
  const prevBid = close?.bid ?? beforeMoveOf(market, bid);
  return { bid, ask, prevBid, at: market.at, asOf: isoTime(asOf) };
}

/** A bank that has only been seen with a wide spread out of hours counts as one with no price. */
export function marketValuationOf(
  id: string,
  price: GoodPrice,
  market?: Quote
): Quote['valuation'] {
  const isUnseen = marketOf(id) === 'bank' && !price.dealt?.length;
  if (!market || !isUnseen || spreadOf(price) < DAY_SPREAD) return undefined;
  const { bid, ask, at, asOf = at } = market;
  return { bid, ask, prevBid: beforeMoveOf(market, bid), at, asOf, isMarket: true };
}
