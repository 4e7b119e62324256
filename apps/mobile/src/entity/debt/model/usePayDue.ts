import type { Due } from '@kesedar/core/debt';
import { planInstalment } from '@kesedar/core/loan';
import type { Kurus } from '@kesedar/core/money';
import { put } from '@kesedar/core/record';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useFormat } from '~/shared/format';
import { currentDay, newId } from '~/shared/lib';
import { commitWithUndo, showMenu, type MenuItem } from '~/shared/ui';
import { debtPath } from './kinds';
import { useDueWords } from './useDueWords';

const planPayment = (due: Due, amount: Kurus) =>
  due.kind === 'loan'
    ? planInstalment(due.debt.id, due.row, { paid: true })
    : put('Payment', {
        id: newId(),
        targetType: due.kind,
        targetId: due.debt.id,
        amount,
        date: currentDay(),
      });

/** Opens the ways to record a due payment without leaving the screen. */
export function usePayDue({ offerDetails = true } = {}) {
  const { t } = useTranslation('debts');
  const format = useFormat();
  const words = useDueWords();

  function waysToPay(due: Due): MenuItem[] {
    const way = (
      name: 'instalment' | 'statement' | 'statements' | 'minimum' | 'balance',
      amount: Kurus
    ): MenuItem => ({
      label: t(`pay.${name}`),
      hint: format.kurus(amount),
      icon: name === 'minimum' ? 'checkmark' : 'checkmark-done',
      tone: name === 'minimum' ? 'gold' : 'gain',
      onPress: () => commitWithUndo([planPayment(due, amount)], t('pay.done')),
    });
    if (due.kind === 'loan') return [way('instalment', due.amount)];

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

  return (due: Due) => {
    const details: MenuItem = {
      label: t('pay.open'),
      icon: 'open-outline',
      onPress: () => router.navigate(debtPath(due)),
    };
    const title = `${words.name(due)} · ${format.shortDay(due.date)}`;
    return showMenu(title, compact([...waysToPay(due), offerDetails && details]));
  };
}
