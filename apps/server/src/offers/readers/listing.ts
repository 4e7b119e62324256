import type { ProductKey } from '@kesedar/core/offer';

/** What a page says of one product, before any of it is believed. */
export interface Listing {
  title: string;
  /** Absent on the product's own page. */
  link?: string;
  /** The only price that a page shows is taken as the card price. */
  cardPrice?: number;
  transferPrice?: number;
  buyBackPrice?: number;
  soldOut?: boolean;
  merchant?: string;
  /** The other weights and coins that a product's own page links to. */
  related?: { productKey: ProductKey; link: string }[];
}

export type Reader = (page: string) => Listing[];
