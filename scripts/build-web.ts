// Builds the web app, unless the last build came from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { expo, MOBILE_DIR } from './expo';
import { filesUnder } from './files';

const BUILD_DIR = `${MOBILE_DIR}/dist`;
const STAMP = `${BUILD_DIR}/.sources`;
const NOT_SOURCE = /^(\..*|node_modules|dist|android|ios|test|__tests__|__mocks__|.*-env\.d\.ts)$/;

const sources = [MOBILE_DIR, 'packages/core'].flatMap((folder) => filesUnder(folder, NOT_SOURCE));
const digest = ['package-lock.json', ...sources]
  .reduce((hash, path) => hash.update(path).update(readFileSync(path)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  console.log('Building the web app. The first time takes a minute or two.');
  // The web app talks to the server that serves it, whatever address phone builds are given.
  expo(['export', '--platform', 'web'], { EXPO_PUBLIC_API_URL: '' });
  await (await import('./service-worker')).writeServiceWorker(BUILD_DIR);
  for (const path of filesUnder(BUILD_DIR).filter((file) => /\.(js|css|wasm|[ot]tf)$/.test(file))) {
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
  }
  writeFileSync(STAMP, digest);
}
