import type { Quote } from '@kesedar/core/api';
import { isStock } from '@kesedar/core/market';
import { providerOf } from '../../outbound';
import { factorBetween, isPrice, withoutFloatNoise } from '../price';
import { isoTime } from '../time';
import { closeBefore, isWidened, marketValuationOf, valuationOf } from './dealing';
import type { GoodPrice, QuoteSource } from './track';

/** A close further than this from the price belongs to another unit or to the shares before a split. */
const FARTHEST_CLOSE = 1.9;

export type Candidate = GoodPrice & { source: QuoteSource };

/** `market` is the quote of the gram, which a bank's or a dealer's valuation follows out of hours. */
export function toQuote(instrumentId: string, price: Candidate, market?: Quote): Quote {
  const ask = withoutFloatNoise(price.ask);
  const dealtClose = closeBefore(price.asOf, price.dealt);
  // A widened price has no like to be compared with.
  const isComparable = !(price.isOutOfHours && isWidened(price, price.dealt));
  const close = [dealtClose?.ask, price.prevClose, price.spareClose].find(
    (value) => isComparable && isPrice(value) && factorBetween(value, ask) < FARTHEST_CLOSE
  );
  return {
    instrumentId,
    bid: withoutFloatNoise(price.bid),
    ask,
    last: ask,
    prevClose: withoutFloatNoise(close ?? ask),
    at: isoTime(price.confirmedAt),
    asOf: isoTime(price.asOf),
    source: providerOf(price.source.name),
    delayMinutes: price.source.delayMinutes,
    prevBid: isComparable ? dealtClose?.bid : undefined,
    seenClose: isStock(instrumentId)
      ? price.spareClose && withoutFloatNoise(price.spareClose)
      : undefined,
    outOfHours: price.isOutOfHours,
    valuation: valuationOf(price, market) ?? marketValuationOf(instrumentId, price, market),
  };
}
