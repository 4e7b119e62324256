// What printing adds to a document: page numbers, footers, small print and wrapped cells.
import { expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { readLines } from '../built-in';
import { linesOfPages } from '../layout/lines';
import { readFile, readText } from './support';

const printed = (...lines) => readFile('pdf', renderPdf(lines.join('\n')));

const list = (...rows) =>
  printed(
    'Dönem İçi İşlemler',
    'Kart No 5400 00** **** 1234',
    '@ 20 40 >20 >20',
    'Tarih | Açıklama | Taksit | Tutar',
    '19.11.2026 | LİMAN KAHVE | | 90,00',
    ...rows
  ).then((lines) => lines.slice(2));

test.each([
  ['a page number', '| | Sayfa 1 / 2 |'],
  ["a browser's page number", 'Yazdır | | 1/2 |'],
  ['an advertisement', '| \\n\\n\\n\\nOkul alışverişinde 3. taksit bizden | |'],
])('%s under the last row is not its instalment', async (_what, footer) => {
  expect(
    await list(
      '20.11.2026 | ADA GİYİM | | 100,00',
      footer,
      '---',
      '21.11.2026 | YUVA MOBİLYA | 2/2 | 500,00'
    )
  ).toEqual(['2026-11-20 purchase 100 | ADA GİYİM', '2026-11-21 purchase 500 2/2 | YUVA MOBİLYA']);
});

test.each(['216 taksidi', '2İ6 taksidi', '216'])(
  'an instalment garbled to "%s" does not pass for a single payment',
  async (mark) => {
    expect(await list(`20.11.2026 | ADA GİYİM | ${mark} | 100,00`)).toContain(
      'warning parts_unknown 1'
    );
  }
);

test.each([
  '30.000 TL altındaki kartlarda',
  '30.000,00 TL ve üzeri',
  '30.000 TL ile 180.000 TL arasında',
  '30.000 TL - 180.000 TL Arası',
  '30.000 TL\nüzerinde olan kartlarda',
])('a threshold of %j in the small print is neither debt nor limit', (threshold) => {
  const { fields } = readText(
    'Ekstre Borcu 100,00 TL',
    'Asgari Ödeme 20,00 TL',
    'Toplam Kart Limiti 5.000,00 TL',
    `Dönem borcu ${threshold}`,
    `Kart limiti ${threshold}`
  );
  expect(fields).toEqual({ periodDebt: 100, minPayment: 20, limit: 5000 });
});

test('narrow columns keep a card number and two descriptions whole', async () => {
  expect(
    await printed(
      '@ 15 15 15 10 >15',
      'Tarih | İşlem | İşlem Detayı | Kart No | Tutar',
      '20.11.2026 | ADA\\nGİYİM | Peşin\\nSatış | 5400\\n00**\\n****\\n1234 | 100,00'
    )
  ).toEqual(['midPeriod 1234', '2026-11-20 purchase 100 | ADA GİYİM Peşin Satış']);
});

test("a receipt worded from the bank's side is understood when it wraps", async () => {
  const [, trade] = await printed(
    'İşlem Tarihi: 14.12.2026',
    '@ 25 25 25 25',
    'Açıklama | Miktar | Kur | Tutar',
    'Müşteriden TL\\nkarşılığı Altın alışı | 2,00 GR | 6.500,00 | 13.000,00 TL'
  );
  expect(trade).toBe('2026-12-14 sell 2 XAU at 6500 = 13000 TRY');
});

test('a value level with the wrapped translation of its label is found', async () => {
  const read = await printed(
    'Dönem Borcunuz 100,00 TL',
    '@ 40 30',
    'Son Ödeme Tarihi /Due Date for\\nPayment | \\n17/12/2026'
  );
  expect(read).toContain('dueDate 2026-12-17');
});

test('a margin note that runs into a row does not hide its date', () => {
  const run = (text, left, y, size = 8) => ({ text, left, right: left + 4 * text.length, y, size });
  const page = [
    run('Dönem İçi İşlemler', 60, 20),
    run('Belge Numarası: 12', 15, 62, 5.5),
    run('20.11.2026 ADA GİYİM', 60, 60),
    run('100,00', 400, 60),
  ];
  expect(readLines(linesOfPages([page]), '2027-01-07').rows).toMatchObject([
    { date: '2026-11-20', amount: 100 },
  ]);
});
