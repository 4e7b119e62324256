import { MINUTE_MS } from '@kesedar/core/calendar';
import { zipObject } from 'es-toolkit';
import { z } from 'zod';
import type { QuoteSource } from '../quotes/track';
import { BIST_DELAY_MINUTES } from './reading';

// prettier-ignore
const COLUMNS = [
  'name', 'description', 'close', 'change_abs', 'change', 'open', 'high', 'low', 'volume',
  'currency', 'update_time', 'update_mode',
];

const replySchema = z.object({
  data: z.array(z.object({ s: z.string(), d: z.array(z.unknown()) })).nonempty(),
});
const figure = z.number().catch(NaN);
const label = z.string().catch('');
const cellsSchema = z.object({
  description: label,
  close: figure,
  change_abs: figure,
  currency: label,
  update_time: figure,
});

export const tradingView: QuoteSource = {
  name: 'tradingview',
  everyMs: MINUTE_MS,
  expects: ['stock:THYAO', 'stock:ASELS'],
  delayMinutes: BIST_DELAY_MINUTES,
  async read(request) {
    const text = await request('https://scanner.tradingview.com/turkey/scan', {
      json: {
        columns: COLUMNS,
        markets: ['turkey'],
        range: [0, 1000],
        filter: [{ left: 'type', operation: 'equal', right: 'stock' }],
      },
    });
    return replySchema.parse(JSON.parse(text)).data.map(({ s: ticker, d: values }) => {
      const cells = cellsSchema.parse(zipObject(COLUMNS, values));
      const symbol = ticker.replace('BIST:', '');
      const price = cells.currency === 'TRY' ? cells.close : NaN;
      return {
        id: `stock:${symbol}`,
        name: cells.description || symbol,
        bid: price,
        ask: price,
        prevClose: price - cells.change_abs,
        asOf: cells.update_time * 1000 || undefined,
      };
    });
  },
};
