import { DAY_MS, MINUTE_MS, type Tokens } from '@kesedar/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import { HttpError } from '../http/errors';
import { randomToken, type AccountContext } from './secret';
import { sessions, users } from './tables';

// Both tokens carry their session's random key, of which only a hash is stored. So a copy of the
// database, signing secret included, is not enough to make a token.

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_LIFE_MS = 90 * DAY_MS;

export const unauthorised = (message = 'Sign in again.') =>
  new HttpError(401, 'unauthorised', message);

export const sessionKeyIn = (refreshToken: string) => refreshToken.replace(/\..*/s, '');

async function tokensFor({ secret, now }: AccountContext, userId: string, refreshToken: string) {
  const accessToken = await new SignJWT({ sid: sessionKeyIn(refreshToken), jti: randomToken() })
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(new Date(now() + ACCESS_LIFE_MS))
    .sign(secret);
  return { userId, accessToken, refreshToken } satisfies Tokens;
}

const renewal = ({ hash, now }: AccountContext, refreshToken: string) => ({
  refreshHash: hash('refresh', refreshToken),
  expiresAt: new Date(now() + IDLE_LIFE_MS),
});

const hasKey = ({ hash }: AccountContext, key: string) =>
  eq(sessions.keyHash, hash('session', key));

/** The first sign-in of an address makes its account. */
export async function openSession(context: AccountContext, email: string) {
  const { db, hash } = context;
  const key = randomToken();
  const refreshToken = `${key}.${randomToken()}`;
  const userId = await db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    const session = { keyHash: hash('session', key), userId: user!.id };
    await tx.insert(sessions).values({ ...session, ...renewal(context, refreshToken) });
    return session.userId;
  });
  return tokensFor(context, userId, refreshToken);
}

export async function closeSession(context: AccountContext, key: string) {
  await context.db.delete(sessions).where(hasKey(context, key));
}

/**
 * A token's successor follows from it, so a device that lost the reply gets the same one again.
 * An older token than that has been copied, and ends the session.
 */
export async function rotateSession(context: AccountContext, refreshToken: string) {
  const { db, hash, now } = context;
  const key = sessionKeyIn(refreshToken);
  const successor = `${key}.${hash('successor', refreshToken)}`;
  const renewed = renewal(context, successor);
  const [session] = await db
    .update(sessions)
    .set(renewed)
    .where(
      and(
        hasKey(context, key),
        inArray(sessions.refreshHash, [hash('refresh', refreshToken), renewed.refreshHash]),
        gt(sessions.expiresAt, new Date(now()))
      )
    )
    .returning();
  if (session) return tokensFor(context, session.userId, successor);
  await closeSession(context, key);
  throw unauthorised();
}

/** The session is looked up on every request, so ending it ends its access tokens at once. */
export async function authenticate(context: AccountContext, { headers }: FastifyRequest) {
  const { db, secret, now } = context;
  const token = headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const { payload } = await jwtVerify<{ sid: string }>(token, secret, {
    algorithms: ['HS256'],
    currentDate: new Date(now()),
  }).catch(() => Promise.reject(unauthorised()));
  const [session] = await db.select().from(sessions).where(hasKey(context, payload.sid));
  if (!session) throw unauthorised();
  return { userId: session.userId, key: payload.sid };
}
