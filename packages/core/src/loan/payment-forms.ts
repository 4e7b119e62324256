import { z } from 'zod';
import type { Day } from '../calendar';
import {
  dayField,
  fieldMessage,
  kurusField,
  onceFieldsPass,
  optionalField,
  underField,
} from '../form';
import { MAX_KURUS } from '../money';
import { instalmentDate } from './dates';
import { fitsPlan } from './forms';
import { loanPayoff } from './payoff';
import { previewPrepayment } from './prepayment';
import { PREPAYMENT_EFFECTS, type Loan } from './records';
import { prepaymentsOf, type LoanRepayment } from './repayment';
import { endsInPrepayment, type ScheduleRow } from './schedule';

const dayOfLoan = (loan: Loan, notAfter?: Day) =>
  dayField({ notAfter }).refine((day) => day >= loan.startDate, 'loans:errors.beforeStart');

/** An empty amount goes back to the computed one. The last row has to close the balance. */
export const instalmentForm = (loan: Loan, row: ScheduleRow) =>
  z.object({
    amount: optionalField(
      kurusField().refine(
        (amount) => row.balance > 0 || amount >= row.principal,
        'loans:errors.belowPrincipal'
      )
    ),
    dueDate: dayOfLoan(loan).transform((day) =>
      day === instalmentDate(loan, row.no) ? undefined : day
    ),
  });

/** A loan cannot be closed before a payment made on it. One paid ahead has no known day. */
export const closingDayField = (repayment: LoanRepayment, today: Day) =>
  dayOfLoan(repayment.loan, today).superRefine((day, context) => {
    const later = repayment.rows.find(
      ({ paid, dueDate }) => paid && dueDate > day && dueDate <= today
    );
    if (later) context.addIssue(fieldMessage('loans:errors.beforePaid', { no: later.no }));
    if (prepaymentsOf(repayment).some(({ date }) => date > day))
      context.addIssue('loans:errors.beforePrepaid');
  });

/** An empty amount is the computed one, where that can be stored. */
export const loanClosingForm = (repayment: LoanRepayment, today: Day) =>
  z
    .object({ amount: optionalField(kurusField()), date: closingDayField(repayment, today) })
    .transform(({ date, amount = loanPayoff(repayment, date).total }) => ({ date, amount }))
    .refine(({ amount }) => amount > 0 && amount <= MAX_KURUS, underField('amount', 'required'));

export const prepaymentForm = (repayment: LoanRepayment, id: string, today: Day) =>
  z
    .object({
      amount: kurusField(),
      date: dayOfLoan(repayment.loan, repayment.closing?.payment.date ?? today),
      lowers: z.enum(PREPAYMENT_EFFECTS),
      fee: optionalField(kurusField({ allowZero: true })),
      bankInstalment: optionalField(kurusField()),
    })
    .superRefine((entry, context) => {
      const refuse = (field: string, reason: string) =>
        context.addIssue({ code: 'custom', path: [field], message: `loans:errors.${reason}` });
      const { prepayment, result, without } = previewPrepayment(repayment, { ...entry, id }, today);
      if (endsInPrepayment(result)) return refuse('amount', 'wholeBalance');
      if (result.paidCount < without.paidCount) refuse('amount', 'dropsPaid');
      if (!prepayment.bankInstalment) return undefined;
      const computed = previewPrepayment(
        repayment,
        { ...entry, id, bankInstalment: undefined },
        today
      );
      const isLatest = result.prepaid.at(-1)?.prepayment.id === id;
      if (isLatest && !fitsPlan(result, computed.result))
        refuse('bankInstalment', 'instalmentUnfit');
      return undefined;
    }, onceFieldsPass);
