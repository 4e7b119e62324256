import { describe, expect, it } from 'vitest';
import { EMPTY_BOOK } from '../../book';
import { debtOverview, isOverdue } from '../../debt';
import { put } from '../../record';
import { personDebtForm, personLedgers, personRepaymentForm, planPersonDebtRemoval } from '..';
import { bookOf, borrowedCoins, faultsIn, quotes, written } from '../../debt/__tests__/books';

const today = '2027-01-07';
const twoBack = put('PersonRepayment', {
  id: 'two',
  debtId: 'coins',
  amount: 2_00,
  date: '2026-09-01',
});
const bookWith = (terms) => bookOf(put('PersonDebt', { ...borrowedCoins, ...terms }), twoBack);
const [ledger] = personLedgers(bookWith());

describe('a debt in coins', () => {
  it('is owed at the ask and is worth the bid when lent', () => {
    expect(debtOverview(bookWith(), today, quotes).totalOwed).toBe(3 * 11_590_00);
    expect(debtOverview(bookWith({ direction: 'lent' }), today, quotes)).toMatchObject({
      totalOwed: 0,
      lent: { total: 3 * 11_450_00 },
    });
  });

  it('is named as left out while it has no price', () => {
    expect(debtOverview(bookWith(), today)).toMatchObject({
      totalOwed: 0,
      unpriced: [{ unit: 'quarter-gold', amount: 3_00 }],
    });
  });

  it('falls due in coins, only if it has a date, and waits for no working day', () => {
    expect(debtOverview(bookWith(), today).dues).toEqual([]);
    const [due] = debtOverview(bookWith({ dueDate: '2027-01-09' }), today).dues;
    expect(due).toMatchObject({ unit: 'quarter-gold', amount: 3_00 });
    expect(isOverdue(due, '2027-01-10')).toBe(true);
  });

  it('takes its repayments with it when deleted', () => {
    expect(written(bookWith(), planPersonDebtRemoval(ledger))).toEqual(EMPTY_BOOK);
  });
});

describe('its forms', () => {
  const typed = { ...borrowedCoins, amount: '5', dueDate: '', note: '' };

  it.each([
    ['amount', '4.5', 'notWhole'],
    ['amount', '1', 'persons:errors.belowRepaid'],
    ['unit', 'usd', 'persons:errors.unitFixed'],
    ['date', '2026-09-02', 'persons:errors.afterRepayment'],
    ['dueDate', '2026-05-31', 'persons:errors.beforeDebt'],
  ])('refuse %s "%s" in an edit', (field, text, fault) => {
    expect(faultsIn(personDebtForm(today, ledger), { ...typed, [field]: text })).toEqual({
      [field]: fault,
    });
  });

  it('take back no more than is left, counting the repayment being edited', () => {
    const faultsOf = (amount, editedId) =>
      faultsIn(personRepaymentForm(ledger, today, editedId), { amount, date: today });
    expect(faultsOf('4')).toEqual({ amount: 'persons:errors.aboveLeft' });
    expect(faultsOf('5', 'two')).toEqual({});
  });
});
