import { readdirSync, readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { readBackup } from '@kesedar/core/backup';
import { SYNC_PROTOCOL } from '@kesedar/core/sync';
import { expect, onTestFinished, test } from 'vitest';
import { signIn, startMailInbox } from '../../../../dev/mail';
import { postJson } from '../../../../dev/mail/client';
import { startStandIn } from '../../../../dev/stand-in';
import { mailSettings } from '../accounts/__tests__/harness';
import { migrateEmbedded } from '../db/embedded';

const contentOf = (records) =>
  new Set(records.map(({ entity, id, data }) => ({ entity, id, data })));

test.each(readdirSync('dev/released'))(
  'the server database and backup of %s open whole',
  async (release) => {
    const kept = (name) => readFileSync(`dev/released/${release}/${name}`);
    const client = new PGlite();
    await client.exec(gunzipSync(kept('server.sql.gz')).toString());
    const { db, close } = await migrateEmbedded(client);
    const inbox = await startMailInbox();
    const server = await startStandIn({ db, environment: mailSettings(inbox) });
    onTestFinished(() => Promise.all([server.close().then(close), inbox.close()]));

    const tokens = await signIn(server.url, inbox, 'demo@kesedar.test');
    // 1.0's own app, which names no protocol, must still be served 1.0's records.
    const protocol = release === '1.0' ? undefined : SYNC_PROTOCOL;
    const request = { protocol, cursor: null, changes: [] };
    const { changes } = await postJson(`${server.url}/sync`, request, tokens);
    const live = changes.filter(({ deleted }) => !deleted);
    expect(live.length).toBeGreaterThan(100);
    expect(contentOf(live)).toEqual(contentOf(readBackup(kept('backup.json').toString()).records));

    const get = async (url) => (await server.app.inject(url)).json();
    expect(await get('/quotes')).toContainEqual(
      expect.objectContaining({ instrumentId: 'gram-gold', bid: 3300 })
    );
    expect(await get('/rates?dates=2026-10-09')).toMatchObject([{ rateDate: '2026-10-09' }]);
  }
);
