import { pick } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import {
  feesIn,
  loanForm,
  loanFormValues,
  loanPayoff,
  loanSchedule,
  planInstalment,
  planLoan,
  termsOfPrintedPlan,
} from '..';
import { bookOf, personalLoan, written } from '../../debt/__tests__/books';
import { enteredLoan, prepaid, repaymentIn, typedLoan } from './support';

const amountsIn = (rows) => [...new Set(rows.map(({ amount }) => amount))];

function editedWith(book, typed) {
  const repayment = repaymentIn(book);
  const terms = loanForm(repayment).parse({ ...loanFormValues(repayment.loan), ...typed });
  return repaymentIn(written(book, planLoan('loan', terms)));
}

describe('the first period', () => {
  it('stores nothing new for a loan that follows the formula', () => {
    const { loan } = repaymentIn(enteredLoan({ startDate: personalLoan.startDate }));
    expect(loan).toStrictEqual({
      ...personalLoan,
      name: '',
      id: 'loan',
      updatedAt: loan.updatedAt,
    });
  });

  it('does not end two days after the draw, and its interest follows its days', () => {
    const { rows, paidCount } = repaymentIn(
      enteredLoan({ startDate: '2026-12-30', reminderDay: '1' })
    );
    expect(paidCount).toBe(0);
    expect(rows[0]).toMatchObject({
      dueDate: '2027-02-01',
      interest: 3_300_00,
      kkdf: 495_00,
      principal: 6_693_48,
    });
    expect(amountsIn(rows.slice(1))).toEqual([10_593_48]);
  });

  it.each([
    ['2027-03-30', '1', ['2027-05-01', '2027-06-01']],
    ['2027-03-01', '28', ['2027-03-28', '2027-04-28']],
    ['2027-02-28', '31', ['2027-03-31', '2027-04-30']],
  ])('ending on %s is followed, on day %s, by about a month', (firstDueDate, reminderDay, next) => {
    const { rows } = repaymentIn(enteredLoan({ firstDueDate, reminderDay }));
    expect(rows.slice(1, 3).map(({ dueDate }) => dueDate)).toEqual(next);
  });

  it('is as short as the user says', () => {
    const { rows } = repaymentIn(
      enteredLoan({ startDate: '2026-12-30', firstDueDate: '2027-01-01' })
    );
    expect(rows.slice(0, 2)).toMatchObject([{ interest: 200_00 }, { dueDate: '2027-02-01' }]);
  });

  it('stays a month on a loan stored without one, until its dates are changed', () => {
    const stored = bookOf(
      planLoan('loan', { ...personalLoan, startDate: '2026-12-30', reminderDay: 1 })
    );
    expect(repaymentIn(stored).rows[0]).toMatchObject({
      dueDate: '2027-01-01',
      interest: 3_000_00,
    });
    expect(editedWith(stored, { name: 'Kitchen' }).rows).toEqual(repaymentIn(stored).rows);
    expect(editedWith(stored, { reminderDay: '2' }).rows[0].dueDate).toBe('2027-02-02');
  });
});

describe('a three-month deferral with equal instalments', () => {
  // 100,000 × (1 + 3.9% × 120 / 30) is owed on the first date: 11,786.39 twelve times from then.
  const book = enteredLoan({
    startDate: '2026-12-01',
    firstDueDate: '2027-03-31',
    bankInstalment: '11786.39',
  });
  const { rows } = repaymentIn(book);

  it('takes the bank’s figure on every row, and pays the deferred interest first', () => {
    expect(amountsIn(rows)).toEqual([11_786_39]);
    expect(rows.slice(0, 2)).toMatchObject([{ principal: 0 }, { dueDate: '2027-04-30' }]);
    expect(rows[1].balance / 100).toBeCloseTo((115_600 - 11_786.39) * 1.039 - 11_786.39, 1);
  });

  it('keeps that interest in a closing and after a prepayment', () => {
    const onePaid = written(book, planInstalment('loan', { no: 1 }, { paid: true }));
    const owed = 115_600 - 11_786.39;
    expect(loanPayoff(repaymentIn(onePaid), '2027-03-31').total / 100).toBeCloseTo(owed, 1);
    const { instalment } = repaymentIn(prepaid(onePaid, { amount: '40000', date: '2027-03-31' }));
    expect(instalment / 100).toBeCloseTo(((owed - 40_000) * 0.039) / (1 - 1.039 ** -11), 1);
  });
});

describe('what else the bank decides', () => {
  it.each(['10594', '10650'])('an instalment of %s is on all twelve rows', (bankInstalment) => {
    expect(amountsIn(repaymentIn(enteredLoan({ bankInstalment })).rows)).toEqual([
      bankInstalment * 100,
    ]);
  });

  it('taxes go by the day of the draw', () => {
    expect(typedLoan({ startDate: '2023-03-10' })).toMatchObject({ kkdf: '15', bsmv: '10' });
  });

  it('the next instalment is the earliest, when one is moved past another', () => {
    const moved = written(
      enteredLoan({}),
      planInstalment('loan', { no: 1 }, { dueDate: '2027-03-20' })
    );
    expect(repaymentIn(moved).unpaid[0]).toMatchObject({ no: 2, dueDate: '2027-03-07' });
  });
});

describe('a printed plan', () => {
  const { rows } = loanSchedule(personalLoan);
  const printed = (...columns) =>
    rows.map((row) => pick(row, ['no', 'dueDate', 'amount', ...columns]));

  it.each([
    [['principal', 'interest', 'kkdf', 'bsmv', 'balance']],
    [['interest', 'kkdf', 'bsmv', 'balance']],
  ])('with the columns %s gives back its loan', (columns) => {
    const terms = termsOfPrintedPlan({ rows: printed(...columns) });
    expect(terms).toMatchObject(personalLoan);
    expect(loanSchedule(terms).rows).toEqual(rows);
  });

  it('is refused with a row or its last page missing', () => {
    const whole = printed('principal', 'balance');
    expect(termsOfPrintedPlan({ rows: whole.filter(({ no }) => no !== 4) })).toBeUndefined();
    expect(termsOfPrintedPlan({ rows: whole.slice(0, 8) })).toBeUndefined();
  });

  it('keeps its insurance and dates, also through a change of name', () => {
    const read = printed('principal', 'interest', 'kkdf', 'bsmv');
    read[2] = { ...read[2], amount: read[2].amount + 250_00, dueDate: '2027-02-22' };
    const book = bookOf(planLoan('loan', termsOfPrintedPlan({ rows: read })));
    const third = editedWith(book, { name: 'Kitchen' }).rows[2];
    expect([third.amount, feesIn(third), third.dueDate]).toEqual([10_843_48, 250_00, '2027-02-22']);
    expect(editedWith(book, { termMonths: '24' }).rows).toHaveLength(24);
  });
});
