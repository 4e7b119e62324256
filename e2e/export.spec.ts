import { readFile } from 'node:fs/promises';
import { put } from '@kesedar/core/record';
import { expect, openWith, test } from './support';
import { stopClockAt } from './support/cards';

test.use({ locale: 'tr-TR' });

const CYCLE = { cardId: 'card', cutDate: '2026-12-15', dueDate: '2026-12-25' };
const TO_CARD = { targetId: 'card', targetType: 'card' };

const RECORDS = Object.entries({
  Card: [
    {
      ...{ id: 'card', name: 'Gezi', bank: '', last4: '0482', otherLast4: [] },
      ...{ limit: 50_000_00, cutDay: 15, dueOffsetDays: 10, addedOn: '2026-12-16' },
    },
  ],
  CardStatement: [
    { ...CYCLE, debt: 4200_50, minPayment: 840_10 },
    { ...CYCLE, debt: 25_00, currency: 'USD' },
  ],
  Payment: [
    { ...TO_CARD, date: '2026-12-20', amount: 1000_00 },
    { ...TO_CARD, date: '2026-12-21', amount: 25_00, currency: 'USD' },
    { targetId: 'kmh', targetType: 'overdraft', date: '2026-12-10', amount: 500_00 },
  ],
  Overdraft: [
    { id: 'kmh', bank: 'Akbank', limit: 20_000_00, monthlyRate: '4.25', statementDay: 28 },
  ],
  OverdraftDraw: [{ overdraftId: 'kmh', date: '2026-12-01', amount: 3000_00 }],
  PersonDebt: [
    {
      ...{ id: 'coins', person: 'Teyzem', direction: 'borrowed' },
      ...{ unit: 'quarter-gold', amount: 5_00, date: '2026-06-01' },
    },
  ],
  PersonRepayment: [{ debtId: 'coins', date: '2026-09-01', amount: 2_00 }],
  Asset: [{ id: 'bes', kind: 'pension', name: 'Birikim' }],
  AssetEstimate: [{ assetId: 'bes', date: '2026-11-03', value: 90_000_00, stateShare: 18_000_00 }],
  Regular: [{ kind: 'bill', name: 'İnternet', amount: 650_00, day: 12, cardId: 'card' }],
}).flatMap(([entity, records]) =>
  records.map((fields, at) => put(entity, { id: `${entity}-${at}`, ...fields }))
);

const SHEETS = {
  'Kart ekstreleri': [
    'Gezi;0482;50000,00;15.12.2026;25.12.2026;4200,50;840,10;TRY',
    'Gezi;0482;;15.12.2026;25.12.2026;25,00;25,00;USD',
  ],
  Ödemeler: [
    '10.12.2026;Akbank;KMH ödemesi;500,00;TRY;',
    '20.12.2026;Gezi;Kart ödemesi;1000,00;TRY;',
    '21.12.2026;Gezi;Kart ödemesi;25,00;USD;',
  ],
  'Ek hesap hareketleri': [
    'Akbank;20000,00;4,25;01.12.2026;Kullanım;3000,00',
    'Akbank;20000,00;4,25;10.12.2026;Ödeme;500,00',
  ],
  'Eş dost borçları': [
    '01.06.2026;Teyzem;Alınan borç;5,00;Çeyrek altın;;',
    '01.09.2026;Teyzem;Geri ödeme;2,00;Çeyrek altın;;',
  ],
  'Diğer varlıklar': ['03.11.2026;Birikim;Bireysel emeklilik;90000,00;18000,00'],
  'Gelir ve giderler': ['İnternet;Gider;650,00;;12;;;Gezi'],
};

test('each sheet lists its records under the right headings', async ({ page }) => {
  await stopClockAt(page, '2026-12-22T12:00');
  await openWith(page, RECORDS, '/backup');
  for (const [name, expected] of Object.entries(SHEETS)) {
    const saved = page.waitForEvent('download');
    await page.getByRole('button', { name }).click();
    const [headings, ...rows] = (await readFile(await (await saved).path(), 'utf8')).split('\r\n');
    expect.soft(rows).toEqual(expected);
    for (const row of rows) expect.soft(row.split(';')).toHaveLength(headings.split(';').length);
  }
});
