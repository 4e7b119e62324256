import { holdingOfSymbol } from '@kesedar/core/import';
import { useInstrumentNames } from '~/entity/quote';

/** What the app calls the thing behind a document's code: "Gram gold" for XAU. */
export function useSymbolName() {
  const namesOf = useInstrumentNames();
  return (symbol = '') => namesOf(holdingOfSymbol(symbol).instrumentId).title;
}
