import { minBy } from 'es-toolkit';
import type { PriceFinder } from './product-page';
import { payablePrice } from './shop-text';

const SCRIPT_FIGURE = /"(\w{1,40})\\*":\s?(\d[\d.]*)/g;
const SAME_PRODUCT_CHARACTERS = 800;

export const secondMatch =
  (selector: string): PriceFinder =>
  ($) =>
    payablePrice($(selector).eq(1).text());

/**
 * The figure under `key` that lies nearest to the key `anchor` in a page's scripts.
 * It is for streamed React data, which is cut into chunks that are not JSON on their own.
 */
export const scriptFigure =
  (key: string, anchor = key): PriceFinder =>
  ($) => {
    const figures = [...$('script').text().matchAll(SCRIPT_FIGURE)];
    const origin = figures.find(([, name]) => name === anchor)?.index ?? Infinity;
    const distance = ({ index }: RegExpExecArray) => Math.abs(index - origin);
    const near = figures.filter((at) => at[1] === key && distance(at) <= SAME_PRODUCT_CHARACTERS);
    return Number(minBy(near, distance)?.[2]) || undefined;
  };

/** For a price that stands in the block after the one that holds its label. */
export const afterLabel =
  (label: string): PriceFinder =>
  ($) =>
    payablePrice($(label).first().closest('div').next('div').text());
