import { expect, field, inEveryAppearance, see, tap } from '../support';

inEveryAppearance('US stocks', async ({ page, words: { markets }, shoot }) => {
  await page.goto('/search');
  await field(page, markets.search.label).fill('corp');
  await see(page, 'NVIDIA Corporation');
  await shoot('search-us');
  await tap(page, /^NVDA/);
  await see(page, /^\$204[.,]75$/);
  await tap(page, markets.ranges['5Y'], 'radio');
  await expect(page.getByRole('img', { name: /\$/ })).toBeVisible();
  await shoot('instrument-us', { tall: true });
});
