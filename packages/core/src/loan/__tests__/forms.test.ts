import { mapValues } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  extraIn,
  instalmentForm,
  loanClosingForm,
  loanForm,
  loanProposals,
  loanRepayments,
  planLoan,
} from '..';
import { applyProposals } from '../../form';
import { bookOf, faultsIn, personalLoan } from '../../debt/__tests__/books';
import { prepaid, repaymentIn } from './support';

const proposedFor = (values, today) =>
  applyProposals(values, loanProposals(today), { follows: { reminderDay: !values.reminderDay } })
    .values;

const typed = {
  ...mapValues(personalLoan, String),
  name: '',
  principal: '100000',
  firstDueDate: '',
  bankInstalment: '',
  alreadyPaid: '2',
};
const [repayment] = loanRepayments(bookOf(planLoan('loan', personalLoan, 6)));

describe('loan forms', () => {
  it('reads what was typed into a loan', () => {
    expect(loanForm().parse(typed)).toEqual({ ...personalLoan, name: '', alreadyPaid: 2 });
  });

  it.each([
    ['termMonths', '0', 'outOfRange'],
    ['termMonths', '121', 'outOfRange'],
    ['termMonths', '', 'outOfRange'],
    ['principal', '0', 'notPositive'],
    ['principal', '-5', 'notPositive'],
    ['monthlyRate', '45', 'debts:errors.rateTooHigh'],
    ['reminderDay', '32', 'outOfRange'],
    ['firstDueDate', '2026-11-20', 'loans:errors.firstDate'],
    ['bankInstalment', '1059.35', 'loans:errors.instalmentUnfit'],
    ['bankInstalment', '105934.80', 'loans:errors.instalmentUnfit'],
    ['alreadyPaid', '13', 'loans:errors.paidAboveTerm'],
  ])('refuses %s "%s" under that field alone', (field, text, fault) => {
    expect(faultsIn(loanForm(), { ...typed, [field]: text })).toEqual({ [field]: fault });
  });

  it('refuses a new term that would drop a paid instalment', () => {
    const withTerm = (termMonths) => faultsIn(loanForm(repayment), { ...typed, termMonths });
    expect(withTerm('5')).toEqual({ termMonths: 'loans:errors.termBelowPaid' });
    expect(withTerm('6')).toEqual({});
  });

  it('refuses a principal or a start that leaves no room for a prepayment', () => {
    const book = prepaid(bookOf(planLoan('loan', personalLoan, 1)), {
      amount: '20000',
      date: '2027-01-07',
    });
    const faultsWith = (change) => faultsIn(loanForm(repaymentIn(book)), { ...typed, ...change });
    expect(faultsWith({ principal: '10000' })).toEqual({ principal: 'loans:errors.belowPrepaid' });
    expect(faultsWith({ startDate: '2027-01-08' })).toEqual({
      startDate: 'loans:errors.afterPayment',
    });
    expect(faultsWith({ principal: '30000' })).toEqual({});
  });

  it('tells a bank’s correction from an extra payment', () => {
    const extraOf = (amount) => extraIn(repayment, repayment.rows[6], amount);
    expect([9_000_00, 11_893_48, 30_593_48].map(extraOf)).toEqual([0, 0, 20_000_00]);
  });

  it('proposes as paid the instalments before today, up to the term', () => {
    const days = ['2027-01-20', '2027-01-21', '2030-01-01'];
    expect(days.map((today) => proposedFor(typed, today).alreadyPaid)).toEqual(['1', '2', '12']);
  });

  it('proposes the start’s day of the month, and no taxes on a home', () => {
    const housing = { kind: 'housing', startDate: '2027-01-05', termMonths: '' };
    expect(proposedFor(housing, '2027-01-07')).toMatchObject({
      kkdf: '0',
      bsmv: '0',
      reminderDay: '5',
      alreadyPaid: '0',
    });
  });

  it('stores only what differs from the computed row', () => {
    const form = instalmentForm(repayment.loan, repayment.rows[11]);
    expect(form.parse({ amount: '', dueDate: '2027-11-20' })).toEqual({});
    expect(faultsIn(form, { amount: '100', dueDate: '2026-01-01' })).toEqual({
      amount: 'loans:errors.belowPrincipal',
      dueDate: 'loans:errors.beforeStart',
    });
  });

  it('closes a loan no later than today', () => {
    const form = loanClosingForm(repayment, '2027-01-07');
    expect(faultsIn(form, { amount: '1', date: '2027-01-08' })).toEqual({ date: 'tooLate' });
  });

  it('asks for the closing amount only when the computed one cannot be stored', () => {
    const empty = { amount: '', date: '2027-01-07' };
    const [largest] = loanRepayments(
      bookOf(planLoan('loan', { ...personalLoan, principal: 999_999_999_99 }))
    );
    expect(loanClosingForm(repayment, empty.date).parse(empty).amount).toBe(
      repayment.remainingPrincipal
    );
    expect(faultsIn(loanClosingForm(largest, empty.date), empty)).toEqual({ amount: 'required' });
  });
});
