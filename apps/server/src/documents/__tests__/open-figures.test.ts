import { describe, expect, test } from 'vitest';
import { readCsv, readText } from './support';

const doubted = ({ warnings }) =>
  warnings.flatMap(({ code, row, event }) => (code === 'doubtful' ? (row ?? event) : []));

const bought = (headings, ...rows) =>
  [`Tarih;Kod;İşlem;${headings}`, ...rows.map((row) => `14.03.2025;AFT;Alış;${row}`)].join('\n');

describe('a figure that may be thousands or decimals', () => {
  test.each([
    ['Adet;Fiyat', ['1.000;0.645', '20;0.7'], [0]],
    ['Adet;Fiyat', ['0.645;12', '1.250;12'], [1]],
    ['Adet;Fiyat', ['2.5;2.950'], [0]],
    ['Adet;Fiyat', ['1,000;0,645'], [0]],
    ['Adet;Fiyat', ['10;1.250', '5;0.645', '4;12,5', '3;13,5'], [0]],
    ['Adet;Tutar', ['1.000;645.5'], [0]],
    ['Adet;Fiyat;Tutar', ['1.000;2.5;2.500'], [0]],
    ['Adet;Fiyat;Komisyon', ['4000;300.5;1.202', '3;300.5;1.202'], [0]],
    ['Adet;Fiyat;Tutar', ['1.000;0.645;645'], []],
    ['Adet;Fiyat', ['1.000;0,645', '20;1,250'], []],
    ['Adet;Fiyat', ['1,000;0.645', '20;1.250'], []],
  ])('under %s, of %j the rows %j are doubted', async (headings, rows, expected) => {
    const reading = await readCsv(bought(headings, ...rows));
    expect([reading.rows.length, doubted(reading)]).toEqual([rows.length, expected]);
  });

  test('is doubted in a list of holdings and in a bonus issue', async () => {
    const held = await readCsv('Kod;Adet;Ortalama Maliyet\nAAL;20;0.7\nAFT;1.000;0.645');
    expect(doubted(held)).toEqual([1]);
    const bonus = await readCsv(
      `${bought('Adet;Fiyat', '20;0.645')}\n15.03.2025;AFT;Bedelsiz;1.000;`
    );
    expect(bonus.warnings).toEqual([{ code: 'doubtful', event: 0 }]);
  });
});

describe('a commission given as a rate', () => {
  test.each([
    ['Komisyon Oranı', '%0,2', 60, []],
    ['Komisyon Oranı', 'binde 2', 60, []],
    ['Komisyon Oranı', 'on binde 5', 15, []],
    ['Komisyon (%)', '0,2', 60, []],
    ['Komisyon (binde)', '2', 60, []],
    ['Komisyon', '0,2%', 60, []],
    ['Komisyon', '2‰', 60, []],
    ['Komisyon Oranı;BSMV', '%0,2;3', 63, []],
    ['Komisyon Oranı;Net Tutar', '%0,2;30060', 60, []],
    ['Komisyon Oranı;Komisyon', '%0,2;55', 55, []],
    ['Komisyon;BSMV (%5)', '60;3', 63, []],
    ['Komisyon Oranı', '0', undefined, []],
    ['Stopaj Oranı', '%10', undefined, []],
    ['Komisyon Oranı', '0,002', 60, [0]],
    ['Komisyon Oranı', '0,2', 60, [0]],
    ['Komisyon;BSMV Oranı', '60;%5', 60, [0]],
  ])('%s of %s is a fee of %s, doubted in %j', async (headings, cells, fee, expected) => {
    const reading = await readCsv(bought(`Adet;Fiyat;${headings}`, `100;300;${cells}`));
    const [row] = reading.rows;
    expect([row.amount, row.fee, doubted(reading)]).toEqual([30_000, fee, expected]);
  });

  test.each([
    `Komisyon oranı: binde 2\n${bought('Adet;Fiyat', '100;300')}`,
    `${bought('Adet;Fiyat', '100;300')}\n\nBütün işlemlerde komisyon %0,2`,
    bought('Adet;Fiyat;Not', '100;300;komisyon binde 2'),
  ])('in a note casts doubt on a trade with no fee: %j', async (text) => {
    expect(doubted(await readCsv(text))).toEqual([0]);
  });

  test('stays a rate in a column that the user names as fees', async () => {
    const text = 'Ne zaman;Neyi;Kaç;Kaça;Kesinti (%)\n14.03.2025;AFT;100;300;0,2';
    const { id } = await readCsv(text);
    const columns = ['date', 'symbol', 'quantity', 'unitPrice', 'fee'];
    expect((await readCsv(text, { sheets: [{ id, columns }] })).rows[0].fee).toBe(60);
  });

  test('casts doubt on a receipt, as a rate of withholding does on a dividend', async () => {
    const receipt = [
      'DEKONT',
      'İşlem Tarihi: 14.03.2025',
      'Açıklama: Altın Alış',
      'Miktar: 10,00 GR',
      'Fiyat: 3.000,00',
      'Tutar: 30.000,00 TL',
    ];
    expect(doubted(readText(...receipt))).toEqual([]);
    expect(doubted(readText(...receipt, 'Komisyon Oranı: %0,2'))).toEqual([0]);
    const dividend = 'Tarih;Kod;İşlem;Adet;Fiyat;Stopaj Oranı\n14.03.2025;TUPRS;Temettü;100;2;%15';
    expect((await readCsv(dividend)).warnings).toEqual([{ code: 'doubtful', event: 0 }]);
  });
});
