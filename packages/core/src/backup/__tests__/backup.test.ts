import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyVersions, bookAfter, EMPTY_BOOK } from '../../book';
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
    fc.property(anyBook, anyBook, fc.constantFrom('here', 'everywhere'), (saved, here, putBack) => {
      const updatedAt = '2027-01-07T10:00:00.000Z';
      const held = recordsOf(here).map((record) => ({ ...record, updatedAt, deleted: false }));
      const versions = planRestore(
        held,
        readBackup(fileOf(saved)),
        { putBack, removeOthers: true },
        0
      );
      expect(new Set(recordsOf(applyVersions(here, versions)))).toEqual(new Set(recordsOf(saved)));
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

test('no single flipped bit gets through', () => {
  const data = { bank: 'İş Bankası', limit: 5_000_00, monthlyRate: '4.25', statementDay: 15 };
  const record = { entity: 'Overdraft', id: 'a', updatedAt: '2027-01-07T10:00:00.000Z', data };
  const file = Buffer.from(writeBackup([record], { theme: 'dark' }, 0));
  for (let bit = 0; bit < 8 * file.length; bit += 1) {
    const flipped = Buffer.from(file);
    flipped[bit >> 3] ^= 1 << (bit % 8);
    expect(readBackup(flipped.toString())).toMatch(/damaged|notABackup|newer/);
  }
});

test('any JSON in place of the records is read or refused, never thrown on', () => {
  fc.assert(
    fc.property(fc.array(fc.jsonValue(), { minLength: 1 }), (records) => {
      expect(readBackup(writeBackup(records, {}, 0))).toBe('damaged');
    })
  );
});

test.each([
  ['newer', '{"app":"kesedar","version":3}'],
  ['notABackup', '{"version":1}'],
  ['notABackup', 'Tarih;Tutar'],
  [
    'damaged',
    writeBackup([{ entity: 'Payment', id: 'a', data: { amount: 0.5 } }], {}, 0).replace(
      ':2,',
      ':1,'
    ),
  ],
])('names the cause: %s', (fault, text) => expect(readBackup(text)).toBe(fault));

test('a backup saved again by an editor reads the same', () => {
  const file = fileOf(EMPTY_BOOK);
  const resaved = `\uFEFF${JSON.stringify(JSON.parse(file), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  expect(readBackup(resaved)).toEqual(JSON.parse(file));
});
