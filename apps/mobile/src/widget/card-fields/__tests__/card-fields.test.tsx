import { enter, openApp, tap } from '#test/app';
import { cardWrites } from '#test/records';
import { see, seeFact } from '#test/see';

test('a count of instalments that has no chip can be typed, up to 48', async () => {
  await openApp({ url: '/card/card/spend', writes: cardWrites() });
  await enter('Amount', '4,800');
  await tap('Other', 'radio');
  await enter('Number of instalments', '48');
  await seeFact('15 Jan statement', '₺100.00');

  await enter('Number of instalments', '49');
  await tap('Save');
  await see('Enter a whole number from 1 to 48');
});
