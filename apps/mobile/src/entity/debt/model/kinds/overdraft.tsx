import { compact, sumBy } from 'es-toolkit';
import { i18n } from '~/shared/i18n';
import { Tile } from '~/shared/ui';
import { OVERDRAFT_TILE, OverdraftRow } from '../../ui/OverdraftRow';
import type { DebtDisplay } from '../display';
import { otherAmountAt } from '../otherAmount';

export const overdraftDisplay: DebtDisplay<'overdraft'> = {
  tile: OVERDRAFT_TILE,
  tileOf: () => <Tile {...OVERDRAFT_TILE} />,
  nameOf: ({ debt }) => debt.bank,
  whatOf: () => i18n.t('debts:due.estimate'),
  reminderOf: (words) => i18n.t('reminders:ring.interest', words),
  pathOf: ({ debt }) => `/overdraft/${debt.id}`,
  formsOf: ({ debt, date, usage }) =>
    compact([
      date <= usage.interest.running.statementDate && {
        ...otherAmountAt(`/overdraft/${debt.id}/movement?kind=interestPaid&statement=${date}`),
        label: i18n.t('debts:pay.bankInterest'),
      },
      usage.used > 0 && {
        ...otherAmountAt(`/overdraft/${debt.id}/movement`),
        label: i18n.t('debts:pay.partOfBalance'),
      },
    ]),
  summaryOf: (usages, format) =>
    i18n.t('overdrafts:perDay', {
      amount: format.kurus(sumBy(usages, ({ estimate }) => estimate.daily)),
    }),
  rowsOf: (usages) =>
    usages.map((usage) => <OverdraftRow key={usage.overdraft.id} usage={usage} />),
};
