import { afterAll, beforeAll, expect, test } from 'vitest';
import { cardStatementPdf, cardStatementPhoto } from '../../../../../dev/documents';
import { fixture, FIXTURES } from '../../../../../dev/documents/fixtures';
import { toPlainText } from '../../../../../dev/documents/markup';
import { startModelMock } from '../../../../../dev/documents/model-mock';
import { postDocument } from '../../../../../dev/documents/post';
import { renderPdf } from '../../../../../dev/documents/render';
import { startStandIn } from '../../../../../dev/stand-in';
import { redactedText } from '../model/redact';
import { linesOfText, readText, STATEMENT, STATEMENT_READING } from './support';

let model, server;
beforeAll(async () => {
  model = await startModelMock();
  server = await startStandIn({
    environment: { AI_BASE_URL: model.url, AI_MODEL: 'local', AI_API_KEY: 'test-key' },
  });
});
afterAll(() => Promise.all([server.close(), model.close()]));

async function read(answer, { file = cardStatementPdf(STATEMENT), status = 200, password } = {}) {
  Object.assign(model.script, { status, answer });
  return (await postDocument(server.url, [await file], password)).body;
}

const withFields = (fields) => ({
  ...STATEMENT_READING,
  fields: { ...STATEMENT_READING.fields, ...fields },
});

test.each([
  ['plain JSON', STATEMENT_READING],
  ['JSON in a code fence', `\`\`\`json\n${JSON.stringify(STATEMENT_READING)}\n\`\`\``],
  ['nulls for what is absent', withFields({ nextCutDate: null })],
])('an answer in %s that agrees raises no warning', async (_form, answer) => {
  expect(await read(answer)).toEqual({ ...STATEMENT_READING, warnings: [] });
});

test.each([
  ['an error', STATEMENT_READING, 500],
  ['prose', 'I cannot read this.', 200],
  ['an impossible date', withFields({ dueDate: '2026-02-30' }), 200],
  ['rows of another type', { ...STATEMENT_READING, docType: 'fundTx' }, 200],
])('%s from the model leaves the built-in reading', async (_fault, answer, status) => {
  expect(await read(answer, { status })).toEqual({
    ...STATEMENT_READING,
    warnings: [{ code: 'model_failed' }],
  });
});

test('where the two differ, the figure that adds up is kept and flagged', async () => {
  const rows = STATEMENT.rows.with(2, { ...STATEMENT.rows[2], date: '2026-11-24' });
  expect(await read({ ...withFields({ periodDebt: 4200.5 }), rows })).toEqual({
    ...STATEMENT_READING,
    warnings: [
      { code: 'model_disagrees', field: 'periodDebt' },
      { code: 'model_disagrees', row: 2 },
    ],
  });
});

test('the model reads what the built-in reader cannot, and a figure it makes up is flagged', async () => {
  const file = renderPdf(
    'Your card ending 4821\nClosed on 07.12.2026 owing 900,00\nPay by 17.12.2026'
  );
  const fields = { periodDebt: 900, minPayment: 180, cutDate: '2026-12-07', dueDate: '2026-12-17' };
  const answer = {
    docType: 'cardStatement',
    bank: 'T. GARANTİ BANKASI A.Ş.',
    last4: '4821',
    fields,
  };
  expect(await read(answer, { file })).toMatchObject({
    bank: 'Garanti BBVA',
    fields,
    warnings: [{ code: 'doubtful', field: 'minPayment' }],
  });
  expect((await read('No.', { file })).error.code).toBe('not_recognised');
});

test('the model gets the text and a schema, but no tools, password or personal details', async () => {
  const password = 'secret-1907';
  await read(
    {},
    { file: renderPdf(fixture('trades-midas').markup, { password, fontSize: 7 }), password }
  );
  const { authorization, body } = model.requests.at(-1);
  expect([authorization, body.model, body.response_format.type, body.tools]).toEqual([
    'Bearer test-key',
    'local',
    'json_schema',
    undefined,
  ]);
  expect(JSON.stringify(body)).toContain('THYAO');
  expect(JSON.stringify(body)).not.toMatch(/DENEME|KİŞİSİ|11111111110|LALE|KADIKÖY|secret/);
});

test('a photo goes to the model as a picture', async () => {
  await read(STATEMENT_READING, { file: cardStatementPhoto(STATEMENT) });
  expect(model.requests.at(-1).body.messages.at(-1).content).toEqual([
    { type: 'image_url', image_url: { url: expect.stringMatching(/^data:image\/jpeg;base64,/) } },
  ]);
});

test.each([
  'Müşteri No : 123 Sayın DENEME KİŞİSİ',
  'Sn. Deneme Kişisi,',
  'Adı Soyadı /Name Surname : DENEME KİŞİSİ',
  'Kart Sahibi\nDENEME KİŞİSİ',
  '5400***5678 DENEME KİŞİSİ\n20.11.2026 HAVALE DENEME KİŞİSİ 10,00',
  'DENEME KİŞİSİ\nLALE MAH. 12. CAD. NO: 4\nKADIKÖY İSTANBUL',
  'Adres: Lale Konutları 4\nKadıköy',
  'Hesap Kesim Tarihi 07 Aralık 2026 34710 KADIKÖY',
  'T.C. Kimlik No: 111*****110',
  'T.C. Kimlik No: 111 111 111 10',
])('nothing personal is left of %j', (text) => {
  expect(redactedText(linesOfText(text))).not.toMatch(
    /deneme|k[iİ]ş[iİ]s|lale|kad[ıI]köy|34710|111/i
  );
});

test.each(FIXTURES)('taking the holder out of $name leaves every figure', ({ markup }) => {
  const figuresIn = (text) => {
    const { last4, fields, rows } = readText(text);
    return { last4, fields, rows: rows.map((row) => ({ ...row, description: '' })) };
  };
  const text = toPlainText(markup);
  expect(figuresIn(redactedText(linesOfText(text)))).toEqual(figuresIn(text));
});
