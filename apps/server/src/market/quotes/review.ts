import { DAY_MS, HOUR_MS, istanbulDay } from '@kesedar/core/calendar';
import { groupBy, partition } from 'es-toolkit';
import { gramOf, isDealt, marketOf } from '../instruments';
import { workingDayBefore } from '../time';
import { dealingAfter } from './dealing';
import {
  hold,
  isBelievable,
  refuseRescaled,
  soundReadings,
  type SoundReading,
  type Witnesses,
} from './guards';
import { outlastsLull } from './markets';
import { isRecent, type GoodPrice, type QuoteSource, type Reading, type Track } from './track';
import type { PriceLookup } from './units';

const FORGET_UNLISTED_AFTER_MS = 90 * DAY_MS;
const FORGET_UNKNOWN_AFTER_MS = HOUR_MS;
/** A source whose clock runs on is given longer than one whose clock has stopped too. */
const LULLS_WITH_CLOCK_RUNNING = 4;
const IDS_NAMED = 4;

export interface OtherSources {
  bidOf: PriceLookup;
  currentBidOf: PriceLookup;
  witnessesOf(id: string): Witnesses;
}

export const isRemembered = ({ readAt, name, good }: Track, now: number) =>
  now - readAt < (name || good ? FORGET_UNLISTED_AFTER_MS : FORGET_UNKNOWN_AFTER_MS);

/** Metals never rest, so each is watched alone. One currency or stock may, while its market moves. */
const pulseOf = ({ id }: Reading) => (['metal', 'bank'].includes(marketOf(id)) ? id : marketOf(id));

function spareCloseFor(asOf: number, last?: GoodPrice) {
  if (!last) return undefined;
  const day = istanbulDay(asOf);
  if (day <= istanbulDay(last.asOf)) return last.spareClose;
  return istanbulDay(last.confirmedAt) >= workingDayBefore(day) ? last.ask : undefined;
}

/** Dates the readings that share a pulse. A frozen source confirms nothing past its last move. */
function date(
  readings: SoundReading[],
  before: ReadonlyMap<string, Track>,
  currentBidOf: PriceLookup,
  now: number
) {
  const timed = readings.map((reading) => {
    const last = before.get(reading.id)?.good;
    const stamp = Math.min(reading.asOf || now, now);
    const isSame = last?.bid === reading.bid && last.ask === reading.ask;
    return { reading, last, stamp, changedAt: isSame ? Math.min(last.changedAt, stamp) : stamp };
  });
  const stampedAt = Math.max(...timed.map(({ stamp }) => stamp));
  const movedAt = Math.max(...timed.map(({ changedAt }) => changedAt));
  const isFrozen = readings
    .slice(0, 1)
    .some(
      ({ id }) =>
        outlastsLull(id, stampedAt, now) || outlastsLull(id, movedAt, now, LULLS_WITH_CLOCK_RUNNING)
    );
  const confirmedAt = isFrozen ? movedAt : now;

  return timed.map(({ reading, last, stamp, changedAt }) => {
    const { id, bid, ask, prevClose } = reading;
    const asOf = Math.min(reading.asOf ? stamp : changedAt, confirmedAt);
    const price = { bid, ask, prevClose, asOf, changedAt, movedAt, confirmedAt };
    const past = isDealt(id)
      ? dealingAfter(id, price, last?.dealt, currentBidOf(gramOf(id)))
      : { spareClose: spareCloseFor(asOf, last) };
    return { id, isFrozen, good: { ...price, ...past } };
  });
}

function describe(label: string, ids: string[]) {
  if (ids.length === 0) return [];
  const more = ids.length > IDS_NAMED ? ` and ${ids.length - IDS_NAMED} more` : '';
  return `${label}: ${ids.slice(0, IDS_NAMED).join(', ')}${more}`;
}

/** Judges each reading of one reply. What fails leaves the instrument's last good price in place. */
export function review(
  source: QuoteSource,
  readings: Reading[],
  before: ReadonlyMap<string, Track>,
  { bidOf, currentBidOf, witnessesOf }: OtherSources,
  now: number
) {
  refuseRescaled(readings, before);
  const sound = soundReadings(source, readings, bidOf);
  // After a pause in polling, a jump starts its wait again, so that the others can be heard.
  function heldFor(id: string) {
    const track = before.get(id);
    return track && isRecent(source, track.readAt, now) ? track.held : undefined;
  }
  const [believed, doubted] = partition(sound, (reading) => {
    const past = { good: before.get(reading.id)?.good, held: heldFor(reading.id) };
    return isBelievable(reading, past, witnessesOf, now);
  });
  const dated = Object.values(groupBy(believed, pulseOf)).flatMap((group) =>
    date(group, before, currentBidOf, now)
  );

  const tracks = new Map([...before].filter(([, track]) => isRemembered(track, now)));
  const update = (id: string, change: Partial<Track>) =>
    tracks.set(id, { ...tracks.get(id), id, readAt: now, ...change });
  for (const { id, name, isUnknown } of readings) {
    update(id, { name: name ?? tracks.get(id)?.name, isUnknown, held: undefined });
  }
  for (const { id, good } of dated) {
    update(id, { good: source.isFixing ? { ...good, confirmedAt: good.asOf } : good });
  }
  for (const reading of doubted) {
    update(reading.id, { held: hold(reading, heldFor(reading.id), now) });
  }

  const idsOf = (items: { id: string }[]) => items.map(({ id }) => id);
  const problems = [
    readings.length === 0 && tracks.size > 0 ? 'Lists nothing' : [],
    describe('Missing', source.expects?.filter((id) => !idsOf(sound).includes(id)) ?? []),
    describe('Unconfirmed', idsOf(doubted)),
    describe('Frozen', source.isFixing ? [] : idsOf(dated.filter(({ isFrozen }) => isFrozen))),
  ];
  return { tracks, problem: problems.flat().join('. ') };
}
