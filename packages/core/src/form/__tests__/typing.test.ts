import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { editEntry, groupDigits, readNumber, settledEntry } from '..';

/** "<" is Backspace and "[" moves the caret left. */
function press(entry, key, language, text = entry.text) {
  const { caret } = text === entry.text ? entry : { caret: text.length };
  if (key === '[') return { ...entry, caret: Math.max(0, caret - 1) };
  const head = key === '<' ? text.slice(0, Math.max(0, caret - 1)) : text.slice(0, caret) + key;
  return editEntry(entry, { raw: head + text.slice(caret), caret: head.length }, language);
}

const keyed = (keys, language, from = '') =>
  [...keys].reduce((entry, key) => press(entry, key, language), settledEntry(from, language));

const pasted = (raw, language, over = '') =>
  editEntry(settledEntry(over, language), { raw }, language);

const withCaret = ({ text, caret }) => `${text.slice(0, caret)}|${text.slice(caret)}`;

describe.each(['tr', 'en'])('a number field in %s', (language) => {
  test.each([
    ['1234,56', '1234.56'],
    ['1234.56', '1234.56'],
    ['1.234,56', '1234.56'],
    ['1,234.56', '1234.56'],
    ['₺1.234,56', '1234.56'],
    ['1 234,5 TL', '1234.5'],
    ['1.234.567', '1234567'],
    ['1,234,567', '1234567'],
    ['0.118', '0.118'],
    ['0,118', '0.118'],
    [',5', '0.5'],
    ['-,5', '-0.5'],
    ['12,', '12'],
    ['007', '7'],
    ['-500', '-500'],
    ['1e5', '1e5'],
    ['0,123,4', '0,123,4'],
    ['12.34.567', '12.34.567'],
  ])('reads %s as %s, keyed or pasted', (text, value) => {
    expect(keyed(text, language).value).toBe(value);
    expect(pasted(text, language).value).toBe(value);
    expect(pasted(text, language, '1234').value).toBe(value);
  });

  const formatted = fc
    .tuple(fc.bigInt(0n, 10n ** 12n), fc.stringMatching(/^\d{0,9}$/), fc.boolean())
    .map(([whole, fraction, useGrouping]) => ({
      value: fraction ? `${whole}.${fraction}` : String(whole),
      text:
        whole.toLocaleString(language, { useGrouping }) +
        (fraction && (0.5).toLocaleString(language)[1] + fraction),
    }));

  test('reads any formatted number back as itself', () => {
    fc.assert(
      fc.property(formatted, ({ text, value }) => {
        expect(keyed(text, language).value).toBe(value);
        expect(pasted(text, language).value).toBe(value);
      })
    );
  });

  test('reads it the same when keys arrive before the field is regrouped', () => {
    fc.assert(
      fc.property(formatted, fc.infiniteStream(fc.boolean()), ({ text, value }, early) => {
        const entry = [...text].reduce(
          (last, key) => press(last, key, language, early.next().value ? last.raw : last.text),
          settledEntry('', language)
        );
        expect(entry.value).toBe(value);
      })
    );
  });

  test('gives any keys the meaning of the same text pasted, and keeps the mark pressed', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0125.,]{1,12}$/), (keys) => {
        expect(keyed(keys, language).value).toBe(pasted(keys, language).value);
        expect(keyed(keys, language).text.at(-1)).toBe(keys.at(-1));
      }),
      { numRuns: 1000 }
    );
  });

  test('holds the number that it shows, after any editing', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[0125.,<[]{1,16}$/), fc.nat(), (keys, from) => {
        const { text, value } = keyed(keys, language, String(from));
        fc.pre(!/^0[\d.,]/.test(text));
        expect(value).toBe(readNumber(text, language));
      }),
      { numRuns: 1000 }
    );
  });
});

test.each([
  ['tr', '3.000', '3000'],
  ['tr', '1.250.50', '1250.50'],
  ['tr', '1,754', '1.754'],
  ['tr', '1.234567', '1.234567'],
  ['en', '1,200', '1200'],
  ['en', '3.000', '3.000'],
])('in %s the keys %s are %s', (language, keys, value) => {
  expect(keyed(keys, language).value).toBe(value);
});

test.each([
  ['', '12345<', '1.234|', '1234'],
  ['', '100.000[[[[[[<2', '2|00.000', '200000'],
  ['', '100.000[[[[[[5', '1.5|00.000', '1500000'],
  ['100000', '[[[[[[<2', '2|00.000', '200000'],
  ['100000', '[[[[[[05', '10.5|00.000', '10500000'],
  ['100000', '[[[<', '100|.000', '100000'],
  ['1250.5', '[[[<', '12|0,5', '120.5'],
])('editing "%s" with %s shows %s', (from, keys, text, value) => {
  expect(withCaret(keyed(keys, 'tr', from))).toBe(text);
  expect(keyed(keys, 'tr', from).value).toBe(value);
});

test.each([
  ['125000', '125.5|0', '12550'],
  ['1500000', '1.7|.000', '17000'],
  ['125000.5', '125.0|,5', '1250.5'],
])(
  'replacing some digits of %s to leave %s takes no added mark for a decimal',
  (from, left, value) => {
    const edit = { raw: left.replace('|', ''), caret: left.indexOf('|') };
    expect(editEntry(settledEntry(from, 'tr'), edit, 'tr').value).toBe(value);
  }
);

test('a settled number is written the language’s way', () => {
  expect(groupDigits('-123456.7', 'tr')).toBe('-123.456,7');
  expect(settledEntry(keyed('1250.50', 'tr').value, 'tr').text).toBe('1.250,50');
});
