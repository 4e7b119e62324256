import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { renderEbcdicPdf } from '../../../../../dev/documents/ebcdic';
import { fixture, FIXTURES } from '../../../../../dev/documents/fixtures';
import { toGrid, toPlainText } from '../../../../../dev/documents/markup';
import { renderPdf, renderSheet } from '../../../../../dev/documents/render';
import { scoreDocuments } from '../../../../../dev/documents/score';
import { readFile, withoutDescriptions } from './support';

describe.each(FIXTURES)('$name', ({ name, markup, expected }) => {
  const largeEnoughToWrap = /midas|period-denizbank|loan/.test(name) ? 7.5 : 11;

  test.each([
    ['top', 0],
    ['middle', 0.5],
  ])('as a PDF whose cells wrap, set to the %s', async (_place, verticalAlign) => {
    const pdf = renderPdf(markup, { fontSize: largeEnoughToWrap, verticalAlign });
    expect(await readFile('pdf', pdf)).toEqual(expected);
  });

  test('as a spreadsheet', async () => {
    expect(await readFile('sheet', renderSheet(toGrid(markup)))).toEqual(expected);
  });

  test.each([
    ['no space between rows', markup, { fontSize: largeEnoughToWrap, rowGap: 0 }],
    // Only their columns tell a broker's name from a fund's.
    ...(/own-history|garanti-funds/.test(name)
      ? []
      : [['no columns', toPlainText(markup), { fontSize: 6.5 }]]),
  ])('as a PDF with %s', async (_trait, text, style) => {
    const read = await readFile('pdf', renderPdf(text, style));
    expect(withoutDescriptions(read)).toEqual(withoutDescriptions(expected));
  });
});

test.each(FIXTURES.filter(({ name }) => /^(statement|export|receipt)/.test(name)))(
  '$name reads alike with its values before their labels',
  async ({ markup, expected }) => {
    const grid = toGrid(markup);
    const width = Math.max(...grid.map((cells) => cells.length));
    const reversed = grid.map((cells) => range(width).map((at) => cells[width - 1 - at] ?? ''));
    const read = await readFile('sheet', renderSheet(reversed));
    expect(withoutDescriptions(read)).toEqual(withoutDescriptions(expected));
  }
);

test('documents that each try one trait are read exactly, with no warning', async () => {
  const scores = await scoreDocuments('traits');
  expect(scores).toEqual(scores.map(({ name }) => ({ name, verdict: 'exact', unexpected: [] })));
});

describe('a broken text layer', () => {
  const TURKISH = /[çğıöşüÇĞİÖŞÜ]/g;

  test.each([
    ['qnb', 'Turkish letters gone', (text) => text.replace(TURKISH, '')],
    ['qnb', 'gaps for Turkish letters', (text) => text.replace(TURKISH, ' ')],
    ['qnb', 'glyph numbers for Turkish letters', (text) => text.replace(TURKISH, '(cid:7)')],
    ['is-bankasi', 'spaces lost', (text) => text.replace(/(?<=\n.*\p{L}) (?=\p{L})/gu, '')],
    [
      'is-bankasi',
      'the date glued on',
      (text) => toPlainText(text).replace(/(?<=\/2026) (?=\D)/g, ''),
    ],
    [
      'garanti',
      'invisible filler words',
      (text) => text.replace(/(?<=Tarihi|Borcunuz) /g, ' bosluk '),
    ],
  ])('%s with %s', async (bank, _fault, spoil) => {
    const { markup, expected } = fixture(`statement-${bank}`);
    const read = await readFile('pdf', renderPdf(spoil(markup), { fontSize: 7 }));
    expect(withoutDescriptions(read)).toEqual(withoutDescriptions(expected));
  });

  test('Akbank in EBCDIC', async () => {
    const { markup, expected } = fixture('statement-akbank');
    const read = await readFile('pdf', renderEbcdicPdf(toPlainText(markup)));
    expect(withoutDescriptions(read)).toEqual(withoutDescriptions(expected));
  });
});
