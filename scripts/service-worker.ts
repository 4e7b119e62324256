import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { parse } from 'node:path';
import { NAMED_BY_CONTENT } from '@kesedar/server/paths';
import { generateSW } from 'workbox-build';
import { MOBILE_DIR } from './expo';

/** The addresses that are screens. Any other, such as /docs, belongs to the server. */
function screenAddresses() {
  const names = ['app', 'app/(tabs)']
    .flatMap((folder) => readdirSync(`${MOBILE_DIR}/src/${folder}`))
    .map((file) => parse(file).name)
    .filter((name) => /^[a-z-]+$/.test(name));
  // eslint-disable-next-line security/detect-non-literal-regexp -- made of plain file names
  return new RegExp(`^/(${names.join('|')})?([/?]|$)`);
}

/** Keeps the whole build in the browser, so that the app opens with no connection. */
export async function writeServiceWorker(buildDir: string) {
  const { warnings } = await generateSW({
    swDest: `${buildDir}/service-worker.js`,
    globDirectory: buildDir,
    globPatterns: ['**/*'],
    maximumFileSizeToCacheInBytes: 16 * 1024 ** 2,
    dontCacheBustURLsMatching: NAMED_BY_CONTENT,
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [screenAddresses()],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  assert.deepEqual(warnings, []);
}
