import { expect, test } from 'vitest';
import { dayField, kurusField, optionalField, readFieldMessage, wholeNumberField } from '..';

const faultOf = (field, text) => readFieldMessage(field.safeParse(text).error.issues[0].message);

test.each([
  ['', 'required'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['-', 'notANumber'],
  ['1e5', 'notANumber'],
  ['1000000000', 'tooLarge'],
  ['1.005', 'tooPreciseAmount'],
  ['3.000', 'tooPreciseAmount'],
])('the amount "%s" is refused as %s', (text, key) => {
  expect(faultOf(kurusField(), text).key).toBe(key);
});

test('fields give exact values, and name their bounds', () => {
  expect(kurusField().parse('1234.')).toBe(123400);
  expect(optionalField(kurusField()).parse('')).toBeUndefined();
  expect(faultOf(wholeNumberField(1, 48), '49').values).toEqual({ min: 1, max: 48 });
  expect(faultOf(dayField(), '2027-02-29').key).toBe('notADate');
  expect(faultOf(dayField({ notAfter: '2027-01-07' }), '2027-01-08').key).toBe('tooLate');
});

test('a date is refused so far ahead that a schedule from it would leave the calendar', () => {
  expect(dayField().safeParse('2099-12-31').success).toBe(true);
  expect(dayField().safeParse('9999-12-31').success).toBe(false);
});
