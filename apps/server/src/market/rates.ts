import { dayRatesSchema, ratesQuerySchema, type DayRates } from '@kesedar/core/api';
import { addDays, daysBetween, istanbulDay, MINUTE_MS, type Day } from '@kesedar/core/calendar';
import { inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Api, ServerContext } from '../context';
import type { Sources } from '../outbound';
import { factorBetween } from './price';
import { isJump } from './quotes/markets';
import type { PriceLookup } from './quotes/units';
import { frankfurter } from './sources/frankfurter';
import { LONGEST_HOLIDAY_DAYS, tcmbArchive } from './sources/tcmb';
import { dayRates } from './tables';
import { isWeekend } from './time';
import { ifInTime, sharedFor } from './waiting';

const FIRST_EURO_BULLETIN = '1999-01-04';
const REMEMBER_MS = 5 * MINUTE_MS;
const FAILURES_BEFORE_REST = 3;
/** The factor by which a past dollar may differ from today's without a second opinion. */
const USUAL_DRIFT = { atOnce: 1.1, perYear: 1.6 };

export function serveRates(
  app: Api,
  { db, now }: ServerContext,
  sources: Sources,
  liveBidOf: PriceLookup
) {
  sources.declare(tcmbArchive.name);
  sources.declare(frankfurter.name);

  const bulletins = sharedFor<Omit<DayRates, 'date'> | null | undefined>(REMEMBER_MS, now);
  const fallbackYears = sharedFor<DayRates[] | undefined>(REMEMBER_MS, now);
  let archiveRestsUntil = 0;
  let failuresInARow = 0;

  /** Steps back only over days known to have no bulletin: an outage is not a holiday. */
  async function fromArchive(date: Day) {
    if (now() < archiveRestsUntil) return undefined;
    for (let back = 0; back <= LONGEST_HOLIDAY_DAYS; back += 1) {
      const day = addDays(date, -back);
      if (isWeekend(day)) continue;
      const bulletin = await bulletins(day, () =>
        sources.onDemand(tcmbArchive.name, (request) => tcmbArchive.read(request, day))
      );
      if (bulletin === undefined) break;
      if (bulletin === null) continue;
      failuresInARow = 0;
      return { date, ...bulletin };
    }
    failuresInARow += 1;
    if (failuresInARow >= FAILURES_BEFORE_REST) archiveRestsUntil = now() + REMEMBER_MS;
  }

  async function fromFallback(date: Day) {
    const year = date.slice(0, 4);
    const days = await fallbackYears(year, () =>
      sources.onDemand(frankfurter.name, (request) =>
        frankfurter.read(request, Number(year), now())
      )
    );
    return days?.find((day) => day.date === date);
  }

  function isSurprising({ date, usdTry }: DayRates) {
    const years = daysBetween(date, istanbulDay(now())) / 365;
    const drift = factorBetween(usdTry, liveBidOf('usd') ?? usdTry);
    return drift > USUAL_DRIFT.atOnce * USUAL_DRIFT.perYear ** years;
  }

  async function lookUp(date: Day) {
    const rates = await fromArchive(date);
    if (!rates) return fromFallback(date);
    if (isSurprising(rates)) {
      const second = await fromFallback(date);
      if (!second || isJump('usd', second.usdTry, rates.usdTry)) return second ?? rates;
    }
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
