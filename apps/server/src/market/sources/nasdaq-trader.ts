import { DAY_MS } from '@kesedar/core/calendar';
import { usStockId } from '@kesedar/core/market';
import { zipObject } from 'es-toolkit';
import { SourceError } from '../../outbound';
import type { QuoteSource } from '../quotes/track';

const LAST_LINE = 'File Creation Time';
const KIND_OF_SHARE = / (- |New )?(Common Stock|Common Shares|Ordinary Shares)$/;

/** Names without prices: everything listed on a US exchange. */
export const nasdaqTrader: QuoteSource = {
  name: 'nasdaqtrader',
  everyMs: DAY_MS,
  lists: 'us',
  async read(request) {
    const text = await request('https://www.nasdaqtrader.com/dynamic/SymDir/nasdaqtraded.txt', {
      timeoutMs: 45_000,
    });
    const [headings = [], ...rows] = text.split(/\r?\n/).map((line) => line.split('|'));
    const listed = rows.flatMap((cells) => {
      const {
        Symbol: ticker,
        'Security Name': name,
        'Test Issue': isTest,
      } = zipObject(headings, cells);
      return ticker && name && isTest === 'N'
        ? { id: usStockId(ticker), name: name.trim().replace(KIND_OF_SHARE, '') }
        : [];
    });
    if (listed.length === 0 || !text.includes(LAST_LINE)) throw new SourceError('Not a whole list');
    return listed;
  },
};
