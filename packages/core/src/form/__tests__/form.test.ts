import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  dayField,
  groupDigits,
  kurusField,
  optionalField,
  readFieldMessage,
  readTypedNumber,
  wholeNumberField,
} from '..';

const type = (keys, language) =>
  [...keys].reduce((plain, key) => {
    const shown = groupDigits(plain, language);
    return readTypedNumber(shown, key === '<' ? shown.slice(0, -1) : shown + key, language);
  }, '');

describe.each(['tr', 'en'])('a number field in %s', (language) => {
  test.each([
    ['1234,56', '1234.56'],
    ['1234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['12345<', '1234'],
    ['1234<', '123'],
    [',5', '0.5'],
    ['0,123,4', '0.1234'],
    ['007', '7'],
    ['1x2', '12'],
    ['-500', '-500'],
  ])('reads the keys %s as %s', (keys, plain) => expect(type(keys, language)).toBe(plain));

  test.each([
    ['₺1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['1 234,5 TL', '1234.5'],
    ['1.234.567', '1234567'],
    ['0.118', '0.118'],
    ['0,118', '0.118'],
    ['1e5', '1e5'],
  ])('reads pasted %s as %s', (text, plain) => {
    expect(readTypedNumber('', text, language)).toBe(plain);
    expect(readTypedNumber(groupDigits('9999', language), text, language)).toBe(plain);
  });

  test('gives back any number typed key by key', () => {
    fc.assert(
      fc.property(fc.nat(), fc.nat(), (whole, fraction) => {
        expect(type(`${whole},${fraction}`, language)).toBe(`${whole}.${fraction}`);
      })
    );
  });
});

test('a lone mark before three digits follows the language', () => {
  expect(readTypedNumber('', '3.000', 'tr')).toBe('3000');
  expect(readTypedNumber('', '3.000', 'en')).toBe('3.000');
  expect(groupDigits('-123456.7', 'tr')).toBe('-123.456,7');
});

const faultOf = (field, text) => readFieldMessage(field.safeParse(text).error.issues[0].message);

test.each([
  ['', 'required'],
  ['0', 'notPositive'],
  ['-5', 'notPositive'],
  ['-', 'notANumber'],
  ['1e5', 'notANumber'],
  ['1000000000', 'tooLarge'],
  ['1.005', 'tooPrecise'],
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
