import { bookAfter, EMPTY_BOOK } from '@kesedar/core/book';
import type { Day } from '@kesedar/core/calendar';
import {
  cardLedgers,
  statementLines,
  type CardLedger,
  type StatementSummary,
} from '@kesedar/core/card';
import type { CardRow } from '@kesedar/core/document';
import { instrumentIdOf } from '@kesedar/core/import';
import { toLira, type Kurus } from '@kesedar/core/money';
import {
  cardStatementPdf,
  cardStatementPhoto,
  fundTransactionsXlsx,
  metalReceiptPdf,
  midPeriodPdf,
} from '../documents';
import { cardsAtTheBank, EVERYDAY_LAST4 } from './debts';
import { tradingDay } from './portfolio';

/** A bank prints the shop where people type what they bought. */
const SHOPS: Record<string, string> = {
  Akaryakıt: 'LİMAN AKARYAKIT',
  Ayakkabı: 'ADIM AYAKKABI',
  'Çamaşır makinesi': 'YUVA BEYAZ EŞYA',
  'Diş tedavisi': 'İNCİ DİŞ KLİNİĞİ',
  Eczane: 'GÜNEŞ ECZANESİ',
  Kaban: 'ADA GİYİM',
  Kahve: 'İSKELE KAHVE',
  'Kışlık lastik': 'YOL OTO LASTİK',
  Kitap: 'KÖŞE KİTABEVİ',
  Market: 'ÇINAR MARKET',
};

const lira = (amount: Kurus) => Number(toLira(amount));

const rowsOf = (ledger: CardLedger, statement: StatementSummary) =>
  statementLines(ledger, statement).flatMap((line): CardRow[] => {
    const amount = lira(Math.abs(line.amount));
    if (line.kind === 'payment')
      return [
        {
          kind: 'payment',
          date: line.payment.date,
          description: 'ÖDEMENİZ İÇİN TEŞEKKÜR EDERİZ',
          amount,
        },
      ];
    if (line.kind !== 'charge') return [];
    const { date, description, instalments: parts } = line.spend;
    const plan = parts > 1 && { part: Number(line.part), parts };
    return [
      { kind: 'purchase', date, description: SHOPS[description] ?? description, amount, ...plan },
    ];
  });

function cardDocuments(today: Day) {
  const last4 = EVERYDAY_LAST4;
  const ledger = cardLedgers(bookAfter(EMPTY_BOOK, cardsAtTheBank(today)), today).find(
    ({ card }) => card.last4 === last4
  ) as CardLedger;
  const { card, closed, open, closedStatement, openStatement } = ledger;
  const statement = {
    last4,
    limit: lira(card.limit),
    cutDate: closedStatement.cutDate,
    dueDate: closedStatement.dueDate,
    nextCutDate: openStatement.cutDate,
    nextDueDate: openStatement.dueDate,
    previousBalance: lira(closedStatement.broughtForward),
    minPayment: lira(closedStatement.minimum),
    rows: rowsOf(ledger, closedStatement),
  };
  const summary = {
    last4,
    asOf: today,
    currentDebt: lira(closed + open),
    rows: rowsOf(ledger, openStatement),
  };
  return {
    'card-statement.pdf': () => cardStatementPdf(statement),
    'card-statement-password-1234.pdf': () => cardStatementPdf({ ...statement, password: '1234' }),
    'card-statement-photo.jpg': () => cardStatementPhoto(statement),
    'mid-period.pdf': () => midPeriodPdf(summary),
  };
}

/** The sample household's own papers, by file name: mostly what it recorded, and a little more. */
export function sampleDocuments(today: Day, moving: boolean) {
  function trade(daysAgo: number, side: 'buy' | 'sell', quantity: number, symbol: string) {
    const { date, priceOf } = tradingDay(today, daysAgo, moving);
    const instrumentId = instrumentIdOf({ symbol });
    return {
      date,
      side,
      quantity,
      symbol,
      unitPrice: Number(priceOf(instrumentId, instrumentId.startsWith('fund:') ? 6 : 2)),
    };
  }
  return {
    ...cardDocuments(today),
    'fund-transactions.xlsx': () =>
      fundTransactionsXlsx([
        trade(110, 'buy', 12_000, 'AAL'),
        trade(30, 'sell', 5000, 'AAL'),
        trade(20, 'buy', 40_000, 'TI2'),
        trade(12, 'sell', 1200, 'AAL'),
      ]),
    'gold-receipt.pdf': () => metalReceiptPdf(trade(10, 'buy', 5, 'XAU')),
  };
}
