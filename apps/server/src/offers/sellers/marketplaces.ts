import { embeddedJson } from '../readers/embedded-json';
import { priceAt, textsAt } from '../readers/json';
import { jsonLd } from '../readers/json-ld';
import { productCards } from '../readers/product-cards';
import { pagesAt, type Seller } from './seller';

const barQuery = (grams: string) => `${grams} gram 24 ayar külçe altın`;

const QUERIES = [
  barQuery('1'),
  'ziynet çeyrek altın',
  ...['5', '10', '2,5'].map(barQuery),
  'ziynet yarım altın',
  'ziynet tam altın',
  ...['20', '50', '100'].map(barQuery),
];

const searches = (prefix: string) => QUERIES.map((query) => prefix + encodeURIComponent(query));

const PAZARAMA_SHOPS = [
  'ahlatci-kuyumculuk',
  'agakulche',
  'altindenizi',
  'altin-anne',
  'rimagold',
  'topaloglu-altin',
];

const n11Cards = productCards({
  card: 'a.product-item',
  title: '.product-item-title',
  price: '.price-currency',
});

export const MARKETPLACES: Omit<Seller, 'kind' | 'covers'>[] = [
  {
    id: 'n11',
    name: 'n11',
    origin: 'https://www.n11.com',
    pages: pagesAt(
      ['', '?pg=2', '?pg=3'].flatMap((page) =>
        ['kulce-altin', 'ziynet-altin', 'cumhuriyet-altini'].map(
          (name) => `/altin-ve-gumus/${name}${page}`
        )
      ),
      (page) => [...n11Cards(page), ...jsonLd(page)]
    ),
  },
  {
    id: 'pazarama',
    name: 'Pazarama',
    origin: 'https://www.pazarama.com',
    pages: pagesAt(
      // Its search is closed to robots, and its shops' own pages are open.
      PAZARAMA_SHOPS.map((shop) => `/magaza/${shop}`),
      productCards({
        card: '[data-testid=listing-product-card-grid], [data-testid=listing-product-card]',
        title: '[data-testid=product-card-title]',
        price: '[data-testid=base-product-card-price-container]',
        link: 'a[href*="-p-"]',
      })
    ),
  },
  {
    id: 'pttavm',
    name: 'PttAVM',
    origin: 'https://www.pttavm.com',
    pages: pagesAt(
      searches('/arama?q='),
      embeddedJson(
        [
          [/__staticRouterHydrationData\s*=\s*JSON\.parse\(/],
          [/"loaderData":/, '*.dehydratedState.queries.state.data.products'],
        ],
        (item) => ({
          cardPrice: priceAt(item, 'priceInfo.discountedPrice', 'priceInfo.regularPrice'),
          merchant: textsAt(item, 'shop.shop_name')[0],
        })
      )
    ),
  },
  {
    id: 'idefix',
    name: 'idefix',
    origin: 'https://www.idefix.com',
    pages: [
      ...pagesAt(['/24-ayar-1-gram-altin-p-6555489'], jsonLd),
      ...pagesAt(
        searches('/arama?q='),
        embeddedJson(
          [[/id="__NEXT_DATA__"[^<>]*>/, 'props.pageProps.data.searchResult.items.variants']],
          (item) => ({
            link: textsAt(item, 'handleUrl')[0],
            cardPrice: priceAt(item, 'discountedSalesPrice', 'price'),
          })
        )
      ),
    ],
  },
];
