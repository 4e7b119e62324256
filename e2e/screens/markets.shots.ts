import { DAY_MS, istanbulDay } from '@kesedar/core/calendar';
import { sampleRecords } from '../../dev/sample';
import { control, expect, field, inEveryAppearance, openWith, see, tap } from '../support';
import { newEmail, signInAs } from '../support/account';

inEveryAppearance('markets', async ({ page, words: { markets, common }, shoot }) => {
  async function open(query, name, shot) {
    await field(page, markets.search.label).fill(query);
    await tap(page, name);
    await page.getByRole('img', { name: /₺/ }).hover({ position: { x: 215, y: 60 } });
    await shoot(shot, { tall: true });
    await tap(page, markets.instrument.favour);
    await tap(page, common.back);
  }

  await page.goto('/markets');
  await see(page, markets.sections.metal);
  await page.waitForLoadState('networkidle');
  await shoot('markets');
  await tap(page, markets.chips.currency, 'radio');
  await shoot('markets-currencies');
  await tap(page, markets.chips.banks, 'radio');
  await shoot('markets-banks');
  await tap(page, markets.chips.all, 'radio');

  await tap(page, markets.search.title);
  await field(page, markets.search.label).fill('is');
  await expect(control(page, /^ISCTR.*₺/)).toBeVisible();
  await shoot('markets-search');
  await open('ti2', /^TI2/, 'instrument-fund');
  await open('gram gold', /^Gram/, 'instrument');
  await tap(page, common.back);

  await page.context().setOffline(true);
  await page.clock.setFixedTime(Date.now() + 30 * 60_000);
  await tap(page, markets.chips.metal, 'radio');
  await tap(page, markets.chips.all, 'radio');
  await shoot('markets-offline', { tall: true });
});

inEveryAppearance('stocks and funds', async ({ page, words: { markets }, shoot }) => {
  await openWith(page, sampleRecords(istanbulDay(Date.now()), false), '/markets');
  await see(page, markets.sections.stock);
  await shoot('markets-held', { tall: true });
  for (const kind of ['stock', 'fund']) {
    await tap(page, markets.chips[kind], 'radio');
    await see(page, markets.securities.gainers);
    await shoot(`markets-${kind}s`);
  }
  await page.goto('/instrument/stock:FROTO');
  await tap(page, markets.ranges['5Y'], 'radio');
  await expect(page.getByRole('img', { name: /₺/ })).toBeVisible();
  await shoot('instrument-split');
});

inEveryAppearance(
  'history chart',
  async ({ page, stack, words: { markets, common, history }, shoot }) => {
    const chart = page.getByRole('img', { name: /₺/ });
    await openWith(page, sampleRecords(istanbulDay(Date.now()), false));
    await see(page, history.invite);
    await shoot('history-guest');
    await tap(page, common.tabs.settings, 'tab');
    await signInAs(page, stack, newEmail());
    await page.goto('/');
    await expect(chart).toBeVisible();
    await shoot('history');
    await tap(page, markets.ranges.all, 'radio');
    await chart.hover();
    await shoot('history-all');
    await tap(page, markets.ranges['1M'], 'radio');
    await shoot('history-month');

    await page.route('**/closes', (route) => route.abort());
    await page.route('**/sync', (route) => route.abort());
    await page.clock.setFixedTime(Date.now() + 6 * DAY_MS);
    await page.reload();
    await tap(page, markets.ranges['1M'], 'radio');
    await see(page, common.retry);
    await page.mouse.move(0, 0);
    await shoot('history-incomplete', { tall: true });
  }
);
