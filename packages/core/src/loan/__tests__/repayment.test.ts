import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '../../book';
import { addDays } from '../../calendar';
import {
  loanPayoff,
  loanRepayments,
  loanSchedule,
  planInstalment,
  planLoan,
  planLoanClosing,
  planLoanRemoval,
  scheduleTotals,
} from '..';
import { bookOf, personalLoan, written } from '../../debt/__tests__/books';

const repaymentIn = (book) => loanRepayments(book)[0];
const loanWith = (paid, terms) => bookOf(planLoan('loan', { ...personalLoan, ...terms }, paid));
const marked = (book, no, change) =>
  written(book, planInstalment('loan', repaymentIn(book).rows[no - 1], change));

describe('due dates', () => {
  it('start the month after the draw and return to the 31st after short months', () => {
    const terms = { ...personalLoan, startDate: '2027-12-31', reminderDay: 31, termMonths: 4 };
    expect(loanSchedule(terms).rows.map((row) => row.dueDate)).toEqual([
      '2028-01-31',
      '2028-02-29',
      '2028-03-31',
      '2028-04-30',
    ]);
  });
});

describe('marks on the schedule', () => {
  it('count the principal of unpaid rows as remaining, in any order', () => {
    expect(repaymentIn(loanWith(2)).remainingPrincipal).toBe(86_352_00);
    const skipped = repaymentIn(marked(loanWith(2), 1, { paid: false }));
    expect(skipped).toMatchObject({ paidCount: 1, remainingPrincipal: 86_352_00 + 6_693_48 });
  });

  it('have the same id on every device', () => {
    expect(marked(loanWith(0), 1, { paid: true }).Instalment).toEqual(loanWith(1).Instalment);
  });

  it('put a higher bank figure into interest and taxes', () => {
    const { rows } = repaymentIn(marked(loanWith(0), 1, { amount: 11_893_48 }));
    expect(rows[0]).toMatchObject({ principal: 6_693_48, interest: 4_000_00, kkdf: 600_00 });
    expect(rows.slice(1)).toEqual(repaymentIn(loanWith(0)).rows.slice(1));
  });

  it('move principal to or from the last row when there is no interest', () => {
    const free = loanWith(0, { principal: 10_000_00, monthlyRate: '0', termMonths: 3 });
    const { rows } = repaymentIn(marked(free, 1, { amount: 3_334_00 }));
    expect(rows.map((row) => row.amount)).toEqual([3_334_00, 3_333_33, 3_332_67]);
  });

  it('survive paying the row and editing the terms', () => {
    const corrected = marked(loanWith(1), 2, { amount: 10_600_00, dueDate: '2027-01-22' });
    const paid = marked(corrected, 2, { paid: true });
    const edited = repaymentIn(
      written(paid, planLoan('loan', { ...personalLoan, termMonths: 24 }))
    );
    expect(edited.rows).toHaveLength(24);
    expect(edited.paidCount).toBe(2);
    expect(edited.rows[1]).toMatchObject({ amount: 10_600_00, dueDate: '2027-01-22', paid: true });
  });

  it('never make a part negative or lose principal, whatever is corrected', () => {
    const marks = fc.array(
      fc.record({ no: fc.integer({ min: 1, max: 14 }), amount: fc.integer({ min: 1, max: 1e7 }) })
    );
    fc.assert(
      fc.property(marks, fc.constantFrom('0', '0.01', '3'), (given, monthlyRate) => {
        const { rows } = loanSchedule({ ...personalLoan, monthlyRate }, given);
        expect(sumBy(rows, (row) => row.principal)).toBe(personalLoan.principal);
        const parts = rows.flatMap((row) => [row.principal, row.interest, row.kkdf, row.bsmv]);
        expect(Math.min(...parts)).toBeGreaterThanOrEqual(0);
      })
    );
  });
});

describe('closing early', () => {
  it('costs the remaining principal on the day of an instalment', () => {
    expect(loanPayoff(repaymentIn(loanWith(6)), '2027-05-20')).toMatchObject({
      total: 55_713_76,
      fee: 0,
      saved: 6 * 10_593_48 - 55_713_76,
    });
  });

  it('adds interest and taxes for the days since', () => {
    // 55,713.76 × 3% × 10 / 30 = 557.14, and 83.57 of each tax.
    expect(loanPayoff(repaymentIn(loanWith(6)), '2027-05-30').interest).toBe(724_28);
  });

  it('charges a missed instalment in full, and nothing for a month paid ahead', () => {
    expect(loanPayoff(repaymentIn(loanWith(5)), '2027-05-20').total).toBe(55_713_76 + 10_593_48);
    expect(loanPayoff(repaymentIn(loanWith(6)), '2027-05-10').total).toBe(55_713_76);
  });

  it('adds 2% on a housing loan with over 36 months left, and 1% after that', () => {
    const housing = { kind: 'housing', termMonths: 37, kkdf: '0', bsmv: '0' };
    const atDraw = (terms) => loanPayoff(repaymentIn(loanWith(0, terms)), personalLoan.startDate);
    expect(atDraw(housing)).toMatchObject({ feeRate: '2', fee: 2_000_00, total: 102_000_00 });
    expect(atDraw({ ...housing, termMonths: 36 }).fee).toBe(1_000_00);
    expect(atDraw({ ...housing, monthlyRate: '0' }).fee).toBe(0);
  });

  it('never costs more than paying on, and the saving is the difference', () => {
    const kinds = fc.constantFrom('personal', 'housing');
    fc.assert(
      fc.property(fc.nat(12), fc.integer({ min: -30, max: 400 }), kinds, (paid, days, kind) => {
        const repayment = repaymentIn(loanWith(paid, { kind }));
        const { total, saved, fee } = loanPayoff(repayment, addDays(personalLoan.startDate, days));
        expect(total - fee + saved).toBe(scheduleTotals(repayment.unpaid).amount);
        expect(saved).toBeGreaterThanOrEqual(fee);
        expect(total).toBeGreaterThanOrEqual(repayment.remainingPrincipal);
      })
    );
  });

  it('leaves nothing to pay, and deleting the loan leaves no record', () => {
    const closing = planLoanClosing('loan', { amount: 55_713_76, date: '2027-05-20' });
    const book = written(loanWith(6), closing);
    expect(repaymentIn(book)).toMatchObject({ unpaid: [], remainingPrincipal: 0, paidCount: 6 });
    expect(written(book, planLoanRemoval(book, 'loan'))).toEqual(EMPTY_BOOK);
  });
});
