import type { SellerOffer } from '@kesedar/core/offer';

export const newestTime = (offers: readonly SellerOffer[]) =>
  Math.max(...offers.map(({ at }) => Date.parse(at)));
