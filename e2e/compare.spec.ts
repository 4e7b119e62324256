import { offersReady } from '../dev/sellers';
import { expect, field, see, tap, test } from './support';
import { untilStored } from './support/storage';

const sellerRows = (page) => page.getByRole('button', { name: / · ₺[\d,]+ · / });
const labelsOf = (rows) => rows.evaluateAll((all) => all.map((row) => row.ariaLabel));
const priceIn = (label) => Number(/₺([\d,]+)/.exec(label)[1].replaceAll(',', ''));
const offersOf = async (stack, productKey) =>
  (await stack.app.inject(`/offers?productKey=${productKey}`)).json();

test.beforeEach(async ({ page, stack }) => {
  await offersReady(stack.url);
  await page.goto('/compare');
  await see(page, 'Cheapest');
});

test('Compare ranks more than ten sellers, by transfer and by card', async ({ page, stack }) => {
  const offers = await offersOf(stack, 'bar-1g');
  const byTransfer = await labelsOf(sellerRows(page));
  expect(byTransfer.length).toBeGreaterThan(10);
  expect(byTransfer.map(priceIn)).toEqual(offers.map(({ price }) => Math.round(price)));
  expect(byTransfer.filter((label) => label.includes('Buy-back'))).toEqual([
    expect.stringMatching(/^Altınkaynak/),
  ]);
  await see(page, /% over the market$/, /^4 sellers could not be reached: Altın Anne/);

  await tap(page, 'Card', 'radio');
  await see(page, 'No card price');
  const cardPrices = offers.flatMap(({ cardPrice }) => cardPrice ?? []).sort((a, b) => a - b);
  expect((await labelsOf(sellerRows(page))).slice(0, cardPrices.length).map(priceIn)).toEqual(
    cardPrices.map(Math.round)
  );
});

test('"I bought this" prefills a holding with the weight and the price', async ({
  page,
  stack,
}) => {
  const [cheapest] = await offersOf(stack, 'bar-2.5g');
  await tap(page, '2.5 g', 'radio');
  await sellerRows(page).first().click();
  await see(page, cheapest.title);
  await tap(page, 'I bought this');
  await expect(field(page, /^Quantity/)).toHaveValue('2.5');
  await expect(field(page, /^Total/)).toHaveValue(cheapest.price.toLocaleString('en'));
});

test('after a restart with no server, Compare shows the last list and its time', async ({
  page,
}) => {
  const before = await labelsOf(sellerRows(page));
  await untilStored(page, '["offers"]');
  await page.route(/\/(offers|history|quotes)/, (route) => route.abort());
  await page.reload();
  await see(page, /^Prices from \d\d:\d\d$/);
  expect(await labelsOf(sellerRows(page))).toEqual(before);
});

test('four sellers are on the first screen, and a weight picked below them shows from the top', async ({
  page,
}) => {
  await expect(sellerRows(page).nth(3)).toBeInViewport({ ratio: 1 });
  await tap(page, /Cheapest per gram/);
  await page.getByRole('dialog').getByRole('button', { name: /^10 g/ }).click();
  await expect(page.getByText(/^Cheapest 10 g/)).toBeInViewport();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await tap(page, '5 g', 'radio');
  await see(page, /^Cheapest 5 g/);
});
