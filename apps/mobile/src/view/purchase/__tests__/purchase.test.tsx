import { enter, openApp, tap } from '#test/app';
import { aSpend, cardWrites } from '#test/records';
import { see, seeFact } from '#test/see';

async function compareWith(spends) {
  await openApp({ url: '/cash-or-instalments', writes: cardWrites({ spends }) });
  await enter('Cash price', '30,000');
  await enter('Each instalment', '10,500');
  await tap('3', 'radio');
}

test('cash wins until the money earns more than the instalments cost', async () => {
  await compareWith([]);
  await see('Cash wins by ₺1,500');

  await enter('Your money earns, after tax', '5');
  // 30,000 − 10,500 × (1/1.05 + 1/1.05² + 1/1.05³)
  await see('Instalments win by ₺1,406');
  await see(/They cost 2\.48% a month/);
});

test('adding it to the card carries over the total and the count', async () => {
  await compareWith([]);
  await seeFact('Most days to pay', 'Everyday card · 18 days');
  await tap('Add to a card');
  await seeFact('15 Mar statement', '₺10,500.00');
  await seeFact('Available limit after', '₺18,500.00');
});

test('a card needs room for all the instalments, not for the cash price', async () => {
  await compareWith([aSpend('2027-01-05', 19_000)]);
  await seeFact('Most days to pay', 'Not enough limit');
  await seeFact('January payments become', '₺29,500');
});
