import { load } from 'cheerio/slim';
import { turkishNumber } from '../../outbound';
import { bankFeed } from './bank-feed';

const ROW = /(Altın|Gümüş) \(gram\)\s*([\d.,]+)\s*TL\s*([\d.,]+)\s*TL/g;

export const enpara = bankFeed({
  bank: 'enpara',
  url: 'https://www.enpara.com/hesaplar/doviz-ve-altin-kurlari',
  codes: { gold: 'Altın', silver: 'Gümüş' },
  rowsOf: (html) =>
    [...load(html).text().matchAll(ROW)].map(([, code, bid, ask]) => ({
      code,
      bid: turkishNumber(bid),
      ask: turkishNumber(ask),
    })),
});
