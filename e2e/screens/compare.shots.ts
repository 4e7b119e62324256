import { DAY_MS } from '@kesedar/core/calendar';
import { offersReady, storeOfferHistory } from '../../dev/sellers';
import { expect, inEveryAppearance, see, tap, text } from '../support';

inEveryAppearance('compare', async ({ page, stack, words, shoot }) => {
  const { compare, common } = words;
  const reopenWith = async (answer, expected) => {
    await page.route('**/offers/board', answer);
    await page.goto('/compare');
    await see(page, expected);
  };
  await offersReady(stack.url);
  await storeOfferHistory(stack.db, false);
  await page.goto('/compare');
  await see(page, compare.cheapest);
  await expect(text(page, compare.timing.without.pending)).toHaveCount(0);
  await shoot('compare');

  await tap(page, new RegExp(`^${compare.weights.title}`));
  await shoot('compare-weights');
  await tap(page, /^100 g/);
  await shoot('compare-long', { tall: true });
  await tap(page, /^Altınkaynak/);
  await page.mouse.move(0, 0);
  await shoot('compare-seller');
  await tap(page, common.close);

  const board = (await stack.app.inject('/offers/board')).json();
  const offers = board.offers
    .slice(0, 4)
    .map((offer, index) =>
      index ? offer : { ...offer, at: new Date(Date.now() - DAY_MS).toISOString() }
    );
  await page.route('**/history?*', (route) => route.fulfill({ json: [] }));
  await reopenWith(
    (route) => route.fulfill({ json: { ...board, offers } }),
    compare.timing.without.success
  );
  await reopenWith((route) => route.abort(), compare.pricesFromHint);
  await shoot('compare-offline', { tall: true });

  await reopenWith(
    (route) => route.fulfill({ json: { ...board, offers: [] } }),
    compare.empty.title
  );
  await shoot('compare-empty');
});
