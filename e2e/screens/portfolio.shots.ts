import { sampleRecords } from '../../dev/sample';
import { fill, inEveryAppearance, openWith, see, tap } from '../support';
import { daysAgo, GOLD, THYAO, trades, urlOf } from '../support/portfolio';

const chartDrawn = (page) => page.getByRole('img', { name: /₺/ }).waitFor();

const starting = (words) => new RegExp(`^\\W*${words}`);

inEveryAppearance(
  'portfolio',
  async ({ page, words: { portfolio, insights, common, worth }, shoot }) => {
    await openWith(page, sampleRecords(daysAgo(0), false));
    // Until the stocks and funds are priced, net worth is called incomplete.
    await see(page, starting(portfolio.today), worth.title);
    await shoot('portfolio');
    await shoot('portfolio-holdings', { tall: true });
    await tap(page, portfolio.insights);
    await see(page, insights.inflation.real);
    await shoot('insights', { tall: true });
    await page.getByRole('button').last().scrollIntoViewIfNeeded();
    await shoot('insights-ranking');
    await tap(page, common.back);

    // Under large text the list starts below the screen, and is drawn as it scrolls in.
    await page.getByRole('button', { name: portfolio.insights }).hover();
    await page.mouse.wheel(0, 500);
    await tap(page, /Quarter coin|Çeyrek altın/);
    await chartDrawn(page);
    await shoot('holding');
    await tap(page, /USD.*\$/);
    await shoot('holding-profit');
    await tap(page, common.close);
    await tap(page, portfolio.trades.sell);
    await tap(page, portfolio.form.sellAll);
    await shoot('holding-sell', { tall: true });

    await page.goto('/transactions');
    await see(page, 'THYAO');
    await shoot('transactions');
    await page.goto('/holding/closed');
    await see(page, 'EREGL');
    await shoot('closed-positions');
  }
);

inEveryAppearance('a first holding', async ({ page, words: { portfolio, common }, shoot }) => {
  await page.goto('/');
  await see(page, portfolio.empty.title);
  await shoot('portfolio-empty');
  await tap(page, common.add);
  await shoot('holding-pick');
  await tap(page, /^Gram (gold|altın)/);
  await fill(page, { [portfolio.form.quantity]: '10' });
  await shoot('holding-new');
});

inEveryAppearance('an awkward portfolio', async ({ page, words: { portfolio, common }, shoot }) => {
  const records = trades(
    [
      { ...GOLD, type: 'gold-digital', bank: 'turkiye-finans' },
      { quantity: '123456.789', unitPrice: '1000' },
    ],
    [THYAO, { quantity: '100', unitPrice: '870', date: daysAgo(400) }],
    [THYAO, { side: 'split', factor: '3', date: daysAgo(300) }],
    [THYAO, { side: 'dividend', total: '1250' }],
    [THYAO, { quantity: '10', unitPrice: '0', date: daysAgo(9) }],
    [GOLD, { side: 'sell', quantity: '2', unitPrice: '3100' }],
    [
      { type: 'fund', instrumentId: 'fund:XYZ' },
      { quantity: '5000', unitPrice: '1.234567' },
    ],
    [
      { type: 'cash', instrumentId: 'try' },
      { quantity: '25000', unitPrice: '1' },
    ]
  );
  await openWith(page, records, urlOf(THYAO));
  await chartDrawn(page);
  await shoot('holding-stock', { tall: true });
  await tap(page, common.more);
  await tap(page, portfolio.holding.addSplit);
  await fill(page, { [portfolio.form.bonusPercent]: '200' });
  await shoot('holding-bonus');
  await page.goto('/');
  await see(page, starting(portfolio.today));
  await shoot('portfolio-awkward', { tall: true });
});
