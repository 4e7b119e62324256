import { once } from 'node:events';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { cardStatementPdf, cardStatementPhoto } from '../../../../../dev/documents';
import { fixture, FIXTURES } from '../../../../../dev/documents/fixtures';
import { toPlainText } from '../../../../../dev/documents/markup';
import { startModelMock } from '../../../../../dev/documents/model-mock';
import { postDocument } from '../../../../../dev/documents/post';
import { renderPdf } from '../../../../../dev/documents/render';
import { startStandIn } from '../../../../../dev/stand-in';
import { DocumentRefused } from '../job';
import { readBeside } from '../model';
import { probeModel } from '../model/probes';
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

async function read(answer, { file = cardStatementPdf(STATEMENT), password, ...script } = {}) {
  model.willSay({ answer, ...script });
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
  expect(await read(answer)).toMatchObject({ ...STATEMENT_READING, warnings: [] });
});

test.each([
  ['an error', STATEMENT_READING, 500],
  ['prose', 'I cannot read this.', 200],
  ['an impossible date', withFields({ dueDate: '2026-02-30' }), 200],
  ['rows of another type', { ...STATEMENT_READING, docType: 'fundTx' }, 200],
])('%s from the model leaves the built-in reading', async (_fault, answer, status) => {
  expect(await read(answer, { status })).toMatchObject({
    ...STATEMENT_READING,
    warnings: [{ code: 'model_failed' }],
  });
});

test('where the two differ, the figure that adds up is kept and flagged', async () => {
  const rows = STATEMENT.rows.with(2, { ...STATEMENT.rows[2], date: '2026-11-24' });
  expect(await read({ ...withFields({ periodDebt: 4200.5 }), rows })).toMatchObject({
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

describe('beside the built-in reader', () => {
  const trade = (day) => ({
    date: `2026-12-${day}`,
    side: 'buy',
    symbol: 'AAL',
    quantity: 10,
    unitPrice: 2.5,
    amount: 25,
    currency: 'TRY',
  });
  const trades = (...days) => ({
    docType: 'fundTx',
    otherLast4: [],
    fields: {},
    rows: days.map(trade),
    warnings: [],
  });

  async function readBoth(script, builtIn, graceMs = 30_000) {
    model.willSay(script);
    const logged = [];
    const reply = await readBeside(
      async (signal, offer) => {
        offer(['AAL 10 2,50 25,00']);
        return builtIn(signal);
      },
      {
        settings: server.context.settings,
        log: { warn: (...entry) => logged.push(entry) },
        cancelled: new AbortController().signal,
        graceMs,
      }
    );
    return { reply, logged };
  }

  test('the reading that explains more of the document is kept', async () => {
    const { reply } = await readBoth({ answer: trades(11, 12, 13) }, () => trades(11));
    expect(reply).toMatchObject({
      rows: [11, 12, 13].map(trade),
      warnings: [1, 2].map((row) => ({ code: 'model_disagrees', row })),
    });
  });

  test('an order that was cancelled is no row for the model to add', async () => {
    const own = { ...trades(11), leftOut: [{ text: 'AAL İptal', reason: 'cancelled' }] };
    expect((await readBoth({ answer: trades(11, 12) }, () => own)).reply.rows).toEqual([trade(11)]);
  });

  test('a code that the document does not print is not taken', async () => {
    const answer = {
      ...trades(),
      rows: [{ ...trade(11), symbol: 'TTE', instrumentId: 'fund:TTE' }],
    };
    const { reply } = await readBoth({ answer }, () => undefined);
    expect(reply.rows).toEqual([{ ...trade(11), symbol: '', name: 'TTE' }]);
  });

  test('a slow model does not hold up a flawless reading', async () => {
    expect(await readBoth({ delayMs: 50_000 }, () => trades(11), 1)).toEqual({
      reply: trades(11),
      logged: [],
    });
  });

  test("a built-in reader that crashes does not lose the model's reading", async () => {
    const crash = () => Promise.reject(new DocumentRefused('unreadable', 'process ended'));
    expect((await readBoth({ answer: trades(11) }, crash)).reply).toMatchObject(trades(11));
  });

  test('slow recognition does not hold up a model whose rows add up', async () => {
    model.willSay({ answer: STATEMENT_READING });
    const endless = async (signal, offer) => {
      offer([new Uint8Array(8)]);
      await once(signal, 'abort');
      throw new DocumentRefused('unreadable');
    };
    const { settings } = server.context;
    const cancelled = new AbortController().signal;
    expect(await readBeside(endless, { settings, cancelled, graceMs: 1 })).toMatchObject(
      STATEMENT_READING
    );
  });

  test.each([
    [{ promptTokens: 200 }, 'context too short for the document'],
    [{ promptTokens: 4096 }, 'context too short for the document'],
    [{ finishReason: 'length' }, 'answer cut off'],
    [{ status: 401 }, 'HTTP 401'],
    [{ answer: 'AAL was bought' }, 'answer is not a reading'],
  ])('%j is set aside, and only "%s" is logged', async (fault, kind) => {
    expect(await readBoth({ answer: trades(11, 12), ...fault }, () => trades(11))).toEqual({
      reply: { ...trades(11), warnings: [{ code: 'model_failed' }] },
      logged: [[{ kind }, 'The AI model failed']],
    });
  });
});

test("the operator's check tells a short context from a misreading", async () => {
  model.willSay({ answer: STATEMENT_READING, promptTokens: 4000 });
  const results = [];
  for await (const { failure } of probeModel(server.context.settings)) results.push(failure);
  expect(results).toEqual([
    'figures misread',
    'context too short for the document',
    'figures misread',
  ]);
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
    return {
      last4,
      fields,
      rows: rows.map((row) => ({ ...row, description: '', name: '', line: 0 })),
    };
  };
  const text = toPlainText(markup);
  expect(figuresIn(redactedText(linesOfText(text)))).toEqual(figuresIn(text));
});
