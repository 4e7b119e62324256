import { i18n } from '~/shared/i18n';
import { LoanRow } from '../../ui/LoanRow';
import { LoanTile } from '../../ui/LoanTile';
import type { DebtDisplay } from '../display';
import { loanName } from '../useLoanName';

export const loanDisplay: DebtDisplay<'loan'> = {
  tile: { icon: 'cash-outline', tone: 'gain' },
  tileOf: ({ debt }) => <LoanTile loan={debt} />,
  nameOf: ({ debt }) => loanName(debt),
  whatOf: ({ row, term }) => i18n.t('debts:due.instalment', { no: row.no, term }),
  reminderOf: (words) => i18n.t('reminders:ring.payment', words),
  pathOf: ({ debt }) => `/loan/${debt.id}`,
  summaryOf(repayments, format) {
    const dates = repayments.flatMap(({ unpaid }) => unpaid.map(({ dueDate }) => dueDate));
    const last = dates.sort().at(-1);
    return last ? i18n.t('loans:ends', { month: format.month(last) }) : '';
  },
  rowsOf: (repayments) =>
    repayments.map((repayment) => <LoanRow key={repayment.loan.id} repayment={repayment} />),
};
