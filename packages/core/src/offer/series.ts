import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { productKeySchema, type ProductKey } from './products';
import { rankOffers } from './ranking';
import { PAYMENT_METHODS, type PaymentMethod, type SellerOffer } from './schemas';

/** The id under which /history has a product's cheapest price, or one seller's price for it. */
export const offerSeriesId = (productKey: ProductKey, method: PaymentMethod, sellerId?: string) =>
  [productKey, method, sellerId].filter(Boolean).join(':');

const sellerIdSchema = z.string().regex(/^[a-z\d-]+$/);
const seriesIdSchema = z
  .tuple([productKeySchema, z.enum(PAYMENT_METHODS).optional(), sellerIdSchema.optional()])
  .transform(([productKey, method = 'transfer', sellerId]) =>
    offerSeriesId(productKey, method, sellerId)
  );

/** A product key alone means its lowest price of all, which is the transfer ranking's. */
export const parseOfferSeriesId = (id: string) => seriesIdSchema.safeParse(id.split(':')).data;

/** The current value of each series that a seller has a part in. */
export function seriesPrices(offers: readonly SellerOffer[], sellerId: string, now: number) {
  const own = offers.filter((offer) => offer.sellerId === sellerId);
  return uniq(own.map((offer) => offer.productKey)).flatMap((productKey) =>
    PAYMENT_METHODS.flatMap((method) => {
      const lowest = (among: readonly SellerOffer[], seller?: string) => {
        const [first] = rankOffers(among, productKey, method, now);
        return first?.rank
          ? [{ id: offerSeriesId(productKey, method, seller), price: first.price }]
          : [];
      };
      return [...lowest(own, sellerId), ...lowest(offers)];
    })
  );
}
