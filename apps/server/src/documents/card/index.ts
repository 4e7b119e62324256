import type { CardReading, ReadingFields } from '@kesedar/core/document';
import { pick, sortBy } from 'es-toolkit';
import { DocumentRefused } from '../job';
import { leadingDate } from '../layout/dates';
import { findTables, hasColumn, withPlainHeadings } from '../layout/headers';
import { findLabelled, type Labelled } from '../layout/labels';
import type { Line } from '../layout/lines';
import { OPENING_LINES, type Source } from '../source';
import { withOneAmountColumn, type CardTable } from './amounts';
import { cardNumbers } from './card-numbers';
import { inEachCurrency } from './currencies';
import { printingDay } from './printing-day';
import { readCardRows } from './rows';
import { withStemmed } from './stems';
import {
  foreignBalances,
  holdsSeveralStatements,
  summaryCandidates,
  type Candidates,
  type CardField,
} from './summary';
import {
  CARD_TABLE,
  CARD_WORD,
  MID_PERIOD_TITLE,
  STATEMENT_TITLE,
  summaryTerms,
  type SummaryKey,
} from './words';

const FIELDS_OF: Record<CardReading['docType'], CardField[]> = {
  cardStatement: [
    'periodDebt',
    'minPayment',
    'dueDate',
    'cutDate',
    'nextCutDate',
    'nextDueDate',
    'previousBalance',
    'limit',
  ],
  midPeriod: ['currentDebt', 'periodSpending', 'asOf'],
};

/** Rows that add up prove these, however faintly they were printed. */
const PROVED_BY_SUM: CardField[] = ['periodDebt', 'previousBalance', 'periodSpending'];

const isTitle = ({ folded }: Line) => MID_PERIOD_TITLE.test(folded) || STATEMENT_TITLE.test(folded);

/** "Toplam Tutar" over a column is no total, and what stands under it is the first row's. */
const headsColumn = ({ key, values: [value] }: Labelled<SummaryKey>, tables: CardTable[]) =>
  (key === 'total' || key === 'totalDebt') &&
  tables.some(
    (table) =>
      hasColumn(table, 'description') &&
      table.lines.find(({ folded }) => leadingDate(folded))?.y === value?.y
  );

/** Other lists say of each row that it was paid by card. */
const namesCard = (line: Line) =>
  CARD_WORD.test(line.folded) &&
  !(
    leadingDate(line.folded) &&
    line.cells.some(({ folded }) => /^(?:kredi |banka |)karti?$/.test(folded))
  );

/** "Dönem içi işlemler" also heads the rows of a statement, so figures count before titles. */
function typeOf(found: Candidates, opening: readonly Line[]): CardReading['docType'] {
  const has = (field: CardField) => found[field].length > 0;
  const title = opening.find(isTitle);
  const saysMidPeriod = title !== undefined && MID_PERIOD_TITLE.test(title.folded);
  if (has('periodDebt') || has('minPayment')) {
    const isHeadline = saysMidPeriod && opening.indexOf(title) < 3;
    return isHeadline && (has('currentDebt') || !has('minPayment')) ? 'midPeriod' : 'cardStatement';
  }
  const namesDebt = opening
    .slice(0, OPENING_LINES)
    .some(({ folded }) => summaryTerms(folded).some(({ key }) => key === 'periodDebt'));
  return (title ?? namesDebt) && !saysMidPeriod && !has('currentDebt')
    ? 'cardStatement'
    : 'midPeriod';
}

export function readCardDocument(source: Source): CardReading | undefined {
  const { lines, habits, dateOrder } = source;
  const tables = findTables(lines, CARD_TABLE).map((table) =>
    withOneAmountColumn({ ...withPlainHeadings(table, ['date'], 'other'), habits })
  );
  const opening = tables[0]?.lines ?? [];
  const labels = findLabelled(lines, summaryTerms)
    .filter((label) => !headsColumn(label, tables))
    .flatMap(inEachCurrency);
  const known = summaryCandidates(labels, dateOrder);
  const { isFaint, ...cards } = cardNumbers(lines, labels, opening);

  const isAccountList = tables.some((table) => hasColumn(table, 'balance'));
  const mentionsCard =
    cards.last4 !== undefined ||
    lines.some(namesCard) ||
    tables.some((table) => hasColumn(table, 'points') || hasColumn(table, 'cardDetail'));
  const hasCardFigures =
    known.minPayment.length > 0 ||
    (known.periodDebt.length > 0 && known.cutDate.length + known.dueDate.length > 0);
  if (!hasCardFigures && (isAccountList || !mentionsCard)) return undefined;

  if (holdsSeveralStatements(labels, dateOrder)) throw new DocumentRefused('several_documents');

  const docType = typeOf(known, opening);
  const { found, unplaced } = withStemmed(known, FIELDS_OF[docType], tables, source);
  const present = FIELDS_OF[docType].filter((field) => found[field].length > 0);
  const fields: ReadingFields = Object.fromEntries(
    present.map((field) => [field, found[field][0]?.value])
  );
  const { rows, totals, gap, ...read } = readCardRows(tables, { ...source, docType, fields });
  const foreign = [...foreignBalances(labels), ...read.foreign];

  // A shop's slip also has a card, a date and a total.
  const isList = tables.length > 1 || lines.some(isTitle) || rows.length > 2;
  const hasSpending = rows.length + foreign.length > 0 || fields.periodSpending !== undefined;
  const hasDebt = (fields.periodDebt ?? fields.minPayment ?? fields.currentDebt) !== undefined;
  if (!hasDebt && !(isList && hasSpending)) return undefined;

  const doubtful = present
    .filter((field) => gap !== 0 || !PROVED_BY_SUM.includes(field))
    .filter(
      (field) =>
        found[field].every(({ unclear }) => unclear) ||
        found[field].some(({ value }) => value !== fields[field])
    );
  const asOf = totals.asOf ?? printingDay(source, rows);
  const figures = asOf ? { ...totals, asOf } : totals;
  return {
    docType,
    ...cards,
    fields: pick(figures, FIELDS_OF[docType]),
    rows,
    foreign: foreign.length > 0 ? foreign : undefined,
    leftOut: sortBy(read.leftOut, ['line']),
    partsDatedBy: habits.partsDatedBy,
    warnings: [
      ...[...doubtful, ...(isFaint ? ['last4' as const] : [])].map(
        (field) => ({ code: 'doubtful', field }) as const
      ),
      ...unplaced
        .filter((field) => figures[field] === undefined)
        .map((field) => ({ code: 'missing', field }) as const),
      ...read.warnings,
    ],
  };
}
