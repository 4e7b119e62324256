import { screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';

const stock = (id, name, currency) => ({
  id,
  kind: 'stock',
  symbol: id.split(':')[1],
  name,
  currency,
});

test('a US ticker leads the matches, and is priced only once it is opened', async () => {
  const asked = [];
  const replies = {
    '/instruments': [stock('stock:KOZAL', 'Koza Altın', 'TRY')],
    '/instruments/search': [stock('us:KO', 'Coca-Cola Company', 'USD')],
    '/quotes'({ params }) {
      asked.push(params.ids);
      const price = { bid: 71.5, ask: 71.5, last: 71.5, prevClose: 71.5 };
      const quote = {
        instrumentId: 'us:KO',
        ...price,
        at: new Date().toISOString(),
        source: 'constructed',
      };
      return params.ids?.includes('us:KO') ? [quote] : [];
    },
  };
  await openApp({ url: '/search', replies });
  await enter('Search by name or code', 'ko');
  await screen.findByText('Coca-Cola Company');
  expect(screen.getAllByRole('button', { name: /^KO/ })[0]).toHaveTextContent(/USDCoca-Cola/);
  expect(asked.join()).not.toContain('us:KO');

  await tap(/Coca-Cola/);
  expect(await screen.findAllByText('$71.50')).not.toHaveLength(0);
  expect(screen.getByText('Coca-Cola Company')).toBeOnTheScreen();
});
