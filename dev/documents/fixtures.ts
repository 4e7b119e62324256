// Constructed documents: each imitates a bank's labels and layout, and none is a real one.
// The reading expected of a fixture follows its "=====" line.
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

const FOLDER = new URL('fixtures/', import.meta.url);

function fixtureIn(folder: URL, name: string) {
  const text = readFileSync(new URL(`${name}.txt`, folder), 'utf8').replaceAll('\r', '');
  const [markup = '', expected = ''] = text.split('\n=====\n');
  return { name, markup, expected: expected.trim().split('\n') };
}

export const fixture = (name: string) => fixtureIn(FOLDER, name);

export const fixturesIn = (folder: URL) =>
  readdirSync(folder).map((file) => fixtureIn(folder, basename(file, '.txt')));

export const FIXTURES = fixturesIn(FOLDER);
