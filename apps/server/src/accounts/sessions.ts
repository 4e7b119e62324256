import { DAY_MS, MINUTE_MS } from '@kesedar/core/calendar';
import type { Tokens } from '@kesedar/core/sync';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Db } from '../db/database';
import { HttpError } from '../http/errors';
import { randomToken, type AccountContext } from './secret';
import { sessions, users } from './tables';

// Both tokens carry their session's random key, of which only a hash is stored. So a copy of the
// database, signing secret included, is not enough to make a token.

type Session = typeof sessions.$inferSelect;

const ACCESS_LIFE_MS = 15 * MINUTE_MS;
const IDLE_LIFE_MS = 90 * DAY_MS;

export const unauthorised = (message = 'Sign in again.') =>
  new HttpError(401, 'unauthorised', message);

const refreshTokenFor = ({ hash }: AccountContext, key: string, rotation: number) =>
  [key, rotation, hash('refresh', key, String(rotation))].join('.');

export function readRefreshToken(context: AccountContext, token: string) {
  const [key = '', count] = token.split('.');
  const rotation = Number(count);
  const expected = refreshTokenFor(context, key, rotation);
  // Hashed again, so that the time the comparison takes says nothing about the token.
  if (context.hash('compare', token) !== context.hash('compare', expected)) throw unauthorised();
  return { key, rotation };
}

async function tokensFor(context: AccountContext, key: string, session: Session): Promise<Tokens> {
  const accessToken = await new SignJWT({ sid: key, jti: randomToken() })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setExpirationTime(new Date(context.now() + ACCESS_LIFE_MS))
    .sign(context.secret);
  const refreshToken = refreshTokenFor(context, key, session.rotation);
  return { userId: session.userId, accessToken, refreshToken };
}

const hasKey = ({ hash }: AccountContext, key: string) =>
  eq(sessions.keyHash, hash('session', key));

/** The first sign-in of an address makes its account. */
export async function openSession(context: AccountContext, email: string) {
  const { db, hash, now } = context;
  const key = randomToken();
  const [session] = await db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning();
    const expiresAt = new Date(now() + IDLE_LIFE_MS);
    return tx
      .insert(sessions)
      .values({ keyHash: hash('session', key), userId: user!.id, rotation: 0, expiresAt })
      .returning();
  });
  return tokensFor(context, key, session!);
}

export async function closeSession(context: AccountContext, key: string) {
  await context.db.delete(sessions).where(hasKey(context, key));
}

/**
 * The token before the current one still works, for a device that lost the reply, and so does a
 * later one, for a server restored from a backup. An older one was copied, and ends the session.
 */
export async function rotateSession(context: AccountContext, refreshToken: string) {
  const { db, now } = context;
  const { key, rotation } = readRefreshToken(context, refreshToken);
  const [session] = await db
    .update(sessions)
    .set({ rotation: rotation + 1, expiresAt: new Date(now() + IDLE_LIFE_MS) })
    .where(
      and(
        hasKey(context, key),
        lte(sessions.rotation, rotation + 1),
        gt(sessions.expiresAt, new Date(now()))
      )
    )
    .returning();
  if (session) return tokensFor(context, key, session);
  await closeSession(context, key);
  throw unauthorised();
}

function verifyAccessToken({ secret, now }: AccountContext, { headers }: FastifyRequest) {
  const token = headers.authorization?.match(/^Bearer (.+)$/i)?.[1] ?? '';
  const options = { algorithms: ['HS256'], currentDate: new Date(now()) };
  return jwtVerify<{ sid: string }>(token, secret, options).then(
    ({ payload }) => payload,
    () => undefined
  );
}

// The rate limit and the route both ask.
const verified = new WeakMap<FastifyRequest, ReturnType<typeof verifyAccessToken>>();

/** The claims of a sound bearer token, whether or not its session is still open. */
export function readAccessToken(context: AccountContext, request: FastifyRequest) {
  const claims = verified.get(request) ?? verifyAccessToken(context, request);
  verified.set(request, claims);
  return claims;
}

export interface Bearer {
  userId: string;
  key: string;
}

/** Whom the token names. Nothing is read or written for them before `assertSignedIn` or `lockAccount`. */
export async function bearerOf(context: AccountContext, request: FastifyRequest): Promise<Bearer> {
  const token = await readAccessToken(context, request);
  if (!token?.sub) throw unauthorised();
  return { userId: token.sub, key: token.sid };
}

const accountOf = (context: AccountContext, db: Db, { userId, key }: Bearer) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(
      sql`${users.id} = ${userId}
        and ${users.id} = (select ${sessions.userId} from ${sessions} where ${hasKey(context, key)})`
    );

/** The session is looked up on every request, so ending it ends its access tokens at once. */
export async function assertSignedIn(context: AccountContext, bearer: Bearer) {
  const [account] = await accountOf(context, context.db, bearer);
  if (!account) throw unauthorised();
}

/** As `assertSignedIn`, and the account's other writers wait until the transaction ends. */
export async function lockAccount(context: AccountContext, tx: Db, bearer: Bearer) {
  const [account] = await accountOf(context, tx, bearer).for('update');
  if (!account) throw unauthorised();
}

export async function authenticate(context: AccountContext, request: FastifyRequest) {
  const bearer = await bearerOf(context, request);
  await assertSignedIn(context, bearer);
  return bearer;
}
