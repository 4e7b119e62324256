// Single rows of constructed statements.
import { expect, test } from 'vitest';
import { forFirstVersion } from '../first-version';
import { HEAD, HEADER, readText } from './support';

const statement = (debt, ...lines) =>
  readText(...HEAD, `Dönem Borcu Toplamı ${debt}`, `Asgari Ödeme Tutarı ${debt}`, ...lines);

test.each([
  ['EKSTRE SMS BİLDİRİM ÜCRETİ', 'fee'],
  ['EFT ÜCRETİ', 'fee'],
  ['Otomatik Fatura Ödeme Ücreti', 'fee'],
  ['YURT DIŞI KULLANIM ÜCRETİ', 'fee'],
  ['İHTARNAME MASRAFI', 'fee'],
  ['Aylık Kullanım Ücreti', 'fee'],
  ['KAYIP ÇALINTI KART BEDELİ', 'fee'],
  ['Yurt Dışı İşlem Kom.', 'fee'],
  ['NAKİT ÇEKİM ÜCR.', 'fee'],
  ['Hesap İşletim Masrafı', 'fee'],
  ['GECİKME ZAMMI', 'fee'],
  ['Kambiyo Gider Vergisi', 'fee'],
  ['Banka ve Sigorta Muameleleri Vergisi', 'fee'],
  ['Kaynak Kullanımını Destekleme Fonu', 'fee'],
  ['LİMİT AŞIM', 'fee'],
  ['Ürün Ücreti', 'fee'],
  ['Akbank Yıllık Ücret', 'fee'],
  ['Foreign Transaction Fee', 'fee'],
  ['ÇINAR MARKET TAKSİTLENDİRME FAİZİ', 'fee'],
  ['ÇINAR SPOR KULÜBÜ YILLIK ÜYELİK ÜCRETİ', 'purchase'],
  ['FAİZ KIRTASİYE', 'purchase'],
  ['CEZAYİR LOKANTASI', 'purchase'],
  ['ZÜMRÜT CHARGE', 'purchase'],
  ['GECİKME TAZMİNATI', 'fee'],
  ['LALE SİTESİ AİDATI', 'purchase'],
  ['VERGİ ÖDEMESİ', 'purchase'],
  ['MOTORLU TAŞITLAR VERGİSİ', 'purchase'],
  ['NORTH MUSIC ÜYELİK', 'purchase'],
  ['AYLIK OTOPARK ÜCRETİ', 'purchase'],
  ['ÇINAR OTOPARK ÜCRETİ', 'purchase'],
  ['ADA KARGO GÖNDERİM ÜCRETİ', 'purchase'],
  ['EK DERS ÜCRETİ', 'purchase'],
  ['KART BORCU SİGORTA PRİMİ', 'fee'],
  ['Kredi Kartı Ödeme Güvencesi', 'fee'],
  ['KART BORCU ÖDEME GÜVENCESİ PRİMİ', 'fee'],
  ['KART KORUMA PLANI', 'fee'],
  ['BASILI EKSTRE', 'fee'],
  ['ŞİFRE GÖNDERİMİ', 'fee'],
  ['TAKSİT ERTELEME ÜCRETİ', 'fee'],
  ['ERTELENEN EKSTRE TUTARI', 'purchase'],
  ['ZÜMRÜT SİGORTA PRİM TAHSİLATI', 'purchase'],
  ['ZÜMRÜT SİGORTA KREDİ KARTI TAHSİLATI', 'purchase'],
  ['SİGORTA POLİÇE ÖDEMESİ', 'purchase'],
  ['AK SİGORTA', 'purchase'],
  ['ZÜMRÜT BASIM YAYIN', 'purchase'],
  ['YUVA MOBİLYA ERTELEMELİ SATIŞ', 'purchase'],
  ['SGK YAPILANDIRMA', 'purchase'],
])('%s is a %s', (description, kind) => {
  const { rows, warnings } = statement('45,00', HEADER, `20.11.2026 ${description} 45,00`);
  expect([rows[0].kind, warnings]).toEqual([kind, []]);
});

test.each([
  ['KART KONSİYERJ BEDELİ', 'fee'],
  ['ZÜMRÜT YILLIK ÜYELİK ÜCRETİ', 'fee'],
  ['ZÜMRÜT HİZMET BEDELİ', 'purchase'],
  ['KART TESLİM KARGO ÜCRETİ', 'purchase'],
  ['HGS İŞLEM ÜCRETİ', 'purchase'],
  ['HAYAT SİGORTASI PRİMİ', 'purchase'],
  ['ZÜMRÜT KART BORCU SİGORTASI', 'fee'],
  ['EKSTRE ATLAT', 'fee'],
  ['TAKSİT ERTELEME', 'fee'],
  ['ÇINAR MARKET TAKSİT ERTELEME', 'purchase'],
])('%s may be the bank’s or a shop’s, and is a doubted %s', (description, kind) => {
  const { rows, warnings } = statement('45,00', HEADER, `20.11.2026 ${description} 45,00`);
  expect([rows[0].kind, warnings]).toEqual([kind, [{ code: 'kind_unsure', row: 0 }]]);
});

test('a fee told by its stems may stand without a date', () => {
  const rows = ['20.11.2026 ÇINAR MARKET 100,00', 'GECİKME ZAMMI 45,00'];
  expect(statement('145,00', HEADER, ...rows)).toMatchObject({
    rows: [{ amount: 100 }, { kind: 'fee', amount: 45, date: '2026-12-07' }],
    warnings: [],
  });
});

test('with no headings, the price before a part is not taken for the part', () => {
  const reading = statement('500,00', '20.10.2026 MOBİLYA İşlemin 2/6 Taksidi 3.000,00 500,00');
  expect(reading).toMatchObject({ rows: [{ amount: 500, part: 2, parts: 6 }], warnings: [] });
});

test.each([
  ['1.670,00', '(10.000,00 TL) 1/6 taksidi 1.670,00', 10_000],
  ['1.666,00', '1.666,00x6=10.000,00 1.Taksit 1.666,00', 10_000],
  ['166,70', '166,70 1/6 taksidi (1.000,00)', 1000],
  ['1.670,00', '8.330,00/6-1 1.670,00', 10_000],
  ['1.670,00', '1. Taksit 1.670,00 5x1.666,00', 10_000],
  ['500,00', '(3.000,00 TL) 1/6 taksidi 500,00', undefined],
  // A surcharge is on every part.
  ['520,00', '(3.000,00 TL) 1/6 taksidi 520,00', undefined],
])('a first part of %s printed as %s is of a purchase of %s', (debt, printed, price) => {
  const { rows, warnings } = statement(debt, HEADER, `20.11.2026 MOBİLYA ${printed}`);
  expect([rows[0].purchaseAmount, rows[0].parts, warnings]).toEqual([price, 6, []]);
});

test('the interest on a counted part needs no count of its own', () => {
  const interest = '28.09.2026 Nakit Avans 3.Tk Faiz 100,00';
  const principal = '28.09.2026 Nakit Avans 3.Tk Anapara 1.500,00/6-3 500,00';
  expect(statement('600,00', HEADER, principal, interest).warnings).toEqual([]);
  expect(statement('100,00', HEADER, interest).warnings).toEqual([
    { code: 'parts_unknown', row: 0 },
  ]);
});

test.each([
  ['FAST İLE GELEN', 'payment'],
  ['ŞUBE NAKİT YATAN', 'payment'],
  ['PAYTR ÖDEME/KÖŞE KİTABEVİ', 'refund'],
  ['ÖRNEK ÖDEME VE ELEKTRONİK PARA', 'refund'],
])('a credit of %s is a %s', (description, kind) => {
  const rows = ['19.11.2026 ÇINAR MARKET 100,00', `20.11.2026 ${description} 45,00+`];
  expect(statement('55,00', HEADER, ...rows).rows[1].kind).toBe(kind);
});

test.each([
  ['1.000,00 / 1-3', 1, 3],
  ['1.000,00 / 3-1', 1, 3],
  ['2.000,00 / 2-6', 2, 6],
])('"%s" is part %i of %i', (mark, part, parts) => {
  const reading = statement('500,00', HEADER, `20.10.2026 MOBİLYA 500,00 ${mark}`);
  expect(reading).toMatchObject({ rows: [{ amount: 500, part, parts }], warnings: [] });
});

test('a later part of a count of one is no single payment', () => {
  const { warnings } = statement(
    '500,00',
    HEADER,
    '20.10.2026 MOBİLYA 500,00x1=500,00 3.Taksit 500,00'
  );
  expect(warnings).toEqual([{ code: 'parts_unknown', row: 0 }]);
});

test.each([
  ['GİB MTV 2.TAKSİT TAHSİLATI İZMİR TR', undefined, undefined, []],
  ['EMLAK VERGİSİ 2026 2. TAKSİT ÖDEMESİ', undefined, undefined, []],
  ['MTV 1.TAKSİT ÖDEMESİ 2/3 taksidi', 2, 3, []],
  ['MTV 1.TAKSİT ÖDEMESİ 500,00x3=1.500,00 2.Taksit', 2, 3, []],
  ['GİB MTV 2.Taksit İZMİR 500,00x3=1.500,00', 2, 3, []],
  ['GİB MTV 2.Taksit', 2, undefined, ['parts_unknown']],
  ['YUVA MOBİLYA 2.TAKSİT İZMİR TR', 2, undefined, ['parts_unknown']],
])('a tax’s own part is not the card’s: %s is part %s of %s', (printed, part, parts, codes) => {
  const { rows, warnings } = statement('500,00', HEADER, `20.10.2026 ${printed} 500,00`);
  expect(rows).toMatchObject([{ amount: 500, kind: 'purchase', part, parts }]);
  expect(warnings.map(({ code }) => code)).toEqual(codes);
});

test.each(['kind_unsure', 'currency_unsure'])('release 1.0 gets %s as a plain doubt', (code) => {
  const reading = statement('45,00', HEADER, '20.11.2026 ÇINAR MARKET 45,00');
  const { warnings } = forFirstVersion({ ...reading, warnings: [{ code, row: 0 }] });
  expect(warnings).toEqual([{ code: 'doubtful', row: 0 }]);
});

test('a deferral that a credit of its amount answers is the debt, and no fee', () => {
  const moved = ['20.11.2026 EKSTRE ATLAT 900,00', '20.11.2026 EKSTRE ATLAT 900,00+'];
  const { rows, warnings } = statement('45,00', HEADER, ...moved, '21.11.2026 ÇINAR MARKET 45,00');
  expect([rows[0].kind, warnings]).toEqual(['purchase', []]);
});

test.each([
  ['YUVA MOBİLYA FAİZ DAHİL', 'purchase', []],
  ['YUVA MOBİLYA VADE FARKI DAHİL', 'purchase', []],
  ['TAKSİTLİ NAKİT AVANS ANAPARA+FAİZ', 'purchase', []],
  ['NAKİT AVANS Anapara ve Faizi', 'purchase', []],
  ['EKSTRE TAKSİTLENDİRME', 'purchase', []],
  ['YILLIK KART ÜCRETİ BSMV DAHİL', 'fee', []],
  ['TAKSİTLİ NAKİT AVANS FAİZ', 'fee', ['kind_unsure']],
  ['YUVA MOBİLYA VADE FARKI', 'fee', ['kind_unsure']],
])('a part with no row for its principal, %s, is a %s', (description, kind, codes) => {
  const reading = statement('500,00', HEADER, `20.10.2026 ${description} 2/6 taksidi 500,00`);
  expect(reading.rows).toMatchObject([{ kind, amount: 500, part: 2, parts: 6 }]);
  expect(reading.warnings.map(({ code }) => code)).toEqual(codes);
});

test('interest beside the principal of its part is a fee', () => {
  const principal = '20.10.2026 NAKİT AVANS 2/6 taksidi 500,00';
  const interest = '20.10.2026 NAKİT AVANS FAİZİ 2/6 taksidi 40,00';
  expect(statement('540,00', HEADER, principal, interest)).toMatchObject({
    rows: [{ kind: 'purchase' }, { kind: 'fee' }],
    warnings: [],
  });
});
