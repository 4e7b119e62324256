// Summary figures under labels that are no known phrase. All are constructed.
import { expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { betterOf } from '../compare';
import { HEAD, HEADER, readFile, readText } from './support';

const SUMS = ['Dönem Borcu 900,00 TL', 'Asgari Ödeme Tutarı 360,00 TL'];
const ROWS = [HEADER, '20.11.2026 ÇINAR MARKET 900,00'];
const statement = (...lines) => readText(...HEAD, ...SUMS, ...lines, ...ROWS);

test.each([
  ['Tanımlı Limit 40.000,00 TL', { limit: 40_000 }],
  ['Kartınızın Harcama Limiti: 40.000 TL', { limit: 40_000 }],
  ['Tahsis Edilen Limit Tutarı 40.000,00', { limit: 40_000 }],
  ['Credit Line 40.000,00', { limit: 40_000 }],
  ['Önceki Dönem Ekstre Tutarı 0,00 TL', { previousBalance: 0 }],
  ['Eski Bakiye 0,00 TL', { previousBalance: 0 }],
  ['Balance Brought Forward 0,00', { previousBalance: 0 }],
  ['Önümüzdeki Dönem Kesimi 07.01.2027', { nextCutDate: '2027-01-07' }],
  ['Gelecek Ekstre 7 Ocak 2027', { nextCutDate: '2027-01-07' }],
  ['Sonraki Ekstre Dönemi 08.12.2026 - 07.01.2027', { nextCutDate: '2027-01-07' }],
  [
    'Sonraki Hesap Kesim / Son Ödeme 07.01.2027 / 18.01.2027',
    { nextCutDate: '2027-01-07', nextDueDate: '2027-01-18' },
  ],
  ['Sonraki Ödeme Tarihi 18.01.2027', { nextDueDate: '2027-01-18' }],
  [
    'Yeni ekstreniz 07.01.2027 günü kesilecek olup ödemesi 18.01.2027 gününe dek yapılmalıdır.',
    { nextCutDate: '2027-01-07', nextDueDate: '2027-01-18' },
  ],
])('"%s" gives %j', (line, added) => {
  const { fields, warnings } = statement(line);
  expect([fields, warnings]).toEqual([{ ...statement().fields, ...added }, []]);
});

test.each([
  ['Müşteri Limiti 200.000,00 TL', 'limit'],
  ['Kart Limiti 40 bin TL', 'limit'],
  ['Limit / Kullanılabilir Limit 40.000,00 / 39.100,00', 'limit'],
  ['Bir sonraki ekstreniz 7 Ocak tarihinde kesilecektir', 'nextCutDate'],
  ['Toplam Kredi Kartı Limiti 120.000,00 TL', 'limit'],
  ['Ortak Limit 40.000,00 TL', 'limit'],
  ['Geçen Aydan Sarkan Borç 0,00 TL', 'previousBalance'],
])('"%s" leaves %s missing, with a warning', (line, field) => {
  const reading = statement(line);
  expect([reading.fields[field], reading.warnings]).toEqual([
    undefined,
    [{ code: 'missing', field }],
  ]);
  expect(betterOf(reading, reading, 'doubtful').warnings).toEqual(reading.warnings);
});

test.each([
  'Kullanılabilir Harcama Limiti 39.100,00 TL',
  'Nakit Çekim Limiti 10.000,00 TL',
  'Limitinizi 50.000 TL yapın',
  'Limit Aşım Tutarı 0,00 TL',
  'Önceki Dönem Puan Bakiyesi 12,00',
  'Önceki Dönem Ödemeleri Toplamı 500,00 TL',
  'Gelecek Dönem Taksit Tarihi 07.01.2027',
  'Yeni ekstre tasarımı 05.01.2027 tarihinden itibaren kullanılacaktır.',
  'Limiti 50.000 TL ve altında olan kartlarda asgari oran %20 olur.',
])('"%s" is no field and no warning', (line) => {
  expect(statement(line)).toMatchObject({ warnings: [] });
  expect(statement(line).fields).toEqual(statement().fields);
});

test('a known label outweighs one told by its stems', () => {
  const reading = statement('Müşteri Limiti 200.000,00 TL', 'Kart Limiti 40.000,00 TL');
  expect([reading.fields.limit, reading.warnings]).toEqual([40_000, []]);
});

test('a statement’s main figures are found by their stems, over their values too', async () => {
  const page = [
    'Kredi Kartı Ekstresi',
    HEAD[0],
    '@ 25 25 25 25',
    'Dönem Kapanışı | Ödeme Vadesi | Bu Ayki Borcunuz | Asgari Borç',
    '07.12.2026 | 17.12.2026 | 900,00 TL | 360,00 TL',
    '@ 20 50 >30',
    'İşlem Tarihi | Açıklama | Tutar',
    '20.11.2026 | ÇINAR MARKET | 900,00',
  ];
  expect((await readFile('pdf', renderPdf(page.join('\n')))).slice(1)).toEqual([
    'cutDate 2026-12-07',
    'dueDate 2026-12-17',
    'minPayment 360',
    'periodDebt 900',
    '2026-11-20 purchase 900 | ÇINAR MARKET',
  ]);
});

test('so are a mid-period list’s', () => {
  const head = ['Liste Tarihi 03.01.2027', 'Mevcut Borç 950,00 TL', 'Bu Ayki Harcamalar 900,00 TL'];
  const { fields, warnings } = readText('Dönem İçi Hareketler', HEAD[0], ...head, ...ROWS);
  expect(fields).toEqual({ asOf: '2027-01-03', currentDebt: 950, periodSpending: 900 });
  expect(warnings).toEqual([]);
});

test('a title is no label, whatever date stands by it', () => {
  const { fields } = readText('Kredi Kartı Ekstresi 03.01.2027', HEAD[0], ...SUMS, ...ROWS);
  expect(fields.cutDate).toBeUndefined();
});
