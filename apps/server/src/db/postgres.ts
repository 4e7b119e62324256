import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../paths';
import type { Database } from './database';

export async function openPostgres(connectionString: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', noop).on('connect', (client) => client.on('error', noop));

  const migrator = await pool.connect();
  try {
    // Instances that start together take turns. Ending the connection frees the lock.
    await migrator.query("select pg_advisory_lock(hashtext('kesedar-migrations'))");
    await migrate(drizzle(migrator), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    migrator.release(true);
  }

  const db = drizzle(pool);
  // Drizzle's own never gives the connection back when `begin` fails.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    return drizzle(client)
      .transaction(work, config)
      .finally(() => client.release());
  };
  return { db, close: () => pool.end() };
}
