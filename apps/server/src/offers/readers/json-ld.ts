import type { CheerioAPI } from 'cheerio/slim';
import { parseHtml } from './html';
import { parseJson, priceAt, textsAt, valuesAt } from './json';
import type { Listing, Reader } from './listing';

const OWN_PRODUCT = ['', '@graph', 'mainEntity'];
const LISTED_PRODUCTS = OWN_PRODUCT.map((path) => `${path}.itemListElement.item`);

function listingsOf(product: unknown): Listing[] {
  return valuesAt(product, 'offers')
    .filter((offer) => textsAt(offer, 'priceCurrency').every((code) => /^(TRY|TL)$/i.test(code)))
    .map((offer) => {
      const [availability] = textsAt(offer, 'availability');
      return {
        title: textsAt(product, 'name').join(' '),
        link: textsAt(offer, 'url')[0] ?? textsAt(product, 'url')[0],
        cardPrice: priceAt(offer, 'price', 'lowPrice', 'priceSpecification.price'),
        soldOut: availability ? !/InStock|Limited|OnlineOnly/i.test(availability) : undefined,
        merchant: textsAt(offer, 'seller.name')[0],
      };
    });
}

/** The schema.org products that a page declares: by default its own, not those it lists. */
export function declaredProducts($: CheerioAPI, places = OWN_PRODUCT) {
  const blocks = $('script[type="application/ld+json"]')
    .toArray()
    .flatMap((script) => parseJson($(script).text()));
  return places
    .flatMap((path) => valuesAt(blocks, path))
    .filter((node) => textsAt(node, '@type').some((type) => type.includes('Product')))
    .flatMap(listingsOf);
}

export const jsonLd: Reader = (page) =>
  declaredProducts(parseHtml(page), [...OWN_PRODUCT, ...LISTED_PRODUCTS]);
