import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { DocumentRefused } from '../job';
import type { Grid } from './grid';
import { textOf } from './text';

/** The library's own guess is misled by title rows and decimal commas. */
function commonestDelimiter(text: string) {
  const unquoted = text.slice(0, 20_000).replace(/"[^"]*"/g, '');
  return maxBy([';', '\t', '|', ','], (delimiter) => unquoted.split(delimiter).length) ?? ',';
}

export function gridsOf(bytes: Uint8Array): Grid[] {
  const { data, errors } = Papa.parse<string[]>(textOf(bytes).replace(/\r+\n?/g, '\n'), {
    delimiter: commonestDelimiter,
  });
  // A quote that is not closed takes the rows after it into one cell.
  const isSwallowing = ({ row = 0 }) => data[row]?.some((cell) => cell.includes('\n'));
  if (errors.some(isSwallowing)) throw new DocumentRefused('unreadable');
  return [data];
}
