import { parseHtml } from './html';
import type { Reader } from './listing';
import { payablePrice, saysSoldOut } from './shop-text';

const MOST_CARDS_SOUGHT = 500;

/** Most of a card, and no part of its listing. A tag written in any odd way is left to the parser. */
// eslint-disable-next-line security/detect-unsafe-regex -- each character has one way to match
const PICTURES = /<(?:img|source|path)\s[^<>"']*(?:"[^<"]*"[^<>"']*){0,40}>/g;

interface CardSelectors {
  /** Without it, a card is the nearest element round a title that also holds a price. */
  card?: string;
  title: string;
  price: string;
  link?: string;
}

/** Reads a category or search page, one listing a card. */
export function productCards({ link = 'a[href]', ...selectors }: CardSelectors): Reader {
  return (page) => {
    const $ = parseHtml(page.replace(PICTURES, ''));
    const cards = selectors.card
      ? $(selectors.card)
      : $(selectors.title)
          .slice(0, MOST_CARDS_SOUGHT)
          .closest(`:has(${selectors.price})`)
          .filter((_, element) => $(element).find(selectors.title).length === 1);
    return cards.toArray().map((element) => {
      const card = $(element);
      const heading = card.find(selectors.title).first();
      const anchors = [heading.find(link), heading.closest(link), card.find(link)];
      return {
        title: heading.attr('title') || heading.text(),
        link: anchors.map((anchor) => anchor.attr('href')).find(Boolean),
        cardPrice: payablePrice(card.find(selectors.price).first().text()),
        soldOut: saysSoldOut(card.text()),
      };
    });
  };
}
