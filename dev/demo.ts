import { mkdir, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { stampWrites } from '@kesedar/core/book';
import { localDay } from '@kesedar/core/calendar';
import { addDemoRibbon } from './demo-ribbon';
import { pushVersions, signIn } from './mail';
import { SAMPLE_ADDRESS, sampleRecords } from './sample';
import { sampleDocuments } from './sample/documents';
import { offersReady, storeOfferHistory } from './sellers';
import { startStack } from './stack';

// A browser keeps records per address, so another port keeps the demo's apart from real ones.
const DEMO_PORT = 4101;
const DOCUMENTS_DIR = resolve('.cache/sample-documents');

console.log('Starting the simulated sources, shops and mail inbox…');
const today = localDay(Date.now());
const stack = await startStack({
  port: Number(process.env.PORT ?? DEMO_PORT),
  moving: true,
  addHooks: addDemoRibbon,
});
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stack.close());

const tokens = await signIn(stack.url, stack.inbox, SAMPLE_ADDRESS);
await pushVersions(
  stack.url,
  tokens,
  stampWrites(sampleRecords(today, true), [], Date.now()).versions
);
await mkdir(DOCUMENTS_DIR, { recursive: true });
for (const [name, draw] of Object.entries(sampleDocuments(today, true)))
  await writeFile(resolve(DOCUMENTS_DIR, name), await draw());
await offersReady(stack.url);
await storeOfferHistory(stack.db, true);

console.log(`
The Kesedar demo is running at ${stack.url}
  Every price is simulated, and the server forgets everything when it stops.
  Sample account:    sign in under Settings as ${SAMPLE_ADDRESS}
  Its code arrives:  ${stack.inbox.url}
  Files to import:   ${DOCUMENTS_DIR}`);
