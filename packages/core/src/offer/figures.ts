import type { PricePoint } from '../api';
import { istanbulDay } from '../calendar';
import { Big, toDecimal, type Decimal } from '../money';
import { GOLD_PRODUCTS, type ProductKey } from './products';
import type { SellerOffer } from './schemas';

const COIN_FINENESS = 916;
const BAR_FINENESS = 995;
const FEWEST_DAYS_FOR_AVERAGE = 5;

interface PricedOffer {
  offer: SellerOffer;
  price: number;
}

const percentOver = (price: number, base: Big.BigSource): Decimal =>
  toDecimal(new Big(price).minus(base).times(100).div(base));

/** A coin counts as the weight of 995 bar that holds as much gold, so that all products compare. */
export function pricePerGram(productKey: ProductKey, price: number): Decimal {
  const { grams, coin } = GOLD_PRODUCTS[productKey];
  const gold = new Big(grams).times(coin ? COIN_FINENESS : BAR_FINENESS);
  return toDecimal(new Big(price).times(BAR_FINENESS).div(gold));
}

/** What buying the offer adds to a portfolio: grams of gold, or one coin. */
export function offerAsHolding({ productKey, variant }: SellerOffer) {
  const { grams, coin } = GOLD_PRODUCTS[productKey];
  if (!coin) return { instrumentId: 'gram-gold', quantity: grams };
  return { instrumentId: variant === 'old' ? `${coin}-gold-old` : `${coin}-gold`, quantity: '1' };
}

/** Percent over the market's selling price of the same gold. Negative when under it. */
export function marketPremium(
  { offer, price }: PricedOffer,
  askOf: (instrumentId: string) => number | undefined
) {
  const { instrumentId, quantity } = offerAsHolding(offer);
  const ask = askOf(instrumentId);
  return ask ? percentOver(price, new Big(ask).times(quantity)) : undefined;
}

/** What buying and selling straight back comes to. A loss is negative. */
export function sellBackResult({ offer: { buyBackPrice: proceeds }, price }: PricedOffer) {
  if (!proceeds) return undefined;
  const amount = toDecimal(new Big(proceeds).minus(price));
  return { proceeds, amount, percent: percentOver(proceeds, price) };
}

/** A price against the average close of the earlier days in a history, given oldest first. */
export function againstRecentDays(price: number, history: readonly PricePoint[], now: number) {
  const closes = new Map(history.map((point) => [istanbulDay(point.at), point.price]));
  closes.delete(istanbulDay(now));
  if (closes.size < FEWEST_DAYS_FOR_AVERAGE) return undefined;
  const total = [...closes.values()].reduce((sum, close) => sum.plus(close), new Big(0));
  return { days: closes.size, percent: percentOver(price, total.div(closes.size)) };
}
