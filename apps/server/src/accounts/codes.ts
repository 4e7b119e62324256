import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@kesedar/core/calendar';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@kesedar/core/sync';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { AccountContext } from './secret';
import { signInCodes as codes } from './tables';

const MAX_TRIES = 5;

/** Replaces any earlier code of the address. */
export async function issueCode({ db, hash, now }: AccountContext, email: string) {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const fresh = {
    codeHash: hash('code', email, code),
    tries: 0,
    expiresAt: new Date(now() + SIGN_IN_CODE_MINUTES * MINUTE_MS),
  };
  await db
    .insert(codes)
    .values({ addressHash: hash('address', email), ...fresh })
    .onConflictDoUpdate({ target: codes.addressHash, set: fresh });
  return code;
}

/** A try is counted before it is judged, so guesses made in parallel get no more than five. */
export async function redeemCode({ db, hash, now }: AccountContext, email: string, code: string) {
  const ofAddress = eq(codes.addressHash, hash('address', email));
  const [live] = await db
    .update(codes)
    .set({ tries: sql`${codes.tries} + 1` })
    .where(and(ofAddress, lt(codes.tries, MAX_TRIES), gt(codes.expiresAt, new Date(now()))))
    .returning();
  if (!live) return false;
  const spent = await db
    .delete(codes)
    .where(and(ofAddress, eq(codes.codeHash, hash('code', email, code))))
    .returning();
  return spent.length > 0;
}
