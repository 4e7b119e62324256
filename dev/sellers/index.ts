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

/** One shop turns servers away, as real ones do, so that the unreachable state can be seen. */
const REFUSING_HOST = 'altinanne.com';

function productAt(path: string) {
  if (path.includes('ceyrek')) return 'quarter-coin';
  return PRODUCT_KEYS.find((key) => key === `bar-${/(\d+)-?g/.exec(path)?.[1]}g`) ?? 'bar-1g';
}

/** Every listing page holds the whole range, whatever was searched for. */
export function sellerPage({ host, pathname }: URL, moment: Moment) {
  const [productPage, listingPage] = [PRODUCT_PAGES[host], LISTING_PAGES[host]];
  if (listingPage && !pathname.startsWith('/urun/')) {
    return page(
      listingPage(PRODUCT_KEYS.flatMap((key) => withDecoys(stockItem(host, key, moment))))
    );
  }
  const item = stockItem(host, productAt(pathname), moment);
  return page(`<h1>${item.title}</h1>${productPage?.(item)}`);
}

export function simulatedSellers({ moving }: { moving: boolean }): SimulatedHosts {
  const answer: SimulatedHost = ({ url }, reply) => {
    if (url.host === REFUSING_HOST) return reply.status(403).send('Forbidden');
    if (url.pathname === '/robots.txt') return 'User-agent: *\nDisallow: /sepet';
    const now = Date.now();
    const gramPrice = simulatedPrice('gram-gold', now, moving);
    return reply.type('text/html').send(sellerPage(url, { at: moving ? now : 0, gramPrice }));
  };
  return Object.fromEntries(HOSTS.map((host) => [host, unhurried(answer)]));
}
