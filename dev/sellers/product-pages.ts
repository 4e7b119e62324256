// Constructed from each shop's known selectors. No page here is a copy of a real one.
import { jsonScript, lira, schemaProduct } from './markup';
import type { Item } from './stock';

const labelled = (label: string, price: number) =>
  `<div><span class="text-tiny lg:text-lg font-marcellus text-dark">${label}</span></div>
   <div><span class="text-tiny lg:text-[22px]">${lira(price)}</span></div>`;

const wooAmount = (price: number) =>
  `<span class="woocommerce-Price-amount"><bdi>${lira(price)}</bdi></span>`;

/** The price block of a product's own page, by host. */
export const PRODUCT_PAGES: Record<string, (item: Item) => string> = {
  'www.ahlatcistore.com.tr': ({ card, transfer }) =>
    `<p class="text-[18px] font-bold">${lira(card)}</p><p class="text-[18px]">${lira(transfer)}</p>`,
  'www.nadirgold.com': ({ title, transfer }) => {
    const product = { name: title, prices: { bankTransferPrice: transfer } };
    const weights = [1, 5, 10, 20, 50, 100].map(
      (grams) =>
        `<a href="https://www.nadirgold.com/${grams}-gram-altin-kulce-altin">${grams} Gr</a>`
    );
    return `${weights.join('')}<script>self.__next_f.push([1,${JSON.stringify(`7:${JSON.stringify(product)}`)}])</script>`;
  },
  'gencaygold.com': ({ card, transfer }) =>
    `<p class="eft-price">${wooAmount(transfer * 0.99)}</p>
     <div id="credit-card-price">${wooAmount(card)}</div><div id="eft-price">${wooAmount(transfer)}</div>`,
  'gencaltin.com': ({ card, transfer }) =>
    labelled('Tek Çekim', card) + labelled('Havale', transfer),
  'samsunaltinrafineri.com': ({ card, transfer }) =>
    `<b class="price-amount">${lira(card)}</b><div class="bg-secondary"><span>${lira(transfer)}</span></div>`,
  'etopaloglualtin.com': ({ card }) => `<span data-toggle="price-sell-vat">${lira(card)}</span>`,
  'www.idefix.com': (item) =>
    jsonScript('type="application/ld+json"', { '@graph': [schemaProduct(item)] }),
  'altindukkani.com.tr': ({ card, transfer }) =>
    `<b class="product-price">${lira(card)}</b><b class="product-price-not-discounted">${lira(transfer)}</b>`,
  'altinanne.com': ({ card, transfer }) =>
    `<b class="price-amount md:text-1xl">${lira(card)}</b><b class="price-amount md:text-3xl">${lira(transfer)}</b>`,
  'www.gramal.com.tr': ({ card, transfer }) =>
    `<span id="salePrice">${lira(card)}</span><span id="transferPrice">${lira(transfer)}</span>`,
  'rimagold.com.tr': (item) => jsonScript('type="application/ld+json"', schemaProduct(item)),
  'www.gramaltin.com': ({ card, transfer }) =>
    `<b class="pricetotal">${lira(transfer)}</b><b class="pricetotal">${lira(card)}</b>`,
};
