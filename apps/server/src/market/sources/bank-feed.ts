import { MINUTE_MS } from '@kesedar/core/calendar';
import { bankInstrumentId, type Metal } from '@kesedar/core/market';
import { mapKeys } from 'es-toolkit';
import type { RequestOptions } from '../../outbound';
import type { QuoteSource, Reading } from '../quotes/track';
import { numberByLastMark, readingsBy, tableRows } from './reading';

interface BankFeed extends Pick<RequestOptions, 'headers' | 'json'> {
  bank: string;
  url: string;
  /** The bank's own code for a gram of each metal it sells. */
  codes: Partial<Record<Metal, string>>;
  rowsOf(text: string): (Omit<Reading, 'id'> & { code?: string })[];
}

/** Rows of a name with its `(CODE)`, the bid and the ask. */
export const codedTableRows = (html: string) =>
  tableRows(html).map(({ cells: [name = '', bid, ask] }) => ({
    code: /\((\w{3})\)/.exec(name)?.[1],
    bid: numberByLastMark(bid),
    ask: numberByLastMark(ask),
  }));

/** A bank's own list of rates, the fallback for its row at doviz.com. */
export function bankFeed({ bank, url, headers, json, codes, rowsOf }: BankFeed): QuoteSource {
  const codesById = mapKeys(codes as Record<Metal, string>, (_, metal) =>
    bankInstrumentId(bank, metal)
  );
  return {
    name: bank,
    everyMs: 3 * MINUTE_MS,
    expects: Object.keys(codesById),
    async read(request) {
      const referer = new URL('/', url).href;
      const rows = rowsOf(await request(url, { headers: { referer, ...headers }, json }));
      return readingsBy(codesById, (code) => rows.find((row) => row.code === code));
    },
  };
}
