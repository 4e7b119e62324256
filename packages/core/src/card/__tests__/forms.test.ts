import { describe, expect, test } from 'vitest';
import { applyProposals } from '../../form';
import {
  addCard,
  BLANK_RUNNING_PLAN,
  canCorrectCycle,
  cardFormValues,
  newCardForm,
  newCardValues,
  printedStatementForm,
  printedStatementProposals,
  printedStatementValues,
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
  const form = newCardForm(TODAY);
  const values = { ...newCardValues(), ...cardFormValues(aCard()) };

  test.each([
    ['name', '  '],
    ['last4', '48a1'],
    ['otherLast4', '1234, 56'],
    ['limit', '0'],
    ['cutDay', '29'],
    ['dueOffsetDays', '0'],
    ['monthEnd', '28'],
    ['cutDate', '2027-01-02'],
    ['debt', '-5'],
    ['minPayment', '100.01'],
  ])('refuses %s "%s"', (name, text) => {
    expect(faultyFields(form, { ...values, debt: '100', [name]: text })).toEqual([name]);
  });

  test('an opening debt, even of zero, is the printed statement of the last cut', () => {
    const add = (typed) =>
      addCard(form.parse({ ...values, ...typed }), { id: 'card', today: TODAY, ledgers: [] });
    expect(add({ plans: [BLANK_RUNNING_PLAN] })).toHaveLength(1);
    const [, opening] = add({ debt: '0' });
    expect(opening.data).toMatchObject({ debt: 0, cutDate: '2027-01-15', dueDate: '2027-01-25' });
  });

  test.each([
    ['before the first cut', TODAY, [], true],
    ['after it', '2027-02-15', [], false],
    [
      'once imported',
      TODAY,
      [{ status: 'applied', docType: 'cardStatement', targets: ['card'] }],
      false,
    ],
  ])('the cycle may be a slip %s: %s', (_, today, ImportBatch, may) => {
    expect(canCorrectCycle(ledgerOn(today, { card: { addedOn: TODAY } }), { ImportBatch })).toBe(
      may
    );
  });
});

describe('the spending form', () => {
  const values = { ...spendFormValues(ledger), amount: '900', instalments: '9' };

  test.each([
    ['amount', ''],
    ['amount', '0'],
    ['amount', '-1'],
    ['amount', '1000000000'],
    ['amount', '0.08'],
    ['instalments', '49'],
    ['instalments', '0'],
    ['date', '2027-02-16'],
  ])('refuses %s "%s"', (name, text) => {
    expect(faultyFields(spendForm(ledger), { ...values, [name]: text })).toEqual([name]);
  });

  test.each([
    ['2026-12-16', 0],
    ['2026-12-15', 1],
    ['2026-09-01', 4],
    ['2024-01-01', 9],
  ])('a purchase of %s has %i parts that fell due before the card was added', (date, settled) => {
    const settledWhen = (earlier) =>
      spendForm(ledger).parse({ ...values, date, earlier }).settledParts;
    expect([settledWhen('paid'), settledWhen('owed')]).toEqual([settled, 0]);
  });

  test('an edit keeps a move and the import marks, and a new date drops the move', () => {
    const moved = aSpend('2027-01-14', 50, 1, { firstCut: '2027-02-15', fingerprint: 'f' });
    const edit = (change) =>
      spendForm(ledger, { edited: moved }).parse({
        ...spendFormValues(ledger, { edited: moved }),
        ...change,
      });
    expect(edit({ amount: '60' })).toMatchObject({ firstCut: '2027-02-15', fingerprint: 'f' });
    expect(edit({ date: '2027-01-03' }).firstCut).toBeUndefined();
  });

  test('correcting the date of a spend split after its printed cut keeps the split', () => {
    const split = aSpend('2027-01-10', 1200, 3, { wholeCut: '2027-01-15', firstCut: '2027-02-15' });
    const spend = spendForm(ledger, { edited: split }).parse({
      ...spendFormValues(ledger, { edited: split }),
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

  test.each([
    ['2027-01-25', '2027-01-26'],
    ['2027-01-28', '2027-01-28'],
  ])('correcting the cut date turns a saved due date of %s into %s', (dueDate, after) => {
    const edited = aStatement('2027-01-15', 500, { dueDate });
    const saved = { ...values, dueDate };
    const typed = { ...saved, cutDate: '2027-01-16' };
    const proposals = printedStatementProposals(ledger, edited);
    expect(applyProposals(typed, proposals, { saved, follows: {} }).values.dueDate).toBe(after);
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
