import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  decimalField,
  fieldMessage,
  kurusField,
  labelField,
  optionalField,
  underField,
  wholeNumberField,
} from '../form';
import { MAX_KURUS } from '../money';
import { loanPayoff } from './payoff';
import { LOAN_KINDS, MAX_LOAN_MONTHS, type Loan } from './records';
import type { LoanRepayment } from './repayment';
import { instalmentDate, type ScheduleRow } from './schedule';

/** Far above any bank's monthly rate, and below most yearly ones typed by mistake. */
const MAX_MONTHLY_RATE = 20;

export const monthlyRateField = decimalField({ allowZero: true, decimals: 4 }).refine(
  (rate) => Number(rate) <= MAX_MONTHLY_RATE,
  fieldMessage('debts:errors.rateTooHigh', { max: MAX_MONTHLY_RATE })
);

const taxField = decimalField({ allowZero: true, max: 100, decimals: 2 });

const dayOfLoan = (loan: Loan, notAfter?: Day) =>
  dayField({ notAfter }).refine((day) => day >= loan.startDate, 'loans:errors.beforeStart');

export const loanTermsForm = z.object({
  kind: z.enum(LOAN_KINDS),
  name: labelField,
  principal: kurusField(),
  monthlyRate: monthlyRateField,
  termMonths: wholeNumberField(1, MAX_LOAN_MONTHS),
  startDate: dayField(),
  reminderDay: wholeNumberField(1, 31),
  kkdf: taxField,
  bsmv: taxField,
});

/** The term must reach the last paid instalment, of a new loan and of an edited one alike. */
export function loanForm(edited?: LoanRepayment) {
  const lastPaid = edited?.rows.filter((row) => row.paid).at(-1)?.no ?? 0;
  return loanTermsForm
    .extend({
      termMonths: loanTermsForm.shape.termMonths.refine(
        (term) => term >= lastPaid,
        fieldMessage('loans:errors.termBelowPaid', { no: lastPaid })
      ),
      alreadyPaid: wholeNumberField(0, MAX_LOAN_MONTHS),
    })
    .refine(
      ({ alreadyPaid, termMonths }) => alreadyPaid <= termMonths,
      underField('alreadyPaid', 'loans:errors.paidAboveTerm')
    );
}

/** An empty amount goes back to the computed one. The last row has to close the balance. */
export const instalmentForm = (loan: Loan, row: ScheduleRow) =>
  z.object({
    amount: optionalField(
      kurusField().refine(
        (amount) => row.no < loan.termMonths || amount >= row.principal,
        'loans:errors.belowPrincipal'
      )
    ),
    dueDate: dayOfLoan(loan).transform((day) =>
      day === instalmentDate(loan, row.no) ? undefined : day
    ),
  });

/** An empty amount is the computed one, where that can be stored. */
export const loanClosingForm = (repayment: LoanRepayment, today: Day) =>
  z
    .object({ amount: optionalField(kurusField()), date: dayOfLoan(repayment.loan, today) })
    .transform(({ date, amount = loanPayoff(repayment, date).total }) => ({ date, amount }))
    .refine(({ amount }) => amount > 0 && amount <= MAX_KURUS, underField('amount', 'required'));
