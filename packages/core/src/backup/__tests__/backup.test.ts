import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookAfter, EMPTY_BOOK } from '../../book';
import { planRestore, readBackup, recordsOf, writeBackup } from '..';

const anyBook = fc
  .dictionary(fc.constantFrom(...'abcdef'), fc.integer({ min: 1, max: 3 }))
  .map((amounts) =>
    bookAfter(
      EMPTY_BOOK,
      Object.entries(amounts).map(([id, amount]) => ({
        entity: 'OverdraftDraw',
        id,
        data: { overdraftId: 'one', amount, date: '2027-01-07' },
      }))
    )
  );

const fileOf = (book) => writeBackup(recordsOf(book), {}, 0);

test('restoring any backup over any records gives exactly the backup', () => {
  fc.assert(
    fc.property(anyBook, anyBook, (saved, here) => {
      const writes = Object.values(planRestore(here, readBackup(fileOf(saved)))).flat();
      expect(new Set(bookAfter(here, writes).OverdraftDraw)).toEqual(new Set(saved.OverdraftDraw));
    })
  );
});

test('a file cut short anywhere is refused', () => {
  fc.assert(
    fc.property(anyBook, fc.nat(), (book, cut) => {
      const file = fileOf(book);
      expect(readBackup(file.slice(0, cut % file.length))).toMatch(/damaged|notABackup/);
    })
  );
});

test('any JSON in place of the records is read or refused, never thrown on', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue(), { minLength: 1 }), (records) => {
      expect(readBackup(writeBackup(records, {}, 0))).toBe('damaged');
    })
  );
});

test.each([
  ['newer', '{"app":"kesedar","version":2}'],
  ['notABackup', '{"version":1}'],
  ['notABackup', 'Tarih;Tutar'],
  ['damaged', writeBackup([{ entity: 'Payment', id: 'a', data: { amount: 0.5 } }], {}, 0)],
])('names the cause: %s', (fault, text) => expect(readBackup(text)).toBe(fault));

test('a backup saved again by an editor reads the same', () => {
  const file = fileOf(EMPTY_BOOK);
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(readBackup(resaved)).toEqual(JSON.parse(file));
});
