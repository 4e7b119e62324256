import type { Day } from '@kesedar/core/calendar';
import { kurusText } from '@kesedar/core/form';
import type { Kurus } from '@kesedar/core/money';

/** "Pay off part", filled in with a payment that was first typed elsewhere. */
export const prepayPath = (loanId: string, { amount, date }: { amount: Kurus; date: Day }) =>
  `/loan/${loanId}/prepay?amount=${kurusText(amount)}&date=${date}`;
