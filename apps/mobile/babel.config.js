const { lowerFirst } = require('es-toolkit');

const TOOLKIT_PARTS = [
  'array',
  'function',
  'math',
  'object',
  'predicate',
  'promise',
  'string',
  'util',
];

// Metro keeps all of a package's index, so each function is imported from its own address.
function toolkitAddress(name) {
  // eslint-disable-next-line security/detect-non-literal-require -- one of the names above
  const part = TOOLKIT_PARTS.find((one) => name in require(`es-toolkit/${one}`));
  return `es-toolkit/${part}/${lowerFirst(name)}`;
}

// The router imports the index of react-native-web, which would set up every component.
const isWebComponent = (address) => address.startsWith('./exports/');

module.exports = (babel) => ({
  // A shorter mark on each of the two thousand modules that a browser fetches.
  assumptions: { enumerableModuleMeta: babel.caller((caller) => caller?.platform === 'web') },
  // Every sum goes through these indexes, so they copy what they export rather than forward it.
  overrides: [
    {
      test: (file = '') => /packages.core.src.(money|calendar)/.test(file),
      assumptions: { constantReexports: true },
    },
    // The sums that a launch runs share their files with schemas that it does not.
    {
      test: (file = '') => /packages.core.src/.test(file),
      presets: [['babel-preset-expo', { lazyImports: ['zod'] }]],
    },
    {
      test: (file = '', { caller }) => caller?.platform === 'web' && /mobile.src./.test(file),
      plugins: [require.resolve('./babel.plain-views')],
    },
  ],
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', web: { lazyImports: isWebComponent } }],
    'nativewind/babel',
  ],
  plugins: [
    [
      'transform-imports',
      { 'es-toolkit': { transform: toolkitAddress, skipDefaultConversion: true } },
    ],
  ],
});
