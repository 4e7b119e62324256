import type { Metal } from '@kesedar/core/market';
import { load } from 'cheerio/slim';
import { turkishNumber } from '../../outbound';
import { bankFeed } from './bank-feed';

/** It answers for one metal at a time. */
export const yapiKredi = (metal: Metal, code: string) => ({
  ...bankFeed({
    bank: 'yapikredi',
    url: `https://www.yapikredi.com.tr/service-data/calculate-tools/exchange?currency=${code}&tocurrency=YTL&amount=1`,
    headers: { 'x-requested-with': 'XMLHttpRequest' },
    codes: { [metal]: code },
    rowsOf(xml) {
      const rate = load(xml, { xml: true })('Exchange');
      return [
        { code, bid: turkishNumber(rate.attr('Buy')), ask: turkishNumber(rate.attr('Sale')) },
      ];
    },
  }),
  name: `yapikredi/${metal}`,
});
