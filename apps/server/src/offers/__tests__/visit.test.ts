import { describe, expect, test, vi } from 'vitest';
import { SourceError } from '../../outbound';
import { productPage } from '../readers/product-page';
import { pagesAt } from '../sellers/seller';
import { vetListing } from '../vetting';
import { visitSeller } from '../visit';

const seller = {
  id: 'shop',
  origin: 'https://shop.test',
  covers: ['bar-1g', 'quarter-coin'],
  pages: pagesAt(['/gram', '/ceyrek'], productPage({ card: 'b' })),
};

/** A constructed shop. A number stands for that HTTP status. */
function visit(changes, circumstances) {
  const replies = {
    '/robots.txt': 404,
    '/gram': '<h1>1 gr Altın</h1><b>7.300 TL</b>',
    '/ceyrek': '<h1>Çeyrek Altın</h1><b>11.600 TL</b>',
    ...changes,
  };
  const request = vi.fn(async (url) => {
    const reply = replies[new URL(url).pathname];
    if (typeof reply === 'number') throw new SourceError(`HTTP ${reply}`, reply);
    return reply;
  });
  const outcome = visitSeller(seller, { request, now: () => 0, gramPrice: 7000, ...circumstances });
  const asked = () => request.mock.calls.map(([url]) => new URL(url).pathname);
  return { outcome, request, asked };
}

describe('a visit', () => {
  test('leaves alone what robots.txt closes, and keeps its crawl delay', async () => {
    const { outcome, request, asked } = visit({
      '/robots.txt': 'User-agent: kesedar\nDisallow: /gram\nCrawl-delay: 5',
    });
    expect((await outcome).problem).toBe('No offer for bar-1g (Closed by robots.txt)');
    expect(asked()).toEqual(['/robots.txt', '/ceyrek']);
    expect(request.mock.lastCall[1].spacingMs).toBe(5000);
  });

  test('asks for nothing while robots.txt cannot be read', async () => {
    const { outcome, asked } = visit({ '/robots.txt': 500 });
    await expect(outcome).rejects.toThrow('HTTP 500');
    expect(asked()).toEqual(['/robots.txt']);
  });

  test.each([401, 403, 429, 503])('ends at a %i', async (status) => {
    const { outcome, asked } = visit({ '/gram': status });
    await expect(outcome).rejects.toThrow(`HTTP ${status}`);
    expect(asked()).toEqual(['/robots.txt', '/gram']);
  });

  test.each([
    [404, 'HTTP 404'],
    ['<h1>1 gr Altın</h1><i>7.300 TL</i>', 'No price found'],
  ])('goes on past a page that answers %s', async (reply, cause) => {
    const { offers, problem } = await visit({ '/gram': reply }).outcome;
    expect(offers).toMatchObject([{ productKey: 'quarter-coin', price: 11_600 }]);
    expect(problem).toBe(`No offer for bar-1g (${cause})`);
  });
});

test('links to other weights are followed once each, on the same site only', async () => {
  const links = [
    ['/5', '5 Gr'],
    ['/5-again', '5 gr Külçe Altın'],
    ['//other.test/10', '10 Gr'],
    ['/silver', '50 gr Gümüş Külçe'],
    ['/gram-2', '1 Gr'],
    ['/all', 'Gram Altın'],
  ]
    .map(([href, label]) => `<a href="${href}">${label}</a>`)
    .join('');
  const { outcome, asked } = visit({
    '/gram': `<h1>1 gr Altın</h1><b>7.300 TL</b>${links}`,
    '/5': `<h1>5 gr Altın</h1><b>36.000 TL</b>${links}`,
  });
  expect((await outcome).offers.at(-1)).toMatchObject({
    productKey: 'bar-5g',
    price: 36_000,
    url: 'https://shop.test/5',
  });
  expect(asked()).toEqual(['/robots.txt', '/gram', '/ceyrek', '/5']);
});

test.each([
  ['gold rests for a weekend', [[60, 7010, 7300]], false],
  ['gold has only just moved', [[0.5, 7100, 7300]], false],
  ['gold has moved', [[2, 7100, 7300]], true],
  [
    'gold has moved and come back',
    [
      [2, 6900, 7300],
      [4, 7000, 7300],
    ],
    true,
  ],
  [
    'it was too low to believe for a while',
    [
      [2, 7600, 7300],
      [4, 7400, 7300],
    ],
    true,
  ],
  [
    'the shop has repriced',
    [
      [2, 7100, 7300],
      [4, 7100, 7400],
    ],
    false,
  ],
])('a price is frozen or not when %s', async (_, later, frozen) => {
  const standings = new Map();
  const onPage = (path, found) => standings.set(path, found.standings);
  let offer;
  for (const [hour, gramPrice, price] of [[0, 7000, 7300], ...later]) {
    const page = { '/gram': `<h1>1 gr Altın</h1><b>${price} TL</b>` };
    const now = () => hour * 3_600_000;
    [offer] = (await visit(page, { now, gramPrice, standings, onPage }).outcome).offers;
  }
  expect([Boolean(offer.frozen), Date.parse(offer.at) === 0]).toEqual([frozen, frozen]);
});

describe('vetting', () => {
  const sighting = { seller, pageUrl: 'https://shop.test/ara', at: 0, gramPrice: 7000 };
  const vet = (listing) =>
    vetListing({ title: '10 gr Külçe', cardPrice: 72_000, ...listing }, sighting);

  test.each([
    { cardPrice: 66_000 },
    { cardPrice: 144_000 },
    { cardPrice: NaN },
    { soldOut: true },
    { link: 'http://shop.test/a' },
    { link: '//other.test/a' },
    { link: 'https://shop.test.other.test/a' },
    { link: 'https://shop.test@other.test/a' },
    { link: 'javascript:void(0)' },
  ])('drops %o', (listing) => expect(vet(listing)).toBeUndefined());

  test('takes the lower of two prices as the transfer price, to the kuruş', () => {
    expect(vet({ cardPrice: 70_726.79999999999, transferPrice: 73_000 })).toMatchObject({
      price: 70_726.8,
      transferPrice: 70_726.8,
      cardPrice: 73_000,
    });
  });

  test('keeps a sound price beside an implausible one', () => {
    expect(vet({ transferPrice: 2160, buyBackPrice: 73_000 })).toMatchObject({
      price: 72_000,
      transferPrice: undefined,
      buyBackPrice: undefined,
    });
  });
});
