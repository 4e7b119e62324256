// After any one figure of a document is changed or dropped, the reading is right or flagged.
import { difference, mapValues, memoize } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { describeReply } from '../../../../../dev/documents/describe';
import { FIXTURES } from '../../../../../dev/documents/fixtures';
import { toGrid, toPlainText } from '../../../../../dev/documents/markup';
import { readSheets } from '../sheet';
import { readText, withoutDescriptions } from './support';

const FORMS = {
  sheet: (markup) => readSheets([toGrid(markup)], { today: '2027-01-07' }),
  text: (markup) => readText(toPlainText(markup)),
};

function read(form, markup) {
  const reply = FORMS[form](markup);
  return reply ? withoutDescriptions(describeReply(reply)).map(withFee) : ['refused'];
}

const readWhole = memoize((markup) => mapValues(FORMS, (_read, form) => read(form, markup)));

/** Amounts, prices and quantities: a number with a separator, or one that fills its cell. */
const FIGURE =
  /(?<![\d.,/:]|^@.*)\d+[.,][\d.,]*\d(?![.,]?\d|:)|(?<=\| -?|TL\.)\d[\d.,]*(?= \|| TL|-|$)/gm;
const figuresIn = (markup) =>
  [...markup.matchAll(FIGURE)].filter(([text]) => !/^\d\d\.\d\d\.\d{4}$/.test(text));

const valuesOf = (text) => [
  Number(text.replaceAll(',', '')),
  Number(text.replaceAll('.', '').replace(',', '.')),
];

const isFlag = (line) => /^(?:warning|question|refused|unplacedSheet)/.test(line);

const NUMBER = /(?<= |^)-?[\d.]+(?= |$)/g;

/** A trade's line names its fee only when it has one. */
const withFee = (line) => line.replace(/(= \S+ [A-Z]{3})(?! fee)/, '$1 fee 0');

/** Whether `line` is `was` with the changed figure in its place, or with a share of the change. */
function follows(line, was, old, fresh) {
  if (line.replace(NUMBER, '') !== was.replace(NUMBER, '')) return false;
  const earlier = (was.match(NUMBER) ?? []).map((text) => Math.abs(text));
  return [...line.matchAll(NUMBER)].every(({ 0: text, index }, place) => {
    const [value, before] = [Math.abs(text), earlier[place]];
    const isSum = /(?:fee|previousBalance) $/.test(line.slice(0, index));
    return (
      // A price that is worked out from the amount differs in its last digits.
      Math.abs(value - before) <= (fresh ? 0 : before * 1e-5) ||
      valuesOf(fresh).some((printed, style) => {
        const change = printed - valuesOf(old)[style];
        const share = (value - before) / change;
        return isSum ? share > 0 && share < 1.001 : value === printed && Math.abs(share - 1) < 1e-6;
      })
    );
  });
}

/** What the reading has that the changed document does not say, or lacks though it says it. */
function silentErrors(markup, form, figure, digit) {
  const [old] = figure;
  const places = [...old.matchAll(/\d/g)].map(({ index }) => index);
  const at = places[digit?.place % places.length];
  const fresh = digit ? [...old].with(at, 1 + ((Number(old[at]) + digit.step) % 9)).join('') : '';
  const before = readWhole(markup)[form];
  const after = read(
    form,
    markup.slice(0, figure.index) + fresh + markup.slice(figure.index + old.length)
  );
  const [gone, come] = [difference(before, after), difference(after, before)];
  if (come.some(isFlag)) return [];

  const mayBeAbsent = (line) =>
    isFlag(line) ||
    (!fresh &&
      /^(?:limit|foreign|periodSpending|principal|monthlyRate|previousBalance 0$)/.test(line));
  return [
    ...come.filter((line) => !gone.some((was) => follows(line, was, old, fresh))),
    ...gone.filter(
      (was) => !mayBeAbsent(was) && !come.some((line) => follows(line, was, old, fresh))
    ),
  ].map((line) => `${old} as "${fresh}": ${line}`);
}

test.each(FIXTURES)('$name with any one figure dropped', ({ markup }) => {
  const errors = Object.keys(FORMS).flatMap((form) =>
    figuresIn(markup).flatMap((figure) =>
      silentErrors(markup, form, figure).map((error) => `${form}, ${error}`)
    )
  );
  expect(errors).toEqual([]);
});

test.each(FIXTURES)('$name with any one digit changed', ({ markup }) => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(FORMS)),
      fc.constantFrom(...figuresIn(markup)),
      fc.record({ place: fc.nat(), step: fc.nat(7) }),
      (form, figure, digit) => {
        expect(silentErrors(markup, form, figure, digit)).toEqual([]);
      }
    ),
    { numRuns: 25 }
  );
});
