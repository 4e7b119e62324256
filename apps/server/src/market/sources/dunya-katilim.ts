import { bankFeed, codedTableRows } from './bank-feed';

export const dunyaKatilim = bankFeed({
  bank: 'dunya-katilim',
  url: 'https://dunyakatilim.com.tr/gunluk-kurlar',
  codes: { gold: 'XAU', silver: 'XAG' },
  rowsOf: codedTableRows,
});
