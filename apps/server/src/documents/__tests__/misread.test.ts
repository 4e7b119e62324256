// What recognition gets wrong in a picture, where no sum shows it.
import { expect, test } from 'vitest';
import { readLines } from '../built-in';
import { betterOf } from '../compare';
import { cardEndings, restoreStars } from '../extract/misreadings';
import { HEAD, linesOfText, readRecognised } from './support';

const SUMMARY = [...HEAD, 'Dönem Borcu 600,00 TL', 'Asgari Ödeme Tutarı 240,00 TL'];
const statementWith = (third) => [
  ...SUMMARY,
  ...[10, 13, 16, 19, 22].map((day) => `${day}.11.2026 MARKET 100,00`).toSpliced(2, 0, third),
];

test.each([
  ['15.11.2026 MOBİLYA (600,00 TL) 2/6 taksidi 100,00', []],
  ['15.11.2026 MOBİLYA (600,00 TL) 2/9 taksidi 100,00', [{ code: 'doubtful', row: 2 }]],
  ['15.11.2026 MOBİLYA 216 100,00', [{ code: 'parts_unknown', row: 2 }]],
  ['25.11.2026 MOBİLYA 100,00', [{ code: 'doubtful', row: 2 }]],
])('a picture’s row %s gives %j', (row, warnings) => {
  expect(readRecognised(...statementWith(row)).warnings).toEqual(warnings);
});

test('a faint date is flagged though the rows add up', () => {
  const lines = linesOfText(statementWith('15.11.2026 MOBİLYA 100,00').join('\n'), 95);
  lines[SUMMARY.length + 2].cells[0].confidence = 0;
  expect(readLines(lines, '2027-01-07').warnings).toEqual([{ code: 'doubtful', row: 2 }]);
});

test.each([
  ['1.240,00', 0, []],
  ['1.240,00', 95, [{ code: 'doubtful', field: 'minPayment' }]],
  ['246,00', 0, [{ code: 'doubtful', field: 'minPayment' }]],
])('a minimum first read as %s with confidence %d gives %j', (misread, confidence, warnings) => {
  const printed = statementWith('15.11.2026 MOBİLYA 100,00');
  const lines = linesOfText(printed.join('\n').replace('240,00', misread), 95);
  lines[SUMMARY.length - 1].cells[0].confidence = confidence;
  const kept = betterOf(readLines(lines, '2027-01-07'), readRecognised(...printed), 'doubtful');
  expect([kept.fields.minPayment, kept.warnings]).toEqual([240, warnings]);
});

test.each([
  [[70, 70, 70], '**** **** **** 1234'],
  [[70, 120, 70], 'Akk Hakki kkk 1234'],
])('faint words %j wide before four digits read as %s', (widths, text) => {
  const words = ['Akk', 'Hakki', 'kkk', '1234'].map((word, at) => ({
    text: word,
    left: 130 * at,
    right: 130 * at + (widths[at] ?? 97),
    y: 0,
    size: 20,
    confidence: widths[at] ? 15 : 96,
  }));
  restoreStars(words);
  expect(words.map((word) => word.text).join(' ')).toBe(text);
});

test.each([
  ['5400 1244 **4* 7310', ['7310'], ['**4*', '5400', '1244']],
  ['12,50 **** 7310 **** 5678', ['7310', '5678'], ['****']],
  ['SİPARİŞ 1244 7310', [], []],
])('of the words %s, %j must be clear and %j need not', (line, endings, masks) => {
  const found = cardEndings(line.split(' ').map((text) => ({ text, y: 0 })));
  const texts = (words) => [...new Set(words.map(({ text }) => text))];
  expect([texts(found.endings), texts(found.masks)]).toEqual([endings, masks]);
});
