import type { Book } from '../book';
import { ENTITIES, type Entity } from '../record';
import { foldText, type Language } from '../text';
import { wordIn, type Words } from './words';

/** The headings of the sheets that are for reading only. */
const REPORTS = {
  spending: [
    'Date;Card;Description;Kind;Amount;Instalments;Currency;Total with interest;Instalments paid before',
    'Tarih;Kart;Açıklama;Tür;Tutar;Taksit sayısı;Para birimi;Faizli toplam;Önceden ödenen taksit',
  ],
  statements: [
    'Card;Last four digits;Limit;Cut date;Due date;Statement debt;Minimum payment;Currency',
    'Kart;Son dört hane;Limit;Kesim tarihi;Son ödeme tarihi;Ekstre borcu;Asgari ödeme;Para birimi',
  ],
  payments: [
    'Date;Paid to;Kind;Amount;Currency;Interest and fees',
    'Tarih;Ödenen hesap;Tür;Tutar;Para birimi;Faiz ve masraf',
  ],
  schedules: [
    'Loan;No;Due date;Instalment;Principal;Interest;KKDF;BSMV;Principal left;State',
    'Kredi;No;Vade;Taksit;Anapara;Faiz;KKDF;BSMV;Kalan anapara;Durum',
  ],
  overdrafts: [
    'Overdraft;Limit;Monthly rate (%);Date;Kind;Amount',
    'KMH;Limit;Aylık faiz (%);Tarih;Tür;Tutar',
  ],
  people: ['Date;Person;Kind;Amount;Unit;Due date;Note', 'Tarih;Kişi;Tür;Miktar;Birim;Vade;Not'],
  assets: ['Date;Asset;Kind;Value;State’s share', 'Tarih;Varlık;Tür;Değer;Devlet katkısı'],
  regulars: [
    'Name;Kind;Amount;Date;Day of the month;Month of the year;Until;Card',
    'Ad;Tür;Tutar;Tarih;Ayın günü;Yılın ayı;Bitiş;Kart',
  ],
} as const satisfies Words<string>;

export type ReportName = keyof typeof REPORTS;
export type SheetName = 'transactions' | ReportName;

/** The sheet that shows each kind of record, or `null` for one that is no part of the user's money. */
const SHEET_OF: Record<Entity, SheetName | null> = {
  Holding: 'transactions',
  Transaction: 'transactions',
  Card: 'statements',
  CardSpend: 'spending',
  CardStatement: 'statements',
  Payment: 'payments',
  Loan: 'schedules',
  Instalment: 'schedules',
  LoanPrepayment: 'payments',
  Overdraft: 'overdrafts',
  OverdraftDraw: 'overdrafts',
  OverdraftInterest: 'overdrafts',
  PersonDebt: 'people',
  PersonRepayment: 'people',
  Asset: 'assets',
  AssetEstimate: 'assets',
  Regular: 'regulars',
  RegularChange: 'regulars',
  MoneyInHand: 'regulars',
  PriceAlert: null,
  ImportBatch: null,
  PortfolioSnapshot: null,
};

export const hasRowsFor = (book: Book, sheet: SheetName) =>
  ENTITIES.some((entity) => SHEET_OF[entity] === sheet && book[entity].length > 0);

export const reportHeadings = (name: ReportName, language: Language) =>
  wordIn(REPORTS, name, language).split(';');

/** A reader would take such a sheet for a bank's, and a plan's price for one instalment. */
export function isReport([headings = []]: readonly (readonly string[])[]) {
  const line = foldText(headings.join(';'));
  return Object.values(REPORTS).some((words) => words.some((it) => line.startsWith(foldText(it))));
}
