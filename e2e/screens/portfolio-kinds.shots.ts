import { fill, inEveryAppearance, openWith, see, tap } from '../support';
import {
  COINS,
  daysAgo,
  DEPOSIT,
  depositOpened,
  FROTO,
  FUND,
  trades,
  urlOf,
} from '../support/portfolio';

const LIRA = { type: 'cash', instrumentId: 'try', bank: 'akbank' };
const MATURED = { ...DEPOSIT, serial: 'two' };
const BRACELETS = { type: 'gold-physical', instrumentId: 'bracelet-22k' };

const records = trades(
  [COINS, { side: 'owned', quantity: '24', unitPrice: '4100', date: daysAgo(400) }],
  [BRACELETS, { side: 'gift', quantity: '20', unitPrice: '2400', note: 'Burma bilezik' }],
  [BRACELETS, { quantity: '15', unitPrice: '0', date: daysAgo(200) }],
  [FROTO, { quantity: '10', unitPrice: '900', date: '2025-01-06' }],
  [
    { type: 'stock', instrumentId: 'stock:HALKB' },
    { quantity: '200', unitPrice: '20', date: '2026-01-06' },
  ],
  [
    { type: 'us-stock', instrumentId: 'us:VOO', bank: 'Midas' },
    { quantity: '6.25', unitPrice: '600', currency: 'USD' },
  ],
  [FUND, { quantity: '20000', unitPrice: '1.1', date: '2024-12-02' }],
  [FUND, { quantity: '20000', unitPrice: '2' }],
  [
    { ...FUND, bank: 'akbank' },
    { quantity: '5000', unitPrice: '2.6' },
  ],
  [DEPOSIT, depositOpened(12)],
  [MATURED, depositOpened(34)],
  [LIRA, { quantity: '19500', unitPrice: '1' }]
);

inEveryAppearance(
  'every kind of holding',
  async ({ page, words: { portfolio, common }, shoot }) => {
    await openWith(page, records);
    await see(page, portfolio.actions.missingSplitWhy);
    await shoot('portfolio-kinds', { tall: true });
    await tap(page, portfolio.insights);
    await tap(page, /^Akbank/);
    await shoot('portfolio-place', { tall: true });
    await page.goto('/holding/actions');
    await see(page, portfolio.actions.intro);
    await shoot('found-actions', { tall: true });
    await page.goto(urlOf(FROTO));
    await see(page, portfolio.actions.record);
    await shoot('holding-found');
    await page.goto(urlOf(BRACELETS));
    await see(page, portfolio.holding.freeGift.action);
    await shoot('holding-gifts', { tall: true });

    await page.goto(urlOf(FUND));
    await see(page, portfolio.proceeds.title);
    await shoot('holding-fund', { tall: true });
    await tap(page, common.more);
    await shoot('holding-menu');
    await tap(page, portfolio.holding.move);
    await tap(page, portfolio.form.all);
    await tap(page, new RegExp(`^${portfolio.form.to}:`));
    await tap(page, 'Midas');
    await shoot('holding-transfer');
    await page.goto(`${urlOf(FUND)}/edit`);
    await tap(page, `${portfolio.places.label}: ${portfolio.places.none}`);
    await tap(page, 'Akbank');
    await shoot('holding-merge');
  }
);

inEveryAppearance('deposits and cash', async ({ page, words: { portfolio }, shoot }) => {
  const { deposit, money } = portfolio;
  await openWith(page, records, urlOf(DEPOSIT));
  await see(page, deposit.principal);
  await shoot('deposit');
  await tap(page, deposit.breakEarly);
  await shoot('deposit-break');
  await page.goto(urlOf(MATURED));
  await tap(page, deposit.renew);
  await shoot('deposit-renew', { tall: true });
  await page.goto('/holding/new?type=deposit&instrumentId=try');
  await fill(page, {
    [deposit.principal]: '100000',
    [deposit.yearlyRate]: '45',
    [deposit.days]: '32',
  });
  await shoot('deposit-new', { tall: true });
  await page.goto(urlOf(LIRA));
  await see(page, money.setBalance);
  await shoot('holding-lira');
  await tap(page, money.setBalance);
  await shoot('holding-balance');
});

inEveryAppearance('what was already mine', async ({ page, words: { portfolio }, shoot }) => {
  await page.goto('/holding/new?instrumentId=quarter-gold');
  await tap(page, portfolio.kinds.owned, 'radio');
  await fill(page, { [portfolio.form.quantity]: '34' });
  await see(page, portfolio.form.valued.enters);
  await shoot('holding-owned');
});
