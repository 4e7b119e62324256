import {
  addDays,
  dayRatesSchema,
  istanbulDay,
  MINUTE_MS,
  ratesQuerySchema,
  type Day,
  type DayRates,
} from '@kesedar/core';
import { inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Api, ServerContext } from '../context';
import type { Sources } from '../outbound';
import { frankfurter } from './sources/frankfurter';
import { LONGEST_HOLIDAY_DAYS, tcmbArchive } from './sources/tcmb';
import { dayRates } from './tables';
import { isWeekend } from './time';
import { ifInTime } from './waiting';

const FIRST_EURO_BULLETIN = '1999-01-04';
const REMEMBER_MS = 5 * MINUTE_MS;

export function serveRates(app: Api, { db, now }: ServerContext, sources: Sources) {
  sources.declare(tcmbArchive.name);
  sources.declare(frankfurter.name);

  /** Everyone who asks within a few minutes shares one answer, a failure included. */
  function remembered<Value>(load: (key: string) => Promise<Value>) {
    const options = { max: 1000, ttl: REMEMBER_MS, ttlResolution: 0, perf: { now } };
    const cache = new LRUCache<string, Promise<Value>>({ ...options, memoMethod: load });
    return (key: string) => cache.memo(key);
  }

  let archiveRestsUntil = 0;
  const bulletinOf = remembered(async (day) => {
    if (now() < archiveRestsUntil) return undefined;
    const bulletin = await sources.onDemand(tcmbArchive.name, (request) =>
      tcmbArchive.read(request, day)
    );
    if (bulletin === undefined) archiveRestsUntil = now() + MINUTE_MS;
    return bulletin;
  });
  const fallbackYear = remembered((year) =>
    sources.onDemand(frankfurter.name, (request) => frankfurter.read(request, Number(year), now()))
  );

  /** Steps back only over days known to have no bulletin: an outage is not a holiday. */
  async function fromArchive(date: Day) {
    for (let back = 0; back <= LONGEST_HOLIDAY_DAYS; back += 1) {
      const day = addDays(date, -back);
      const bulletin = isWeekend(day) ? null : await bulletinOf(day);
      if (bulletin !== null) return bulletin && { date, ...bulletin };
    }
  }

  async function lookUp(date: Day) {
    const rates = await fromArchive(date);
    if (!rates) return (await fallbackYear(date.slice(0, 4)))?.find((day) => day.date === date);
    // Today's bulletin may be still to come.
    if (date < istanbulDay(now() - REMEMBER_MS)) {
      await db.insert(dayRates).values(rates).onConflictDoNothing();
    }
    return rates;
  }

  async function ratesOn(asked: Day[]) {
    const dates = uniq(asked).filter(
      (date) => date >= FIRST_EURO_BULLETIN && date <= istanbulDay(now())
    );
    const stored = await db.select().from(dayRates).where(inArray(dayRates.date, dates));
    const found = new Map<Day, DayRates | undefined>(stored.map((rates) => [rates.date, rates]));
    // One after another, so that a long list takes turns with other users' short ones.
    async function lookUpMissing() {
      for (const date of dates) if (!found.has(date)) found.set(date, await lookUp(date));
    }
    await ifInTime(lookUpMissing());
    return dates.flatMap((date) => found.get(date) ?? []);
  }

  app.get(
    '/rates',
    {
      schema: {
        summary: "The central bank's buying rates. A date with no known rate is left out",
        querystring: ratesQuerySchema,
        response: { 200: dayRatesSchema.array() },
      },
    },
    (request) => ratesOn(request.query.dates)
  );
}
