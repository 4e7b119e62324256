import { openApp, tap } from '#test/app';
import { see } from '#test/see';

test('offline, Settings leads to what the server can read, the price sources and the licences', async () => {
  await openApp({ url: '/settings' });
  await tap(/Privacy, price sources/);
  await see('This is not investment advice');
  await see(/a copy of your records, which its operator can read/);
  await see('TEFAS');
  await see('OFL-1.1');
  await see(/react-native, /);
});
