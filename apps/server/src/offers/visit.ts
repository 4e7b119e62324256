import { contenders, type SellerOffer } from '@kesedar/core/offer';
import { difference } from 'es-toolkit';
import { SourceError, type SourceRequest } from '../outbound';
import type { Listing } from './readers/listing';
import { ClosedToRobots, obeyingRobots } from './robots';
import type { Page, Seller } from './sellers/seller';
import { standingAfter, standingKeyOf, type Standings } from './standstill';
import { matchTitle } from './titles/match';
import { ownLink, vetListing, type Sighting } from './vetting';

/** The fault of one address. After any other the host is refusing or ailing, and is left alone. */
const isPageFault = (fault: SourceError) =>
  fault instanceof ClosedToRobots || [404, 410, 500].includes(fault.status ?? 0);

const saysAnything = ({ cardPrice, transferPrice, soldOut }: Listing) =>
  cardPrice || transferPrice || soldOut;

interface Visit {
  request: SourceRequest;
  now(): number;
  gramPrice?: number;
  /** What the last visit left, by path. */
  standings?: ReadonlyMap<string, Standings>;
  /** Called as each page is read, so that a ranking need not wait for the whole visit. */
  onPage?(path: string, found: ReturnType<typeof judge>): Promise<unknown>;
}

/** A frozen offer keeps the time at which its price was new, so it ranks as old. */
function judge(listings: Listing[], sighting: Sighting, before: Standings = {}) {
  const standings: Standings = {};
  const vetted = listings.flatMap((listing) => {
    const match = matchTitle(listing.title);
    if (!match) return [];
    const key = standingKeyOf(listing);
    standings[key] = standingAfter(before[key], sighting.at, sighting.gramPrice);
    const { since, frozen } = standings[key];
    const offer = vetListing(listing, frozen ? { ...sighting, at: since } : sighting, match);
    return offer ? { ...offer, frozen } : [];
  });
  return { offers: contenders(vetted, sighting.at), standings };
}

/** The seller's own pages, then one linked page for each product that they left without an offer. */
function* pagesToRead(seller: Seller, offers: SellerOffer[], linked: Map<string, Page>) {
  yield* seller.pages;
  for (const [productKey, page] of linked) {
    const isKnown = seller.pages.some(({ path }) => path === page.path);
    if (!isKnown && !offers.some((offer) => offer.productKey === productKey)) yield page;
  }
}

/** Reads a seller's pages in turn. Throws when a fault left it with no offer at all. */
export async function visitSeller(seller: Seller, visit: Visit) {
  const { request, now, gramPrice, standings, onPage } = visit;
  const politeRequest = obeyingRobots(request);
  const offers: SellerOffer[] = [];
  const linked = new Map<string, Page>();
  let fault: SourceError | undefined;

  for (const { path, load } of pagesToRead(seller, offers, linked)) {
    const pageUrl = seller.origin + path;
    try {
      const listings = await load(politeRequest, pageUrl);
      if (!listings.some(saysAnything)) {
        fault ??= new SourceError('No price found');
        continue;
      }
      const sighting = { seller, pageUrl, gramPrice, at: now() };
      const found = judge(listings, sighting, standings?.get(path));
      offers.push(...found.offers);
      await onPage?.(path, found);
      for (const { productKey, link } of listings.flatMap(({ related = [] }) => related)) {
        const url = ownLink(link, pageUrl);
        if (url && !linked.has(productKey))
          linked.set(productKey, { path: new URL(url).pathname, load });
      }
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
