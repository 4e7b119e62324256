import type { ProductKey, SellerOffer } from '@kesedar/core/offer';
import type { SourceRequest } from '../../outbound';
import type { Listing, Reader } from '../readers/listing';

export interface Page {
  path: string;
  load(request: SourceRequest, url: string): Promise<Listing[]>;
}

export interface Seller {
  id: string;
  name: string;
  kind: SellerOffer['sellerKind'];
  origin: string;
  /** What its pages should list. It counts as degraded while one of these is missing. */
  covers: readonly ProductKey[];
  /** Read in this order, so the most wanted products come first. */
  pages: Page[];
}

export const pagesAt = (paths: string[], read: Reader): Page[] =>
  paths.map((path) => ({ path, load: async (request, url) => read(await request(url)) }));

/** Its name in /health and SOURCES_OFF. A dealer with a counter is also a market source. */
export const sourceNameOf = ({ id, kind }: Seller) => (kind === 'counter' ? `${id}/offers` : id);
