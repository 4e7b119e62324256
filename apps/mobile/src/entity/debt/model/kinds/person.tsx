import { uniq } from 'es-toolkit';
import { i18n } from '~/shared/i18n';
import { Tile } from '~/shared/ui';
import { PERSON_TILE, PersonRow } from '../../ui/PersonRow';
import type { DebtDisplay } from '../display';
import { otherAmountAt } from '../otherAmount';

export const personDisplay: DebtDisplay<'person'> = {
  tile: PERSON_TILE,
  tileOf: () => <Tile {...PERSON_TILE} />,
  nameOf: ({ debt }) => debt.person,
  whatOf: ({ debt }) => i18n.t(`persons:${debt.direction}.owes`),
  reminderOf: (words, { debt }) => i18n.t(`persons:${debt.direction}.reminder`, words),
  pathOf: ({ debt }) => `/person/${debt.id}`,
  formsOf: ({ debt }) => [
    {
      ...otherAmountAt(`/person/${debt.id}/repayment`),
      label: i18n.t(`persons:${debt.direction}.part`),
    },
  ],
  summaryOf(ledgers) {
    const names = uniq(ledgers.map(({ debt }) => debt.person));
    return i18n.t('debts:counts.person', { count: names.length, name: names[0] });
  },
  rowsOf: (ledgers) => ledgers.map((ledger) => <PersonRow key={ledger.debt.id} ledger={ledger} />),
};
