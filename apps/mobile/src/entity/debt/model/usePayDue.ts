import { waysToPay, type Due } from '@kesedar/core/debt';
import { router } from 'expo-router';
import { useBook } from '~/shared/db';
import { useFormat } from '~/shared/format';
import { useTranslation } from '~/shared/i18n';
import { currentDay } from '~/shared/lib';
import { commitWithUndo, dotted, showMenu, type MenuItem } from '~/shared/ui';
import { sumText } from './sumText';
import { displayOf } from './table';

/** Opens the ways to record a due payment without leaving the screen. */
export function usePayDue({ offerDetails = true } = {}) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const book = useBook();

  return (due: Due) => {
    const { nameOf, pathOf, formsOf } = displayOf(due);
    const payments = waysToPay(due, book, currentDay()).map(
      ({ name, amount, writes }): MenuItem => ({
        label: t(`pay.${name}`),
        hint: sumText({ unit: due.unit, amount }, format),
        icon: amount < due.amount ? 'checkmark' : 'checkmark-done',
        tone: amount < due.amount ? 'gold' : 'gain',
        onPress: () => commitWithUndo(writes, t('pay.done')),
      })
    );
    const details: MenuItem = {
      label: t('pay.open'),
      icon: 'open-outline',
      onPress: () => router.navigate(pathOf(due)),
    };
    return showMenu(dotted(nameOf(due), format.shortDay(due.date)), [
      ...payments,
      ...(formsOf?.(due) ?? []),
      ...(offerDetails ? [details] : []),
    ]);
  };
}
