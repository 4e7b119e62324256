import { DAY_MS, HOUR_MS, istanbulDay } from '@kesedar/core/calendar';
import { SourceError } from '../../outbound';
import { isDealt, isListedId } from '../instruments';
import { factorBetween, isPrice } from '../price';
import { isJump } from './markets';
import type { GoodPrice, QuoteSource, Reading, Sides, Track } from './track';
import { isRightSize, type PriceLookup } from './units';

/** 14 carat gold really asks a third more than it bids, and a bank's silver 70% more on a holiday. */
const widestSpread = (id: string) => (isDealt(id) ? 2.5 : 1.5);
/** The same stamp again is no later reading, until it has stood this long. A fund has one a day. */
const REPEAT_CONFIRMS_AFTER_MS = HOUR_MS;
/** Any move is ordinary from a price this old. */
const COMPARABLE_FOR_MS = 3 * DAY_MS;
const RESCALED = { factor: 3, leastPrices: 5 };

export type SoundReading = Reading & Sides;

const hasSides = (reading: Reading): reading is SoundReading => {
  const { id, bid, ask } = reading;
  return isPrice(bid) && isPrice(ask) && bid <= ask && ask <= bid * widestSpread(id);
};

/** The readings that could be prices. A reply that should hold some and has none is an outage. */
export function soundReadings(source: QuoteSource, readings: Reading[], served?: PriceLookup) {
  const priced = readings.filter(hasSides).filter(({ asOf }) => !asOf || asOf > 0);
  const priceOf = (id: string) => served?.(id) ?? priced.find((other) => other.id === id)?.bid;
  const sound = priced.filter(({ id, bid }) => isRightSize(id, bid, priceOf));
  const shouldHavePrices = source.expects ?? readings.some((reading) => 'ask' in reading);
  if (shouldHavePrices && sound.length === 0) throw new SourceError('No usable price');
  return sound;
}

/** One stock can fall to a tenth in a bonus issue. Most of a list at once is a change of unit. */
export function refuseRescaled(readings: Reading[], before: ReadonlyMap<string, Track>) {
  const factors = readings.filter(hasSides).flatMap(({ id, ask }) => {
    const good = before.get(id)?.good;
    return good ? factorBetween(good.ask, ask) : [];
  });
  const rescaled = factors.filter((factor) => factor > RESCALED.factor).length;
  if (rescaled >= RESCALED.leastPrices && rescaled > factors.length / 2) {
    throw new SourceError('Prices changed scale');
  }
}

/** What other providers say of an instrument right now. */
export interface Witnesses {
  accepted: Sides[];
  held: Sides[];
}

/** Sources agree on the bid far better than on the ask, which is judged only if the spread jumps. */
function sidesInDoubt({ id, bid, ask }: SoundReading, last?: Sides) {
  const sides: (keyof Sides)[] = [];
  if (!last || isJump(id, last.bid, bid)) sides.push('bid');
  if (last && isJump(id, last.ask / last.bid, ask / bid)) sides.push('ask');
  return sides;
}

/** A source that loses today's trades falls back on the close before them. */
const goesBack = ({ bid, asOf }: SoundReading, last: GoodPrice) =>
  asOf && bid !== last.bid && asOf < last.asOf && istanbulDay(asOf) < istanbulDay(last.asOf);

/** A jump needs a second source to agree or, where there is none to ask, a later reading. */
export function isBelievable(
  reading: SoundReading,
  { good, held }: Partial<Track>,
  witnessesOf: (id: string) => Witnesses,
  now: number
) {
  const { id, asOf } = reading;
  const last = good && now - good.confirmedAt < COMPARABLE_FOR_MS ? good : undefined;
  if (last && goesBack(reading, last)) return false;
  const inDoubt = sidesInDoubt(reading, last);
  if (inDoubt.length === 0) return true;

  const agrees = (other: Sides) => !inDoubt.some((side) => isJump(id, other[side], reading[side]));
  const witnesses = witnessesOf(id);
  if ([...witnesses.accepted, ...witnesses.held].some(agrees)) return true;
  if (witnesses.accepted.length > 0) return false;
  if (!last) return true;
  const isNewUnit = !isListedId(id) && factorBetween(last.bid, reading.bid) > RESCALED.factor;
  if (isNewUnit || !held || !agrees(held)) return false;
  return !asOf || asOf > (held.asOf || 0) || now - held.since >= REPEAT_CONFIRMS_AFTER_MS;
}

/** Keeps the first sighting of a jump for as long as the source repeats it. */
export function hold({ id, bid, ask, asOf }: SoundReading, held: Track['held'], now: number) {
  const isRepeat = held && !isJump(id, held.bid, bid) && !isJump(id, held.ask, ask);
  return isRepeat ? held : { bid, ask, asOf, since: now };
}
