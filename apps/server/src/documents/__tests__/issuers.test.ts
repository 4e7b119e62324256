import { describe, expect, test } from 'vitest';
import { HEAD, HEADER, readText } from './support';

describe("an issuer's habit", () => {
  const from = (bank, ...rows) =>
    readText(
      bank,
      ...HEAD,
      'Devir Bakiyesi 0,00',
      'Dönem Borcu 500,00',
      'Asgari Ödeme 100,00',
      HEADER,
      ...rows
    );

  test('holds for that issuer alone', () => {
    const rows = ['16.11.2026 HESAPTAN ÖDEME +900,00', '20.11.2026 ADA GİYİM 500,00'];
    expect(from('Dünya Katılım', ...rows)).toMatchObject({
      fields: { previousBalance: 900 },
      warnings: [],
    });
    expect(from('Akbank T.A.Ş.', ...rows).warnings).toMatchObject([{ code: 'sum_mismatch' }]);
  });

  test.each([
    ['Akbank T.A.Ş.', 'ADA GİYİM 2.taksit 500,00 500,00x4'],
    ['Vakıflar Bankası', 'NAKİT AVANS 2.Vade Farkı 500,00 4x500,00'],
    ['Örnek Bank', 'ADA GİYİM 500,00x6=3.000,00 2.Taksit 500,00'],
    ['Türk Ekonomi Bankası', 'ADA GİYİM 500,00x6=3.000,00 2.Taksit 500,00'],
  ])('at %s, "%s" is part 2 of 6', (bank, row) => {
    expect(from(bank, `20.10.2026 ${row}`)).toMatchObject({
      rows: [{ amount: 500, part: 2, parts: 6 }],
      warnings: [],
    });
  });

  test('a legal name counts before a mention', () => {
    expect(from('Akbank ATM’lerinden de ödeyin', 'QNB Bank A.Ş.').bank).toBe('QNB');
  });
});
