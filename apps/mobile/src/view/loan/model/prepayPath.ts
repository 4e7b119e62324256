import type { Day } from '@kesedar/core/calendar';
import { kurusText } from '@kesedar/core/form';
import { principalPaidBy, type LoanRepayment } from '@kesedar/core/loan';
import type { Kurus } from '@kesedar/core/money';
import { currentDay } from '~/shared/lib';

/** "Pay off part", filled in so that it comes to a payment that was first typed elsewhere. */
export function prepayPath(
  repayment: LoanRepayment,
  { amount, date }: { amount: Kurus; date: Day }
) {
  const principal = principalPaidBy(repayment, amount, date, currentDay());
  return `/loan/${repayment.loan.id}/prepay?amount=${kurusText(principal)}&date=${date}`;
}
