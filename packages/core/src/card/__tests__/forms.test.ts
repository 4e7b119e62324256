import { describe, expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import {
  addCard,
  cardForm,
  cardFormValues,
  editCard,
  printedStatementForm,
  printedStatementValues,
  proposedSettledParts,
  savePrintedStatement,
  spendForm,
  spendFormValues,
} from '..';
import { aCard, aSpend, aStatement, ledgerOn } from './support';

const TODAY = '2027-01-20';
const ledger = ledgerOn(TODAY, { card: { addedOn: '2027-01-07' } });

const faultyFields = (form, values) =>
  form.safeParse(values).error?.issues.map(({ path }) => path[0]);

describe('the card form', () => {
  const values = cardFormValues(aCard());

  test.each([
    ['name', '  '],
    ['last4', '48a1'],
    ['otherLast4', '1234, 56'],
    ['limit', '0'],
    ['cutDay', '29'],
    ['dueOffsetDays', '0'],
    ['debt', '-5'],
    ['minPayment', '100.01'],
  ])('refuses %s "%s"', (name, text) => {
    expect(faultyFields(cardForm, { ...values, debt: '100', [name]: text })).toEqual([name]);
  });

  test('an opening debt, even of zero, is the printed statement of the last cut', () => {
    expect(addCard('card', cardForm.parse(values), TODAY)).toHaveLength(1);
    const [, opening] = addCard('card', cardForm.parse({ ...values, debt: '0' }), TODAY);
    expect(opening.data).toMatchObject({ debt: 0, cutDate: '2027-01-15', dueDate: '2027-01-25' });
  });

  const IMPORT = { status: 'applied', docType: 'cardStatement', targets: ['card'] };
  test.each([
    ['redates the opening debt', TODAY, [], '2027-01-12', '2027-01-22'],
    ['leaves a statement that is history', '2027-02-15', [], '2027-01-15', '2027-01-25'],
    ['leaves the dates that the bank printed', TODAY, [IMPORT], '2027-01-15', '2027-01-25'],
  ])('a corrected cut day %s', (_, today, ImportBatch, cutDate, dueDate) => {
    const added = bookAfter(
      EMPTY_BOOK,
      addCard('card', cardForm.parse({ ...values, debt: '50' }), TODAY)
    );
    const entry = cardForm.parse({ ...values, cutDay: '12' });
    const writes = editCard({ ...added, ImportBatch }, added.Card[0], entry, today);
    expect(bookAfter(added, writes)).toMatchObject({
      Card: [{ cutDay: 12 }],
      CardStatement: [{ debt: 50_00, cutDate, dueDate }],
    });
  });
});

describe('the spending form', () => {
  const values = spendFormValues(aSpend(TODAY, 900, 9));

  test.each([
    ['amount', ''],
    ['amount', '0'],
    ['amount', '-1'],
    ['amount', '1000000000'],
    ['amount', '0.08'],
    ['instalments', '49'],
    ['instalments', '0'],
    ['date', '2027-02-16'],
    ['settledParts', '10'],
  ])('refuses %s "%s"', (name, text) => {
    expect(faultyFields(spendForm(ledger), { ...values, [name]: text })).toEqual([name]);
  });

  test.each([
    ['2026-11-16', 0],
    ['2026-11-15', 1],
    ['2026-09-01', 3],
    ['2024-01-01', 9],
  ])('a purchase of %s is proposed with %i settled', (date, settled) => {
    expect(proposedSettledParts(ledger, date, 9)).toBe(settled);
  });

  test('"now on part 4" with the date left at today puts part 4 on the open statement', () => {
    const spend = spendForm(ledger).parse({ ...values, settledParts: '3' });
    expect(ledgerOn(TODAY, { spends: [spend] })).toMatchObject({
      closed: 0,
      open: 100_00,
      accumulated: 500_00,
    });
  });

  test('an edit keeps a move and the import marks, and a new date drops the move', () => {
    const moved = aSpend('2027-01-14', 50, 1, { firstCut: '2027-02-15', fingerprint: 'f' });
    const edit = (change) =>
      spendForm(ledger, moved).parse({ ...spendFormValues(moved), ...change });
    expect(edit({ amount: '60' })).toMatchObject({ firstCut: '2027-02-15', fingerprint: 'f' });
    expect(edit({ date: '2027-01-03' }).firstCut).toBeUndefined();
  });

  test('correcting the date of a spend split after its printed cut keeps the split', () => {
    const split = aSpend('2027-01-10', 1200, 3, { wholeCut: '2027-01-15', firstCut: '2027-02-15' });
    const spend = spendForm(ledger, split).parse({
      ...spendFormValues(split),
      date: '2027-01-09',
    });
    const after = ledgerOn(TODAY, { spends: [spend], printed: [aStatement('2027-01-15', 1200)] });
    expect(after.totalOwed).toBe(1200_00);
  });
});

describe('the printed statement form', () => {
  const form = printedStatementForm(ledger);
  const values = { ...printedStatementValues(ledger.closedStatement), debt: '500' };

  test.each([
    ['debt', ''],
    ['minPayment', '501'],
    ['cutDate', '2027-01-21'],
    ['dueDate', '2027-01-15'],
    ['dueDate', '2028-01-25'],
    ['nextCutDate', '2027-01-18'],
    ['nextDueDate', '2027-02-10'],
  ])('refuses %s "%s"', (name, text) => {
    expect(faultyFields(form, { ...values, [name]: text })).toEqual([name]);
  });

  test('a statement in credit is a negative debt', () => {
    expect(form.parse({ ...values, side: 'credit' }).debt).toBe(-500_00);
  });

  test('an edit to another cut leaves one statement', () => {
    const edited = aStatement('2026-12-15', 100);
    const writes = savePrintedStatement(
      { card: aCard(), printed: [edited] },
      form.parse(values),
      edited
    );
    expect(writes).toMatchObject([{ id: edited.id, data: null }, { data: { debt: 500_00 } }]);
  });
});
