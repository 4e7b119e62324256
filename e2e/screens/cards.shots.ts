import { aPayment, aSpend, aStatement, cardWrites } from '../../dev/card-records';
import { loan } from '../debts.records';
import { fill, inEveryAppearance, openWith, see, tap } from '../support';

const named = (description, fields = {}) => ({ description, ...fields });

const EVERYDAY = cardWrites({
  card: { name: 'Alışveriş kartı', limit: 120_000_00, cutDay: 1, addedOn: '2026-12-05' },
  spends: [
    aSpend('2026-10-14', 18_900, 9, named('Çamaşır makinesi', { settledParts: 1 })),
    aSpend('2026-11-22', 13_200, 6, named('Telefon')),
    aSpend('2026-12-19', 8400.5, 3, named('Uçak bileti')),
    aSpend('2026-12-09', 2350, 1, named('Akaryakıt')),
    aSpend('2026-12-27', -640, 1, named('Kitap')),
    aSpend('2027-01-02', 750, 1, named('Yıllık aidat', { kind: 'fee' })),
    aSpend('2027-01-05', 1284, 1, named('Market')),
  ],
  payments: [aPayment('2026-12-10', 9800)],
  printed: [
    aStatement('2026-12-01', 9800),
    aStatement('2027-01-01', 18_420, { minPayment: 7368_00 }),
  ],
});

const STRAINED = cardWrites({
  card: {
    id: 'strained',
    name: 'Şirket harcamaları için platin ticari kart',
    bank: 'Türkiye Finans Katılım Bankası',
    limit: 500_000_000_00,
    bankCurrentDebt: 412_345_678_90,
    bankDebtAt: '2027-01-05',
  },
  spends: [
    aSpend('2026-10-03', '987654321.09', 48, named('Ofis mobilyası ve bütün katların tadilatı')),
  ],
});

const PAID = cardWrites({
  card: { id: 'paid', name: 'Yedek kart', bank: 'Akbank' },
  spends: [aSpend('2026-12-03', 1200)],
  payments: [aPayment('2026-12-20', 1500)],
});

inEveryAppearance('card', async ({ page, words: { cards, common }, shoot }) => {
  await page.clock.install({ time: new Date('2027-01-07T14:00+03:00') });
  await page.goto('/plans');
  await see(page, cards.plans.emptyTitle);
  await shoot('card-plans-empty');
  await openWith(page, EVERYDAY, '/card/card');
  await see(page, cards.totalDebt);
  await shoot('card');
  await tap(page, /Akaryakıt/);
  await shoot('card-spend-menu');
  await tap(page, cards.adjust.split);
  await tap(page, `${cards.pricing.label}: ${cards.pricing.none.choice}`);
  await tap(page, cards.pricing.parts.choice);
  await fill(page, { [cards.pricing.parts.label.replace('{{part}}', '1')]: '850' });
  await shoot('card-split', { tall: true });

  await page.goto('/card/card');
  await tap(page, cards.lists.statements, 'radio');
  await shoot('card-statements', { tall: true });
  await tap(page, new RegExp(`^${cards.closed}`));
  await shoot('card-statement', { tall: true });
  await tap(page, common.more);
  await tap(page, cards.printed.edit);
  await shoot('card-printed');

  await page.goto('/card/card/spend');
  await fill(page, { [common.amount]: '1000', [cards.spend.description]: 'Kışlık mont' });
  await tap(page, '3', 'radio');
  await shoot('card-spend');
  await tap(page, cards.spend.other, 'radio');
  await fill(page, { [common.date]: '2026-09-20', [cards.spend.count]: '18' });
  await shoot('card-spend-under-way', { tall: true });

  await page.goto('/card/card/payment');
  await tap(page, new RegExp(`^${cards.payment.minimum}`), 'radio');
  await shoot('card-payment');

  await page.goto('/plans');
  await see(page, cards.plans.load);
  await shoot('card-plans');

  await page.goto('/card/new');
  await fill(page, {
    [cards.form.name]: 'Maaş kartı',
    [cards.form.limit]: '60000',
    [cards.statement.cutDate]: '2026-12-31',
    [cards.form.debt]: '5000',
  });
  await tap(page, cards.running.first);
  await tap(page, common.save);
  await shoot('card-new', { tall: true });
  await fill(page, { [cards.form.last4]: '0417' });
  await tap(page, common.save);
  await see(page, cards.totalDebt);
  await shoot('card-empty');

  await openWith(page, [...STRAINED, ...PAID], '/card/strained');
  await see(page, cards.totalDebt);
  await shoot('card-overdue', { tall: true });
  await page.goto('/card/paid');
  await see(page, cards.totalDebt);
  await shoot('card-credit');
});

const HOUSEHOLD = [
  ...cardWrites({
    card: { name: 'Günlük kart', bank: 'Garanti BBVA', limit: 150_000_00, cutDay: 1 },
    spends: [
      aSpend('2026-10-14', 18_900, 9, named('Çamaşır makinesi', { id: 'washer' })),
      aSpend('2026-11-20', 20_000, 6, { kind: 'cashAdvance', monthlyRate: '4.08', id: 'cash' }),
      aSpend('2027-01-04', 9000, 3, named('Koltuk', { firstCut: '2027-04-01' })),
      aSpend('2027-01-03', 15.99, 1, named('Abonelik', { currency: 'USD' })),
    ],
    printed: [aStatement('2027-01-01', 18_420), aStatement('2027-01-01', 120, { currency: 'USD' })],
  }),
  ...cardWrites({
    card: {
      id: 'shared',
      name: 'Seyahat kartı',
      bank: 'Garanti BBVA',
      limit: 150_000_00,
      sharesLimitWith: 'card',
    },
    spends: [aSpend('2026-12-03', 10_000), aSpend('2027-01-03', -800, 1, named('Bilet iadesi'))],
    payments: [aPayment('2026-12-22', 4000)],
  }),
  ...cardWrites({
    card: { id: 'late', name: 'Yedek kart', bank: 'Yapı Kredi', cutDay: 5 },
    spends: [aSpend('2026-11-20', 12_000, 4, named('Telefon'))],
  }),
  ...loan(2),
];

inEveryAppearance('real cards', async ({ page, words: { cards, common }, shoot }) => {
  await page.clock.install({ time: new Date('2027-01-07T14:00+03:00') });
  await openWith(page, HOUSEHOLD, '/debts');
  await see(page, cards.months.title);
  await shoot('card-rows');
  for (const [name, path, title, tall] of [
    ['card-month', '/calendar?month=2027-02', cards.months.cards],
    ['card-arrears', '/card/late', cards.totalDebt],
    ['card-next-statement', '/card/shared/statement/2027-01', cards.statement.lines],
    ['card-dollars', '/card/card/balance?currency=USD', cards.foreign.USD],
    ['card-return', '/card/card/spend?refundOf=washer', cards.spend.add.refund],
    ['card-cash-advance', '/card/card/spend?spendId=cash', cards.spend.edit, true],
    ['card-shared', '/card/card', cards.totalDebt, true],
  ]) {
    await page.goto(path);
    await see(page, new RegExp(`^${title}`));
    await shoot(name, { tall });
  }
  await tap(page, common.more);
  await shoot('card-menu');
  await tap(page, cards.running.add);
  await tap(page, cards.running.withInterest);
  await tap(page, cards.running.financed.restructuring);
  await tap(page, cards.running.another);
  await shoot('card-running-plans', { tall: true });
  await page.goto('/card/shared/edit');
  await fill(page, { [cards.form.cutDay]: '25' });
  await shoot('card-edit', { tall: true });
});

const AHEAD = cardWrites({
  card: { id: 'ahead', name: 'Maaş kartı' },
  spends: [
    aSpend('2026-10-16', 3000, 3, named('Mont', { firstCut: '2026-11-15', settledParts: 2 })),
    aSpend('2026-09-16', 9000, 9, named('Telefon', { firstCut: '2026-10-15', settledParts: 3 })),
  ],
  payments: [aPayment('2027-01-04', 2000)],
});

inEveryAppearance('card estimates', async ({ page, words: { cards }, shoot }) => {
  await page.clock.install({ time: new Date('2027-01-07T14:00+03:00') });
  await openWith(page, [...HOUSEHOLD, ...AHEAD], '/card/ahead');
  await see(page, cards.lists.paidAhead);
  await shoot('card-paid-ahead', { tall: true });
  await page.goto('/card/late/payment');
  await tap(page, new RegExp(`^${cards.payment.full}`), 'radio');
  await see(page, cards.payment.asInterest);
  await shoot('card-payment-interest');
  await page.goto('/card/new');
  await fill(page, { [cards.statement.cutDate]: '2026-11-30' });
  await tap(page, /^31/, 'radio');
  await see(page, cards.form.monthEnds.on31);
  await shoot('card-new-short-month', { tall: true });
});
