import { enter, openApp, tap } from '#test/app';
import { aStatement, cardWrites, stored } from '#test/records';
import { see, seeFact } from '#test/see';

test('the first of unequal parts takes the odd kuruş, and the whole price leaves the limit', async () => {
  await openApp({ url: '/card/card/spend', writes: cardWrites({}) });
  await enter('Amount', '1,000');
  await tap('3', 'radio');
  await seeFact('15 Jan statement', '₺333.34');
  await seeFact('15 Mar statement', '₺333.33');
  await seeFact('Available limit after', '₺49,000.00');
});

test('a part payment shows what the rest will cost, and warns when it is under the minimum', async () => {
  const writes = cardWrites({ printed: [aStatement('2027-01-15', 10_000)] });
  await openApp({ url: '/card/card/payment', now: '2027-01-20T14:00', writes });
  await enter('Amount', '1,500');
  await see('₺500.00 short of the minimum');

  await enter('Amount', '4,000');
  await seeFact('Carried to the next statement', '₺6,000.00');
  // 6,000 × 3.08% × 31 ÷ 30, and twice 15% of that.
  await seeFact('Interest, 3.08% a month', '₺190.96');
  await seeFact('Estimated cost', '₺248.24');
});

test('a running plan counts only the parts still to come, and cannot be past its last', async () => {
  await openApp({ url: '/card/card/running', writes: cardWrites({}) });
  await enter('Monthly amount', '750');
  await enter('Part', '4');
  await enter('of', '9');
  await seeFact('Still to be billed', '₺3,750.00');

  await enter('Part', '10');
  await tap('Save');
  await see('The plan has already gone past this many parts');
  expect(await stored('CardSpend')).toEqual([]);
});
