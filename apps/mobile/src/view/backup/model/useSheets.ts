import type { CsvCell } from '@kesedar/core/backup';
import { cardLedgers, spendKindOf } from '@kesedar/core/card';
import { loanRepayments } from '@kesedar/core/loan';
import { toDecimal, toLira, type Decimal, type Kurus } from '@kesedar/core/money';
import { activityOf, describeStep, positionsOf } from '@kesedar/core/portfolio';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useLoanName } from '~/entity/debt';
import { useHoldingText } from '~/entity/holding';
import { useBook } from '~/shared/db';
import { currentDay } from '~/shared/lib';

const figure = (value: Decimal | null | undefined, decimals?: number) => ({
  decimal: value ? toDecimal(value, decimals) : undefined,
});
const lira = (amount: Kurus) => ({ decimal: toLira(amount) });

/** Each exportable table: whether it has anything, and its rows in the order of its headings. */
export function useSheets() {
  const { t } = useTranslation(['backup', 'cards']);
  const book = useBook();
  const words = useHoldingText();
  const loanName = useLoanName();

  const transactions = (): CsvCell[][] =>
    activityOf(positionsOf(book))
      .reverse()
      .map(({ holding, step }) => {
        const { date, quantity, fee, currency, usdTry, eurTry } = step.transaction;
        const { kind, unitPrice, net, realised, heldAfter } = describeStep(step);
        return [
          { day: date },
          words.name(holding),
          words.kind(kind, holding),
          ...[
            figure(quantity),
            figure(quantity && unitPrice),
            figure(fee),
            figure(net, 2),
            currency,
          ],
          ...[figure(usdTry), figure(eurTry), figure(heldAfter), figure(realised.TRY, 2)],
        ];
      });

  const spending = (): CsvCell[][] =>
    cardLedgers(book, currentDay()).flatMap(({ card, spends }) =>
      sortBy(spends, ['date']).map((spend) => [
        { day: spend.date },
        card.name,
        spend.description,
        t(`cards:kinds.${spendKindOf(spend)}`),
        lira(spend.amount),
        spend.instalments,
      ])
    );

  const schedules = (): CsvCell[][] =>
    loanRepayments(book).flatMap(({ loan, rows, closing }) =>
      rows.map((row) => [
        loanName(loan),
        row.no,
        { day: row.dueDate },
        ...[row.amount, row.principal, row.interest, row.kkdf, row.bsmv, row.balance].map(lira),
        t(row.paid ? 'states.paid' : closing ? 'states.closed' : 'states.unpaid'),
      ])
    );

  return [
    {
      name: 'transactions',
      icon: 'swap-vertical-outline',
      empty: book.Transaction.length === 0,
      rows: transactions,
    },
    { name: 'spending', icon: 'card-outline', empty: book.CardSpend.length === 0, rows: spending },
    { name: 'schedules', icon: 'calendar-outline', empty: book.Loan.length === 0, rows: schedules },
  ] as const;
}
