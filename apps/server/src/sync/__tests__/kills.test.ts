import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test } from 'vitest';
import { signIn, startMailInbox } from '../../../../../dev/mail';
import { postJson } from '../../../../../dev/mail/client';
import { createScratchPostgres } from '../../../../../dev/scratch-database';
import { startServerProcess } from '../../../../../dev/server-process';
import { createDevice, payment } from '../../../../../packages/core/src/sync/__tests__/device';
import { mailSettings } from '../../accounts/__tests__/harness';

const POSTGRES = process.env.TEST_DATABASE_URL;
// The embedded engine takes seconds to recover each time.
const KILLS = Number(process.env.SYNC_KILLS ?? (POSTGRES ? 20 : 2));
const PAGE = 25;

async function startProcess(env) {
  const { url, child, exited } = await startServerProcess(env);
  const kill = () => child.kill('SIGKILL');
  onTestFinished(() => kill() && exited);
  return { url, kill, exited };
}

test(`${KILLS} kills during sync lose no acknowledged change`, { timeout: 600_000 }, async () => {
  const inbox = await startMailInbox();
  const dataDir = await mkdtemp(join(tmpdir(), 'kesedar-'));
  const postgres = POSTGRES ? await createScratchPostgres(POSTGRES) : undefined;
  onTestFinished(() =>
    Promise.all([inbox.close(), postgres?.drop(), rm(dataDir, { recursive: true })])
  );
  const env = {
    ...mailSettings(inbox),
    PORT: '0',
    SOURCES_OFF: 'all',
    DATA_DIR: dataDir,
    DATABASE_URL: postgres?.url,
  };

  let server = await startProcess(env);
  const tokens = await signIn(server.url, inbox, 'killed@example.test');
  const send = (request) => postJson(`${server.url}/sync`, request, tokens);
  const acknowledged = [];
  let pages = 0;
  let cursor = null;

  async function pushPage() {
    pages += 1;
    const ids = range(PAGE).map((n) => `${pages}-${n}`);
    ({ cursor } = await send({ cursor, changes: ids.map((id) => payment(id)) }));
    acknowledged.push(...ids);
  }
  const pushUntilCutOff = () => pushPage().then(pushUntilCutOff);

  for (const round of range(KILLS)) {
    await pushPage();
    setTimeout(server.kill, 20 + round * 3);
    await expect(pushUntilCutOff()).rejects.toThrow(TypeError);
    await server.exited;
    // Spares the wait for a dead server's lock to lapse.
    await rm(join(dataDir, 'lock'), { recursive: true, force: true });
    server = await startProcess(env);
  }

  const device = createDevice();
  await device.sync(send);
  const kept = device.amounts();
  expect(acknowledged.filter((id) => !kept[id])).toEqual([]);
  expect(device.records.size % PAGE).toBe(0);
});
