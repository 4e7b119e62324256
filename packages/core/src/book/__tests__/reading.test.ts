import { expect, test } from 'vitest';
import { put, recordIdSchema } from '../../record';
import { PARENT_FIELDS, readingOf, RECORD_SCHEMAS, stampWrites } from '..';

const at = '2027-01-05T10:00:00.000Z';
const GOLD = { type: 'gold-physical', instrumentId: 'gram-gold', createdAt: at };
const LATER_PRICE = { price: '1', at, currency: 'GBP' };

test.each([
  ['whole', 'Holding', {}],
  ['whole', 'Holding', { id: 'gold', updatedAt: at }],
  ['partly', 'Holding', { colour: 'red' }],
  ['partly', 'Holding', { manualPrice: LATER_PRICE }],
  ['none', 'Holding', { type: 'yacht' }],
  ['none', 'constructor', {}],
])('reads %s of a %s with %j', (reading, entity, fields) =>
  expect(readingOf({ entity, data: { ...GOLD, ...fields } })).toBe(reading)
);

test('an edit keeps what it cannot read inside a field, and may not replace that field', () => {
  const data = { ...GOLD, manualPrice: LATER_PRICE };
  const stored = [{ entity: 'Holding', id: 'gold', updatedAt: at, deleted: false, data }];
  const edit = (fields) =>
    stampWrites([put('Holding', { ...data, id: 'gold', ...fields })], stored, 0);
  expect(edit({ bank: 'akbank' }).versions[0].data).toEqual({ ...data, bank: 'akbank' });
  expect(() => edit({ manualPrice: { price: '2', at } })).toThrow('newer_record');
});

test('every required field that names another record is declared as a parent', () => {
  const undeclared = Object.entries(RECORD_SCHEMAS).flatMap(([entity, schema]) =>
    Object.keys(schema().shape)
      .filter((field) => field.endsWith('Id') && schema().shape[field] === recordIdSchema)
      .filter((field) => field !== 'instrumentId' && !PARENT_FIELDS[entity].includes(field))
  );
  expect(undeclared).toEqual([]);
});
