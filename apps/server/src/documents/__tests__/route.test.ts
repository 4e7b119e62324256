import { readFile } from 'node:fs/promises';
import { MAX_DOCUMENT_BYTES } from '@kesedar/core/document';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  cardStatementPdf,
  cardStatementPhoto,
  fundTransactionsXlsx,
} from '../../../../../dev/documents';
import { fixture } from '../../../../../dev/documents/fixtures';
import { pagePictures, photograph } from '../../../../../dev/documents/photograph';
import { postDocument } from '../../../../../dev/documents/post';
import { renderPdf, renderScan } from '../../../../../dev/documents/render';
import { startStandIn } from '../../../../../dev/stand-in';
import { STATEMENT, STATEMENT_READING } from './support';

let server;
beforeAll(async () => {
  server = await startStandIn();
});
afterAll(() => server.close());

const post = async (files, password) =>
  postDocument(server.url, await Promise.all([files].flat()), password);
const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();

test('a text PDF is read', async () => {
  expect(await post(cardStatementPdf(STATEMENT))).toMatchObject({
    status: 200,
    body: { ...STATEMENT_READING, warnings: [] },
  });
});

test('a locked PDF tells a missing password from a wrong one', async () => {
  const locked = cardStatementPdf({ ...STATEMENT, password: 'gizli 1' });
  expect((await post(locked)).body.error.code).toBe('password_needed');
  expect((await post(locked, 'gizli')).body.error.code).toBe('password_wrong');
  expect((await post(locked, 'gizli 1')).body).toMatchObject(STATEMENT_READING);
});

describe('pictures', () => {
  let page;
  beforeAll(async () => {
    [page] = await pagePictures(await cardStatementPdf(STATEMENT));
  });

  test.each([
    ['a tilted, shaded JPEG', () => cardStatementPhoto(STATEMENT)],
    ['a scan that carries a line of text', () => renderScan([page])],
    ['a WebP taken sideways', () => sharp(page).rotate(90).webp().toBuffer()],
    ['a dark PNG screenshot', () => sharp(page).negate({ alpha: false }).png().toBuffer()],
  ])('%s is read', async (_name, make) => {
    expect((await post(make())).body).toMatchObject(STATEMENT_READING);
  });

  test('a HEIC photo is read', async () => {
    const { body } = await post(readFile('dev/documents/gold-receipt.heic'));
    expect(body.rows).toMatchObject([{ side: 'buy', quantity: 5, unitPrice: 6540.25, fee: 65.4 }]);
  });

  test('two photos are one document', async () => {
    const pages = await pagePictures(
      await renderPdf(fixture('statement-yapi-kredi').markup, { fontSize: 10 })
    );
    const { body } = await post(pages.map((picture) => photograph(picture, -4)));
    expect(body.rows.map(({ amount }) => amount)).toEqual([7124.23, 500, 69.5, 480, 1450, 250]);
  });

  test('photos of two statements are refused', async () => {
    const earlier = {
      ...STATEMENT,
      cutDate: '2026-11-07',
      dueDate: '2026-11-17',
      rows: STATEMENT.rows.slice(0, 1),
    };
    const { body } = await post([earlier, STATEMENT].map((content) => cardStatementPhoto(content)));
    expect(body.error.code).toBe('several_documents');
  });
});

test.each([
  ['a byte over the limit', 413, 'too_large', () => Buffer.alloc(MAX_DOCUMENT_BYTES + 1, '%PDF-')],
  ['three times the limit', 413, 'too_large', () => Buffer.alloc(3 * MAX_DOCUMENT_BYTES, '%PDF-')],
  [
    'a workbook that unpacks to 50 MB',
    413,
    'too_large',
    () => zipSync({ 'xl/a.xml': new Uint8Array(50e6) }, { level: 1 }),
  ],
  ['64 megapixels', 413, 'too_large', () => blank(8000, 8000)],
  ['plain text', 415, 'wrong_type', () => Buffer.from('Tarih;Tutar')],
  ['an empty file', 415, 'wrong_type', () => Buffer.alloc(0)],
  [
    'a ZIP that is no workbook',
    415,
    'wrong_type',
    () => zipSync({ 'word/document.xml': Buffer.from('<a/>') }),
  ],
  ['two PDFs at once', 415, 'wrong_type', () => [renderPdf('Bir'), renderPdf('İki')]],
  ['eleven pages', 422, 'too_many_pages', () => renderPdf(Array(11).fill('Sayfa').join('\n---\n'))],
  ['eleven photos', 422, 'too_many_pages', () => Array(11).fill(blank(8, 8))],
  ['thirty photos', 422, 'too_many_pages', () => Array(30).fill(blank(8, 8))],
  ['a broken PDF', 422, 'unreadable', () => Buffer.from('%PDF-1.7 and nothing more')],
  ['a blank photo', 422, 'unreadable', () => blank(300, 200)],
  [
    'ten pages of something else',
    422,
    'not_recognised',
    () => renderPdf(Array(10).fill('Mercimek çorbası').join('\n---\n')),
  ],
])('%s is refused with %d %s', async (_name, status, code, make) => {
  expect(await post(make())).toMatchObject({ status, body: { error: { code } } });
});

test.each([
  ['application/json', '{}', 415],
  ['multipart/form-data', 'no boundary', 400],
  ['multipart/form-data; boundary=b', '--b--', 400],
  [
    'multipart/form-data; boundary=b',
    '--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n%PDF-',
    400,
  ],
])('a body of %s holding %j gets %d', async (type, body, status) => {
  const reply = await fetch(`${server.url}/documents`, {
    method: 'POST',
    headers: { 'content-type': type },
    body,
  });
  expect(reply.status).toBe(status);
});

describe('a request with no version, as from release 1.0', () => {
  const postAsReleased = async (name) =>
    (await postDocument(server.url, [await renderPdf(fixture(name).markup)], '', { version: null }))
      .body;

  test.each(['loan-qnb', 'holdings-plain'])(
    'is refused %s in words that it knows',
    async (name) => {
      expect((await postAsReleased(name)).error.code).toBe('not_recognised');
    }
  );

  test('gets no coins to take for grams, and a count of what it lacks', async () => {
    const { rows, warnings } = await postAsReleased('trades-own-history');
    expect(rows.map(({ quantity }) => quantity)).toEqual([100, 5, 200, 13]);
    expect(warnings).toEqual([{ code: 'rows_skipped', count: 3 }]);
  });
});

test('a sheet that cannot be placed is read by the columns sent back', async () => {
  const csv = [
    Buffer.from('Gün;Kâğıt;Kaç tane;Kaça;Ne yaptım\n14.12.2026;ASELS;10;200,5;sattım\n'),
  ];
  const { body: asked } = await postDocument(server.url, csv);
  expect(asked).toMatchObject({
    docType: 'unplacedSheet',
    columns: ['date', 'symbol', 'quantity', null, 'side'],
  });

  const sheet = { id: asked.id, columns: ['date', 'symbol', 'quantity', 'unitPrice', 'side'] };
  expect(
    (await postDocument(server.url, csv, '', { answers: { sheets: [sheet] } })).body
  ).toMatchObject({
    rows: [{ line: 2, date: '2026-12-14', side: 'sell', symbol: 'ASELS', amount: 2005 }],
    sheet,
    warnings: [],
  });
  expect((await postDocument(server.url, csv, '', { answers: { dateOrder: 'any' } })).status).toBe(
    400
  );
});

test('a damaged file is read or refused, and never breaks the server', async () => {
  const trade = { date: '2026-12-01', side: 'buy', symbol: 'AAL', quantity: 5, unitPrice: 2 };
  const whole = fc.constantFrom(await cardStatementPdf(STATEMENT), fundTransactionsXlsx([trade]));
  const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(whole, damage, async (file, changes) => {
      const damaged = Buffer.from(file);
      for (const [place, byte] of changes) damaged[place % damaged.length] = byte;
      expect([200, 413, 415, 422]).toContain((await post(damaged)).status);
    }),
    { numRuns: 25 }
  );
});

test('documents have a tighter rate limit than other requests', async () => {
  const strict = await startStandIn({
    db: server.context.db,
    environment: { REQUESTS_PER_MINUTE: '10' },
  });
  const statuses = [
    (await postDocument(strict.url, [])).status,
    (await postDocument(strict.url, [])).status,
  ];
  await strict.close();
  expect(statuses).toEqual([400, 429]);
});
