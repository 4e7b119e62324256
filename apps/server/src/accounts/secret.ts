import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { ServerContext } from '../context';
import { secrets } from './tables';

export interface AccountContext extends ServerContext {
  secret: KeyObject;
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
  const secret = createSecretKey(row!.value, 'base64url');
  const hash = (...parts: string[]) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
  return { ...context, secret, hash };
}
