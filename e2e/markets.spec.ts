import { control, expect, field, fill, see, tap, test, text } from './support';
import { untilScrubbable } from './support/charts';

const [INK, GREY] = ['rgb(27, 28, 30)', 'rgb(102, 102, 105)'];
const TOOLTIP = /^\d.* · ₺[\d,.]+$/;

async function openMarkets(page) {
  await page.goto('/markets');
  await see(page, /^Updated \d\d:\d\d$/, '3,312.00');
}

/** Slides a finger and gives the way to lift it. */
async function swipe(page, from, { x = 0, y = 0 }) {
  const browser = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints });
  // Sent together, so that a busy machine cannot turn the swipe into a long press.
  const moves = [0.2, 0.4, 0.6, 0.8, 1].map((part) => ({
    x: from.x + x * part,
    y: from.y + y * part,
  }));
  await Promise.all([touch('touchStart', [from]), touch('touchMove', [moves.shift()])]);
  for (const point of moves) await touch('touchMove', [point]);
  return () => touch('touchEnd', []);
}

test('acceptance 10: Markets shows cached prices with their time when offline', async ({
  page,
  context,
}) => {
  await page.clock.install();
  await openMarkets(page);
  await tap(page, 'Settings', 'tab');
  await context.setOffline(true);
  await tap(page, 'Markets', 'tab');
  await see(page, /^Prices from \d\d:\d\d$/, 'Gram gold', '3,300.00');
  await expect(text(page, '3,312.00')).toHaveCSS('color', INK);

  await page.clock.fastForward('17:00');
  await expect(text(page, '3,312.00')).toHaveCSS('color', GREY);
  await see(page, /^Price from .*\d\d:\d\d$/);

  await page.clock.setSystemTime(Date.now());
  await context.setOffline(false);
  await see(page, /^Updated \d\d:\d\d$/);
});

test('prices, favourites and the catalogue survive a restart with the server down', async ({
  page,
}) => {
  await openMarkets(page);
  await tap(page, 'Search');
  await fill(page, { 'Search by name or code': 'turk hava' });
  await tap(page, /^THYAO.*₺300\.00/);
  await see(page, /^↓ ₺3\.75 · −1\.23%$/, 'İş Yatırım');
  await tap(page, 'Add to favourites');
  await expect(control(page, 'Remove from favourites')).toBeVisible();

  await page.route(/\/(quotes|instruments)\b/, (route) => route.abort());
  await page.goto('/markets');
  await see(page, /^Prices from/, 'Favourites', 'THYAO', '300.00', '3,312.00');
  await tap(page, 'Search');
  await fill(page, { 'Search by name or code': 'sisecam' });
  await see(page, 'SISE');
});

test('a first launch without the server explains itself and recovers on Retry', async ({
  page,
}) => {
  await page.route(/\/(quotes|instruments|history)\b/, (route) => route.abort());
  await page.goto('/markets');
  await see(page, 'No prices yet');
  await tap(page, 'Search');
  await fill(page, { 'Search by name or code': 'ceyrek' });
  await tap(page, /^Quarter coin/);
  await see(page, 'No price is known for this right now', 'The chart could not be loaded.');

  await page.unrouteAll();
  await tap(page, 'Retry');
  await see(page, 'What you pay');
  await expect(page.getByRole('img', { name: /Low ₺/ })).toBeVisible();
});

test('prices refresh each minute, and an unchanged reply is a 304', async ({ page }) => {
  await page.clock.install();
  await openMarkets(page);
  await expect(async () => {
    const reply = page.waitForResponse('**/quotes', { timeout: 5000 });
    await page.clock.fastForward('01:00');
    expect((await reply).status()).toBe(304);
  }).toPass({ timeout: 30_000 });

  const at = new Date().toISOString();
  const prices = { bid: 3400, ask: 3412, last: 3412, prevClose: 3290 };
  const json = [{ instrumentId: 'gram-gold', ...prices, at, source: 'constructed' }];
  await page.route('**/quotes', (route) => route.fulfill({ json }));
  await expect(async () => {
    await page.clock.fastForward('01:00');
    await expect(text(page, '3,412.00')).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 30_000 });
  await see(page, '40.0200');
});

test('the sections list every currency, bazaar piece and bank', async ({ page }) => {
  const rows = control(page, /\d%/);
  await openMarkets(page);
  await tap(page, 'Currencies');
  await expect(rows).toHaveCount(17);
  await tap(page, 'Bazaar', 'radio');
  await expect(rows).toHaveCount(12);

  await tap(page, 'All', 'radio');
  await tap(page, 'Bank gold');
  await expect(control(page, 'Banks', 'radio')).toBeInViewport({ ratio: 1 });
  await expect(rows.nth(14)).toBeAttached();
  await expect(rows.first()).toHaveText(/Best$/);
  await tap(page, 'Cheapest first');
  await tap(page, 'By name');
  await tap(page, 'Silver', 'radio');
  await expect(rows.first()).toHaveText(/^Akbank/);

  await rows.first().click();
  await tap(page, 'Add to portfolio');
  await expect(page).toHaveURL(
    '/holding/new?type=silver-digital&instrumentId=gram-silver&bank=akbank'
  );
});

test('the converter works both ways and refuses an absurd quantity', async ({ page }) => {
  await page.goto('/instrument/gram-gold');
  await fill(page, { Quantity: '2.5' });
  await expect(field(page, 'Amount')).toHaveValue('8,280.00');
  await tap(page, 'If I sell', 'radio');
  await expect(field(page, 'Amount')).toHaveValue('8,250.00');
  await field(page, 'Amount').clear();
  await field(page, 'Amount').pressSequentially('33,000');
  await expect(field(page, 'Quantity')).toHaveValue('10');

  await fill(page, { Quantity: '99999999999' });
  await see(page, 'This is too large');
  await expect(field(page, 'Amount')).toHaveValue('');
  await fill(page, { Quantity: '1' });
  await expect(text(page, 'This is too large')).toHaveCount(0);
});

test('a chart scrubs by touch and mouse, and lets the page scroll', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 600 });
  await page.goto('/instrument/gram-gold');
  const chart = page.getByRole('img', { name: /^Price chart/ });
  await expect(chart.locator('svg').first()).toBeVisible();
  await untilScrubbable(chart);
  const { x, y } = await chart.boundingBox();

  const liftScrub = await swipe(page, { x: x + 100, y: y + 80 }, { x: 240 });
  await expect(chart.getByText(/ · ₺3,312\.00$/)).toBeVisible();
  await liftScrub();
  await expect(chart.getByText(TOOLTIP)).toHaveCount(0);

  const liftScroll = await swipe(page, { x: x + 100, y: y + 80 }, { y: -100 });
  await liftScroll();
  await expect.poll(async () => (await chart.boundingBox()).y).toBeLessThan(y - 40);

  await tap(page, '1Y', 'radio');
  await chart.hover();
  await expect(chart.getByText(TOOLTIP)).toBeVisible();
});
