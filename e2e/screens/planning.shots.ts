import { sampleRecords } from '../../dev/sample';
import { NOW } from '../debts.records';
import { expect, fill, inEveryAppearance, openWith, see, tap, text } from '../support';

const starting = (words) => new RegExp(`^${words}`);

inEveryAppearance('planning', async ({ page, words: { common, planning }, shoot }) => {
  await page.clock.setSystemTime(NOW);
  await page.goto('/ahead');
  await see(page, planning.first.title);
  await shoot('month-ahead-first');

  await openWith(page, sampleRecords('2027-01-07', false), '/debts');
  await see(page, planning.ahead.title);
  await shoot('planning-tiles');
  await tap(page, starting(planning.ahead.title));
  await shoot('month-ahead');
  await tap(page, starting(planning.inHand.today));
  await fill(page, { [planning.inHand.amount]: '9000' });
  await shoot('money-in-hand');
  await tap(page, common.save);
  await see(page, planning.ahead.chart);
  await shoot('month-ahead-short', { tall: true });
  await page.goto('/ahead/regulars');
  await see(page, 'Maaş');
  await shoot('regulars');
  await tap(page, /İnternet/);
  await tap(page, planning.change.all);
  await shoot('regular-form');
  await tap(page, common.back);
  await tap(page, /Faturalar/);
  await tap(page, planning.change.amount);
  await shoot('regular-month');

  await page.goto('/debt-free');
  await tap(page, starting(`${planning.sale.holding}:`));
  await tap(page, /^Gram (gold|altın)/);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
  await shoot('debt-free-sale');
  await text(page, planning.payoff.cost).scrollIntoViewIfNeeded();
  await shoot('debt-free', { tall: true });

  await page.goto('/cash-or-instalments');
  await fill(page, { [planning.purchase.cashPrice]: '42000', [planning.purchase.part]: '5111' });
  await text(page, '9').click();
  await shoot('cash-or-instalments', { tall: true });
});
