import { describe, expect, test } from 'vitest';
import { partsOf } from '../../card';
import { put } from '../../record';
import { cardOutcome, cutDateProposal, summaryFiguresValues } from '..';
import { bookOf, CARD, flags, importCard, ledgerOn, row, statement, typed } from './importing';

const MONTHS = ['2026-10', '2026-11', '2026-12'];
const ORDERS = ['012', '021', '102', '120', '201', '210'];

const fridge = (part, amount, parts = 6) => row('2026-10-02', 'KUZEY', amount, { part, parts });
const market = (month) => row(`${month}-03`, 'MARKET', 50);

/** Each statement is paid in full, so its debt is its rows. */
function upload(book, month, rows, review) {
  const debt = rows.reduce(
    (sum, { amount, kind }) => sum + (kind === 'refund' ? -amount : amount),
    0
  );
  return importCard(book, statement(month, debt), rows, review);
}

function cardAfter(statements, order, start = bookOf()) {
  const send = (book, at) => upload(book, MONTHS[at], statements[at]);
  const book = [...order].reduce((held, at) => send(held, at).book, start);
  for (const at of order) expect(send(book, at).changes).toEqual([]);
  return ledgerOn({ book }, '2026-12-20');
}

describe.each(ORDERS)('three statements imported in the order %s', (order) => {
  const unequal = [[fridge(1, 1670)], [fridge(2, 1666)], [fridge(3, 1666)]];

  test.each([
    ['nothing', []],
    ['its price', [typed('fridge', '2026-10-01', 10_000_00, { instalments: 6 })]],
  ])('make one plan of unequal parts, with %s typed first', (_, first) => {
    expect(cardAfter(unequal, order, bookOf(...first))).toMatchObject({
      totalOwed: 6664_00,
      spends: [{ amount: 10_000_00 }],
    });
  });

  test('make one plan of a rising principal, and let it go on rising', () => {
    const rising = [[fridge(1, 1809.14)], [fridge(2, 1881.51)], [fridge(3, 1956.77)]];
    const { spends } = cardAfter(rising, order);
    expect(spends).toHaveLength(1);
    expect(Math.abs(spends[0].amount - 12_000_00)).toBeLessThan(10);
  });

  test('keep apart a like plan begun each month, though each part bears its billing date', () => {
    const fees = MONTHS.map((month, at) =>
      [3, 2, 1].slice(2 - at).map((part) => row(`${month}-01`, 'KREŞ', 3000, { part, parts: 3 }))
    );
    expect(cardAfter(fees, order).totalOwed).toBe(18_000_00);
  });

  test.each([
    ['in one row', [row('2026-12-01', 'KUZEY TAKSİT ERKEN KAPAMA', 14_000)]],
    ['under the shop’s name alone', [row('2026-12-01', 'KUZEY', 14_000)]],
    ['beside that month’s part', [row('2026-12-01', 'ERKEN KAPAMA', 12_000), fridge(3, 2000, 9)]],
  ])('end a plan that the bank closed %s', (_, closing) => {
    const statements = [[fridge(1, 2000, 9)], [fridge(2, 2000, 9)], closing];
    expect(cardAfter(statements, order)).toMatchObject({ totalOwed: 14_000_00, spends: [{}] });
  });

  test('end a plan whose billed parts the bank gave back', () => {
    const refund = row('2026-12-01', 'KUZEY', 4000, { kind: 'refund' });
    const statements = [[fridge(1, 2000, 9)], [fridge(2, 2000, 9)], [refund]];
    expect(cardAfter(statements, order)).toMatchObject({ accumulated: 0, credit: 4000_00 });
  });

  test('end a plan that was given back in two steps', () => {
    const refund = (month, amount) => row(`${month}-01`, 'İADE/KUZEY', amount, { kind: 'refund' });
    const statements = [
      [fridge(1, 2000, 9)],
      [fridge(2, 2000, 9), refund('2026-11', 500)],
      [fridge(3, 2000, 9), refund('2026-12', 5500)],
    ];
    expect(cardAfter(statements, order)).toMatchObject({ totalOwed: 0, credit: 3500_00 });
  });

  test('make one plan at the price that its first part prints', () => {
    const statements = [[{ ...fridge(1, 1670), purchaseAmount: 10_000 }], ...unequal.slice(1)];
    expect(cardAfter(statements, order).spends).toMatchObject([{ amount: 10_000_00 }]);
  });

  test('record each part that is printed with no count', () => {
    const uncounted = [1, 2, 3].map((part) => [{ ...fridge(part, 500), parts: undefined }]);
    expect(cardAfter(uncounted, order).spends).toHaveLength(3);
  });
});

test.each([
  [1670, 10_000, [1670, 1666, 1666, 1666, 1666, 1666]],
  [1666, 10_000, [1666, 1666, 1666, 1666, 1666, 1670]],
  // As after the user has corrected the part.
  [167, 10_000, [167, 167, 167, 167, 167, 167]],
])('a first part of %d beside a price of %d begins the plan %j', (first, purchaseAmount, parts) => {
  const { book } = upload(bookOf(), '2026-10', [{ ...fridge(1, first), purchaseAmount }]);
  expect(partsOf(book.CardSpend[0]).map(({ amount }) => amount / 100)).toEqual(parts);
});

describe('a plan typed in midway under the user’s own name', () => {
  const confirmed = (price) => {
    const coat = typed('coat', '2026-10-02', price, { instalments: 3, settledParts: 1 });
    return upload(bookOf(coat), '2026-11', [fridge(2, 1666, 3)]).book;
  };

  test('keeps its price when a later part is the smaller', () => {
    expect(confirmed(5002_00).CardSpend).toMatchObject([{ amount: 5002_00 }]);
  });

  test.each([5002_00, 4998_00])('takes the larger first part that comes after, at %d', (price) => {
    const { book, questions } = upload(confirmed(price), '2026-10', [fridge(1, 1670, 3)]);
    expect(questions).toEqual([]);
    expect(book.CardSpend).toMatchObject([{ partAmounts: [1670_00, 1666_00, 1666_00] }]);
  });
});

describe('a statement that lacks a running plan', () => {
  const { book } = upload(bookOf(), '2026-11', [fridge(2, 500)]);
  const lacking = (answers) => upload(book, '2026-12', [market('2026-12')], { answers });

  test('asks what became of it', () => {
    expect(lacking().questions).toMatchObject([
      { about: 'missingPlan', subject: 'KUZEY', amounts: { left: 1500_00 }, isOpen: true },
    ]);
  });

  test.each([
    ['ended', 50_00],
    ['running', 1550_00],
    ['deferred', 2050_00],
  ])('follows the answer "%s"', (answer, totalOwed) => {
    const after = lacking({ [book.CardSpend[0].id]: answer });
    expect(after.questions).toMatchObject([{ isOpen: false }]);
    expect(ledgerOn(after, '2026-12-20').totalOwed).toBe(totalOwed);
  });

  test('asks also when the plan arrives later, with an older statement', () => {
    const newer = upload(bookOf(), '2026-12', [market('2026-12')]);
    expect(upload(newer.book, '2026-11', [fridge(2, 500)]).questions).toHaveLength(1);
  });
});

test('an older statement does not take back a deferral that a newer one showed', () => {
  expect(cardAfter([[fridge(1, 500)], [], [fridge(2, 500)]], '20').totalOwed).toBe(2500_00);
});

test('a correction to a row that was imported before goes into its record', () => {
  const misread = row('2026-12-01', 'MARKET', 500);
  const { book } = upload(bookOf(), '2026-12', [misread]);
  const again = upload(book, '2026-12', [{ ...misread, amount: 50, misreadAs: misread }]);
  expect(flags(again)).toEqual([undefined]);
  expect(again.book.CardSpend).toMatchObject([{ id: book.CardSpend[0].id, amount: 50_00 }]);
});

describe('a limit typed after a statement’s cut', () => {
  const book = bookOf(put('Card', { ...CARD, limit: 150_000_00, addedOn: '2027-01-07' }));
  const printed = (month, limit) => ({ ...statement(month, 1), limit });

  test('stays, and the statement’s is offered', () => {
    const kept = importCard(book, printed('2026-12', 90_000_00), []);
    expect(kept).toMatchObject({
      book: { Card: [{ limit: 150_000_00 }] },
      questions: [{ about: 'limit', isOpen: false }],
    });
    const answers = { limit: 'printedLimit' };
    const taken = importCard(book, printed('2026-12', 90_000_00), [], { answers });
    expect(taken.book.Card[0].limit).toBe(90_000_00);
  });

  test('follows the next statement once one has borne it out', () => {
    const first = importCard(book, printed('2026-11', 150_000_00), []);
    const next = importCard(first.book, printed('2026-12', 180_000_00), []);
    expect(next.book.Card[0].limit).toBe(180_000_00);
  });
});

test.each([
  ['2026-11-26', [], '2026-11-15'],
  ['', [market('2026-10')], '2026-10-15'],
  ['', [], '2026-12-15'],
])('with the due date "%s", a missing cut date is proposed from the card', (dueDate, rows, cut) => {
  const { cutDate } = cutDateProposal({ fields: {}, rows }, CARD, '2027-01-07');
  expect(cutDate.value({ dueDate })).toBe(cut);
});

test('an undated list is not taken for today’s', () => {
  expect(summaryFiguresValues({ periodSpending: 5 }).asOf).toBe('');
});

test('the outcome names each record that the bank corrects', () => {
  const book = bookOf(typed('shoes', '2026-12-16', 900_00));
  const { writes } = upload(book, '2026-12', [row('2026-12-14', 'ADA', 900), market('2026-12')]);
  expect(cardOutcome(book, book.Card[0], writes, Date.parse('2026-12-20T12:00'))).toMatchObject({
    before: { closed: 0, open: 900_00 },
    after: { closed: 950_00, open: 0 },
    corrections: [{ before: { date: '2026-12-16' }, after: { date: '2026-12-14' } }],
  });
});
