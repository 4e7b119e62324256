import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { prepareStartingWith } from '../prepared';

test.each([0, 1, 128, 512, 513, 40_000])('an ending of %i letters unpacks as it went', (count) => {
  const ending = 'ş'.repeat(count);
  const { plain, gzipped } = prepareStartingWith('Çeyrek')(ending);
  expect([plain(), gunzipSync(gzipped())].map(String)).toEqual(Array(2).fill(`Çeyrek${ending}`));
});
