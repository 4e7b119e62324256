import { act, screen } from '@testing-library/react-native';
import { enter, openApp, tap } from '#test/app';
import { see } from '#test/see';

const email = 'deniz@example.test';

async function askForCode() {
  const requests = [];
  const login = ({ data }) => requests.push(JSON.parse(data));
  await openApp({ url: '/sign-in', replies: { '/auth/login': login } });
  await enter('E-mail', email);
  await Promise.all([tap('Send code'), tap('Send code')]);
  await see('Enter your code');
  return requests;
}

test('a double tap mails one code, and another can be asked for after half a minute', async () => {
  const requests = await askForCode();
  expect(requests).toEqual([{ email, language: 'en' }]);
  expect(screen.queryByText('Send a new code')).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await tap('Send a new code');
  await see('A new code is on its way');
  expect(requests).toHaveLength(2);
});

test('half a code uses up none of its tries', async () => {
  const requests = await askForCode();
  await enter('Six-digit code', '123');
  await tap('Continue');
  await see('Enter all six digits');
  expect(requests).toHaveLength(1);
});
