import { embeddedJson } from '../readers/embedded-json';
import { priceAt, textsAt, valuesAt } from '../readers/json';
import { jsonLd } from '../readers/json-ld';
import { productCards } from '../readers/product-cards';
import { payablePrice } from '../readers/shop-text';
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
      searches('/arama?q='),
      productCards({
        card: '[data-testid=listing-product-card-grid]',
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
    pages: pagesAt(
      searches('/arama?q='),
      embeddedJson(
        [[/id="__NEXT_DATA__"[^<>]*>/, 'props.pageProps.data.searchResult.items.variants']],
        (item) => ({
          link: textsAt(item, 'handleUrl')[0],
          cardPrice: priceAt(item, 'discountedSalesPrice', 'price'),
        })
      )
    ),
  },
  {
    id: 'hepsiburada',
    name: 'Hepsiburada',
    origin: 'https://www.hepsiburada.com',
    pages: pagesAt(
      searches('/ara?q='),
      embeddedJson(
        [
          [/id="reduxStore"[^<>]*>/, 'voltranState.fragmentsMap.*.ProductList.html'],
          [/'STATE':/, 'data.products.variantList'],
        ],
        (item) => ({
          cardPrice:
            textsAt(item, 'listing.categorizedLabels.*.text')
              .filter((label) => /^sepette/i.test(label))
              .map(payablePrice)
              .find(Boolean) ?? priceAt(item, 'listing.priceInfo.price'),
          soldOut: valuesAt(item, 'procurable').includes(false),
          merchant: textsAt(item, 'listing.merchantName')[0],
        })
      )
    ),
  },
  {
    id: 'amazon',
    name: 'Amazon',
    origin: 'https://www.amazon.com.tr',
    pages: pagesAt(
      searches('/s?k='),
      productCards({
        card: '[data-component-type=s-search-result][data-asin]',
        title: 'h2[aria-label], h2:last',
        price: '[data-cy=price-recipe] .a-price:not(.a-text-price) .a-offscreen',
        link: (card) => `/dp/${card['data-asin']}`,
      })
    ),
  },
  {
    id: 'trendyol',
    name: 'Trendyol',
    origin: 'https://www.trendyol.com',
    pages: pagesAt(
      searches('/sr?q='),
      embeddedJson([[/__single-search-result__PROPS"\]\s*=/, 'data.products']], (item) => ({
        cardPrice: priceAt(item, 'price.discountedPrice', 'price.current'),
        soldOut: valuesAt(item, 'tagStockBar.isSoldOut').includes(true),
      }))
    ),
  },
];
