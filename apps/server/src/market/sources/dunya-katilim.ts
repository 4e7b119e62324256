import { englishNumber, turkishNumber } from '../../outbound';
import { bankFeed } from './bank-feed';
import { tableRows } from './reading';

/** The page comes in either language, always with decimals, so the last mark is the decimal one. */
const numberIn = (text = '') =>
  text.lastIndexOf(',') > text.lastIndexOf('.') ? turkishNumber(text) : englishNumber(text);

export const dunyaKatilim = bankFeed({
  bank: 'dunya-katilim',
  url: 'https://dunyakatilim.com.tr/gunluk-kurlar',
  codes: { gold: 'XAU', silver: 'XAG' },
  rowsOf: (html) =>
    tableRows(html).map(({ cells: [name = '', bid, ask] }) => ({
      code: /\((\w{3})\)/.exec(name)?.[1],
      bid: numberIn(bid),
      ask: numberIn(ask),
    })),
});
