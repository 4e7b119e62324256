import { toDecimal } from '@kesedar/core/money';
import { pricePerGram, type ProductKey, type SellerOffer } from '@kesedar/core/offer';
import type { Listing } from './readers/listing';
import type { Seller } from './sellers/seller';
import { matchTitle } from './titles/match';
import { plainTitle } from './titles/tidy';

// Multiples of the metal's market value. 22 carat sold as 24 falls below; a pack of two lies above.
const LOWEST_SELLING = 0.97;
const HIGHEST_SELLING = 1.4;
const LOWEST_BUY_BACK = 0.9;

export interface Sighting {
  seller: Seller;
  pageUrl: string;
  at: number;
  /** The market's gram price. Without it, as in a source check, no price is doubted. */
  gramPrice?: number;
}

function priceCheck(productKey: ProductKey, gramPrice?: number) {
  return (price: number | undefined, lowest = LOWEST_SELLING) => {
    if (!price || price < 1 || !Number.isFinite(price)) return undefined;
    const multiple = gramPrice ? Number(pricePerGram(productKey, price)) / gramPrice : 1;
    return multiple >= lowest && multiple <= HIGHEST_SELLING
      ? Number(toDecimal(price, 2))
      : undefined;
  };
}

export function ownLink(link: string, pageUrl: string) {
  const url = URL.parse(link, pageUrl);
  const isOwn = url && url.href.startsWith(`${new URL(pageUrl).origin}/`);
  return isOwn ? url.href : undefined;
}

/** The offer in a listing, if it is a known product, in stock, plausibly priced and on the seller's site. */
export function vetListing(
  listing: Listing,
  sighting: Sighting,
  match = matchTitle(listing.title)
): SellerOffer | undefined {
  const { seller, pageUrl, at, gramPrice } = sighting;
  const url = ownLink(listing.link ?? '', pageUrl);
  if (!match || !url || listing.soldOut) return undefined;

  const believed = priceCheck(match.productKey, gramPrice);
  const prices = [believed(listing.transferPrice), believed(listing.cardPrice)];
  // No shop asks more for a transfer, so the lower of two prices is that one, wherever it stood.
  const [transferPrice, cardPrice] =
    Number(prices[0]) > Number(prices[1]) ? prices.reverse() : prices;
  const price = transferPrice ?? cardPrice;
  if (!price) return undefined;
  const buyBackPrice = believed(listing.buyBackPrice, LOWEST_BUY_BACK);

  return {
    sellerId: seller.id,
    sellerName: seller.name,
    sellerKind: seller.kind,
    merchant: plainTitle(listing.merchant?.slice(0, 60) ?? '') || undefined,
    ...match,
    title: plainTitle(listing.title),
    price,
    cardPrice,
    transferPrice,
    buyBackPrice: Number(buyBackPrice) <= price ? buyBackPrice : undefined,
    url,
    at: new Date(at).toISOString(),
  };
}
