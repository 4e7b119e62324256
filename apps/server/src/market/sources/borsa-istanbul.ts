import { DAY_MS } from '@kesedar/core/calendar';
import { uniqBy } from 'es-toolkit';
import { SourceError } from '../../outbound';
import type { QuoteSource } from '../quotes/track';

export const GOLD_CERTIFICATE = 'stock:ALTIN.S1';

/** Traded like shares but in no index, so a list of shares may lack them. */
export const NOT_SHARES = Object.entries({
  [GOLD_CERTIFICATE]: 'Darphane Altın Sertifikası (ALTINS1)',
  'stock:GLDTR': 'QNB Portföy Altın Katılım Borsa Yatırım Fonu',
  'stock:GMSTR': 'QNB Portföy Gümüş Katılım Borsa Yatırım Fonu',
  'stock:USDTR': 'QNB Portföy Amerikan Doları Borsa Yatırım Fonu',
  'stock:ZGOLD': 'Ziraat Portföy Altın Katılım Borsa Yatırım Fonu',
  'stock:ZPX30': 'Ziraat Portföy BIST 30 Borsa Yatırım Fonu',
}).map(([id, name]) => ({ id, name }));

/** Names without prices: it keeps stocks in the catalogue, for the fallbacks to price. */
export const borsaIstanbul: QuoteSource = {
  name: 'borsaistanbul',
  everyMs: DAY_MS,
  lists: 'stock',
  async read(request) {
    const text = await request('https://www.borsaistanbul.com/datum/hisse_endeks_ds.csv');
    const members = [...text.matchAll(/^(\w+)\.E;([^;\n]+);/gm)].map(([, symbol, name]) => ({
      id: `stock:${symbol}`,
      name,
    }));
    if (members.length === 0) throw new SourceError('No stock listed');
    return uniqBy([...members, ...NOT_SHARES], ({ id }) => id);
  },
};
