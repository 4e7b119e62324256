import { parseHtml } from './html';
import type { Reader } from './listing';
import { payablePrice, saysSoldOut } from './shop-text';

const MOST_CARDS_SOUGHT = 500;

interface CardSelectors {
  /** Without it, a card is the nearest element round a title that also holds a price. */
  card?: string;
  title: string;
  price: string;
  /** A selector, or the way to make the address from the card's attributes. */
  link?: string | ((attributes: Record<string, string>) => string);
}

/** Reads a category or search page, one listing a card. */
export function productCards({ link = 'a[href]', ...selectors }: CardSelectors): Reader {
  return (page) => {
    const $ = parseHtml(page);
    const cards = selectors.card
      ? $(selectors.card)
      : $(selectors.title)
          .slice(0, MOST_CARDS_SOUGHT)
          .closest(`:has(${selectors.price})`)
          .filter((_, element) => $(element).find(selectors.title).length === 1);
    return cards.toArray().map((element) => {
      const card = $(element);
      const heading = card.find(selectors.title).first();
      const title = heading.attr('title') || heading.attr('aria-label') || heading.text();
      const hrefOf = (anchor: string) =>
        [heading.find(anchor), heading.closest(anchor), card.find(anchor)]
          .map((found) => found.attr('href'))
          .find(Boolean);
      return {
        title: title.replace(/^\s*Sponsorlu(?: Reklam|)[ -]*/, ''),
        link: typeof link === 'string' ? hrefOf(link) : link(card.attr() ?? {}),
        cardPrice: payablePrice(card.find(selectors.price).first().text()),
        soldOut: saysSoldOut(card.text()),
      };
    });
  };
}
