import { PRODUCT_KEYS } from '@kesedar/core/offer';
import { afterLabel, scriptFigure, secondMatch } from '../readers/price-finders';
import { productCards } from '../readers/product-cards';
import { productPage } from '../readers/product-page';
import { pagesAt, type Seller } from './seller';

const GRAM_AND_QUARTER = ['bar-1g', 'quarter-coin'] as const;
const AHLATCI_PRICE = 'p[class~="text-[18px]"]';

export const SHOPS: Omit<Seller, 'kind'>[] = [
  {
    id: 'agakulche',
    name: 'AgaKulche',
    origin: 'https://www.agakulche.com',
    covers: PRODUCT_KEYS,
    pages: pagesAt(
      [
        ...['/gram-kulce-altin', '/ziynet-ata-altin'],
        ...[2, 3].map((page) => `/gram-kulce-altin?page=${page}`),
        ...[2, 3, 4, 5].map((page) => `/ziynet-ata-altin?page=${page}`),
      ],
      productCards({ title: 'h3.product-title', price: '.last-price' })
    ),
  },
  {
    id: 'ahlatci',
    name: 'Ahlatcı Store',
    origin: 'https://www.ahlatcistore.com.tr',
    covers: PRODUCT_KEYS,
    pages: [
      ...pagesAt(
        ['/urun/24-ayar-1g-altin', '/urun/sarrafiye-ceyrek-altin-yeni-tarihli'],
        productPage({ card: AHLATCI_PRICE, transfer: secondMatch(AHLATCI_PRICE) })
      ),
      ...pagesAt(
        ['24-ayar-gram-alltin', 'ceyrek-altin', 'yarim-altin', 'tam-altin'].map(
          (category) => `/kategoriler/${category}?sortBy=price&sortOrder=asc&page=1&limit=60`
        ),
        productCards({ card: 'ul.grid li a[href*="/urun/"]', title: 'h3', price: 'p' })
      ),
    ],
  },
  {
    id: 'nadir-gold',
    name: 'Nadir Gold',
    origin: 'https://www.nadirgold.com',
    // The 1 g page links to the other weights.
    covers: [...GRAM_AND_QUARTER, 'bar-5g', 'bar-10g'],
    pages: pagesAt(
      ['/1-gram-altin-kulce-altin', '/ceyrek-altin'],
      productPage({
        card: scriptFigure('price', 'bankTransferPrice'),
        transfer: scriptFigure('bankTransferPrice'),
      })
    ),
  },
  {
    id: 'gencay-gold',
    name: 'Gencay Gold',
    origin: 'https://gencaygold.com',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      ['/urun/1-gr-24-ayar-gencay-gram-altin/', '/urun/ceyrek-altin-darphane-eski-tarihli/'],
      productPage({ card: 'div#credit-card-price bdi', transfer: 'div#eft-price bdi' })
    ),
  },
  {
    id: 'genc-altin',
    name: 'Genç Altın',
    origin: 'https://gencaltin.com',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      ['/1-gram-24-ayar-kulce-altin', '/ziynet-ceyrek-altin-yeni-tarihli'],
      productPage({
        card: afterLabel('.text-tiny.font-marcellus:contains("Tek Çekim")'),
        transfer: afterLabel('.text-tiny.font-marcellus:contains("Havale")'),
      })
    ),
  },
  {
    id: 'samsun-altin',
    name: 'Samsun Altın Rafineri',
    origin: 'https://samsunaltinrafineri.com',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      [
        '/1-gr-24-ayar-sar-gram-altin-1-gr-sar-995',
        '/ceyrek-altin-darphane-yeni-tarihli-y-t-s-cyrk-s',
      ],
      productPage({ card: '.price-amount', transfer: '.bg-secondary span' })
    ),
  },
  {
    id: 'topaloglu',
    name: 'Topaloğlu Altın',
    origin: 'https://etopaloglualtin.com',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      ['/1-gram-24-ayar-995-kulce-altin', '/eski-ceyrek'],
      productPage({ card: '[data-toggle=price-sell-vat]' })
    ),
  },
  {
    id: 'altin-dukkani',
    name: 'Altın Dükkanı',
    origin: 'https://altindukkani.com.tr',
    covers: ['bar-5g'],
    pages: pagesAt(
      ['/5-gr-altin-kulce'],
      productPage({ card: '.product-price', transfer: '.product-price-not-discounted' })
    ),
  },
  {
    id: 'altin-anne',
    name: 'Altın Anne',
    origin: 'https://altinanne.com',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      [
        '/urun/1-gr-24-ayar-ard-gram-altin-1-g-adr-995',
        '/urun/ceyrek-altin-darphane-eski-tarihli-e-t-s-cyrk',
        '/urun/1-gr-24-ayar-iar-gram-altin-1-g-iar-995',
        '/urun/1-gr-24-ayar-gar-gram-altin-alt-an-gar-1gr-995',
        '/urun/1-gr-24-ayar-rekor-gram-altin-1-g-rkr-995-alt',
        '/urun/24-ayar-995-milyem-nadir-gold-1-gram-altin-1-gr-ndr-995-a',
      ],
      productPage({
        card: '.price-amount[class~="md:text-1xl"]',
        transfer: '.price-amount[class~="md:text-3xl"]',
      })
    ),
  },
  {
    id: 'gramal',
    name: 'Gramal',
    origin: 'https://www.gramal.com.tr',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      ['/bir-gram-24-ayar-kulce-altin', '/ceyrek-altin-yeni-tarihli'],
      productPage({ card: '#salePrice', transfer: '#transferPrice' })
    ),
  },
  {
    id: 'rima-gold',
    name: 'Rima Gold',
    origin: 'https://rimagold.com.tr',
    covers: GRAM_AND_QUARTER,
    pages: pagesAt(
      ['/urunler/1-gr-24-ayar-gmr-gram-altin', '/urunler/ceyrek-altin-yeni-tarihli-(2026)'],
      productPage()
    ),
  },
  {
    id: 'iar',
    name: 'İAR Gramaltın',
    origin: 'https://www.gramaltin.com',
    covers: ['bar-5g', 'bar-10g', 'bar-20g', 'bar-50g', 'bar-100g'],
    pages: pagesAt(
      [5, 10, 20, 50, 100].map((grams) => `/${grams}-gr-24-ayar-iar-gram-altin`),
      productPage({ transfer: '.pricetotal', card: secondMatch('.pricetotal') })
    ),
  },
];
