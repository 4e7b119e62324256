// The simulated bank's statements, printed in the manner of four issuers.
import { addDays, type Day } from '@kesedar/core/calendar';
import type { BankRow, BankStatement } from '../bank';

export const LAST4 = '4821';

const MONTHS = 'Ocak Şubat Mart Nisan Mayıs Haziran Temmuz Ağustos Eylül Ekim Kasım Aralık';

const slashed = (day: Day) => day.split('-').toReversed().join('/');
const worded = (day: Day) =>
  `${day.slice(8)} ${MONTHS.split(' ')[Number(day.slice(5, 7)) - 1]} ${day.slice(0, 4)}`;
const figure = (locale: string) => (kurus: number) =>
  (kurus / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
const [turkish, english] = [figure('tr'), figure('en')];

/** A part's interest has a row of its own. */
const withInterestApart = (row: BankRow, cutDate: Day): BankRow[] =>
  row.interest
    ? [
        { ...row, amount: row.amount - row.interest },
        { date: cutDate, description: 'TAKSİT FAİZİ', amount: row.interest, kind: 'interest' },
      ]
    : [row];

const table = ({ rows, cutDate }: BankStatement, cellsOf: (row: BankRow) => string[]) =>
  rows.flatMap((row) => withInterestApart(row, cutDate)).map((row) => cellsOf(row).join(' | '));

const nameOf = ({ kind, description }: BankRow, payment: string) =>
  kind === 'payment' ? payment : description;

export const LAYOUTS = {
  akbank: (statement: BankStatement) => [
    'Axess Hesap Özeti\nAkbank T.A.Ş.\n@ 30 30',
    `Kart No | 5400 00** **** ${LAST4}`,
    `Dönem Borcu | ${english(statement.debt)} TL`,
    `En Az Ödeme Tutarı | ${english(statement.minimum)} TL`,
    `Kart Limiti | ${english(statement.limit)} TL`,
    `Hesap Kesim Tarihi | ${slashed(statement.cutDate)}`,
    `Son Ödeme Tarihi | ${slashed(statement.dueDate)}`,
    '@ 15 60 >25\nİşlem Tarihi | Dönem İçi İşlemler | Borç Tutarı (TL)',
    `| Önceki Dönem Hesap Özeti Bakiyesi | ${english(statement.previousDebt)}`,
    ...table(statement, (row) => [
      slashed(row.date),
      nameOf(row, 'İNTERNET Şb-Ödemeniz için Teşekkürler') +
        (row.part ? ` ${row.parts}/${row.part}.taksit` : ''),
      english(Math.abs(row.amount)) + (row.amount < 0 ? '(-)' : ''),
    ]),
  ],
  yapiKredi: (statement: BankStatement) => [
    'Worldcard Hesap Özeti\nYapı ve Kredi Bankası A.Ş.\n@ 35 30',
    `Hesap Kesim Tarihi | ${worded(statement.cutDate)}`,
    `Son Ödeme Tarihi | ${worded(statement.dueDate)}`,
    `Dönem Borcu | ${turkish(statement.debt)} TL`,
    `Ödenmesi Gereken Asgari Tutar | ${turkish(statement.minimum)} TL`,
    '@ 20 55 >25\nİşlem Tarihi | İşlemler | Tutar(TL)',
    `| ÖNCEKİ DÖNEM HESAP ÖZETİ BORCU | ${turkish(statement.previousDebt)}`,
    `Kart Numarası : 5400 00** **** ${LAST4} DENEME KİŞİSİ`,
    ...table(statement, (row) => [
      worded(row.date),
      nameOf(row, 'ÖDEME-İNTERNET BANKACILIĞI') +
        (row.part ? `\\n${row.part} / ${row.parts} taksidi` : ''),
      (row.amount < 0 ? '+' : '') + turkish(Math.abs(row.amount)),
    ]),
  ],
  /** A later part bears a day of the period that bills it. */
  isBankasi: (statement: BankStatement) => [
    'Türkiye İş Bankası A.Ş. Maximum Hesap Özeti\n@ 40 30',
    `Kart Numarası: | 5400********${LAST4}`,
    `Hesap Kesim Tarihi: | ${slashed(statement.cutDate)}`,
    `Son Ödeme Tarihi: | ${slashed(statement.dueDate)}`,
    `Hesap Özeti Borcu: | ${turkish(statement.debt)} TL`,
    `Ödenmesi Gereken Asgari Tutar: | ${turkish(statement.minimum)} TL`,
    '@ 15 47 >18 20\nİŞLEM TARİHİ | AÇIKLAMA | TUTAR | TAKSİT BİLGİSİ',
    `| ***BİR ÖNCEKİ HESAP ÖZETİ BAKİYENİZ*** | ${turkish(statement.previousDebt)} |`,
    ...table(statement, (row) => [
      slashed((row.part ?? 1) > 1 ? addDays(statement.cutDate, -9) : row.date),
      nameOf(row, '1234-567890 HESAPTAN AKTARIM İNTERAKTİF'),
      turkish(row.amount),
      row.part ? `${row.part}/${row.parts} taksidi` : '',
    ]),
  ],
  unnamed: (statement: BankStatement) => [
    'Kredi Kartı Hesap Özeti\nÖrnek Bank A.Ş.\n@ 35 35',
    `Kart Numarası | 5400 00** **** ${LAST4}`,
    `Hesap Kesim Tarihi | ${slashed(statement.cutDate)}`,
    `Son Ödeme Tarihi | ${slashed(statement.dueDate)}`,
    `Dönem Borcu | ${turkish(statement.debt)} TL`,
    `Asgari Ödeme Tutarı | ${turkish(statement.minimum)} TL`,
    `Önceki Dönem Borcu | ${turkish(statement.previousDebt)} TL`,
    '@ 18 52 >12 >18\nİşlem Tarihi | Açıklama | Taksit | Tutar (TL)',
    ...table(statement, (row) => [
      slashed(row.date),
      nameOf(row, 'ÖDEMENİZ İÇİN TEŞEKKÜR EDERİZ'),
      row.part ? `${row.part}/${row.parts}` : '',
      turkish(row.amount),
    ]),
  ],
};
