import { addDays } from '@kesedar/core/calendar';
import { readingSchema } from '@kesedar/core/document';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { FIXTURES } from '../../../../../dev/documents/fixtures';
import { toPlainText } from '../../../../../dev/documents/markup';
import { readLines } from '../built-in';
import { linesOfPages } from '../layout/lines';
import { redactedText } from '../model/redact';
import { readText } from './support';

const TEXTS = FIXTURES.map(({ markup }) => toPlainText(markup));
const scrap = fc.oneof(
  fc.constantFrom(...FIXTURES.flatMap(({ markup }) => markup.split(/[|\n]/))),
  fc.string({ unit: fc.constantFrom(...'0123456789.,/-+*x() '), size: 'medium' }),
  fc.string({ unit: 'binary' })
);

const expectValid = (reading) =>
  expect(reading && readingSchema.safeParse(reading).error).toBeUndefined();

test('scraps strewn over a page give a valid reading or none', () => {
  const run = fc
    .record({
      text: scrap,
      left: fc.nat(500),
      width: fc.nat(200),
      y: fc.nat(200),
      size: fc.nat(14),
    })
    .map((part) => ({ ...part, right: part.left + part.width }));
  fc.assert(
    fc.property(
      fc.array(run, { size: 'medium' }),
      fc.constantFrom(undefined, 30),
      (runs, confidence) => {
        const lines = linesOfPages([runs.map((part) => ({ ...part, confidence }))]);
        expectValid(readLines(lines, '2027-01-07'));
        expect(redactedText(lines).split('\n')).toHaveLength(lines.length || 1);
      }
    )
  );
});

test('a document with words swapped for scraps gives a valid reading or none', () => {
  fc.assert(
    fc.property(fc.constantFrom(...TEXTS), fc.array(fc.tuple(fc.nat(), scrap)), (text, swaps) => {
      const words = text.split(' ');
      for (const [place, word] of swaps) words[place % words.length] = word;
      expectValid(readText(words.join(' ')));
    })
  );
});

const row = fc.record({
  date: fc.nat(30).map((days) => addDays('2026-12-07', -days)),
  description: fc.constantFrom(
    '7/24 BÜFE',
    'BONUS KIRTASİYE',
    'A101 9916',
    '19 MAYIS ECZANESİ',
    'NO:1 CAFE'
  ),
  amount: fc.integer({ min: 1, max: 99_999_999 }).map((kurus) => kurus / 100),
  kind: fc.constantFrom('purchase', 'purchase', 'refund'),
});
const style = fc.record({
  locale: fc.constantFrom('tr', 'en'),
  credit: fc.constantFrom('+#', '#+', '-#', '#(-)', '+ #'),
  points: fc.constantFrom('', ' 12', ' 0.00'),
});

function print(rows, { locale, credit, points }, debt) {
  const money = (amount, isCredit) =>
    (isCredit ? credit : '#').replace(
      '#',
      amount.toLocaleString(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 })
    );
  return [
    'Hesap Kesim Tarihi 07.12.2026',
    `Dönem Borcu ${money(Math.abs(debt), debt < 0)}`,
    'İşlem Tarihi Açıklama Tutar Puan',
    ...rows.map(
      ({ date, description, amount, kind }) =>
        `${date} ${description} ${money(amount, kind === 'refund')}${points}`
    ),
  ];
}

test('any rows in any style read back exactly, and a total that is off is always flagged', () => {
  fc.assert(
    fc.property(
      fc.array(row, { minLength: 1 }),
      style,
      fc.constantFrom(0, 0, 0.01),
      (rows, printing, error) => {
        const debt = rows.reduce(
          (sum, { amount, kind }) => sum + (kind === 'refund' ? -amount : amount),
          error
        );
        const reading = readText(...print(rows, printing, debt));
        expect(reading.warnings.some(({ code }) => code === 'sum_mismatch')).toBe(error > 0);
        if (error === 0) expect(reading.rows).toMatchObject(rows);
      }
    )
  );
});
