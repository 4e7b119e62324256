import { describeReply } from '../../../../../dev/documents/describe';
import { readLines } from '../built-in';
import { linesOfPages } from '../layout/lines';
import { readDocument } from '../read-document';

const TODAY = '2027-01-07';

export const linesOfText = (text, confidence) =>
  linesOfPages(
    text.split('\n---\n').map((page) =>
      page.split('\n').map((line, row) => ({
        text: line,
        left: 0,
        right: 5 * line.length,
        y: 15 * row,
        size: 10,
        confidence,
      }))
    )
  );

export const readText = (...lines) => readLines(linesOfText(lines.join('\n')), TODAY);

export const readRecognised = (...lines) => readLines(linesOfText(lines.join('\n'), 90), TODAY);

export async function readFile(kind, bytes, answers) {
  const files = [{ kind, bytes: await bytes }];
  const reply = await readDocument({ files, answers, today: TODAY, forModel: false });
  return reply && describeReply(reply);
}

export const readCsv = (text, answers) =>
  readDocument({ files: [{ kind: 'csv', bytes: Buffer.from(text) }], answers, today: TODAY });

export const withoutDescriptions = (lines) => lines.map((line) => line.split(' |')[0]);

export const STATEMENT = {
  last4: '4821',
  cutDate: '2026-12-07',
  dueDate: '2026-12-17',
  previousBalance: 4200.5,
  minPayment: 600,
  rows: [
    {
      date: '2026-10-20',
      description: 'YUVA MOBİLYA',
      amount: 500,
      kind: 'purchase',
      part: 2,
      parts: 6,
    },
    { date: '2026-11-16', description: 'HESAPTAN ÖDEME', amount: 4200.5, kind: 'payment' },
    { date: '2026-11-23', description: 'ÇINAR MARKET', amount: 2650.75, kind: 'purchase' },
    { date: '2026-11-25', description: 'KÖŞE KİTABEVİ', amount: 150.25, kind: 'refund' },
  ],
};

export const STATEMENT_READING = {
  docType: 'cardStatement',
  last4: '4821',
  otherLast4: [],
  fields: {
    periodDebt: 3000.5,
    minPayment: 600,
    cutDate: '2026-12-07',
    dueDate: '2026-12-17',
    previousBalance: 4200.5,
    limit: 100_000,
  },
  rows: STATEMENT.rows,
};

export const HEAD = [
  'Kart No 5400 00** **** 1234',
  'Hesap Kesim Tarihi 07.12.2026',
  'Son Ödeme Tarihi 17.12.2026',
];
export const HEADER = 'İşlem Tarihi Açıklama Tutar Puan';
