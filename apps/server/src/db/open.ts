import type { Settings } from '../settings';
import type { Database } from './database';

/** Loads only the engine in use. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings): Promise<Database> {
  return DATABASE_URL
    ? (await import('./postgres')).openPostgres(DATABASE_URL)
    : (await import('./embedded')).openEmbedded(DATA_DIR);
}
