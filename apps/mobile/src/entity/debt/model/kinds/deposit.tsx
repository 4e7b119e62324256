import { addTransaction, depositName, HoldingTile, TRANSACTION_DISPLAYS } from '~/entity/holding';
import { i18n } from '~/shared/i18n';
import { currentDay } from '~/shared/lib';
import type { DueDisplay } from '../display';

export const depositDisplay: DueDisplay<'deposit'> = {
  tileOf: ({ debt }) => <HoldingTile holding={debt} />,
  nameOf: ({ debt }) => depositName(debt),
  whatOf: () => i18n.t('portfolio:deposit.maturity'),
  reminderOf: (words) => i18n.t('portfolio:deposit.reminder', words),
  pathOf: ({ debt }) => `/holding/${debt.id}`,
  formsOf({ debt, date }) {
    const form = (kind: 'renew' | 'close', words: typeof kind | 'breakEarly' = kind) => ({
      icon: TRANSACTION_DISPLAYS[kind].icon,
      tone: TRANSACTION_DISPLAYS[kind].tone,
      label: i18n.t(`portfolio:deposit.${words}`),
      onPress: () => addTransaction(debt.id, kind),
    });
    return date > currentDay() ? [form('close', 'breakEarly')] : [form('renew'), form('close')];
  },
};
