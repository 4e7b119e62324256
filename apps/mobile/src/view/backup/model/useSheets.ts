import { dayInMonth } from '@kesedar/core/calendar';
import { valuedAssets } from '@kesedar/core/asset';
import { cardLedgers, partsOf, spendKindOf } from '@kesedar/core/card';
import {
  amountCell,
  dayCell,
  figureCell,
  reportHeadings,
  transactionSheet,
  type CsvCell,
  type ReportName,
  type SheetName,
} from '@kesedar/core/export';
import { loanRepayments } from '@kesedar/core/loan';
import { overdraftUsages } from '@kesedar/core/overdraft';
import { personLedgers } from '@kesedar/core/person';
import { sortBy, sumBy } from 'es-toolkit';
import { assetName } from '~/entity/asset';
import { useLoanName } from '~/entity/debt';
import { useHoldingText } from '~/entity/holding';
import { useInstrumentNames } from '~/entity/quote';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { currentDay } from '~/shared/lib';

const byDate = <Dated extends { date: string }>(records: readonly Dated[]) =>
  sortBy(records, ['date']);

/** Gives a sheet's headings and rows. */
export function useSheets() {
  const { t } = useTranslation(['backup', 'cards', 'overdrafts', 'persons', 'worth']);
  const { language } = useFormat();
  const book = useBook();
  const words = useHoldingText();
  const namesOf = useInstrumentNames();
  const loanName = useLoanName();

  const balances = () =>
    cardLedgers(book, currentDay()).flatMap((ledger) => [ledger, ...ledger.foreign]);

  function payments() {
    const names = new Map([
      ...book.Card.map(({ id, name }) => [id, name] as const),
      ...book.Overdraft.map(({ id, bank }) => [id, bank] as const),
      ...book.Loan.map((loan) => [loan.id, loanName(loan)] as const),
    ]);
    const prepayments = book.LoanPrepayment.map(({ loanId, charges, fee, ...paid }) => ({
      ...paid,
      targetId: loanId,
      targetType: 'prepayment' as const,
      currency: undefined,
      cost: charges + fee,
    }));
    return byDate([...book.Payment, ...prepayments]).map((paid) => [
      dayCell(paid.date),
      names.get(paid.targetId),
      t(`payments.${paid.targetType}`),
      amountCell(paid.amount),
      paid.currency ?? 'TRY',
      amountCell('cost' in paid ? paid.cost : undefined),
    ]);
  }

  const reports: Record<ReportName, () => CsvCell[][]> = {
    spending: () =>
      balances().flatMap(({ card, spends, currency = 'TRY' }) =>
        byDate(spends).map((spend) => [
          dayCell(spend.date),
          card.name,
          spend.description,
          t(`cards:kinds.${spendKindOf(spend)}`),
          amountCell(spend.amount),
          spend.instalments,
          currency,
          amountCell(sumBy(partsOf(spend), ({ amount }) => amount)),
          spend.settledParts,
        ])
      ),
    statements: () =>
      balances().flatMap(({ card, limit, pastStatements, currency }) =>
        pastStatements.map(({ cutDate, dueDate, amount, minimum }) => [
          ...[card.name, card.last4, currency ? undefined : amountCell(limit)],
          ...[dayCell(cutDate), dayCell(dueDate), amountCell(amount), amountCell(minimum)],
          currency ?? 'TRY',
        ])
      ),
    payments,
    schedules: () =>
      loanRepayments(book).flatMap(({ loan, rows, closing }) =>
        rows.map((row) => [
          loanName(loan),
          row.no,
          dayCell(row.dueDate),
          ...[row.amount, row.principal, row.interest, row.kkdf, row.bsmv, row.balance].map(
            amountCell
          ),
          t(row.paid ? 'states.paid' : closing ? 'states.closed' : 'states.unpaid'),
        ])
      ),
    overdrafts: () =>
      overdraftUsages(book, currentDay()).flatMap(({ overdraft, movements }) => {
        const terms = [
          overdraft.bank,
          amountCell(overdraft.limit),
          figureCell(overdraft.monthlyRate),
        ];
        const log = byDate(movements).map(({ date, kind, amount }) => [
          ...terms,
          ...[dayCell(date), t(`overdrafts:movements.${kind}.label`), amountCell(amount)],
        ]);
        return log.length > 0 ? log : [terms];
      }),
    people: () =>
      personLedgers(book).flatMap(({ debt, repayments }) => {
        const rowOf = ({ date, amount }: { date: string; amount: number }, kind: string) => [
          dayCell(date),
          debt.person,
          kind,
          amountCell(amount),
          namesOf(debt.unit).title,
        ];
        return [
          [...rowOf(debt, t(`persons:${debt.direction}.label`)), dayCell(debt.dueDate), debt.note],
          ...byDate(repayments).map((paid) => [
            ...rowOf(paid, t('persons:repayment.label')),
            undefined,
            undefined,
          ]),
        ];
      }),
    assets: () =>
      valuedAssets(book).flatMap(({ asset, estimates }) =>
        byDate(estimates).map(({ date, value, stateShare }) => [
          ...[dayCell(date), assetName(asset), t(`worth:asset.names.${asset.kind}`)],
          ...[amountCell(value), amountCell(stateShare)],
        ])
      ),
    regulars: () => [
      ...sortBy(book.Regular, ['day']).flatMap(
        ({ id, name, kind, amount, day, monthOfYear, until, cardId }) => [
          [
            ...[name, t(`regulars.${kind}`), amountCell(amount), undefined, day, monthOfYear],
            ...[dayCell(until), book.Card.find((card) => card.id === cardId)?.name],
          ],
          ...book.RegularChange.filter(({ regularId }) => regularId === id).map((change) => [
            ...[name, t('regulars.change'), amountCell(change.amount)],
            dayCell(dayInMonth(change.month, day)),
          ]),
        ]
      ),
      ...book.MoneyInHand.map(({ amount, date }) => [
        undefined,
        t('regulars.inHand'),
        amountCell(amount),
        dayCell(date),
      ]),
    ],
  };

  return (name: SheetName) =>
    name === 'transactions'
      ? transactionSheet(book, language, words.name)
      : [reportHeadings(name, language), ...reports[name]()];
}
