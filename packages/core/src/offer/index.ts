export {
  againstRecentDays,
  marketPremium,
  offerAsHolding,
  pricePerGram,
  sellBackResult,
} from './figures';
export { GOLD_PRODUCTS, PRODUCT_KEYS, productKeySchema, type ProductKey } from './products';
export {
  cheapestPerGram,
  contenders,
  headlineOf,
  OFFER_INTERVAL_MS,
  rankOffers,
  type RankedOffer,
} from './ranking';
export {
  offerBoardSchema,
  offersQuerySchema,
  PAYMENT_METHODS,
  sellerOfferSchema,
  type OfferBoard,
  type PaymentMethod,
  type SellerOffer,
} from './schemas';
export { offerSeriesId, parseOfferSeriesId, seriesPrices } from './series';
