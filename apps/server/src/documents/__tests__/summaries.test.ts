// The labelled figures that head a statement or a loan plan.
import { expect, test } from 'vitest';
import { renderPdf } from '../../../../../dev/documents/render';
import { HEAD, readCsv, readFile, readText } from './support';

const printed = (...lines) => readFile('pdf', renderPdf(lines.join('\n')));

test('a title does not run into the label under it', () => {
  const { fields } = readText('Kart Hesap Özeti', 'Dönem Borcu 900,00 TL', ...HEAD);
  expect(fields.periodDebt).toBe(900);
});

test.each([
  ['Kredi Limiti', 'Kullanılabilir Kredi Limiti'],
  ['Limit', 'Kullanılabilir Limit'],
  ['Limit:', 'Limit Aşım Tutarı'],
  ['Limit (TL)', 'Günlük Limit'],
  ['Kart Limiti', 'Limit'],
  ['Kart Limitiniz', 'Kullanılabilir Alışveriş Limitiniz'],
  ['Kart Limitiniz', 'Nakit Çekim Limitiniz'],
  ['Toplam Limit', 'Harcanabilir Kart Limiti'],
  ['Credit Limit', 'Available Credit Limit'],
])('"%s" is the limit, and "%s" is not', (limit, left) => {
  const { fields } = readText(
    ...HEAD,
    'Dönem Borcu 900,00 TL',
    `${left} 39.100,00 TL`,
    `${limit} 40.000,00 TL`
  );
  expect(fields.limit).toBe(40_000);
});

test.each([
  [
    'in columns',
    '| TL | EUR | USD',
    'Asgari Ödeme | 360,00 | - | 14,00',
    'Dönem Borcu | 900,00 | - | 35,00',
  ],
  [
    'with the dollars first',
    '| Yurt Dışı (USD) | Yurt İçi (TL) |',
    'Asgari Ödeme | 14,00 | 360,00 |',
    'Dönem Borcu | 35,00 | 900,00 |',
  ],
  [
    'in rows',
    'Para Birimi | Önceki Bakiye | Dönem Borcu | Asgari Ödeme',
    'USD | 0,00 | 35,00 | 14,00',
    'TL | 0,00 | 900,00 | 360,00',
  ],
  [
    'in one cell',
    'Dönem Borcu | 900,00 TL / 35,00 USD | |',
    'Asgari Ödeme | 360,00 TL / 14,00 USD | |',
  ],
  [
    'under one another',
    'Dönem Borcu | 900,00 TL | |',
    '| 35,00 USD | |',
    'Asgari Ödeme | 360,00 TL | |',
    '| 14,00 USD | |',
  ],
])('a summary with its currencies %s gives the debt in each', async (_how, ...summary) => {
  const reading = await printed(...HEAD, '@ 25 >25 >25 >25', ...summary);
  expect(reading.filter((line) => /periodDebt|minPayment|foreign/.test(line))).toEqual([
    'minPayment 360',
    'periodDebt 900',
    'foreign 35 USD',
  ]);
});

test.each([
  ['Tarih;03.01.2027', '2027-01-03'],
  ['Tarih: 03.01.2027 14:05', '2027-01-03'],
  ['Tarih;08.12.2026 - 07.01.2027', undefined],
  ['', undefined],
])('a mid-period list headed "%s" is as of %s', async (dated, asOf) => {
  const head = ['Dönem İçi Hareketler', 'Kart No;5400 00** **** 1234', dated, ''];
  const rows = ['Tarih;Açıklama;Tutar', '20.12.2026;ÇINAR MARKET;100,00'];
  const reading = await readCsv([...head, ...rows].join('\n'));
  expect([reading.fields.asOf, reading.rows.length]).toEqual([asOf, 1]);
});

test.each([
  ['İnternet Bankacılığı;07.01.2027 21:14', '2027-01-07'],
  ['20.12.2026, 09:05:30;Hareketler', '2026-12-20'],
  ['İnternet Bankacılığı;19.12.2026 21:14', undefined],
  ['İnternet Bankacılığı;18.01.2027 21:14', undefined],
  ['İnternet Bankacılığı;07.01.2027', undefined],
  ['Son Giriş;05.01.2027 10:00', undefined],
  ['Hesap Kesim Tarihi;05.01.2027 23:59', undefined],
])('a list with "%s" at the head of its page is as of %s', async (top, asOf) => {
  const head = [top, 'Dönem İçi Hareketler', 'Kart No;5400 00** **** 1234', ''];
  const rows = ['Tarih;Açıklama;Tutar', '20.12.2026;ÇINAR MARKET;100,00'];
  const reading = await readCsv([...head, ...rows].join('\n'));
  expect([reading.fields.asOf, reading.rows.length]).toEqual([asOf, 1]);
});

test('the time of a list’s first row does not date the list', async () => {
  const rows = ['Tarih;Açıklama;Tutar', '20.12.2026 14:05;ÇINAR MARKET;100,00'];
  const reading = await readCsv(['Kredi Kartı Dönem İçi Hareketler', ...rows].join('\n'));
  expect([reading.fields.asOf, reading.rows.length]).toEqual([undefined, 1]);
});

const planWith = (rate) =>
  printed(
    'İhtiyaç Kredisi Ödeme Planı',
    '@ 40 60',
    'Kredi Tutarı | 10.000,00 TL',
    rate,
    '@ 10 18 >18 >18 >18 >18',
    'No | Tarih | Taksit | Anapara | Faiz | Kalan Anapara',
    '1 | 05.11.2026 | 5.250,00 | 5.000,00 | 250,00 | 5.000,00',
    '2 | 05.12.2026 | 5.125,00 | 5.000,00 | 125,00 | 0,00'
  ).then((lines) => lines.filter((line) => line.includes('monthlyRate')));

test.each([
  ['Faiz Oranı (Aylık / Yıllık) | %2,50 / %30,00', ['monthlyRate 2.5']],
  ['Faiz Oranı (Yıllık / Aylık) | 30,00% / 2,50%', ['monthlyRate 2.5']],
  ['Aylık / Yıllık Faiz Oranı | %2,50 - %30,00', ['monthlyRate 2.5']],
  ['Faiz Oranı (Aylık / Yıllık) | sözleşmede', ['warning missing monthlyRate']],
  ['Faiz Oranı | Yıllık %30,00 Aylık %2,50', ['monthlyRate 2.5']],
  ['Akdi Faiz (Aylık, Vergiler Hariç) | %2,50', ['monthlyRate 2.5']],
  ['Faiz Oranı (Yıllık) | %30,00', []],
  ['Faiz Oranı: Yıllık %30 |', []],
  ['Faiz Oranı | : Yıllık %30', ['warning missing monthlyRate']],
  ['Faiz Oranı | %30 (yıllık)', ['warning missing monthlyRate']],
  ['Vade: 2 Ay Faiz Oranı: Yıllık %30 |', []],
  ['Faiz | %2,50', ['monthlyRate 2.5']],
  ['Faiz: 2,5% (aylık) |', ['monthlyRate 2.5']],
  ['Kâr Payı (%) | 2,50', ['monthlyRate 2.5']],
  ['Faiz | %30', ['warning missing monthlyRate']],
  ['Faiz | Yıllık %30', []],
  ['Faiz | 375,00 TL', []],
  ['Faiz İndirimi | %0,50', []],
])('a plan with "%s" gives %j', async (rate, expected) => {
  expect(await planWith(rate)).toEqual(expected);
});
