import { MINUTE_MS } from '@kesedar/core/calendar';
import { BANK_NAMES, bankInstrumentId, type Metal } from '@kesedar/core/market';
import { uniqBy } from 'es-toolkit';
import { turkishNumber } from '../../outbound';
import type { QuoteSource } from '../quotes/track';
import { tableRows } from './reading';

const LARGEST_BANKS = ['akbank', 'garanti-bbva', 'ziraat-bankasi'];
/** Bid, ask and spread are each rounded to the kuruş. */
const SPREAD_TOLERANCE = 0.021;

export const dovizcom = (metal: Metal, page: string): QuoteSource => ({
  name: `dovizcom/${metal}`,
  everyMs: 3 * MINUTE_MS,
  expects: LARGEST_BANKS.map((bank) => bankInstrumentId(bank, metal)),
  async read(request) {
    const html = await request(`https://altin.doviz.com/${page}`, { spacingMs: 500 });
    const readings = tableRows(html).flatMap(({ link = '', cells }) => {
      const path = link.split('/');
      const bank = path[path.indexOf(page) - 1] ?? '';
      const [, bid = NaN, ask = NaN, spread = NaN] = cells.map(turkishNumber);
      const addsUp = Math.abs(ask - bid - spread) < SPREAD_TOLERANCE;
      return BANK_NAMES.has(bank) && addsUp ? { id: bankInstrumentId(bank, metal), bid, ask } : [];
    });
    return uniqBy(readings, ({ id }) => id);
  },
});
