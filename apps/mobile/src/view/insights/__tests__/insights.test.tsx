import { openApp } from '#test/app';
import { GOLD, quoting, tradeWrites } from '#test/records';
import { see, seeFact } from '#test/see';

// A year ago ₺30,000, $1,000 or €750. Today ₺33,000, $825 or €733.33.
const gold = tradeWrites(GOLD, { quantity: '10', unitPrice: '3000' });

const openWith = (others = []) =>
  openApp({
    url: '/insights',
    writes: [...gold, ...others],
    replies: quoting({ 'gram-gold': 3300 }),
  });

test('lira cash has its share of the portfolio, and dilutes no return', async () => {
  const cash = { type: 'cash', instrumentId: 'try' };
  await openWith(tradeWrites(cash, { quantity: '11000', unitPrice: '1' }));
  await seeFact('Physical gold · 75%', '₺33,000');
  for (const yearly of ['+10%', '−17.5%', '−2.2%']) await see(yearly);
});

test('a gain in lira that is a loss in dollars is put down to the dollar', async () => {
  await openWith();
  await seeFact('The asset itself', '−₺7,000');
  await seeFact('The dollar’s move', '+₺10,000');
  await seeFact('Dollars', '₺40,000');
  await seeFact('Euros', '₺33,750');
  await see('You are ₺750 behind');
});

test('a holding with no price is named, and its cost is not taken for a loss', async () => {
  const fund = { type: 'fund', instrumentId: 'fund:AAL' };
  await openWith(tradeWrites(fund, { quantity: '5000', unitPrice: '2' }));
  await see('Left out until a price or rate is known: AAL');
  await see('+10%');
});
