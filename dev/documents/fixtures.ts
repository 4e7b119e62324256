// Constructed documents: each imitates a bank's labels and layout, and none is a real one.
// The reading expected of a fixture follows its "=====" line.
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const FOLDER = new URL('fixtures/', import.meta.url);

export function fixture(name: string) {
  const text = readFileSync(new URL(`${name}.txt`, FOLDER), 'utf8').replaceAll('\r', '');
  const [markup = '', expected = ''] = text.split('\n=====\n');
  return { name, markup, expected: expected.trim().split('\n') };
}

export const FIXTURES = readdirSync(FOLDER).map((file) => fixture(basename(file, '.txt')));
