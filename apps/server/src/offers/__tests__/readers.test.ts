// The pages here are constructed. Real data is in recordings.test.ts.
import { PRODUCT_KEYS, sellerOfferSchema } from '@kesedar/core/offer';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sellerPage } from '../../../../../dev/sellers';
import { stockItem } from '../../../../../dev/sellers/stock';
import { productCards } from '../readers/product-cards';
import { productPage } from '../readers/product-page';
import { payablePrice } from '../readers/shop-text';
import { SELLERS } from '../sellers';
import { vetListing } from '../vetting';
import { visitSeller } from '../visit';

const MOMENT = { at: 0, gramPrice: 7000 };
const WEB_SELLERS = SELLERS.filter(({ kind }) => kind !== 'counter');

describe.each(WEB_SELLERS)('$name', (seller) => {
  test('gives the real item of each product it covers, and no decoy', async () => {
    const request = async (url) =>
      url.endsWith('robots.txt') ? '' : sellerPage(new URL(url), MOMENT);
    const { offers, problem } = await visitSeller(seller, { request, now: () => 0, ...MOMENT });
    expect(problem).toBe('');
    const showsTransfer = seller.kind === 'shop' && !/agakulche|topaloglu|rima/.test(seller.id);
    expect(Boolean(offers[0].transferPrice)).toBe(showsTransfer);
    for (const offer of offers) {
      const { title, card, transfer } = stockItem(
        new URL(seller.origin).host,
        offer.productKey,
        MOMENT
      );
      expect(offer).toMatchObject({
        title,
        cardPrice: seller.id === 'nadir-gold' ? undefined : card,
      });
      expect([transfer, undefined]).toContain(offer.transferPrice);
      expect(offer.url).toMatch(new RegExp(`^${seller.origin}/(?!.*(decoy|\\?))`));
    }
  });

  test('a damaged page gives well-formed offers or none', async () => {
    const [{ path, load }] = seller.pages;
    const pageUrl = seller.origin + path;
    const page = sellerPage(new URL(pageUrl), MOMENT);
    await fc.assert(
      fc.asyncProperty(fc.nat(page.length), fc.nat(300), fc.string(), async (from, cut, junk) => {
        const listings = await load(
          async () => page.slice(0, from) + junk + page.slice(from + cut)
        );
        const offers = listings.flatMap(
          (found) => vetListing(found, { seller, pageUrl, ...MOMENT }) ?? []
        );
        expect(sellerOfferSchema.array().safeParse(offers).error).toBeUndefined();
      }),
      { numRuns: 25 }
    );
  });
});

test('each product has as many sellers as docs/operator/sellers.md says', () => {
  const counts = PRODUCT_KEYS.map(
    (key) => SELLERS.filter(({ covers }) => covers.includes(key)).length
  );
  expect(counts).toEqual([15, 7, 10, 9, 8, 8, 8, 15, 7, 7]);
});

test("Nadir's card price is read when its page has one", async () => {
  const [{ load }] = SELLERS.find(({ id }) => id === 'nadir-gold').pages;
  const page = String.raw`<script>push("{\"price\":7320.22,\"bankTransferPrice\":7072.68}")</script>`;
  expect(await load(async () => page)).toMatchObject([
    { cardPrice: 7320.22, transferPrice: 7072.68 },
  ]);
});

test.each([
  ['7.443,73 TL', 7443.73],
  ['₺7.440', 7440],
  ['7443,73\u00a0₺', 7443.73],
  ['7.090\n ,65\n TL', 7090.65],
  ['%3 7.100,00 TL', 7100],
  ['Havale ile %3 indirimli 6.900,50 TL (KDV dahil)', 6900.5],
  ['7.500,00 TL7.400,00 TL', 7400],
  ['Son 10 Günün En Düşük Fiyatı 7.500 TL Sepette 7.350 TL', 7350],
  ['7.500 TL Peşin fiyatına 3 x 2.500 TL', 7500],
  ['7.500 TL 2.500 TL x 3 taksit', 7500],
  ['Ek 100 TL Kupon 7.500 TL', 7500],
  ['7.500 TL Plus ile Sepette 7.300 TL', 7500],
  ['7.500 TL Kuponla 7.400 TL', 7500],
  ['7,443.73 TL', undefined],
  ['0,00 TL', undefined],
  ['Fiyat sorunuz', undefined],
])('the payable price in %j is %s', (text, price) => expect(payablePrice(text)).toBe(price));

test.each([
  ['<p class="stock out-of-stock"></p>', true],
  ['<meta property="product:availability" content="out of stock">', true],
  ['<button disabled>Sepete Ekle</button><a>Gelince Haber Ver</a>', true],
  ['<button>Sepete Ekle</button><aside>Yarım Altın TÜKENDİ</aside>', false],
  ['<script>const label = "Stokta yok"</script>', false],
])('a product page with %s is sold out: %s', (markup, soldOut) => {
  expect(productPage()(`<h1>1 gr Altın</h1>${markup}`)[0].soldOut).toBe(soldOut);
});

test("a card with no price does not borrow its neighbour's", () => {
  const read = productCards({ title: 'h3', price: 'b' });
  const page =
    '<ul><li><h3>Yeni Çeyrek</h3></li><li><h3>Eski Çeyrek</h3><b>11.400 TL</b></li></ul>';
  expect(read(page)).toMatchObject([{ title: 'Eski Çeyrek', cardPrice: 11_400 }]);
});
