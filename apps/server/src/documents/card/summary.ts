// The labelled figures and dates of a card document.
import { daysBetween, type Day } from '@kesedar/core/calendar';
import type { DateOrder, ForeignAmount, ReadingField, ReadingFields } from '@kesedar/core/document';
import { partition, sortBy, uniqBy } from 'es-toolkit';
import { isUnclear, lostItsComma } from '../doubt';
import { bareDate, findDates, leadingDate, toDay } from '../layout/dates';
import {
  closeThousands,
  GRAMS,
  kurusOf,
  leadingFigure,
  LIRA,
  looksLikeMoney,
} from '../layout/figures';
import { valuesOf, type Labelled } from '../layout/labels';
import { groupWhile, onOnePage, sliceCell, type Cell } from '../layout/lines';
import { BALANCES } from './currencies';
import { MARKED_AS_CREDIT, OF_OTHER_LIMIT, type SummaryKey } from './words';

interface Found<Value> {
  value: Value;
  unclear: boolean;
}

export type CardField = Exclude<
  ReadingField,
  'principal' | 'monthlyRate' | 'termMonths' | 'startDate'
>;

/** Every value found for each field. The first is used, and one that differs casts doubt on it. */
export type Candidates = { [Field in CardField]-?: Found<NonNullable<ReadingFields[Field]>>[] };

type Labels = readonly Labelled<SummaryKey>[];

const dayParser = (order: DateOrder) => (cell: Cell) => {
  const value = toDay(leadingDate(cell.folded) ?? bareDate(cell.folded), order);
  return value ? { value, unclear: isUnclear(cell) } : undefined;
};

/** Small print sets rates by bands: "dönem borcu 30.000 TL altındaki kartlarda". */
const THRESHOLD =
  /^[^a-z]*(?:tl[^a-z]*|)(?:tl |)\b(?:ve |)(?:(?:alti|uzeri|ustu|arasi)(?:nd[ae]|nd[ae]ki|)|ile|olan|kadar)\b/;

function parseMoney(cell: Cell, { unit, values }: Labelled<SummaryKey>) {
  const figure = leadingDate(cell.folded) ? undefined : leadingFigure(cell.folded);
  const kurus = figure && kurusOf(figure);
  if (!figure || kurus === undefined) return undefined;
  const rest = closeThousands(cell.folded).slice(figure.end);
  const isProse =
    rest.startsWith("'") ||
    (rest !== '' && !looksLikeMoney(figure)) ||
    values.some(({ folded }) => THRESHOLD.test(folded));
  const currency = figure.unit ?? unit ?? LIRA;
  if (isProse || currency === GRAMS) return undefined;
  const isCredit = figure.sign === 'plus' || figure.sign === 'minus' || MARKED_AS_CREDIT.test(rest);
  return {
    value: (isCredit ? 0 - kurus : kurus) / 100,
    currency,
    unclear: isUnclear(cell) || lostItsComma(cell, figure) || figure.sign === 'dash',
  };
}

/** Keys in order of trust: a later one counts only when no earlier one is printed. */
function liraOf(labels: Labels, ...keys: SummaryKey[]) {
  const byKey = keys.map((key) =>
    valuesOf(labels, key, parseMoney).filter(({ currency }) => currency === LIRA)
  );
  return byKey.find((found) => found.length > 0) ?? [];
}

/**
 * "Bir sonraki" can be printed far from the label it belongs to, so the calendar has the last word
 * on which date is this period's and which the next's.
 */
function thisAndNext(own: Found<Day>[], next: Found<Day>[], nextCut?: Day) {
  const all = [...own, ...next];
  const earliest = sortBy(all, ['value'])[0]?.value ?? '';
  const [later, earlier] = partition(all, ({ value }) =>
    nextCut ? value > nextCut : daysBetween(earliest, value) > 20
  );
  return later.length > 0 ? ([earlier, later] as const) : ([own, next] as const);
}

/** "Tarih" dates a list when it stands once, beside one date. Otherwise it dates the rows. */
function dayOfList(labels: Labels, order: DateOrder) {
  const days = valuesOf(labels, 'bareDate', (cell, { isBeside }) =>
    isBeside && findDates(cell.folded).length === 1 ? dayParser(order)(cell) : undefined
  );
  return days.length === 1 ? days : [];
}

const BARE: SummaryKey[] = ['bareDate', 'bareLimit'];
const LIMITS: SummaryKey[] = ['limit', 'totalLimit'];

export function summaryCandidates(all: Labels, order: DateOrder): Candidates {
  const labels = all
    .filter(({ key, isAlone }) => isAlone || !BARE.includes(key))
    .filter(({ key, qualifier }) => !LIMITS.includes(key) || !OF_OTHER_LIMIT.test(qualifier));
  const daysOf = (key: SummaryKey) => valuesOf(labels, key, dayParser(order));
  const [cutDate, nextCutDate] = thisAndNext(daysOf('cutDate'), daysOf('nextCutDate'));
  const periodEnd = valuesOf(labels, 'period', (cell) =>
    dayParser(order)(sliceCell(cell, findDates(cell.folded)[1]?.start ?? cell.text.length))
  );
  const [dueDate, nextDueDate] = thisAndNext(
    daysOf('dueDate'),
    daysOf('nextDueDate'),
    nextCutDate[0]?.value
  );
  const notNegative = (...keys: SummaryKey[]) =>
    liraOf(labels, ...keys).filter(({ value }) => value >= 0);
  const minPayment = notNegative('minPayment');
  const credit = liraOf(labels, 'periodCredit').flatMap((found) =>
    found.value ? { ...found, value: -Math.abs(found.value) } : []
  );
  const debt = liraOf(labels, 'periodDebt', 'accountBalance', 'statementDebt');
  const totalDebt = minPayment.length > 0 ? liraOf(labels, 'totalDebt') : [];
  const asOf = daysOf('asOf');
  return {
    periodDebt: [debt, credit, totalDebt].find((found) => found.length > 0) ?? [],
    minPayment,
    dueDate,
    cutDate: cutDate.length > 0 ? cutDate : periodEnd,
    nextCutDate,
    nextDueDate,
    previousBalance: liraOf(labels, 'previousBalance'),
    limit: notNegative('limit', 'totalLimit', 'bareLimit').slice(0, 1),
    currentDebt: liraOf(labels, 'currentDebt', 'totalDebt'),
    periodSpending: liraOf(labels, 'periodSpending', 'total'),
    asOf: asOf.length > 0 ? asOf : dayOfList(labels, order),
  };
}

/** A balance of zero is kept, since it ends an earlier debt. */
export function foreignBalances(labels: Labels): ForeignAmount[] {
  const balances = BALANCES.flatMap((key) => valuesOf(labels, key, parseMoney))
    .filter(({ currency }) => currency !== LIRA)
    .map(({ currency, value }) => ({ currency, amount: value }));
  return uniqBy(balances, ({ currency }) => currency);
}

const SAME_ON_EVERY_PAGE = ['periodDebt', 'minPayment', 'cutDate', 'dueDate'] as const;

/** One figure that differs between pages may be misread. Two belong to another statement. */
export function holdsSeveralStatements(labels: Labels, order: DateOrder) {
  const pages = groupWhile(labels, ({ values: [cell] }, { values: [above] }) =>
    Boolean(cell && above && onOnePage(cell, above))
  );
  if (pages.length < 2) return false;
  const [first, ...others] = pages
    .map((page) => summaryCandidates(page, order))
    .filter(({ periodDebt }) => periodDebt.length > 0);
  return others.some((other) => {
    const differing = SAME_ON_EVERY_PAGE.filter((field) => {
      const [own, theirs] = [first?.[field][0], other[field][0]];
      return own && theirs && own.value !== theirs.value;
    });
    return differing.length > 1;
  });
}
