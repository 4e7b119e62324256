import { load } from 'cheerio/slim';

/** Under one root of our own: a search takes time by the square of the top-level elements. */
export const parseHtml = (page: string) => load(`<seller-page>${page}`);
