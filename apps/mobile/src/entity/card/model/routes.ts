import type { Month } from '@kesedar/core/calendar';
import type { CardAccount, SpendKind } from '@kesedar/core/card';
import { router } from 'expo-router';

/** Opens the screens of one of a card's balances. */
export function cardRoutes({ card: { id }, currency }: Pick<CardAccount, 'card' | 'currency'>) {
  const open = (path: string, params?: Record<string, string>) =>
    router.navigate({
      pathname: `/card/[id]${path}`,
      params: { id, ...(currency && { currency }), ...params },
    });
  return {
    detail: () => open(currency ? '/balance' : ''),
    addSpend: (kind?: SpendKind) => open('/spend', kind && { kind }),
    addPurchase: (filled: { amount?: string; instalments?: string; description?: string }) =>
      open('/spend', filled),
    editSpend: (spendId: string) => open('/spend', { spendId }),
    refund: (refundOf: string) => open('/spend', { refundOf }),
    split: (spendId: string) => open('/split', { spendId }),
    addRunningPlans: () => open('/running'),
    addPayment: () => open('/payment'),
    editPayment: (paymentId: string) => open('/payment', { paymentId }),
    statement: (month: Month) => open('/statement/[month]', { month }),
    typeStatement: (month?: Month) => open('/printed', month ? { month } : {}),
  };
}
