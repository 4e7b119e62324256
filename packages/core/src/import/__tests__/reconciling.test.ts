import { describe, expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { statementLines } from '../../card';
import { put } from '../../record';
import { importedCardId, statementFiguresForm, statementFiguresValues } from '..';
import { bookOf, CARD, flags, importCard, row, ledgerOn, statement, typed } from './importing';

const sofa = (part, parts = 6) => row('2026-09-02', 'YUVA', 500, { part, parts });
const listOn = (asOf) => ({ asOf, kind: 'periodSpending' });
const payment = (date, lira) => row(date, 'ÖDEME', lira, { kind: 'payment' });

describe('a typed record that the bank has on the other side of the cut', () => {
  test('is not owed twice', () => {
    const book = bookOf(typed('shoes', '2026-12-16', 900_00));
    const after = importCard(book, statement('2026-12', 900), [row('2026-12-14', 'ADA', 900)]);
    expect(ledgerOn(after, '2026-12-20')).toMatchObject({ closed: 900_00, open: 0 });
  });

  test('is not paid twice', () => {
    const paid = { id: 'paid', targetId: 'card', targetType: 'card', amount: 400_00 };
    const book = bookOf(put('Payment', { ...paid, date: '2026-12-16' }));
    const after = importCard(book, statement('2026-12', 900), [payment('2026-12-14', 400)]);
    expect(ledgerOn(after, '2026-12-20').closed).toBe(900_00);
  });

  test('absorbs no second row in the next document', () => {
    const book = bookOf(typed('coffee', '2026-11-15', 90_00));
    const first = importCard(book, statement('2026-11', 90), [row('2026-11-14', 'KAHVE', 90)]);
    const next = importCard(first.book, statement('2026-12', 90), [row('2026-11-16', 'KAHVE', 90)]);
    expect([flags(first), flags(next)]).toEqual([['probable'], [undefined]]);
  });
});

test.each([1, 3])(
  'a purchase typed in %i parts takes the six that the bank bills',
  (instalments) => {
    const book = bookOf(typed('sofa', '2026-09-02', 3000_00, { instalments }));
    expect(
      ledgerOn(importCard(book, statement('2026-09', 500), [sofa(1)]), '2026-09-20')
    ).toMatchObject({ closed: 500_00, open: 500_00, accumulated: 2000_00 });
  }
);

describe('an instalment printed with no count', () => {
  const uncounted = (part) => ({ ...sofa(part), parts: undefined });

  test('is not taken for last month’s', () => {
    const { book } = importCard(bookOf(), statement('2026-11', 500), [uncounted(3)]);
    const after = importCard(book, listOn('2026-11-25'), [uncounted(4)]);
    expect(ledgerOn(after, '2026-11-25').open).toBe(500_00);
  });

  test('becomes the plan once a statement gives the count', () => {
    const { book } = importCard(bookOf(), listOn('2026-11-01'), [uncounted(3)]);
    expect(importCard(book, statement('2026-11', 500), [sofa(3)]).book.CardSpend).toMatchObject([
      { amount: 3000_00, instalments: 6, settledParts: 2 },
    ]);
  });
});

describe('a plan recorded at part 2', () => {
  const { book } = importCard(bookOf(), statement('2026-10', 500), [sofa(2)]);

  test('ends when a statement bills all its other parts', () => {
    const after = importCard(
      book,
      statement('2026-11', 2000),
      [3, 4, 5, 6].map((part) => sofa(part))
    );
    expect(after.book.CardSpend).toMatchObject([{ lastCut: '2026-11-15' }]);
    expect(ledgerOn(after, '2026-11-20').totalOwed).toBe(2000_00);
  });

  test('follows the bank when it defers a month', () => {
    const after = importCard(book, statement('2026-12', 500), [sofa(3)]);
    expect(ledgerOn(after, '2026-12-20')).toMatchObject({ open: 500_00, accumulated: 1000_00 });
  });

  test('is known in a list that prints no part number', () => {
    const rows = [row('2026-10-20', 'YUVA', 500)];
    expect(flags(importCard(book, listOn('2026-10-25'), rows))).toEqual(['probable']);
  });

  test('is itemised on an older statement uploaded later', () => {
    const ledger = ledgerOn(importCard(book, statement('2026-09', 500), [sofa(1)]), '2026-10-20');
    expect(statementLines(ledger, ledger.pastStatements[0])).toMatchObject([{ part: 1 }]);
  });
});

test('a list’s payment of a statement that is not recorded stays off the new spending', () => {
  const rows = [row('2026-12-18', 'MARKET', 1700), payment('2026-12-24', 2600)];
  const unknown = importCard(bookOf(), listOn('2026-12-28'), rows);
  expect(flags(unknown)).toEqual([undefined, 'untracked']);
  expect(ledgerOn(unknown, '2026-12-28')).toMatchObject({ open: 1700_00, credit: 0 });

  const { book } = importCard(unknown.book, statement('2026-12', 2600), []);
  const known = importCard(book, listOn('2026-12-28'), rows);
  expect(ledgerOn(known, '2026-12-28')).toMatchObject({ closed: 0, open: 1700_00 });
});

describe('a bank that cuts half a month from the card’s cut day', () => {
  const cutOn = (month, debt) => ({ cutDate: `${month}-16`, dueDate: `${month}-26`, debt });

  test('corrects the card, and keeps one statement a month', () => {
    const february = importCard(
      bookOf(put('Card', { ...CARD, cutDay: 1 })),
      cutOn('2026-02', 5),
      []
    );
    const { book } = importCard(february.book, cutOn('2026-03', 7), []);
    expect(book).toMatchObject({
      Card: [{ cutDay: 16 }],
      CardStatement: [{ debt: 5 }, { debt: 7 }],
    });
  });

  test('has its announced dates accepted', () => {
    const fields = { ...cutOn('2026-01'), periodDebt: 5, nextCutDate: '2026-02-16' };
    const form = statementFiguresForm('2026-01-20', fields);
    expect(form.safeParse(statementFiguresValues(fields)).success).toBe(true);
  });
});

test.each([
  { date: '0026-12-01' },
  { date: '9999-12-31' },
  { amount: 0.001, kind: 'payment' },
  { amount: 999_999_999, part: 1, parts: 2 },
  { part: 7, parts: 6 },
  { part: 1, parts: 60 },
])('a row misread as %j waits to be corrected, and the rest is imported', (misread) => {
  const rows = [row('2026-12-01', 'A', 5, { ...misread, chosen: true }), row('2026-12-01', 'B', 9)];
  const after = importCard(bookOf(), statement('2026-12', 14), rows);
  expect(flags(after)).toEqual(['faulty', undefined]);
  expect(after.book.CardSpend).toHaveLength(1);
});

test.each([{ amount: 5000 }, { part: 2 }, { parts: 8 }, { date: '2026-09-20' }])(
  'a row corrected from %j stays corrected when the same file comes again',
  (misreadAs) => {
    const { book } = importCard(bookOf(), statement('2026-11', 500), [{ ...sofa(3), misreadAs }]);
    const again = importCard(book, statement('2026-11', 500), [{ ...sofa(3), ...misreadAs }]);
    expect(again.changes).toEqual([]);
  }
);

test('a card made from a document has one id on every device, and never that of another card', () => {
  const id = importedCardId([], '4821');
  expect(importedCardId([CARD], '4821')).toBe(id);
  expect(importedCardId([{ ...CARD, id }], '4821')).not.toBe(id);
});

test('a payment entered with the card absorbs its row, whatever day was guessed for it', () => {
  const paid = { id: 'paid', targetId: 'card', targetType: 'card', amount: 400_00 };
  const book = bookOf(put('Payment', { ...paid, date: '2026-09-25' }));
  const after = importCard(book, listOn('2026-10-02'), [payment('2026-09-17', 400)]);
  expect(after.book.Payment).toMatchObject([{ id: 'paid', date: '2026-09-17' }]);
});

test('statements from before and after a change of cut day each keep their month', () => {
  const cuts = ['2026-12-01', '2026-10-30', '2026-11-15', '2026-09-30'];
  const book = cuts.reduce(
    (held, cutDate) =>
      importCard(held, { cutDate, dueDate: addDays(cutDate, 10), debt: 5 }, []).book,
    bookOf(put('Card', { ...CARD, cutDay: 28, monthEnd: 30 }))
  );
  const { pastStatements, openStatement } = ledgerOn({ book }, '2026-12-05');
  expect(pastStatements.map(({ printed }) => printed.cutDate)).toEqual(cuts.sort());
  expect(openStatement.cutDate).toBe('2027-01-01');
});
