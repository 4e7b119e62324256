// What the adapters share.
import { MINUTE_MS } from '@kesedar/core/calendar';
import { load } from 'cheerio/slim';
import { englishNumber, SourceError, turkishNumber, type SourceRequest } from '../../outbound';
import type { QuoteSource, Reading } from '../quotes/track';

/** The source's own code for each instrument id. */
export type Codes = Record<string, string>;

/** A reading for each instrument whose code the reply has. */
export const readingsBy = (
  codes: Codes,
  find: (code: string, id: string) => Omit<Reading, 'id'> | undefined
) =>
  Object.entries(codes).flatMap(([id, code]): Reading | [] => {
    const found = find(code, id);
    return found ? { ...found, id } : [];
  });

/** A page up to the end of its last whole table, so that a cut-off number is never read. */
export function loadTables(html: string) {
  const end = html.lastIndexOf('</table>');
  if (end < 0) throw new SourceError('No table on the page');
  return load(html.slice(0, end));
}

export function tableRows(html: string, table = 'table') {
  const page = loadTables(html);
  return page(`${table} tr`)
    .toArray()
    .map((row) => ({
      link: page(row).find('a').attr('href'),
      cells: page(row)
        .children('td')
        .toArray()
        .map((cell) => page(cell).text().trim()),
    }));
}

/** For a source that writes either language's numbers, but never a grouping mark without decimals. */
export const numberByLastMark = (text = '') =>
  text.lastIndexOf(',') > text.lastIndexOf('.') ? turkishNumber(text) : englishNumber(text);

export function nullIfNotFound(error: unknown) {
  if (error instanceof SourceError && error.status === 404) return null;
  throw error;
}

/** Free Borsa İstanbul prices are this late everywhere. */
export const BIST_DELAY_MINUTES = 15;
const FAILURES_THAT_END_A_POLL = 3;

/** A source that takes one request a stock. One bad stock does not cost the others their price. */
export const perStockSource = (
  about: Pick<QuoteSource, 'name' | 'perStockOf' | 'delayMinutes'>,
  readOne: (request: SourceRequest, id: string, now: number) => Promise<Reading | undefined>
): QuoteSource => ({
  ...about,
  everyMs: 2 * MINUTE_MS,
  async read(request, now, stockIds) {
    const readings: Reading[] = [];
    const failures: unknown[] = [];
    for (const id of stockIds) {
      if (failures.length === FAILURES_THAT_END_A_POLL) break;
      try {
        readings.push((await readOne(request, id, now)) ?? { id, isUnknown: true });
      } catch (error) {
        failures.push(error);
        readings.push({ id });
      }
    }
    if (failures.length > 0 && !readings.some(({ ask }) => ask)) throw failures[0];
    return readings;
  },
});

/** Some sources keep 32-bit floats, and send 48.8509 as 48.85089874267578. */
export const SINGLE_PRECISION_DIGITS = 6;
