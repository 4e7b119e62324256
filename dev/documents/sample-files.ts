import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { addDays, addMonths, dayInMonth, monthOf, type CardRow, type Day } from '@kesedar/core';
import {
  cardStatementPdf,
  cardStatementPhoto,
  fundTransactionsXlsx,
  metalReceiptPdf,
  midPeriodPdf,
} from './samples';

const LAST4 = '4821';

/** One document of each kind for the demo's card, which cuts on the 1st. Gives their paths. */
export async function writeSampleDocuments(dir: string, today: Day) {
  const cutDate = dayInMonth(monthOf(today), 1);
  const nextCutDate = dayInMonth(addMonths(monthOf(today), 1), 1);
  const row = (
    daysBeforeCut: number,
    description: string,
    amount: number,
    more?: Partial<CardRow>
  ): CardRow => ({
    date: addDays(cutDate, -daysBeforeCut),
    description,
    amount,
    kind: 'purchase',
    ...more,
  });
  const statement = {
    last4: LAST4,
    cutDate,
    dueDate: addDays(cutDate, 10),
    nextCutDate,
    nextDueDate: addDays(nextCutDate, 10),
    previousBalance: 9840.25,
    rows: [
      row(72, 'YUVA MOBİLYA', 2150, { part: 3, parts: 9 }),
      row(24, 'ÇINAR MARKET', 1864.3),
      row(21, 'ÖDEMENİZ İÇİN TEŞEKKÜR EDERİZ', 9840.25, { kind: 'payment' }),
      row(17, 'ADA GİYİM', 1249.9, { part: 1, parts: 3 }),
      row(12, 'DENİZ BALIK LOKANTASI', 2380),
      row(9, 'KÖŞE KİTABEVİ', 645.5),
      row(6, 'KÖŞE KİTABEVİ', 189, { kind: 'refund' }),
      row(3, 'GÜNEŞ ECZANESİ', 412.75),
    ],
  };
  const files = {
    'card-statement.pdf': cardStatementPdf(statement),
    'card-statement-password-1234.pdf': cardStatementPdf({ ...statement, password: '1234' }),
    'card-statement-photo.jpg': cardStatementPhoto(statement),
    'mid-period.pdf': midPeriodPdf({
      last4: LAST4,
      asOf: today,
      periodSpending: 1528.4,
      rows: [
        row(0, 'ÇINAR MARKET', 1143.4, { date: today }),
        row(0, 'LİMAN KAHVE', 385, { date: today }),
      ],
    }),
    'fund-transactions.xlsx': fundTransactionsXlsx([
      {
        date: addDays(today, -30),
        side: 'buy',
        symbol: 'AAL',
        quantity: 5000,
        unitPrice: 3.912408,
      },
      {
        date: addDays(today, -16),
        side: 'buy',
        symbol: 'TI2',
        quantity: 40_000,
        unitPrice: 0.123456,
      },
      {
        date: addDays(today, -5),
        side: 'sell',
        symbol: 'AAL',
        quantity: 1200,
        unitPrice: 4.003117,
      },
    ]),
    'gold-receipt.pdf': metalReceiptPdf({
      date: addDays(today, -8),
      side: 'buy',
      symbol: 'XAU',
      quantity: 5,
      unitPrice: 6540.25,
    }),
  };
  await mkdir(dir, { recursive: true });
  for (const [name, bytes] of Object.entries(files)) await writeFile(join(dir, name), await bytes);
  return Object.keys(files).map((name) => join(dir, name));
}
