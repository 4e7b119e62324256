// The daily closes that a device keeps. A day they do not cover is unknown, not a day without a price.
import type { DailyCloses } from '../api';
import { addDays, daysBetween, earlierDay, laterDay, type Day } from '../calendar';
import { toDecimal } from '../money';

/** Sources mend their latest closes, so each top-up asks for these days again. */
const OVERLAP_DAYS = 7;

/** A feast joined to two weekends shuts the markets for nine days. */
const LONGEST_CLOSURE_DAYS = 10;

export interface ClosesNeed {
  instrumentId: string;
  from: Day;
}

interface Span {
  from: Day;
  through: Day;
}

/** `state` is that of the latest reply. */
export interface KeptCloses extends Pick<DailyCloses, 'state' | 'start' | 'prices'> {
  /** The days on which a missing close means that there was none. */
  covered?: Span;
}

export const coversDay = (kept: KeptCloses | undefined, day: Day) =>
  kept?.covered !== undefined && kept.covered.from <= day && day <= kept.covered.through;

/** An instrument that no source knew may be known later, and then has days to catch up on. */
const finalSpanOf = (kept: KeptCloses | undefined) =>
  kept?.state === 'none' ? pricedSpanOf(kept) : kept?.covered;

/** What to ask the server for: everything, or the last few days of what reaches back far enough. */
export function topUpFor(need: ClosesNeed, kept: KeptCloses | undefined): ClosesNeed {
  const known = finalSpanOf(kept);
  if (!known || need.from < known.from) return need;
  return { ...need, from: addDays(known.through, -OVERLAP_DAYS) };
}

function pricedSpanOf({ start, prices }: KeptCloses): Span | undefined {
  const last = lastCloseIndex(prices, prices.length);
  return last < 0 ? undefined : { from: start, through: addDays(start, last) };
}

const touch = (a: Span, b: Span) =>
  a.from <= addDays(b.through, 1) && b.from <= addDays(a.through, 1);

/** Lays a reply over what is kept. No reply makes the device forget a close. */
export function mergeCloses(
  kept: KeptCloses | undefined,
  reply: DailyCloses,
  asked: Span
): KeptCloses {
  const { state } = reply;
  // A settled reply answers for every day asked. Any other, only for the days that it has.
  const span = state === 'ready' || state === 'none' ? asked : pricedSpanOf(reply);
  const known = state === 'none' ? kept?.covered : finalSpanOf(kept);
  if (!kept || !known) return { state, start: reply.start, prices: reply.prices, covered: span };
  if (!span || !touch(span, known)) return { ...kept, state, covered: known };

  const start = earlierDay(kept.start, reply.start);
  const [keptAt, replyAt] = [daysBetween(start, kept.start), daysBetween(start, reply.start)];
  const prices = Array.from(
    { length: Math.max(keptAt + kept.prices.length, replyAt + reply.prices.length) },
    (_, index) => reply.prices[index - replyAt] ?? kept.prices[index - keptAt] ?? null
  );
  const covered = {
    from: earlierDay(known.from, span.from),
    through: laterDay(known.through, span.through),
  };
  return { state, start, prices, covered };
}

/** The place of the last close at or before a place in the list. Negative when there is none. */
export function lastCloseIndex(prices: DailyCloses['prices'], upTo: number) {
  let index = Math.min(upTo, prices.length - 1);
  while (prices[index] === null) index -= 1;
  return index;
}

/** A day's close, or the last one before it when the market was shut. */
export function closeOn(kept: KeptCloses | undefined, day: Day) {
  if (!kept || !coversDay(kept, day)) return undefined;
  const place = daysBetween(kept.start, day);
  const index = lastCloseIndex(kept.prices, place);
  const close = kept.prices[index];
  return close && place - index < LONGEST_CLOSURE_DAYS ? toDecimal(close) : undefined;
}
