const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '\\.(css|otf)$': '<rootDir>/test/asset.js',
    // Its build for React Native is ESM, which Jest does not load.
    '^uuid$': require.resolve('uuid'),
    '^~/(.*)$': '<rootDir>/src/$1',
    '^#test/(.*)$': '<rootDir>/test/$1',
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 240_000,
  // The browser journeys run the web twins.
  collectCoverageFrom: [
    'src/{view,widget,entity,shared}/**/*.{ts,tsx}',
    '!**/*.{d,web}.*',
    '!**/__tests__/**',
  ],
  coverageReporters: ['text-summary', 'html'],
  coverageDirectory: '../../.cache/coverage/app',
  coverageThreshold: { global: { lines: 84, statements: 82, functions: 77, branches: 70 } },
};
