export { fetchDayRates, historyQuery, stockActionsQuery } from './api/past';
export { recallQuotes, refreshPrices } from './api/quotes';
export { arrowOf, digitsOf, EVERY_RANGE } from './model/appearance';
export { instrumentNames } from './model/names';
export { useCatalogue, useInstrumentNames } from './model/useCatalogue';
export { useDailyCloses } from './model/useDailyCloses';
export { useDateAxis } from './model/useDateAxis';
export { useDayRates, useInflation } from './model/usePast';
export { useQuoteAge } from './model/useQuoteAge';
export {
  useAwaitingQuote,
  useIsStale,
  usePriceStatus,
  useQuote,
  useQuotes,
} from './model/useQuotes';
export { InstrumentSearch } from './ui/InstrumentSearch';
export { InstrumentTile } from './ui/InstrumentTile';
export { PriceChart } from './ui/PriceChart';
export { PriceStatus } from './ui/PriceStatus';
export { QuoteChange } from './ui/QuoteChange';
export { QuoteRunner } from './ui/QuoteRunner';
