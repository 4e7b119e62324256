import { contenders, type SellerOffer } from '@kesedar/core/offer';
import { difference } from 'es-toolkit';
import { SourceError, type SourceRequest } from '../outbound';
import type { Listing } from './readers/listing';
import { ClosedToRobots, obeyingRobots } from './robots';
import type { Seller } from './sellers/seller';
import { vetListing } from './vetting';

/** The fault of one address. After any other the host is refusing or ailing, and is left alone. */
const isPageFault = (fault: SourceError) =>
  fault instanceof ClosedToRobots || [404, 410, 500].includes(fault.status ?? 0);

const saysAnything = ({ cardPrice, transferPrice, soldOut }: Listing) =>
  cardPrice || transferPrice || soldOut;

interface Visit {
  request: SourceRequest;
  now(): number;
  gramPrice?: number;
  /** Called as each page is read, so that a ranking need not wait for the whole visit. */
  onPage?(path: string, offers: SellerOffer[]): Promise<unknown>;
}

/** Reads a seller's pages in turn. Throws when a fault left it with no offer at all. */
export async function visitSeller(seller: Seller, { request, now, gramPrice, onPage }: Visit) {
  const politeRequest = obeyingRobots(request);
  const offers: SellerOffer[] = [];
  let fault: SourceError | undefined;

  for (const { path, load } of seller.pages) {
    const pageUrl = seller.origin + path;
    try {
      const listings = await load(politeRequest, pageUrl);
      if (!listings.some(saysAnything)) {
        fault ??= new SourceError('No price found');
        continue;
      }
      const sighting = { seller, pageUrl, gramPrice, at: now() };
      const vetted = listings.flatMap((listing) => vetListing(listing, sighting) ?? []);
      const cheapest = contenders(vetted, sighting.at);
      offers.push(...cheapest);
      await onPage?.(path, cheapest);
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      fault = error;
      if (!isPageFault(error)) break;
    }
  }

  if (fault && offers.length === 0) throw fault;
  const missing = difference(
    seller.covers,
    offers.map((offer) => offer.productKey)
  );
  const cause = fault ? ` (${fault.message})` : '';
  return {
    offers,
    problem: missing.length > 0 ? `No offer for ${missing.join(', ')}${cause}` : '',
  };
}
