import type { Month } from '@kesedar/core/calendar';
import type { SpendKind } from '@kesedar/core/card';
import { router } from 'expo-router';

/** Opens the screens of one card. */
export function cardRoutes(id: string) {
  const open = (path: string, params?: Record<string, string>) =>
    router.navigate({ pathname: `/card/[id]${path}`, params: { id, ...params } });
  return {
    detail: () => open(''),
    addSpend: (kind?: SpendKind) => open('/spend', kind && { kind }),
    editSpend: (spendId: string) => open('/spend', { spendId }),
    refund: (refundOf: string) => open('/spend', { refundOf, kind: 'refund' }),
    split: (spendId: string) => open('/split', { spendId }),
    addPayment: () => open('/payment'),
    editPayment: (paymentId: string) => open('/payment', { paymentId }),
    statement: (month: Month) => open('/statement/[month]', { month }),
    typeStatement: (month?: Month) => open('/printed', month ? { month } : {}),
  };
}
