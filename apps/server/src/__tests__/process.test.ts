import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop, range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { signIn, startMailInbox } from '../../../../dev/mail';
import { postJson } from '../../../../dev/mail/client';
import { createScratchPostgres } from '../../../../dev/scratch-database';
import { startServerProcess } from '../../../../dev/server-process';
import { mailSettings } from '../accounts/__tests__/harness';
import { openPostgres } from '../db/postgres';

async function start(environment) {
  const server = await startServerProcess(environment);
  onTestFinished(() => server.child.kill('SIGKILL') && server.exited);
  return server;
}

test('a bad setting stops the server with its name', async () => {
  await expect(start({ PORT: 'eighty' })).rejects.toThrow('Bad setting. PORT');
});

async function folderWithHalfOf(database) {
  const folder = await mkdtemp(join(tmpdir(), 'kesedar-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, database));
  await writeFile(join(folder, database, 'PG_VERSION'), '');
  return folder;
}

test('a database that cannot be opened stops the server with the cause', async () => {
  const DATA_DIR = await folderWithHalfOf('database');
  await expect(start({ DATA_DIR })).rejects.toThrow(/Cannot open the database.*\nCause: \S/);
});

test('the server starts after an interrupted first start, and SIGTERM frees its folder', async () => {
  const DATA_DIR = await folderWithHalfOf('database.new');
  const server = await start({ DATA_DIR });
  expect((await fetch(`${server.url}/health`)).status).toBe(200);

  server.child.kill('SIGTERM');
  expect(await server.exited).toEqual([0, null]);
  expect(await readdir(DATA_DIR)).toEqual(['database']);
});

/** A relay to the database that can drop every connection and refuse new ones, as a restart does. */
async function startRelay(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const relay = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(target.port || 5432), target.hostname), socket, () =>
      sockets.delete(socket)
    );
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  const stop = () => {
    relay.close();
    sockets.forEach((socket) => socket.destroy());
  };
  onTestFinished(stop);
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stop,
    resume: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}

test.runIf(process.env.TEST_DATABASE_URL)(
  'the server rides out a database restart, and logs nothing personal about it',
  async () => {
    const inbox = await startMailInbox();
    const postgres = await createScratchPostgres(process.env.TEST_DATABASE_URL);
    onTestFinished(() => Promise.all([inbox.close(), postgres.drop()]));
    const relay = await startRelay(postgres.url);
    const server = await start({ ...mailSettings(inbox), DATABASE_URL: relay.url });
    const email = 'private@example.test';
    const tokens = await signIn(server.url, inbox, email);
    const sync = () => postJson(`${server.url}/sync`, { cursor: null, changes: [] }, tokens);

    relay.stop();
    await expect(sync()).rejects.toThrow('503');
    await expect(postJson(`${server.url}/auth/login`, { email })).rejects.toThrow('503');
    expect((await fetch(`${server.url}/quotes`)).status).toBe(200);

    await relay.resume();
    expect(await sync()).toMatchObject({ more: false });
    expect(server.output()).toContain('Request failed');
    for (const secret of [email, tokens.userId, tokens.accessToken])
      expect(server.output()).not.toContain(secret);
  }
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'fifty restarts under load leave the pool full',
  async () => {
    const postgres = await createScratchPostgres(process.env.TEST_DATABASE_URL);
    onTestFinished(postgres.drop);
    const relay = await startRelay(postgres.url);
    const { db, close } = await openPostgres(relay.url);
    const transactions = () => range(10).map(() => db.transaction((tx) => tx.execute('select 1')));

    for (let restart = 0; restart < 50; restart += 1) {
      await Promise.allSettled(transactions());
      const interrupted = transactions().map((transaction) => transaction.catch(noop));
      relay.stop();
      await Promise.all(interrupted);
      await sleep(1).then(relay.resume);
      expect(db.$client.totalCount - db.$client.idleCount).toBe(0);
    }
    await Promise.all(transactions());
    expect(db.$client.idleCount).toBe(10);
    await close();
  }
);
