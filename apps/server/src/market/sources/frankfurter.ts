import type { DayRates } from '@kesedar/core/api';
import { addDays, daysBetween, istanbulDay } from '@kesedar/core/calendar';
import { daySchema } from '@kesedar/core/schema';
import { range, round, sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { SourceRequest } from '../../outbound';
import { areSoundRates, LONGEST_HOLIDAY_DAYS, NEW_LIRA_FROM } from './tcmb';

/** The central bank sells 0.18% above its buying rate, and Frankfurter gives the midpoint. */
const MIDPOINT_OVER_BUYING = 1.0009;

async function readBuyingRates(request: SourceRequest, base: string, from: string, to: string) {
  const text = await request(
    `https://api.frankfurter.dev/v2/rates?base=${base}&quotes=TRY&from=${from}&to=${to}&providers=TCMB`,
    { spacingMs: 100 }
  );
  const row = z.object({
    date: daySchema,
    base: z.literal(base),
    quote: z.literal('TRY'),
    rate: z.number().transform((midpoint) => round(midpoint / MIDPOINT_OVER_BUYING, 4)),
  });
  return sortBy(row.array().parse(JSON.parse(text)), ['date']);
}

export const frankfurter = {
  name: 'frankfurter',
  /** The rates for each day of a year. Frankfurter dates every bulletin one business day late. */
  async read(request: SourceRequest, year: number, now: number) {
    const from = `${year - 1}-12-15`;
    const to = istanbulDay(Math.min(now, Date.UTC(year + 1, 0, 15)));
    const dollars = await readBuyingRates(request, 'USD', from, to);
    const euros = await readBuyingRates(request, 'EUR', from, to);

    const days: DayRates[] = [];
    for (const [at, { date: listedOn, rate: usdTry }] of dollars.entries()) {
      const since = dollars[at - 1]?.date ?? '';
      const eurTry = euros.find(({ date }) => date === listedOn)?.rate ?? NaN;
      const span = daysBetween(since, listedOn);
      if (since < NEW_LIRA_FROM || span > LONGEST_HOLIDAY_DAYS) continue;
      if (!areSoundRates(usdTry, eurTry)) continue;
      // A half day has no bulletin of its own, and repeats the one before.
      const last = days.at(-1);
      const rateDate = last?.usdTry === usdTry && last.eurTry === eurTry ? last.rateDate : since;
      days.push(...range(span).map((n) => ({ date: addDays(since, n), rateDate, usdTry, eurTry })));
    }
    return days;
  },
};
