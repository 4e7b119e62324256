import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '../../book';
import { addDays } from '../../calendar';
import {
  fallsShort,
  loanClosingForm,
  loanLines,
  loanPayoff,
  loanRepayment,
  planInstalment,
  planLoanClosing,
  planLoanRemoval,
  prepaymentForm,
  previewPrepayment,
  principalPaidBy,
  scheduleTotals,
} from '..';
import { faultsIn, personalLoan, written } from '../../debt/__tests__/books';
import { enteredLoan, prepaid, previewOf, repaymentIn, typedPrepayment } from './support';

const today = '2027-01-07';

/** 28,060.70 a month on the 28th. One is paid, which leaves 998,839.30. */
const mortgage = enteredLoan({
  kind: 'housing',
  principal: '1000000',
  monthlyRate: '2.69',
  termMonths: '120',
  startDate: '2026-11-28',
});
const part = { amount: '200000', date: today };

describe('paying off part', () => {
  it('comes off the principal, with its own ten days of interest and the housing fee', () => {
    const { prepayment, toPay, result } = previewOf(mortgage, part);
    expect(prepayment).toMatchObject({ after: 1, charges: 1_793_33, fee: 4_000_00 });
    expect(toPay).toBe(205_793_33);
    expect(result.remainingPrincipal).toBe(798_839_30);
    expect(previewOf(mortgage, { ...part, fee: '0' }).toPay).toBe(201_793_33);
  });

  it('agrees with the textbook annuity on either choice, and saves more on a shorter term', () => {
    const loans = fc.record({
      rate: fc.integer({ min: 50, max: 450 }),
      term: fc.integer({ min: 6, max: 60 }),
      paid: fc.nat(4),
      share: fc.integer({ min: 5, max: 90 }),
    });
    fc.assert(
      fc.property(loans, ({ rate, term, paid, share }) => {
        const book = enteredLoan({
          monthlyRate: String(rate / 100),
          termMonths: String(term),
          startDate: '2026-01-15',
          alreadyPaid: String(paid),
        });
        const { remainingPrincipal, instalment } = repaymentIn(book);
        const lira = Math.floor((remainingPrincipal * share) / 100_00);
        const typed = { amount: String(lira), date: `2026-0${paid + 1}-15` };
        const [lower, shorter] = ['instalment', 'term'].map((lowers) =>
          previewOf(book, { ...typed, lowers })
        );

        const r = (rate / 100_00) * 1.3;
        const left = remainingPrincipal - lira * 100;
        expect(
          Math.abs(lower.result.instalment - (left * r) / (1 - (1 + r) ** (paid - term)))
        ).toBeLessThan(0.51);
        const months = -Math.log(1 - (left * r) / instalment) / Math.log(1 + r);
        expect(Math.abs(shorter.result.unpaid.length - months - 0.5)).toBeLessThan(0.501);
        expect(shorter.saved).toBeGreaterThan(lower.saved);
      })
    );
  });

  it('saves what it says: the whole loan costs that much less, but for the fee', () => {
    const totalOf = (book) => scheduleTotals(loanLines(repaymentIn(book))).amount;
    const { saved, prepayment } = previewOf(mortgage, part);
    expect(totalOf(mortgage) - totalOf(prepaid(mortgage, part))).toBe(saved - prepayment.fee);
  });

  it('leaves an instalment paid ahead as it was', () => {
    const ahead = written(mortgage, planInstalment('loan', { no: 2 }, { paid: true }));
    const { rows } = repaymentIn(prepaid(ahead, part));
    expect(rows.slice(0, 2)).toEqual(repaymentIn(ahead).rows.slice(0, 2));
    expect(rows[2].amount).toBeLessThan(rows[1].amount);
  });

  it('drops figures copied from the old plan, and takes the bank’s new one', () => {
    const corrected = written(mortgage, planInstalment('loan', { no: 5 }, { amount: 28_061_00 }));
    const { unpaid } = repaymentIn(prepaid(corrected, { ...part, bankInstalment: '22450' }));
    expect(new Set(unpaid.map(({ amount }) => amount))).toEqual(new Set([22_450_00]));
  });

  it('previews the saving and the fee without the figures that it will drop', () => {
    const copied = repaymentIn(mortgage).unpaid.map((row) =>
      planInstalment('loan', row, { amount: row.amount })
    );
    expect(previewOf(written(mortgage, copied), part)).toMatchObject({
      saved: previewOf(mortgage, part).saved,
      highestFee: 4_000_00,
    });
  });

  it('replaces itself when edited, and goes with the loan', () => {
    const edited = prepaid(prepaid(mortgage, part), { ...part, amount: '100000' });
    expect(repaymentIn(edited).remainingPrincipal).toBe(898_839_30);
    expect(written(edited, planLoanRemoval(edited, 'loan'))).toEqual(EMPTY_BOOK);
  });

  it('refuses the whole balance, and a past one that would undo paid instalments', () => {
    const faultsOf = (book, typed) =>
      faultsIn(prepaymentForm(repaymentIn(book), 'part', today), typedPrepayment(typed));
    expect(faultsOf(mortgage, { ...part, amount: '998839.30' })).toEqual({
      amount: 'loans:errors.wholeBalance',
    });
    const tenPaid = enteredLoan({ startDate: '2026-03-01' });
    expect(faultsOf(tenPaid, { amount: '50000', date: '2026-04-01', lowers: 'term' })).toEqual({
      amount: 'loans:errors.dropsPaid',
    });
  });
});

describe('a closed loan', () => {
  const book = enteredLoan({
    principal: '200000',
    monthlyRate: '3.5',
    termMonths: '24',
    startDate: '2025-11-05',
  });

  it('shows what was really paid, ending in a closing row', () => {
    const lines = loanLines(
      repaymentIn(written(book, planLoanClosing('loan', { amount: 110_500_00, date: today })))
    );
    expect(lines).toHaveLength(15);
    expect(scheduleTotals(lines)).toMatchObject({ amount: 304_628_76, principal: 200_000_00 });
    expect(fallsShort(lines[14])).toBe(false);
  });

  it('is doubted when the amount is well short of the principal', () => {
    const { principal } = loanPayoff(repaymentIn(mortgage), today);
    expect(fallsShort({ amount: 200_000_00, principal })).toBe(true);
  });

  it('cannot be dated before a paid instalment or a prepayment', () => {
    const faultsOn = (book, date) =>
      faultsIn(loanClosingForm(repaymentIn(book), today), { amount: '', date });
    expect(faultsOn(book, '2027-01-04')).toEqual({ date: 'loans:errors.beforePaid' });
    expect(faultsOn(book, '2027-01-05')).toEqual({});
    expect(faultsOn(prepaid(mortgage, part), '2027-01-06')).toEqual({
      date: 'loans:errors.beforePrepaid',
    });
  });

  it('takes the balance of its own day when dated back', () => {
    const sixPaid = repaymentIn(enteredLoan({ startDate: '2026-01-20', alreadyPaid: '6' }));
    expect(loanClosingForm(sixPaid, today).parse({ amount: '', date: '2026-07-30' }).amount).toBe(
      55_713_76 + 724_28
    );
  });
});

it('repays exactly the principal under any mix of plan, prepayments, corrections and closing', () => {
  const maybe = (arbitrary) => fc.option(arbitrary, { nil: undefined, freq: 2 });
  const amount = fc.oneof(
    fc.integer({ min: 1, max: 150_000_00 }),
    fc.integer({ min: 1, max: 20_000_00 })
  );
  const day = fc.integer({ min: 1, max: 400 }).map((days) => addDays(personalLoan.startDate, days));
  const terms = fc.record({
    kind: fc.constantFrom('personal', 'housing'),
    monthlyRate: fc.constantFrom('0', '0.01', '3', '20'),
    termMonths: fc.integer({ min: 1, max: 30 }),
    firstDueDate: maybe(day),
    bankInstalment: maybe(amount),
  });
  const marks = fc.array(
    fc.record({
      no: fc.integer({ min: 1, max: 30 }),
      paid: fc.boolean(),
      amount: maybe(amount),
      dueDate: maybe(day),
    })
  );
  const prepayments = fc.array(
    fc.record({
      id: fc.uuid(),
      date: day,
      after: fc.nat(12),
      amount,
      lowers: fc.constantFrom('instalment', 'term'),
      charges: fc.nat(900_00),
      fee: fc.nat(900_00),
      bankInstalment: maybe(amount),
    }),
    { maxLength: 4 }
  );
  fc.assert(
    fc.property(
      terms,
      marks,
      prepayments,
      maybe(fc.record({ amount, date: day })),
      (terms, ...records) => {
        const lines = loanLines(loanRepayment({ ...personalLoan, ...terms }, ...records));
        expect(sumBy(lines, (line) => line.principal)).toBe(personalLoan.principal);
        const parts = lines.flatMap((line) => [
          line.principal,
          line.interest,
          line.kkdf,
          line.bsmv,
        ]);
        expect(parts.filter((part) => part < 0 || !Number.isInteger(part))).toEqual([]);
      }
    ),
    { numRuns: 1000 }
  );
});

describe('a sum that left the pocket', () => {
  it('pays its own interest and fee first', () => {
    // Ten days at 2.69% are 871.42 of it, and the fee of 2% is 1,943.70.
    expect(principalPaidBy(repaymentIn(mortgage), 100_000_00, today, today)).toBe(97_184_88);
  });

  it('is never exceeded, and is missed only by rounding', () => {
    const repayment = repaymentIn(enteredLoan({ startDate: '2026-11-20' }));
    fc.assert(
      fc.property(fc.integer({ min: 1_00, max: 80_000_00 }), (paid) => {
        const amount = principalPaidBy(repayment, paid, today, today);
        const entry = { id: 'part', date: today, amount, lowers: 'term' };
        expect([0, 1, 2, 3]).toContain(paid - previewPrepayment(repayment, entry, today).toPay);
      }),
      { numRuns: 30 }
    );
  });
});
