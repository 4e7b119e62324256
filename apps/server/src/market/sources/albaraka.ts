import { bankFeed, codedTableRows } from './bank-feed';

export const albaraka = bankFeed({
  bank: 'albaraka-turk',
  url: 'https://www.albaraka.com.tr/tr/doviz-kurlari',
  codes: { gold: 'XAU', silver: 'XAG' },
  rowsOf: codedTableRows,
});
