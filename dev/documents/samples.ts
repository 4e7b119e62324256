// Documents of a made-up bank, with whatever content a test or the demo needs.
import type { Day } from '@kesedar/core/calendar';
import type { CardRow, TradeRow } from '@kesedar/core/document';
import { toDecimal, toKurus } from '@kesedar/core/money';
import Big from 'big.js';
import { sumBy } from 'es-toolkit';
import { pagePictures, photograph } from './photograph';
import { renderPdf, renderSheet } from './render';

const BANK = 'Örnek Bank A.Ş.';
const NOTICE = 'Örnek belgedir; gerçek bir hesaba ait değildir.';

const day = (date: Day) => date.split('-').toReversed().join('.');
const number = (value: number, decimals = 2) =>
  value.toLocaleString('tr', { minimumFractionDigits: decimals, maximumFractionDigits: decimals });
const lira = (value: number) => `${number(value)} TL`;
const product = (quantity: number, price: number) =>
  Number(toDecimal(new Big(quantity).times(price), 2));

/** A row for each value that is given: a day, or an amount in lira. */
const summary = (values: Record<string, Day | number | undefined>) =>
  Object.entries(values)
    .flatMap(([label, value]) =>
      value === undefined
        ? []
        : `${label} | ${typeof value === 'number' ? lira(value) : day(value)}`
    )
    .join('\n');

const isCredit = ({ kind }: CardRow) => kind === 'payment' || kind === 'refund';

interface CardContent {
  last4: string;
  /** The bank's name as printed. */
  bank?: string;
  rows: CardRow[];
}

function cardMarkup(title: string, figures: string, { bank = BANK, last4, rows }: CardContent) {
  const lines = rows.map((row) =>
    [
      day(row.date),
      row.description,
      row.part ? (row.parts ? `${row.part}/${row.parts}` : `${row.part}.Tk`) : '',
      `${isCredit(row) ? '+' : ''}${number(row.amount)}`,
    ].join('|')
  );
  return [
    title,
    bank,
    '@ 35 35',
    `Kart Numarası | 5400 00** **** ${last4}`,
    figures,
    '@ 18 52 >12 >18',
    'İşlem Tarihi | Açıklama | Taksit | Tutar (TL)',
    ...lines,
    NOTICE,
  ].join('\n');
}

export interface StatementContent extends CardContent {
  cutDate: Day;
  dueDate: Day;
  nextCutDate?: Day;
  nextDueDate?: Day;
  previousBalance?: number;
  /** By default, what the previous balance and the rows add up to. */
  periodDebt?: number;
  /** By default a fifth of the debt, in whole lira. */
  minPayment?: number;
  limit?: number;
  /** A second balance, in dollars. */
  usdDebt?: number;
  password?: string;
}

export function cardStatementPdf(content: StatementContent) {
  const { rows, previousBalance = 0, limit = 100_000, usdDebt, password } = content;
  const net = sumBy(rows, (row) => toKurus(isCredit(row) ? -row.amount : row.amount));
  const periodDebt = content.periodDebt ?? (toKurus(previousBalance) + net) / 100;
  const figures = summary({
    'Hesap Kesim Tarihi': content.cutDate,
    'Son Ödeme Tarihi': content.dueDate,
    'Dönem Borcu': periodDebt,
    'Asgari Ödeme Tutarı': content.minPayment ?? Math.max(0, Math.floor(periodDebt / 5)),
    'Kart Limiti': limit,
    'Önceki Dönem Borcu': previousBalance,
    'Bir Sonraki Hesap Kesim Tarihi': content.nextCutDate,
    'Bir Sonraki Son Ödeme Tarihi': content.nextDueDate,
  });
  const dollars = usdDebt ? `\nDönem Borcu USD | ${number(usdDebt)} USD` : '';
  return renderPdf(cardMarkup('Kredi Kartı Hesap Özeti', figures + dollars, content), {
    password,
    fontSize: 11,
  });
}

/** A JPEG of the statement's first page. */
export async function cardStatementPhoto(content: Omit<StatementContent, 'password'>) {
  const [page] = await pagePictures(await cardStatementPdf(content));
  return photograph(page as Buffer);
}

interface MidPeriodContent extends CardContent {
  currentDebt?: number;
  periodSpending?: number;
  asOf?: Day;
}

export function midPeriodPdf(content: MidPeriodContent) {
  const figures = summary({
    'Sorgu Tarihi': content.asOf,
    'Güncel Borç': content.currentDebt,
    'Dönem İçi Toplam Harcama': content.periodSpending,
  });
  return renderPdf(cardMarkup('Dönem İçi İşlemler', figures, content));
}

type Trade = Pick<TradeRow, 'date' | 'side' | 'symbol' | 'quantity' | 'unitPrice' | 'fee'>;

const SIDES = { buy: 'Alış', sell: 'Satış' };

export const fundTransactionsXlsx = (trades: Trade[]) =>
  renderSheet([
    ['Yatırım Fonu İşlemleri'],
    [NOTICE],
    [],
    ['İşlem Tarihi', 'Fon Kodu', 'İşlem Tipi', 'Adet', 'Birim Fiyat', 'Tutar', 'Komisyon'],
    ...trades.map(({ date, side, symbol, quantity, unitPrice, fee }) => [
      day(date),
      symbol,
      SIDES[side],
      quantity,
      unitPrice,
      product(quantity, unitPrice),
      fee,
    ]),
  ]);

/** A buy bears the 0.2% exchange tax unless `fee` says otherwise. `symbol` is XAU or XAG. */
export function metalReceiptPdf({ date, side, symbol, quantity, unitPrice, fee }: Trade) {
  const amount = product(quantity, unitPrice);
  const tax = fee ?? (side === 'buy' ? product(amount, 0.002) : 0);
  const metal = symbol === 'XAG' ? 'Gümüş' : 'Altın';
  return renderPdf(
    [
      'DEKONT',
      BANK,
      '@ 25 40',
      summary({ 'İşlem Tarihi': date }),
      `Açıklama | ${metal} ${SIDES[side]}`,
      `Borçlu Hesap | Vadesiz ${side === 'buy' ? 'TL' : metal}`,
      `Miktar | ${number(quantity, 4)} ${symbol}`,
      `İşlem Kuru | ${number(unitPrice, 4)}`,
      summary({
        'TL Karşılığı': amount,
        [side === 'buy' ? 'BSMV' : 'Masraf']: tax || undefined,
        'Toplam Tutar': side === 'buy' ? amount + tax : amount - tax,
      }),
      NOTICE,
    ].join('\n')
  );
}
