import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { jsonLd } from '../readers/json-ld';
import { SELLERS } from '../sellers';
import { matchTitle } from '../titles/match';
import { vetListing } from '../vetting';
import { visitSeller } from '../visit';

const RECORDINGS_DIR = process.env.RECORDINGS_DIR;
const recording = (path) => readFileSync(join(RECORDINGS_DIR, path), 'utf8');
const rowsOf = (path) =>
  recording(path)
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split('\t'));
const asJsonLd = (path) => `<script type="application/ld+json">${recording(path)}</script>`;
const sellerOf = (id) => SELLERS.find((seller) => seller.id === id);
const read = (id, page) => sellerOf(id).pages[0].load(async () => page);
const vet = (listing, gramPrice) =>
  vetListing(listing, { seller: {}, pageUrl: 'https://www.pazarama.com/', at: 0, gramPrice });

describe.skipIf(!RECORDINGS_DIR)('real recordings', () => {
  test('Altınkaynak gives all ten products with their buy-back prices', async () => {
    const request = async () => recording('altinkaynak/gold-plus-4-currencies-2026-10-29.json');
    const visit = { request, now: () => 0, gramPrice: 6482 };
    const { offers } = await visitSeller(sellerOf('altinkaynak'), visit);
    const prices = offers.map(({ productKey, price, buyBackPrice }) => [
      productKey,
      [price, buyBackPrice],
    ]);
    expect(offers.filter((offer) => offer.buyBackPrice)).toHaveLength(10);
    expect(Object.fromEntries(prices)).toMatchObject({
      'bar-1g': [6555, 6411],
      'bar-2.5g': [16_443, 16_009],
      'quarter-coin': [10_508, 10_301],
    });
  });

  test("n11's item list gives the selling price, not the list price", async () => {
    const listings = await read('n11', asJsonLd('sellers/n11-search-itemlist-excerpt.json'));
    expect(listings).toMatchObject([
      { cardPrice: 60_000, soldOut: false },
      { cardPrice: 42_779.07 },
    ]);
  });

  test("Trendyol's product group reads as a product", () => {
    const listings = jsonLd(asJsonLd('sellers/trendyol-product-jsonld-excerpt.json'));
    expect(listings).toMatchObject([{ cardPrice: 629.99, soldOut: false }]);
  });

  test("PttAVM's page data gives the discounted price and the merchant", async () => {
    const data = JSON.stringify(recording('sellers/pttavm-search-hydration-excerpt.json'));
    expect(
      await read('pttavm', `window.__staticRouterHydrationData = JSON.parse(${data});`)
    ).toMatchObject([{ cardPrice: 60_672.85, merchant: 'CepHane Teknoloji' }]);
  });

  // The gram prices below are round estimates for the days recorded.
  test("Pazarama's gold offers pass and its bracelets do not", () => {
    const { stores } = JSON.parse(recording('sellers/pazarama-gold-offers-2026-09-22.json'));
    const keysOf = (kind) =>
      stores
        .flatMap((store) => store[kind] ?? [])
        .map(
          ({ title, price, url }) => vet({ title, cardPrice: price, link: url }, 6800)?.productKey
        );
    expect(keysOf('gram')).toEqual(Array(4).fill('bar-1g'));
    expect(keysOf('ceyrek')).toEqual(Array(3).fill('quarter-coin'));
    expect(keysOf('ajda')).toEqual(Array(4).fill(undefined));
  });

  test.each([
    ['agakulche-catalogue-extract.tsv', 7100],
    ['tempoaltin-sell-buyback-2026-10-02.tsv', 6550],
  ])('no real bar or coin in %s is thought implausible', (file, gramPrice) => {
    const matched = rowsOf(`sellers/${file}`).filter(([title]) => matchTitle(title));
    expect(matched.length).toBeGreaterThan(15);
    expect(
      matched.filter(([title, price]) => !vet({ title, cardPrice: +price }, gramPrice))
    ).toEqual([]);
  });

  test('no logged shop price is thought implausible', () => {
    const listings = rowsOf('sellers/seller-prices-2026-09-18_10-25.tsv')
      .flatMap(([, , ...prices]) =>
        prices.map((price, column) => ({
          title: column < 2 ? 'Gram Altın' : 'Çeyrek Altın',
          cardPrice: +price,
        }))
      )
      .filter(({ cardPrice }) => cardPrice);
    expect(listings.length).toBeGreaterThan(150);
    expect(listings.filter((listing) => !vet(listing, 6550))).toEqual([]);
  });
});
