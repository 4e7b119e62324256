import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recordsOf } from '../../backup';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { put, remove } from '../../record';
import { SYNC_LIMITS } from '../../sync';
import { importsBuiltOn, planBatch, planBatchCleanup, planUndo, undoOf } from '..';
import { bookOf, importCard, importTrades, row, statement, trade, typed, write } from './importing';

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
          if (batch) book = bookAfter(book, planUndo(book, batch.id));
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
      const idsOn = (book) => run(book, ...given).changes.map(({ id }) => id);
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
    [
      'a sale that depends on it',
      after({ id: 'sale', importBatchId: undefined, side: 'sell', date: '2026-12-09' }),
    ],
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
    const changed = after({ id: 'typed', importBatchId: undefined });
    expect(bookAfter(changed, undoOf(changed, batch))).toMatchObject({
      Holding: [{}],
      Transaction: [{ id: 'typed' }],
    });
  });
});

test('an import that later ones build on is undone together with them, and with no other', () => {
  const first = importTrades(EMPTY_BOOK, [trade('2026-12-01', 'buy', 100, 1)]);
  const second = importTrades(first.book, [
    trade('2026-12-02', 'sell', 40, 2),
    trade('2026-12-02', 'buy', 5, 2, 'TTA'),
  ]);
  const apart = importTrades(second.book, [trade('2026-12-03', 'buy', 1, 1, 'MAC')]);
  const third = importTrades(apart.book, [trade('2026-12-04', 'sell', 5, 3, 'TTA')]);

  expect(importsBuiltOn(third.book, first.batch)).toMatchObject([third.batch, second.batch]);
  const undone = bookAfter(third.book, planUndo(third.book, first.batch.id, 2));
  expect(undone.Holding).toMatchObject([{ instrumentId: 'fund:MAC' }]);
});

describe('a batch', () => {
  const start = bookOf(typed('shoes', '2026-12-16', 900_00, { description: 'Ayakkabı' }));
  const rows = [row('2026-12-14', 'ADA', 900), row('2026-12-02', 'ECZANE', 70)];
  const { book, batch, changes } = importCard(start, statement('2026-12', 970), rows);
  const holding = (entry) => bookAfter(book, [put('ImportBatch', entry)]);
  const cleaned = (held) => bookAfter(held, planBatchCleanup(held));
  const whole = { ...batch, count: undefined, digest: undefined, changes };

  test('copies neither the rows it adds nor the records it corrects', () => {
    expect(JSON.stringify(batch)).not.toMatch(/ECZANE|Ayakkabı|7000|90000/);
    expect(planBatchCleanup(book)).toEqual([]);
  });

  test('of 5,000 trades is as small as one of a single trade', () => {
    const many = range(5000).map((at) => trade('2026-12-01', 'buy', at + 1, 1));
    const imported = importTrades(EMPTY_BOOK, many);
    expect(JSON.stringify(imported.batch).length).toBeLessThan(500);
    expect(bookAfter(imported.book, undoOf(imported.book, imported.batch)).Transaction).toEqual([]);
  });

  test('that could never sync is refused', () => {
    const before = { note: 'x'.repeat(SYNC_LIMITS.recordSize) };
    expect(() => planBatch(book, batch, [{ ...changes[0], before, after: null }], 0)).toThrow(
      'import_too_large'
    );
  });

  test('that holds whole records, as 1.0 stored it, still undoes and is then empty', () => {
    const undone = bookAfter(book, planUndo(holding(whole), batch.id));
    expect(contentOf(undone)).toEqual(contentOf(start));
    expect(undone.ImportBatch).toMatchObject([{ status: 'undone', changes: [] }]);
  });

  test.each([
    ['it was undone', holding({ ...whole, status: 'undone' })],
    ['its card was deleted', bookAfter(holding(whole), [remove('Card', 'card')])],
    ['the row was deleted', { ...holding(whole), CardSpend: [] }],
  ])('that holds whole records gives them up once %s', (_, held) => {
    expect(JSON.stringify(cleaned(held).ImportBatch)).not.toContain('ECZANE');
  });

  test('that 1.0 stored too large to sync is shrunk, and still undoes', () => {
    const many = range(8000).map((at) => trade('2026-12-01', 'buy', at + 1, 1));
    const large = importTrades(EMPTY_BOOK, many);
    const stored = { ...large.batch, count: undefined, digest: undefined, changes: large.changes };
    const shrunk = cleaned(bookAfter(large.book, [put('ImportBatch', stored)]));
    expect(JSON.stringify(shrunk.ImportBatch).length).toBeLessThan(500);
    expect(bookAfter(shrunk, planUndo(shrunk, stored.id)).Transaction).toEqual([]);
  });
});
