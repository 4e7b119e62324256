import type { CheerioAPI } from 'cheerio/slim';
import { matchTitle } from '../titles/match';
import { parseHtml } from './html';
import { declaredProducts } from './json-ld';
import type { Reader } from './listing';
import { payablePrice, saysSoldOut } from './shop-text';

/** A selector, whose first match holds the price, or a function for what no selector reaches. */
export type PriceFinder = string | (($: CheerioAPI) => number | undefined);

const SOLD_OUT_MARKS =
  'p.stock.out-of-stock, [itemprop=availability][href*=OutOfStock], meta[property$=availability][content^=out]';

/** "Tükendi" may belong to a suggested product, so it counts only when nothing can be bought. */
function looksSoldOut($: CheerioAPI) {
  if ($(SOLD_OUT_MARKS).length > 0) return true;
  $('script, style, template, [disabled]').remove();
  const text = $.text();
  return saysSoldOut(text) && !/sepete ekle/i.test(text);
}

const MOST_LINKS_SOUGHT = 1000;
const BARE_WEIGHT = /^[\d.,]+ ?(?:g|gr|gram)$/i;

/** A bare "5 Gr" is a choice of weight for the product on the page. */
function relatedProducts($: CheerioAPI) {
  const links = $('a[href]').slice(0, MOST_LINKS_SOUGHT).toArray();
  return links.flatMap((link) => {
    const label = $(link).text().trim();
    // "Gram Altın" with no weight is a category.
    const match =
      /\d/.test(label) && matchTitle(BARE_WEIGHT.test(label) ? `${label} altın` : label);
    return match ? { productKey: match.productKey, link: link.attribs.href ?? '' } : [];
  });
}

/** Reads one product's page. Its JSON-LD stands in where no card price is found. */
export function productPage(finders: { card?: PriceFinder; transfer?: PriceFinder } = {}): Reader {
  return (page) => {
    const $ = parseHtml(page);
    const [declared] = declaredProducts($);
    const textOf = (selector: string) => $(selector).first().text().trim();
    const find = (finder?: PriceFinder) =>
      typeof finder === 'string' ? payablePrice(textOf(finder)) : finder?.($);
    // A shop's first heading can be its logo, and its page title a slogan.
    const titles = [
      textOf('#productName, h1'),
      declared?.title,
      $('meta[property="og:title"]').attr('content') ?? textOf('title'),
    ].flatMap((title) => title || []);
    return [
      {
        title: titles.find(matchTitle) ?? titles[0] ?? '',
        cardPrice: find(finders.card) ?? declared?.cardPrice,
        transferPrice: find(finders.transfer),
        related: relatedProducts($),
        soldOut: declared?.soldOut ?? looksSoldOut($),
      },
    ];
  };
}
