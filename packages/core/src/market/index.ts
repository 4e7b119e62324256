export { BANK_ORDERS, bankTable, type BankOrder, type RankedBank } from './bank-table';
export { BANK_NAMES, bankInstrumentId, type Metal } from './banks';
export { BUILT_IN_INSTRUMENTS } from './catalogue';
export {
  closeOn,
  coversDay,
  lastCloseIndex,
  mergeCloses,
  topUpFor,
  type ClosesNeed,
  type KeptCloses,
} from './closes';
export { convertTyped, dealPrice, spreadOf, type Conversion } from './dealing';
export { lateStartOf, withLivePoint } from './history';
export {
  bankOf,
  instrumentOf,
  isQuotable,
  isSecurity,
  isStock,
  isUsStock,
  LIRA,
  metalOf,
  unitOf,
  usStockId,
} from './instrument';
export {
  changeOf,
  inHoursQuote,
  isStale,
  isWidenedQuote,
  mergeQuotes,
  priceNatureOf,
  trendOf,
} from './quote';
export { instrumentSearch } from './search';
export {
  DATE_DOUBT_DAYS,
  dilutedPrice,
  joinSplits,
  splitsIn,
  withoutSplitSteps,
  type ActionTerms,
  type Split,
} from './splits';
