import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recordsOf } from '../../backup';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { put, remove } from '../../record';
import { planUndo, undoOf } from '..';
import { bookOf, importCard, importTrades, statement, trade, write } from './importing';

const anyDay = fc.constantFrom('2026-10-02', '2026-11-14', '2026-11-16', '2026-12-01');
const anyRows = fc.array(
  fc.record({
    date: anyDay,
    description: fc.constantFrom('MARKET', 'Market', 'ECZANE'),
    amount: fc.constantFrom(33.33, 33.34, 100),
    kind: fc.constantFrom('purchase', 'refund', 'payment', 'fee'),
    part: fc.constantFrom(undefined, 1, 2, 3),
    parts: fc.constantFrom(undefined, 2, 3),
    chosen: fc.constantFrom(undefined, undefined, true, false),
  })
);
const anyFigures = fc.constantFrom(
  statement('2026-11', 5),
  statement('2026-12', 7),
  statement('2026-12', 9),
  { asOf: '2026-12-05', kind: 'currentDebt', amount: 3 }
);
const anyBuys = fc.array(
  fc
    .tuple(anyDay, fc.constantFrom('AAL', 'XAU'))
    .map(([day, symbol]) => trade(day, 'buy', 2, 3, symbol))
);
const anyImport = fc.oneof(
  fc.tuple(fc.constant(importCard), anyFigures, anyRows),
  fc.tuple(fc.constant(importTrades), anyBuys)
);

const contentOf = (book) => new Set(recordsOf({ ...book, ImportBatch: [] }));

test('undoing any run of imports, newest first, restores every record at each step', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(EMPTY_BOOK, bookOf()),
      fc.array(anyImport, { minLength: 1, maxLength: 4 }),
      (start, imports) => {
        let book = start;
        const done = imports.map(([run, ...given]) => {
          const before = book;
          const result = run(before, ...given);
          book = result.book;
          return { before, batch: result.batch };
        });
        for (const { before, batch } of done.reverse()) {
          if (batch.changes.length > 0) book = bookAfter(book, planUndo(book, batch.id));
          expect(contentOf(book)).toEqual(contentOf(before));
        }
      }
    )
  );
});

test('two devices that import one file write the same records', () => {
  const otherDevice = importTrades(bookOf(), [trade('2026-01-05', 'buy', 1, 1, 'TTA')]).book;
  fc.assert(
    fc.property(anyImport, ([run, ...given]) => {
      const idsOn = (book) => run(book, ...given).batch.changes.map(({ id }) => id);
      expect(idsOn(otherDevice)).toEqual(idsOn(bookOf()));
    })
  );
});

describe('after a purchase was imported', () => {
  const { book, batch } = importTrades(EMPTY_BOOK, [trade('2026-12-01', 'buy', 100, 1)]);
  const [bought] = book.Transaction;
  const after = (change) => write(book, [put('Transaction', { ...bought, ...change })]).book;

  test.each([
    ['an edit', after({ quantity: '99' })],
    ['a delete', bookAfter(book, [remove('Transaction', bought.id)])],
    ['a sale that depends on it', after({ id: 'sale', side: 'sell', date: '2026-12-09' })],
    ['a later import', importTrades(book, [trade('2026-12-05', 'buy', 1, 1)]).book],
  ])('%s makes undo unavailable', (_, changed) => {
    expect(() => planUndo(changed, batch.id)).toThrow('edited_since_import');
  });

  test.each([
    ['a sync echo', after({})],
    ['its rates filling in', after({ usdTry: '40', eurTry: '45' })],
  ])('%s does not', (_, changed) => {
    expect(contentOf(bookAfter(changed, undoOf(changed, batch))).size).toBe(0);
  });

  test('undo keeps the holding for a purchase typed in since', () => {
    const changed = after({ id: 'typed' });
    expect(bookAfter(changed, undoOf(changed, batch))).toMatchObject({
      Holding: [{}],
      Transaction: [{ id: 'typed' }],
    });
  });
});
