// Constructed from each site's known structure. No page here is a copy of a real one.
import { jsonScript, lira, schemaProduct } from './markup';
import type { Item } from './stock';

const MERCHANT = 'Örnek Kuyumculuk';

const cards = (render: (item: Item, badge: string) => string) => (items: Item[]) =>
  `<ul class="grid">${items.map((item) => `<li>${render(item, item.soldOut ? '<i>Tükendi</i>' : '')}</li>`).join('')}</ul>`;

const n11Cards = cards(
  ({ title, path, card }, badge) =>
    `<a class="product-item" href="${path}"><h2 class="product-item-title">${title}</h2>
     <h3 class="price-currency">${lira(card)}</h3>${badge}</a>`
);

/** A category or search page, by host. */
export const LISTING_PAGES: Record<string, (items: Item[]) => string> = {
  'www.agakulche.com': cards(
    ({ title, path, card }, badge) =>
      `<a href="${path}"><h3 class="product-title">${title.replace('ü', '&uuml;')}</h3></a>
       <strong class="last-price">${lira(card).replace(',', '\n ,')}</strong>${badge}`
  ),
  'www.ahlatcistore.com.tr': cards(
    ({ title, path, card }, badge) =>
      `<a href="${path}"><h3 title="${title}">${title.slice(0, 12)}…</h3><p>${lira(card)}</p>${badge}</a>`
  ),
  'www.n11.com': (items) =>
    n11Cards(items) +
    jsonScript('type="application/ld+json"', {
      '@type': 'ItemList',
      itemListElement: items.slice(0, 8).map((item) => ({ item: schemaProduct(item) })),
    }),
  'www.pazarama.com': cards(
    ({ title, path, card }, badge) =>
      `<div data-testid="listing-product-card-grid"><a href="${path}">
       <h2 data-testid="product-card-title">${title}</h2>${badge}
       <div data-testid="base-product-card-price-container"><p>Son 10 Günün En Düşük Fiyatı</p>
       <p>${lira(card + 100)}</p><p>Sepette</p><p>${lira(card)}</p></div></a></div>`
  ),
  'www.pttavm.com': (items) => {
    const products = items
      .filter((item) => !item.soldOut)
      .map(({ title, path, card }) => ({
        name: title,
        url: `https://www.pttavm.com${path}`,
        priceInfo: { regularPrice: card + 50, discountedPrice: card },
        shop: { shop_name: MERCHANT },
      }));
    const dehydratedState = { queries: [{ state: { data: { products } } }] };
    const data = JSON.stringify({ loaderData: { 'search-page': { dehydratedState } } });
    return `<script>window.__staticRouterHydrationData = JSON.parse(${JSON.stringify(data)});</script>`;
  },
  'www.idefix.com': (items) => {
    const variants = items
      .filter((item) => !item.soldOut)
      .map(({ title, path, card }) => ({ name: title, handleUrl: path, price: card }));
    return jsonScript('id="__NEXT_DATA__" type="application/json"', {
      props: { pageProps: { data: { searchResult: { items: [{ variants }] } } } },
    });
  },
};
