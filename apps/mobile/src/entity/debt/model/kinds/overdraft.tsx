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
  reminderOf: (words) => i18n.t('reminders:ring.statement', words),
  pathOf: ({ debt }) => `/overdraft/${debt.id}`,
  formsOf: ({ debt }) => [otherAmountAt(`/overdraft/${debt.id}/movement`)],
  rowsOf: (usages) =>
    usages.map((usage) => <OverdraftRow key={usage.overdraft.id} usage={usage} />),
};
