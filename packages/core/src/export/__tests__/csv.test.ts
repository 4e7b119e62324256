import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { toCsv } from '..';

test('writes what Turkish Excel expects', () => {
  const rows = [
    ['Tarih', 'Açıklama'],
    [{ day: '2027-01-07' }, 'a;"b"', { decimal: '-1234.50' }, undefined, 3],
  ];
  expect(toCsv(rows)).toBe('\uFEFFTarih;Açıklama\r\n07.01.2027;"a;""b""";-1234,50;;3');
});

test('no text reaches a spreadsheet as a formula or spills into another cell', () => {
  const text = fc.string({ unit: fc.constantFrom(...'=+-@;"\t\r\n 1A(') });
  fc.assert(
    fc.property(text, (description) => {
      const { data } = Papa.parse(toCsv([['first', `${description}x`, 'last']]), {
        delimiter: ';',
        newline: '\r\n',
      });
      expect(data).toEqual([['first', expect.not.stringMatching(/^\s*[=+\-@]/), 'last']]);
    })
  );
});
