import { router } from 'expo-router';
import { CardRow, CardTile } from '~/entity/card';
import { i18n } from '~/shared/i18n';
import { TextLink } from '~/shared/ui';
import type { DebtDisplay } from '../display';
import { otherAmountAt } from '../otherAmount';

export const cardDisplay: DebtDisplay<'card'> = {
  tile: { icon: 'card-outline', tone: 'info' },
  tileOf: ({ debt }) => <CardTile card={debt} />,
  nameOf: ({ debt }) => debt.name,
  whatOf({ closed, estimated }) {
    const text = i18n.t(closed ? 'debts:due.statement' : 'debts:due.comingStatement');
    return estimated ? i18n.t('cards:due.estimated', { text }) : text;
  },
  reminderOf: (words) => i18n.t('reminders:ring.payment', words),
  pathOf: ({ debt }) => `/card/${debt.id}`,
  formsOf: ({ debt }) => [otherAmountAt(`/card/${debt.id}/payment`)],
  summaryOf: (ledgers) => i18n.t('debts:counts.card', { count: ledgers.length }),
  rowsOf: (ledgers) => (
    <>
      {ledgers.map((ledger) => (
        <CardRow key={ledger.card.id} ledger={ledger} />
      ))}
      <TextLink
        chevron
        label={i18n.t('cards:plans.title')}
        onPress={() => router.navigate('/plans')}
        className="-my-1 self-start"
      />
    </>
  ),
};
