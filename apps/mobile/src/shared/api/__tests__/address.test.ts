import { api } from '..';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

test('in development the server is on the computer that Expo runs on', () => {
  expect(api.defaults.baseURL).toBe('http://192.168.1.20:4100');
});
