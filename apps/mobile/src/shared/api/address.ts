import Constants from 'expo-constants';

/** In development, the computer that serves the app's code also runs the server. */
function developmentServer() {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return host && `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 4100}`;
}

/** With no address, the web build talks to the server that served it. */
export const serverAddress = () =>
  process.env.EXPO_PUBLIC_API_URL || (__DEV__ ? developmentServer() : undefined);
