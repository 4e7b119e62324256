import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '../../book';
import {
  movementForm,
  overdraftEstimate,
  overdraftForm,
  overdraftUsages,
  planMovement,
  planOverdraft,
  planOverdraftRemoval,
} from '..';
import { bookOf, faultsIn, salaryAccount, written } from '../../debt/__tests__/books';

const today = '2027-01-07';
const usageIn = (book) => overdraftUsages(book, today)[0];
const line = (kind, amount, date) => planMovement('overdraft', { id: date, kind, amount, date });

/** 20,000 from the 1st, 5,000 from the 3rd and 15,000 from the 5th. */
const book = bookOf(
  planOverdraft(salaryAccount, [], { id: 'opening', date: '2027-01-01' }),
  line('payment', 15_000_00, '2027-01-03'),
  line('draw', 10_000_00, '2027-01-05')
);

describe('overdraft estimate', () => {
  it('is 43.33 a day on 20,000 at 5%, and the unrounded day times the period', () => {
    expect(overdraftEstimate(salaryAccount, 20_000_00, today)).toMatchObject({
      daily: 43_33,
      monthly: 1_343_33,
      periodDays: 31,
      statementDate: '2027-01-31',
    });
  });

  it.each([
    [31, '2027-01-31', '2027-01-31', 31],
    [31, '2027-02-01', '2027-02-28', 28],
    [30, '2027-03-01', '2027-03-30', 30],
    [15, '2027-12-16', '2028-01-15', 31],
  ])('with statement day %i, on %s runs to %s', (statementDay, day, statementDate, periodDays) => {
    expect(overdraftEstimate({ monthlyRate: '5', statementDay }, 0, day)).toMatchObject({
      statementDate,
      periodDays,
    });
  });
});

describe('overdraft log', () => {
  it('gives the used balance, newest line first', () => {
    const { used, available, movements } = usageIn(book);
    expect([used, available]).toEqual([15_000_00, 35_000_00]);
    expect(movements.map(({ amount }) => amount)).toEqual([10_000_00, 15_000_00, 20_000_00]);
  });

  it('gains a line when the balance is edited, and none when it is not', () => {
    const editedTo = (used) => {
      const writes = planOverdraft({ ...salaryAccount, used }, usageIn(book).movements, {
        id: 'edit',
        date: today,
      });
      return usageIn(written(book, writes));
    };
    expect(editedTo(12_000_00).movements[0]).toMatchObject({ kind: 'payment', amount: 3_000_00 });
    expect(editedTo(15_000_00).movements).toHaveLength(3);
  });

  it('owes nothing, and still takes a draw, after two devices repaid the same money', () => {
    const merged = usageIn(written(book, line('payment', 30_000_00, '2027-01-06')));
    expect(merged.used).toBe(0);
    expect(
      faultsIn(movementForm(merged, today), { kind: 'draw', amount: '1', date: today })
    ).toEqual({});
  });

  it('goes with the overdraft', () => {
    expect(written(book, planOverdraftRemoval(usageIn(book)))).toEqual(EMPTY_BOOK);
  });
});

describe('overdraft forms', () => {
  it.each([
    ['payment', '15000', today, undefined, undefined],
    ['payment', '15180', today, undefined, undefined],
    ['payment', '15400', today, undefined, 'aboveUsed'],
    ['payment', '5100', '2027-01-02', undefined, 'aboveUsed'],
    ['payment', '20000', '2027-01-03', '2027-01-03', undefined],
    ['draw', '35000', today, undefined, undefined],
    ['draw', '35000.01', today, undefined, 'aboveLimit'],
    ['interestAdded', '35000.01', today, undefined, undefined],
    ['draw', '14000', '2027-01-01', 'opening', 'alreadyRepaid'],
  ])('a %s of %s on %s in place of %s: %s', (kind, amount, date, editedId, reason) => {
    const faults = faultsIn(movementForm(usageIn(book), today, editedId), {
      kind,
      amount,
      date,
    });
    expect(faults).toEqual({ amount: reason && `overdrafts:errors.${reason}` });
  });

  it('refuses a balance above the limit, once there is a limit to compare with', () => {
    const typed = {
      bank: 'Bank',
      limit: '100',
      used: '101',
      monthlyRate: '5',
      statementDay: '31',
      since: today,
    };
    expect(faultsIn(overdraftForm(today), typed)).toEqual({ used: 'overdrafts:errors.aboveLimit' });
    expect(faultsIn(overdraftForm(today), { ...typed, limit: '' })).toEqual({ limit: 'required' });
  });
});
