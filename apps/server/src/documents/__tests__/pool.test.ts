import { expect, onTestFinished, test } from 'vitest';
import { cardStatementPdf } from '../../../../../dev/documents';
import { createReaderPool } from '../pool';
import { STATEMENT } from './support';

const files = [{ kind: 'pdf', bytes: await cardStatementPdf(STATEMENT) }];

function openPool(limits) {
  const pool = createReaderPool(limits);
  onTestFinished(pool.close);
  return (cancelled = new AbortController().signal) =>
    pool.read({ files, today: '2027-01-07', forModel: false }, cancelled).then(
      ({ docType }) => docType,
      ({ refusal }) => refusal
    );
}

test('a reading that passes its deadline is ended', async () => {
  expect(await openPool({ deadlineMs: 1 })()).toBe('unreadable');
});

test('a reading that passes its memory cap is ended', async () => {
  expect(await openPool({ memoryBytes: 1 })()).toBe('unreadable');
});

test('a full queue refuses at once, and those in it are still read', async () => {
  const read = openPool({ processes: 1, waiting: 1 });
  expect(await Promise.all([read(), read(), read()])).toEqual([
    'cardStatement',
    'cardStatement',
    'busy',
  ]);
});

test('cancelling ends the process, and the next document gets a new one', async () => {
  const read = openPool({ processes: 1 });
  const upload = new AbortController();
  const readings = [read(upload.signal), read()];
  upload.abort();
  expect(await Promise.all(readings)).toEqual(['unreadable', 'cardStatement']);
});
