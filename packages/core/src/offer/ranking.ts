import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { MINUTE_MS } from '../calendar';
import { Big, toDecimal, type Decimal } from '../money';
import { pricePerGram } from './figures';
import { PRODUCT_KEYS, type ProductKey } from './products';
import { PAYMENT_METHODS, type PaymentMethod, type SellerOffer } from './schemas';

export const OFFER_INTERVAL_MS = 15 * MINUTE_MS;

/** An offer is old once its seller has missed a whole round, or its price has stopped following gold. */
const isOldOffer = ({ at, frozen = false }: SellerOffer, now: number) =>
  frozen || now - Date.parse(at) > 2 * OFFER_INTERVAL_MS;

export interface RankedOffer {
  offer: SellerOffer;
  price: number;
  /** Which price that is. One `listed` with no transfer price beside it holds either way. */
  basis: PaymentMethod | 'listed';
  old: boolean;
  /** Absent when the offer is old or cannot be paid this way. Equal prices share a place. */
  rank?: { place: number; gap: Decimal };
}

function priceBy(offer: SellerOffer, method: PaymentMethod): Pick<RankedOffer, 'price' | 'basis'> {
  if (!offer.transferPrice) return { price: offer.price, basis: 'listed' };
  return method === 'card' && offer.cardPrice
    ? { price: offer.cardPrice, basis: 'card' }
    : { price: offer.transferPrice, basis: 'transfer' };
}

const isPayableBy = ({ basis }: RankedOffer, method: PaymentMethod) =>
  basis === method || basis === 'listed';

/** The first price that can be paid this way, even an old one, before any that cannot. */
export const headlineOf = (rows: readonly RankedOffer[], method: PaymentMethod) =>
  rows.find((row) => isPayableBy(row, method));

/** One product's offers, one a seller and cheapest first. Those that cannot compete come last. */
export function rankOffers(
  offers: readonly SellerOffer[],
  productKey: ProductKey,
  method: PaymentMethod,
  now: number
): RankedOffer[] {
  // Offline every offer grows old, and a frozen one must not then lead the others.
  const handicap = (row: RankedOffer) =>
    (row.offer.frozen ? 4 : 0) + (row.old ? 2 : 0) + (isPayableBy(row, method) ? 0 : 1);
  const priced = offers
    .filter((offer) => offer.productKey === productKey)
    .map((offer) => ({
      offer,
      ...priceBy(offer, method),
      old: isOldOffer(offer, now),
    }));
  const sellerOf = (row: RankedOffer) => row.offer.sellerId;
  const isVague = (row: RankedOffer) => row.basis === 'listed';
  const rows = uniqBy(sortBy(priced, [handicap, 'price', sellerOf, isVague]), sellerOf);
  const prices = rows.map((row) => row.price);
  const [lowest = 0] = prices;
  return rows.map((row) => {
    if (handicap(row) > 0) return row;
    const gap = toDecimal(new Big(row.price).minus(lowest));
    return { ...row, rank: { place: prices.indexOf(row.price) + 1, gap } };
  });
}

const rankProducts = (offers: readonly SellerOffer[], method: PaymentMethod, now: number) =>
  PRODUCT_KEYS.map((productKey) => rankOffers(offers, productKey, method, now));

/** Each product's cheapest current offer, from the lowest price a gram to the highest. */
export function cheapestPerGram(
  offers: readonly SellerOffer[],
  method: PaymentMethod,
  now: number
) {
  const winners = rankProducts(offers, method, now).flatMap(([first]) =>
    first?.rank ? [{ ...first, perGram: pricePerGram(first.offer.productKey, first.price) }] : []
  );
  return sortBy(winners, [({ perGram }) => Number(perGram)]);
}

/** The offers that some ranking shows: a seller's cheapest by card may be another listing. */
export const contenders = (offers: readonly SellerOffer[], now: number) =>
  uniq(
    PAYMENT_METHODS.flatMap((method) => rankProducts(offers, method, now).flat()).map(
      (row) => row.offer
    )
  );
