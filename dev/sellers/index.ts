import { PRODUCT_KEYS } from '@kesedar/core/offer';
import type { SimulatedHost, SimulatedHosts } from '../gateway';
import { simulatedPrice } from '../sources';
import { unhurried } from '../sources/hosts';
import { LISTING_PAGES } from './listing-pages';
import { page } from './markup';
import { PRODUCT_PAGES } from './product-pages';
import { stockItem, withDecoys, type Moment } from './stock';

export { offersReady, storeOfferHistory } from './warm-up';

const HOSTS = Object.keys({ ...PRODUCT_PAGES, ...LISTING_PAGES });

// The shops behave as other people's servers found them. docs/operator/sellers.md has the evidence.
const REFUSALS: Record<string, number> = {
  'altinanne.com': 403,
  'www.gramal.com.tr': 403,
  'rimagold.com.tr': 403,
  'www.pttavm.com': 403,
  'www.gramaltin.com': 404,
};
const CLOSED_PATHS: Record<string, string> = { 'www.pazarama.com': '/arama' };
const FROZEN_HOST = 'altindukkani.com.tr';

function productAt(path: string) {
  if (path.includes('ceyrek')) return 'quarter-coin';
  return PRODUCT_KEYS.find((key) => key === `bar-${/(\d+)-?g/.exec(path)?.[1]}g`) ?? 'bar-1g';
}

/** Every listing page holds the whole range, whatever was searched for. */
export function sellerPage({ host, pathname }: URL, moment: Moment) {
  const [productPage, listingPage] = [PRODUCT_PAGES[host], LISTING_PAGES[host]];
  if (listingPage && !/^\/urun\/|-p-\d+$/.test(pathname)) {
    return page(
      listingPage(PRODUCT_KEYS.flatMap((key) => withDecoys(stockItem(host, key, moment))))
    );
  }
  const item = stockItem(host, productAt(pathname), moment);
  return page(`<h1>${item.title}</h1>${productPage?.(item)}`);
}

export function simulatedSellers({ moving }: { moving: boolean }): SimulatedHosts {
  const startedAt = Date.now();
  const answer: SimulatedHost = ({ url }, reply) => {
    const refusal = REFUSALS[url.host];
    if (refusal) return reply.status(refusal).send();
    if (url.pathname === '/robots.txt')
      return `User-agent: *\nDisallow: ${CLOSED_PATHS[url.host] ?? '/sepet'}`;
    const now = url.host === FROZEN_HOST ? startedAt : Date.now();
    const gramPrice = simulatedPrice('gram-gold', now, moving);
    return reply.type('text/html').send(sellerPage(url, { at: moving ? now : 0, gramPrice }));
  };
  return Object.fromEntries(HOSTS.map((host) => [host, unhurried(answer)]));
}
