import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { once } from 'es-toolkit';
import type { ServerContext } from '../../context';
import { isOpenAt } from '../quotes/markets';
import { sharedFor } from '../waiting';
import { lastPerStep, type Point } from './ranges';
import { guideOf, isRecorded, loadRecords, type PriceRecord } from './recorded';

/** A bank's or a dealer's day has a close only where the record reaches its last hour. */
function withCloses(id: string, { points, premium }: PriceRecord) {
  const isClose = ({ at }: Point) => !guideOf(id) || !isOpenAt(id, at + HOUR_MS);
  return { points, premium, closes: once(() => lastPerStep(points, () => DAY_MS).filter(isClose)) };
}

export type KeptRecord = ReturnType<typeof withCloses>;

/** A record holds years and gains a point in five minutes, so it is read once a minute at most. */
export function keepRecords({ db, now }: ServerContext) {
  const shared = sharedFor<KeptRecord>(MINUTE_MS, now);

  return async function recordsOf(ids: string[]) {
    const load = once(() => loadRecords(db, ids));
    const entryOf = async (id: string) =>
      [id, await shared(id, async () => withCloses(id, (await load())(id)))] as const;
    const records = new Map(await Promise.all(ids.filter(isRecorded).map(entryOf)));
    return (id: string) => records.get(id) ?? withCloses(id, { points: [] });
  };
}
