import { describe, expect, it } from 'vitest';
import { planLoan } from '../../loan';
import { planOverdraft } from '../../overdraft';
import { comingMonths, debtOverview, dueGroups, isOverdue } from '..';
import { bookOf, cardPayment, cardWithPlan, personalLoan, salaryAccount } from './books';

const today = '2027-01-07';
const overdraft = planOverdraft(salaryAccount, [], { id: 'opening', date: '2026-12-31' });
const overview = debtOverview(
  bookOf(cardWithPlan, planLoan('loan', personalLoan), overdraft),
  today
);
const listed = (dues) => dues.map(({ kind, date, amount }) => [kind, date, amount]);

describe('debt overview', () => {
  it('owes the whole card, the used overdraft and the principal of the loan', () => {
    expect(overview.owed).toMatchObject({ card: 1_200_00, loan: 100_000_00, overdraft: 20_000_00 });
    expect(overview.totalOwed).toBe(121_200_00);
  });

  it('lists what is overdue first, then each month with its total', () => {
    const [overdue, january, february] = dueGroups(overview);
    expect(overdue.month).toBeUndefined();
    expect(listed(overdue.dues)).toEqual([['loan', '2026-12-20', 10_593_48]]);
    expect(listed(january.dues)).toEqual([
      ['card', '2027-01-11', 400_00],
      ['loan', '2027-01-20', 10_593_48],
      ['overdraft', '2027-01-31', 1_343_33],
    ]);
    expect(january).toMatchObject({ month: '2027-01', total: 12_336_81 });
    expect(listed(february.dues)).toContainEqual(['overdraft', '2027-02-28', 1_213_33]);
  });

  it('counts what is overdue into this month, and keeps empty months', () => {
    expect(comingMonths(overview, 1)).toMatchObject([{ month: '2027-01', amount: 22_930_29 }]);
    const card = debtOverview(bookOf(cardWithPlan), today);
    const amounts = comingMonths(card, 4).map(({ amount }) => amount);
    expect(amounts).toEqual([400_00, 400_00, 400_00, 0]);
  });

  it('moves what is left after a minimum payment to the next due date', () => {
    const book = bookOf(cardWithPlan, cardPayment(100_00));
    expect(listed(debtOverview(book, '2027-01-15').dues)).toEqual([
      ['card', '2027-02-11', 712_41],
      ['card', '2027-03-11', 400_00],
    ]);
  });

  it('settles a coming statement only together with those before it', () => {
    const { dues } = debtOverview(bookOf(cardWithPlan), today);
    const after = debtOverview(bookOf(cardWithPlan, cardPayment(dues[1].toSettle)), today);
    expect(listed(after.dues)).toEqual([['card', '2027-03-11', 400_00]]);
  });

  it('calls nothing overdue until the next working day has passed', () => {
    const saturday = { kind: 'loan', date: '2027-01-09' };
    expect(isOverdue(saturday, '2027-01-11')).toBe(false);
    expect(isOverdue(saturday, '2027-01-12')).toBe(true);
  });
});
