import { DAY_MS } from '@kesedar/core/calendar';
import { uniqBy } from 'es-toolkit';
import { SourceError } from '../../outbound';
import type { QuoteSource } from '../quotes/track';

/** Names without prices: it keeps stocks in the catalogue, for the fallbacks to price. */
export const borsaIstanbul: QuoteSource = {
  name: 'borsaistanbul',
  everyMs: DAY_MS,
  async read(request) {
    const text = await request('https://www.borsaistanbul.com/datum/hisse_endeks_ds.csv');
    const members = [...text.matchAll(/^(\w+)\.E;([^;\n]+);/gm)].map(([, symbol, name]) => ({
      id: `stock:${symbol}`,
      name,
    }));
    if (members.length === 0) throw new SourceError('No stock listed');
    return uniqBy(members, ({ id }) => id);
  },
};
