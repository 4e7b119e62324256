import { compact } from 'es-toolkit';
import { z } from 'zod';
import { daysBetween } from '../calendar';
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
import type { RepaymentPlan } from './annuity';
import { storedFirstDate, usualFirstDate } from './dates';
import { openingPlan } from './plan';
import { LOAN_KINDS, MAX_LOAN_MONTHS, type Loan, type LoanTerms } from './records';
import { prepaymentsOf, type LoanRepayment } from './repayment';
import { endsInPrepayment, loanSchedule, scheduleTotals } from './schedule';

/** Far above any bank's monthly rate, and below most yearly ones typed by mistake. */
const MAX_MONTHLY_RATE = 20;
const MAX_FIRST_PERIOD_DAYS = 400;

/** Insurance and a spread deferral add less than this share to what the formula repays. */
const MOST_ABOVE_FORMULA = 0.5;
/** The share by which a last instalment may differ from the others. */
const LAST_ROW_PLAY = 0.02;

export const monthlyRateField = decimalField({ allowZero: true, decimals: 4 }).refine(
  (rate) => Number(rate) <= MAX_MONTHLY_RATE,
  fieldMessage('debts:errors.rateTooHigh', { max: MAX_MONTHLY_RATE })
);

const taxField = decimalField({ allowZero: true, max: 100, decimals: 2 });

/** Whether a bank's instalment can belong to the same loan as the formula's plan. */
export function fitsPlan({ instalment, rows }: RepaymentPlan, formula: RepaymentPlan) {
  const lastGap = Math.abs((rows.at(-1)?.amount ?? 0) - instalment);
  const excess = scheduleTotals(rows).amount / scheduleTotals(formula.rows).amount - 1;
  return lastGap <= instalment * LAST_ROW_PLAY && excess <= MOST_ABOVE_FORMULA;
}

export const loanFields = z.object({
  kind: z.enum(LOAN_KINDS),
  name: labelField,
  principal: kurusField(),
  monthlyRate: monthlyRateField,
  termMonths: wholeNumberField(1, MAX_LOAN_MONTHS),
  startDate: dayField(),
  reminderDay: wholeNumberField(1, 31),
  kkdf: taxField,
  bsmv: taxField,
  firstDueDate: optionalField(dayField()),
  bankInstalment: optionalField(kurusField()),
  alreadyPaid: wholeNumberField(0, MAX_LOAN_MONTHS),
});

/** The first date as the form shows it: empty where it follows from the start and the day. */
export const chosenFirstDate = (loan: LoanTerms) =>
  loan.firstDueDate === usualFirstDate(loan) ? undefined : loan.firstDueDate;

/** An edit keeps a loan's first period, and its printed plan, until it changes what they rest on. */
function termsOf<Typed extends LoanTerms>(typed: Typed, edited?: Loan): Typed & LoanTerms {
  const before = edited && { ...edited, firstDueDate: chosenFirstDate(edited) };
  const kept = (...fields: (keyof LoanTerms)[]) =>
    fields.every((field) => typed[field] === before?.[field]) ? edited : undefined;
  const sameDates = kept('startDate', 'reminderDay', 'firstDueDate');
  return {
    ...typed,
    firstDueDate: sameDates ? sameDates.firstDueDate : storedFirstDate(typed),
    printedRows: kept('principal', 'termMonths', 'reminderDay', 'firstDueDate', 'bankInstalment')
      ?.printedRows,
  };
}

function hasFirstPeriod({ startDate, firstDueDate }: LoanTerms) {
  const days = firstDueDate && daysBetween(startDate, firstDueDate);
  return typeof days !== 'number' || (days > 0 && days <= MAX_FIRST_PERIOD_DAYS);
}

/** The terms must leave room for every payment, of a new loan and of an edited one alike. */
export function loanForm(edited?: LoanRepayment) {
  const lastPaid = edited?.rows.filter((row) => row.paid).at(-1)?.no ?? 0;
  const prepayments = edited ? prepaymentsOf(edited) : [];
  const lastPrepaid = prepayments.at(-1)?.after ?? 0;
  const datedPayments = compact([...prepayments, edited?.closing?.payment]);
  return loanFields
    .extend({
      startDate: loanFields.shape.startDate.refine(
        (day) => datedPayments.every(({ date }) => date >= day),
        'loans:errors.afterPayment'
      ),
      termMonths: loanFields.shape.termMonths
        .refine(
          (term) => term >= lastPaid,
          fieldMessage('loans:errors.termBelowPaid', { no: lastPaid })
        )
        .refine((term) => term > lastPrepaid, 'loans:errors.termBelowPrepaid'),
    })
    .refine(
      ({ alreadyPaid, termMonths }) => alreadyPaid <= termMonths,
      underField('alreadyPaid', 'loans:errors.paidAboveTerm')
    )
    .refine(hasFirstPeriod, underField('firstDueDate', 'loans:errors.firstDate'))
    .transform((typed) => termsOf(typed, edited?.loan))
    .refine(
      (terms) => !endsInPrepayment(loanSchedule(terms, edited?.marks, prepayments)),
      underField('principal', 'loans:errors.belowPrepaid')
    )
    .refine(
      (terms) =>
        !terms.bankInstalment ||
        fitsPlan(openingPlan(terms), openingPlan({ ...terms, bankInstalment: undefined })),
      underField('bankInstalment', 'loans:errors.instalmentUnfit')
    );
}
