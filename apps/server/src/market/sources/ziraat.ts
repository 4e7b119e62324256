import { bankFeed } from './bank-feed';
import { numberByLastMark, tableRows } from './reading';

const ACCOUNT_METAL = /(ALTIN|GUMUS)\s*\(1000\/1000\) ([\d.,]+) ([\d.,]+)/;

export const ziraat = bankFeed({
  bank: 'ziraat-bankasi',
  url: 'https://www.ziraatbank.com.tr/tr/fiyatlar-ve-oranlar',
  codes: { gold: 'ALTIN', silver: 'GUMUS' },
  // The online rates follow those of the counter.
  rowsOf: (html) =>
    tableRows(html)
      .reverse()
      .map(({ cells }) => {
        const [, code, bid, ask] = ACCOUNT_METAL.exec(cells.join(' ')) ?? [];
        return { code, bid: numberByLastMark(bid), ask: numberByLastMark(ask) };
      }),
});
