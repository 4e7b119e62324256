import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { openApp, tap } from '#test/app';
import { loadDevice, preferencesSchema } from '~/shared/db';

const setPhoneScale = (fontScale) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

test('a chosen text size applies at once, and stays on the device', async () => {
  setPhoneScale(1);
  await openApp({ url: '/settings' });
  await tap(/Text size/);
  await tap('200%');

  await waitFor(() =>
    expect(screen.getByText('Language')).toHaveStyle({ fontSize: 32, lineHeight: 44 })
  );
  const { settings } = await loadDevice();
  expect(settings.textSize).toBe(2);
  expect(preferencesSchema.parse(settings)).not.toHaveProperty('textSize');
});

test.each([
  [1, 1.25, 20],
  [1.5, 1.25, 30],
  [2, 1.5, 32],
  [1, 3, 32],
])('at %d× on a phone set to %d×, a 16 px input is %d px', async (textSize, phone, fontSize) => {
  setPhoneScale(phone);
  await openApp({ url: '/search', settings: { textSize } });

  const input = await screen.findByPlaceholderText(/Search/);
  expect(input).toHaveStyle({ fontSize });
  expect(input).toHaveProp('allowFontScaling', false);
});
