import { planInstalment, put, type Due, type Kurus, type ScheduleRow } from '@kesedar/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { i18n } from '~/shared/i18n';
import { currentDay, newId } from '~/shared/lib';
import { commitWithUndo, showMenu, type MenuItem } from '~/shared/ui';
import { debtPath } from './kinds';
import { useDueWords } from './useDueWords';

export const markInstalmentPaid = (loanId: string, row: ScheduleRow) =>
  commitWithUndo([planInstalment(loanId, row, { paid: true })], i18n.t('debts:pay.done'));

function recordPayment({ kind, debt }: Due, amount: Kurus) {
  const payment = { id: newId(), targetType: kind, targetId: debt.id, amount, date: currentDay() };
  return commitWithUndo([put('Payment', payment)], i18n.t('debts:pay.done'));
}

/** Opens the ways to record a due payment without leaving the screen. */
export function usePayDue() {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();

  function waysToPay(due: Due): MenuItem[] {
    const way = (
      name: 'instalment' | 'statement' | 'statements' | 'minimum' | 'balance',
      amount: Kurus,
      onPress = () => recordPayment(due, amount)
    ): MenuItem => ({
      label: t(`pay.${name}`),
      hint: format.kurus(amount),
      icon: name === 'minimum' ? 'checkmark' : 'checkmark-done',
      tone: name === 'minimum' ? 'gold' : 'gain',
      onPress,
    });
    if (due.kind === 'loan')
      return [way('instalment', due.amount, () => markInstalmentPaid(due.debt.id, due.row))];

    const other: MenuItem = {
      label: t('pay.other'),
      icon: 'create-outline',
      onPress: () =>
        router.navigate(`${debtPath(due)}/${due.kind === 'card' ? 'payment' : 'movement'}`),
    };
    if (due.kind === 'overdraft') return [way('balance', due.used), other];

    const { minimumLeft, toSettle } = due;
    return compact([
      way(toSettle > due.amount ? 'statements' : 'statement', toSettle),
      minimumLeft > 0 && minimumLeft < toSettle && way('minimum', minimumLeft),
      other,
    ]);
  }

  return (due: Due) =>
    showMenu(`${words.name(due)} · ${format.shortDay(due.date)}`, [
      ...waysToPay(due),
      { label: t('pay.open'), icon: 'open-outline', onPress: () => router.navigate(debtPath(due)) },
    ]);
}
