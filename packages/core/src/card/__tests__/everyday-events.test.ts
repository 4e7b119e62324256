// Each story goes through the forms, on a card that cuts on the 15th with 10 days to pay.
import { describe, expect, test } from 'vitest';
import { repeatableId } from '../../record';
import {
  cardDues,
  creditElsewhere,
  deleteSpend,
  instalmentOutlook,
  previewBilling,
  spendFormValues,
  statementLines,
  statementNearest,
  statementOutcome,
} from '..';
import { cardHolder } from './holder';
import { aSpend, aStatement, ledgerOn } from './support';

function newCard(today, typed = {}) {
  const holder = cardHolder(today);
  holder.addCard(typed);
  return holder;
}

const lastMonth = (holder) => instalmentOutlook([holder.ledger()]).plans[0]?.lastMonth;
const duesOf = (holder) => holder.ledger().dues.map((due) => [due.status, due.dueDate, due.amount]);
const outcomes = (ledger) => ledger.pastStatements.map((each) => statementOutcome(each, ledger));

describe('moving in at part 4 of 9', () => {
  const PLAN = { amount: '9000', instalments: '9', lastPart: '4' };
  const LISTED = [{ description: '', amount: '1000', part: '4', parts: '9' }];

  test('the quick list leaves part 4 inside the statement', () => {
    const holder = newCard('2027-01-20', { debt: '5000', plans: LISTED });
    expect(holder.ledger()).toMatchObject({ closed: 5000_00, open: 1000_00, totalOwed: 10_000_00 });
    expect(lastMonth(holder)).toBe('2027-06');
  });

  test.each([{}, { date: '2026-07-01' }, { amount: '1000', amountIs: 'part' }])(
    'so does the spending form with %o',
    (typed) => {
      const holder = newCard('2027-01-20', { debt: '5000' });
      holder.spend({ ...PLAN, ...typed });
      expect(holder.ledger().totalOwed).toBe(10_000_00);
      expect(lastMonth(holder)).toBe('2027-06');
    }
  );

  test('a month later the form says part 5, and no edit erases a billed part', () => {
    const holder = newCard('2027-01-20', { debt: '5000', paid: 'all' });
    const id = holder.spend(PLAN);
    holder.wakeOn('2027-02-20');
    expect(spendFormValues(holder.ledger(), { edited: holder.spendOf(id) }).lastPart).toBe('5');
    holder.edit(id, { description: 'Fridge' });
    expect(holder.ledger()).toMatchObject({ closed: 1000_00, totalOwed: 5000_00 });
    holder.edit(id, { lastPart: '6' });
    expect(holder.ledger()).toMatchObject({ closed: 1000_00, totalOwed: 4000_00 });
  });

  test('with the debt left blank, what fell due earlier is not overdue', () => {
    const holder = newCard('2027-01-28', { plans: LISTED });
    holder.spend(PLAN);
    holder.spend({ amount: '9000', instalments: '9', date: '2026-10-01' });
    expect(holder.ledger()).toMatchObject({ status: 'clear', totalOwed: 15_000_00 });
  });

  test('a statement whose minimum was paid is carried', () => {
    const { ledger } = newCard('2027-01-28', { debt: '5000', paid: 'minimum' });
    expect(ledger()).toMatchObject({ status: 'carried', closed: 4000_00 });
  });

  test('it cannot become a plan of 3 parts', () => {
    const holder = newCard('2027-01-20', { debt: '5000' });
    expect(() => holder.edit(holder.spend(PLAN), { instalments: '3' })).toThrow('pastLastPart');
  });
});

test('a plan paid ahead in full is no debt', () => {
  const holder = newCard('2027-01-10');
  holder.spend({ amount: '1200', instalments: '3' });
  holder.pay('1200');
  expect(holder.ledger()).toMatchObject({ totalOwed: 0, available: 50_000_00, dues: [] });
});

test('a statement paid net of a refund stays paid after the next purchase', () => {
  const holder = newCard('2027-01-18', { debt: '5000' });
  holder.spend({ kind: 'refund', amount: '800' });
  holder.pay('4200');
  holder.wakeOn('2027-01-28');
  holder.spend({ amount: '1000' });
  const ledger = holder.ledger();
  expect(ledger).toMatchObject({ status: 'clear', closed: 0, open: 1000_00 });

  const lines = statementLines(ledger, ledger.openStatement);
  expect(lines.map(({ amount }) => amount)).toEqual([-800_00, 1000_00]);
  expect(creditElsewhere(ledger, ledger.openStatement, lines)).toEqual({
    toClosed: 800_00,
    toLater: 0,
  });
});

describe('on the cut day', () => {
  test('a payment stays after the cut when the statement is typed in', () => {
    const holder = newCard('2027-01-05');
    holder.spend({ amount: '3000' });
    holder.wakeOn('2027-01-15');
    holder.pay('3000');
    holder.typeStatement({ debt: '3000' });
    holder.wakeOn('2027-01-30');
    expect(holder.ledger()).toMatchObject({ status: 'clear', totalOwed: 0 });
  });

  test("a new card counts that day's payments and purchases", () => {
    const holder = newCard('2027-01-15', { debt: '3000' });
    holder.pay('1000');
    holder.spend({ amount: '250' });
    expect(holder.ledger()).toMatchObject({ closed: 2000_00, open: 250_00 });
  });
});

describe('a refund of 48 × 1,000 at part 4', () => {
  function atPartFour() {
    const holder = newCard('2027-01-05');
    const id = holder.spend({ amount: '48000', instalments: '48' });
    holder.pay('2000');
    holder.wakeOn('2027-03-20');
    return { holder, id };
  }

  test('whole, it ends the plan and gives back the billed parts, until it is deleted', () => {
    const { holder, id } = atPartFour();
    const before = holder.ledger();
    const refund = holder.spendOf(holder.refund(id));
    expect(holder.ledger()).toMatchObject({ totalOwed: 0, credit: 2000_00, dues: [] });
    expect(lastMonth(holder)).toBeUndefined();
    expect(previewBilling(before, refund)).toMatchObject({
      cancelled: 44_000_00,
      limitTaken: -48_000_00,
    });

    holder.commit(deleteSpend(refund, holder.ledger()));
    expect(holder.ledger().totalOwed).toBe(46_000_00);
  });

  test('returning the rest also ends an earlier refund in parts', () => {
    const { holder, id } = atPartFour();
    holder.refund(id, { amount: '6000', instalments: '6' });
    holder.refund(id);
    expect(holder.ledger()).toMatchObject({ totalOwed: 0, accumulated: 0, credit: 2000_00 });
  });

  test('it cannot exceed, repeat, precede or outlive its purchase', () => {
    const { holder, id } = atPartFour();
    expect(() => holder.refund(id, { amount: '48000.01' })).toThrow('abovePurchase');
    expect(() => holder.refund(id, { date: '2027-01-04' })).toThrow('beforePurchase');
    holder.refund(id, { amount: '30000' });
    expect(() => holder.refund(id, { amount: '30000' })).toThrow('abovePurchase');
    expect(() => holder.edit(id, { amount: '20000' })).toThrow('belowRefunds');
    holder.commit(deleteSpend(holder.spendOf(id), holder.ledger()));
    expect(holder.ledger().spends).toEqual([]);
  });

  test('the charge that 1.0 stored for a split goes with its purchase', () => {
    const plan = aSpend('2027-01-05', 900, 3);
    const charge = aSpend('2027-01-05', 60, 3, { id: repeatableId('CardSpend', plan.id, 'split') });
    const writes = deleteSpend(plan, ledgerOn('2027-01-07', { spends: [plan, charge] }));
    expect(writes.map(({ id }) => id)).toEqual([plan.id, charge.id]);
  });
});

describe('a new cut day applies from the next cut', () => {
  function paidUp(today) {
    const holder = newCard('2026-11-20');
    holder.spend({ amount: '4000' });
    holder.spend({ amount: '600', instalments: '2', deferral: '2' });
    holder.wakeOn(today);
    holder.pay('4000', '2026-12-20');
    holder.spend({ amount: '4000', date: '2026-12-20' });
    return holder;
  }

  test.each([
    ['2027-01-07', '25', ['2027-01-25', '2027-02-25', '2027-03-25']],
    ['2027-01-07', '5', ['2027-02-05', '2027-03-05', '2027-04-05']],
    ['2026-12-21', '5', ['2027-01-05', '2027-02-05', '2027-03-05']],
  ])('changed on %s to %s', (today, cutDay, cuts) => {
    const holder = paidUp(today);
    const { pastStatements } = holder.ledger();
    holder.editCard({ cutDay });
    expect(holder.ledger()).toMatchObject({
      status: 'clear',
      pastStatements,
      comingStatements: [4000_00, 300_00, 300_00].map((amount, at) => ({
        amount,
        cutDate: cuts[at],
      })),
    });
    expect(lastMonth(holder)).toBe(cuts[2].slice(0, 7));
  });

  test('changing back leaves the card as it was', () => {
    const holder = paidUp('2027-01-07');
    const { dues } = holder.ledger();
    holder.editCard({ cutDay: '5' });
    holder.editCard({ cutDay: '15' });
    expect(holder.ledger().card).not.toHaveProperty('earlierTerms');
    expect(holder.ledger().dues).toEqual(dues);
  });

  test('a higher limit leaves a paid minimum paid', () => {
    const holder = newCard('2027-01-28', { debt: '5000', paid: 'minimum' });
    holder.editCard({ limit: '150000' });
    expect(holder.ledger().status).toBe('carried');
  });

  test('a correction moves the opening statement with its plans', () => {
    const plans = [{ description: '', amount: '1000', part: '4', parts: '9' }];
    const holder = newCard('2027-01-20', { debt: '5000', plans });
    holder.editCard({ cutDay: '25', newCycle: 'correction' });
    expect(holder.ledger()).toMatchObject({
      totalOwed: 10_000_00,
      closedStatement: { cutDate: '2026-12-25', amount: 5000_00 },
    });
  });
});

describe('after the next cut', () => {
  function unpaid(dueOffsetDays) {
    const holder = newCard('2027-02-01', { dueOffsetDays });
    holder.spend({ amount: '2000', instalments: '2' });
    holder.wakeOn('2027-03-16');
    return holder;
  }

  test('a statement with 30 days to pay is still due, and is paid in time', () => {
    const holder = unpaid('30');
    expect(outcomes(holder.ledger())).toEqual(['due', 'due']);
    expect(duesOf(holder)).toEqual([
      ['due', '2027-03-17', 1000_00],
      ['due', '2027-04-14', 1000_00],
    ]);
    holder.pay('1000');
    holder.wakeOn('2027-03-20');
    expect(outcomes(holder.ledger())).toEqual(['clear', 'due']);
  });

  test('an unpaid statement is overdue until its minimum is paid', () => {
    const holder = unpaid('10');
    expect(duesOf(holder)).toEqual([
      ['overdue', '2027-02-25', 1000_00],
      // 28 days on 1,000 at 3.08% and 18 on its minimum at 0.3% more are 29.11, and each tax 4.37.
      ['due', '2027-03-25', 1037_85],
    ]);
    expect(cardDues(holder.ledger(), { carryOverdue: true })).toMatchObject([{ amount: 2037_85 }]);
    holder.pay('200');
    expect(duesOf(holder)).toEqual([['due', '2027-03-25', 1837_85]]);
    expect(outcomes(holder.ledger())).toEqual(['missed', 'due']);
  });

  test('a printed debt that the records do not explain ends the arrears', () => {
    const printed = [aStatement('2027-02-15', 9000), aStatement('2027-03-15', 5000)];
    expect(ledgerOn('2027-03-16', { printed }).status).toBe('due');
  });
});

test("after the minimum, next month's figure has the estimated interest and the debt does not", () => {
  const holder = newCard('2027-01-28', { debt: '10000', paid: 'minimum' });
  expect(holder.ledger()).toMatchObject({
    totalOwed: 8000_00,
    dues: [{ amount: 8330_99, estimatedInterest: 330_99, toSettle: 8000_00 }],
  });
});

test.each([
  ['its statement', (holder) => holder.typeStatement({ debt: '8335' })],
  ['the interest', (holder) => holder.spend({ kind: 'interest', amount: '335' })],
])('past the cut that estimate is still named, until %s is typed in', (_, record) => {
  const holder = newCard('2027-01-28', { debt: '10000', paid: 'minimum' });
  expect(holder.ledger().billedInterest).toBe(0);
  holder.wakeOn('2027-02-16');
  expect(holder.ledger().billedInterest).toBe(330_99);
  record(holder);
  expect(holder.ledger().billedInterest).toBe(0);
});

test("closing a plan from a later statement's page leads to the statement that takes it", () => {
  const holder = newCard('2027-01-05');
  holder.adjust(holder.spend({ amount: '900', instalments: '9' }), 'closeEarly');
  expect(statementNearest(holder.ledger(), '2027-06')).toMatchObject({
    month: '2027-01',
    amount: 900_00,
  });
});
