import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import type { Database } from '@kesedar/server/db/database';
import { migrateEmbedded } from '@kesedar/server/db/embedded';
import { openPostgres } from '@kesedar/server/db/postgres';
import pg from 'pg';

// Under node_modules, so that installing another PGlite discards it.
const CACHE_DIR = fileURLToPath(new URL('../node_modules/.cache', import.meta.url));
const BLANK_CLUSTER = `${CACHE_DIR}/blank-pglite.tar`;

/** Creating a cluster takes seconds and loading one a fraction of that, so a blank one is kept. */
async function blankCluster() {
  if (!existsSync(BLANK_CLUSTER)) {
    const client = await PGlite.create();
    const dump = await client.dumpDataDir('none');
    await client.close();
    const partial = `${BLANK_CLUSTER}.${randomUUID()}`;
    await mkdir(CACHE_DIR, { recursive: true });
    await writeFile(partial, Buffer.from(await dump.arrayBuffer()));
    await rename(partial, BLANK_CLUSTER);
  }
  return new Blob([await readFile(BLANK_CLUSTER)]);
}

async function administer(serverUrl: string, statement: string) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on a running PostgreSQL server. */
export async function createScratchPostgres(serverUrl: string) {
  const name = `kesedar_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => administer(serverUrl, `drop database ${name} with (force)`),
  };
}

/** In memory, or on the PostgreSQL server that TEST_DATABASE_URL names. */
export async function openScratchDatabase(): Promise<Database> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (!serverUrl) return migrateEmbedded(new PGlite({ loadDataDir: await blankCluster() }));
  const { url, drop } = await createScratchPostgres(serverUrl);
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().then(drop) };
}
