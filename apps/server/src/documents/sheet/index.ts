// From a workbook's sheets to a reading.
import {
  DOCUMENT_KINDS,
  docTypeOfColumns,
  isLoss,
  MAX_SHEET_ROWS,
  type Answers,
  type DocumentReply,
  type Reading,
} from '@kesedar/core/document';
import { isReport, readTransactionSheet } from '@kesedar/core/export';
import { readLines } from '../built-in';
import { runsOfGrid, type Grid } from '../extract/grid';
import { DocumentRefused, type Job, type OfferToModel } from '../job';
import { linesOfPages } from '../layout/lines';
import { redactedText } from '../model/redact';
import { describeSheet, headingsFor, tableIn } from './columns';

/** So far above the first row that no cell is taken for the title's value. */
const TITLE_STEP = 10;

function runsOfSheet(grid: Grid, firstRow: number, { sheets = [] }: Answers) {
  const table = sheets.length > 0 ? tableIn(grid) : undefined;
  const named = sheets.find(({ id }) => id === table?.id);
  if (!table || !named) return runsOfGrid(grid, firstRow);
  const headings = headingsFor(named, table.headings);
  const rows = table.rows.map((row) =>
    row.map((text, column) => (named.columns[column] ? text : ''))
  );
  const paints = [
    ...headings.map(() => []),
    ...rows.map((_row, at) => grid.paints?.[table.start + at] ?? []),
  ];
  const renamed = Object.assign(headings.concat(rows), { paints });
  return runsOfGrid(renamed, firstRow + table.start - headings.length);
}

/** A tab's name is its title, and may be all that says which stock or broker its rows are of. */
const titleOf = ({ name = '' }: Grid, firstRow: number) =>
  /^(?:sheet|sayfa|table|tablo|)[ \d]*$/i.test(name)
    ? []
    : runsOfGrid([[name]], firstRow).map((run) => ({ ...run, y: -TITLE_STEP }));

function linesOfSheets(grids: Grid[], answers: Answers = {}) {
  let nextRow = 1;
  return linesOfPages(
    grids.map((grid) => {
      const firstRow = nextRow;
      nextRow += grid.length;
      return titleOf(grid, firstRow).concat(runsOfSheet(grid, firstRow, answers));
    })
  );
}

const tookNothing = (reading: Reading) =>
  reading.rows.length + Object.keys(reading.fields).length === 0 &&
  !('events' in reading && reading.events) &&
  reading.leftOut?.some(isLoss);

export function readSheets(
  grids: Grid[],
  job: Job,
  offer?: OfferToModel
): DocumentReply | undefined {
  // Before the offer, so that the user's own records never reach the model.
  const own = grids.map(readTransactionSheet).find(Boolean);
  if (own && own.rows.length > MAX_SHEET_ROWS) throw new DocumentRefused('too_large');
  if (own) return own;
  if (grids.some(isReport)) throw new DocumentRefused('own_report');

  const lines = linesOfSheets(grids, job.answers);
  const table = grids.map(tableIn).find(Boolean);
  const named = job.answers?.sheets?.find(({ id }) => id === table?.id);
  if (!named) offer?.([redactedText(lines)]);

  const reading = readLines(lines, job.today, job.answers);
  const sheet = table && { ...describeSheet(table), ...named };
  if (sheet && (!reading || (tookNothing(reading) && !docTypeOfColumns(sheet.columns))))
    return { docType: 'unplacedSheet', ...sheet };
  const listsAssets =
    reading && ['trade', 'holding'].includes(DOCUMENT_KINDS[reading.docType].rows);
  return reading && (named || listsAssets) ? { ...reading, sheet } : reading;
}
