// A foreign balance that the bank turns into lira is two records: a payment to that balance and a
// lira spend. They are edited and deleted as one.
import { repeatableId, type Payment } from '../record';
import type { CardAccount } from './account';
import type { CardSpend } from './records';

export interface Conversion {
  payment: Payment;
  spend: CardSpend;
}

export interface Converting {
  /** Those of the whole card, on each of its balances. */
  conversions: readonly Conversion[];
}

export const convertedSpendId = (paymentId: string) =>
  repeatableId('CardSpend', paymentId, 'converted');

export const conversionsBetween = (inLira: CardAccount, foreign: readonly CardAccount[]) =>
  foreign
    .flatMap(({ payments }) => payments)
    .flatMap((payment): Conversion[] => {
      const spendId = convertedSpendId(payment.id);
      const spend = inLira.spends.find(({ id }) => id === spendId);
      return spend ? [{ payment, spend }] : [];
    });

/** The conversion that a payment or a spend is half of. */
export const findConversion = ({ conversions }: Converting, id?: string) =>
  conversions.find(({ payment, spend }) => id === payment.id || id === spend.id);
