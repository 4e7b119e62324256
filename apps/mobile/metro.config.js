const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// A release refuses plain http, except to its own machine in the iOS simulator.
const REACHABLE = /^https:\/\/.|^http:\/\/(localhost|127\.0\.0\.1)(:|$)/;

const serverAddress = process.env.EXPO_PUBLIC_API_URL ?? '';
const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('wasm');
// The address is compiled in, so another address must not reuse the cache.
config.cacheVersion = `kesedar:${serverAddress}`;

const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  if (!options.dev && options.platform !== 'web' && !REACHABLE.test(serverAddress)) {
    throw new Error(
      'A phone release needs its server: set EXPO_PUBLIC_API_URL to an address starting with https://'
    );
  }
  return getTransformOptions(entries, options, ...rest);
};

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
