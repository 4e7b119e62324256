import { DAY_MS, HOUR_MS, MINUTE_MS } from '@kesedar/core/calendar';
import { lte, sql } from 'drizzle-orm';
import { HttpError } from '../http/errors';
import type { AccountContext } from './secret';
import { signInCounters as counters } from './tables';

const LIMITS = {
  // Generous, since mobile carriers put many people behind one address.
  clientCodes: { most: 60, windowMs: 10 * MINUTE_MS },
  clientTries: { most: 120, windowMs: 10 * MINUTE_MS },
  addressHourly: { most: 10, windowMs: HOUR_MS },
  addressDaily: { most: 20, windowMs: DAY_MS },
};

/** Counts one request in the database, so that the limit holds across instances. */
export async function countAgainst(
  { db, hash, now }: AccountContext,
  limit: keyof typeof LIMITS,
  subject: string
) {
  const { most, windowMs } = LIMITS[limit];
  const lapsed = lte(counters.expiresAt, new Date(now()));
  const [counted] = await db
    .insert(counters)
    .values({ subjectHash: hash(limit, subject), count: 1, expiresAt: new Date(now() + windowMs) })
    .onConflictDoUpdate({
      target: counters.subjectHash,
      set: {
        count: sql`case when ${lapsed} then 1 else ${counters.count} + 1 end`,
        expiresAt: sql`case when ${lapsed} then excluded.expires_at else ${counters.expiresAt} end`,
      },
      setWhere: sql`${lapsed} or ${counters.count} < ${most}`,
    })
    .returning();
  if (!counted) throw new HttpError(429, 'rate_limited', 'Too many attempts. Try again later.');
}
