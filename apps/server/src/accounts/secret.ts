import { createHmac, randomBytes, subtle, type webcrypto } from 'node:crypto';
import type { ServerContext } from '../context';
import { secrets } from './tables';

export interface AccountContext extends ServerContext {
  /** In the one form that `jose` does not import again for each token. */
  secret: webcrypto.CryptoKey;
  /** A keyed hash. The purpose keeps a hash made for one use from serving another. */
  hash(purpose: string, ...parts: string[]): string;
}

export const randomToken = () => randomBytes(32).toString('base64url');

/** The secret lives in the database, so every instance on it has the one made by the first. */
export async function withSecret(context: ServerContext): Promise<AccountContext> {
  const name = 'signing';
  const [row] = await context.db
    .insert(secrets)
    .values({ name, value: randomToken() })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  const bytes = Buffer.from(row!.value, 'base64url');
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const secret = await subtle.importKey('raw', bytes, algorithm, false, ['sign', 'verify']);
  const hash = (...parts: string[]) =>
    createHmac('sha256', bytes).update(JSON.stringify(parts)).digest('base64url');
  return { ...context, secret, hash };
}
