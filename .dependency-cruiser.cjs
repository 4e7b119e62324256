const APP = '^apps/mobile/src';
const CORE = '^packages/core/src';
const LAYERS = ['app', 'view', 'widget', 'entity', 'shared'];
const TESTS = '__tests__|__mocks__|^apps/mobile/test/';

const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { pathNot: TESTS, ...from },
  to,
});

module.exports = {
  forbidden: [
    ...LAYERS.slice(1).map((layer, above) =>
      forbid(
        'imports-go-down',
        { path: `${APP}/${layer}/` },
        { path: `${APP}/(${LAYERS.slice(0, above + 1).join('|')})/` }
      )
    ),
    forbid(
      'siblings-stay-apart',
      { path: `${APP}/(view|widget)/([^/]+)/` },
      { path: `${APP}/$1/`, pathNot: `${APP}/$1/$2/` }
    ),
    forbid(
      'a-slice-is-entered-by-its-index',
      { path: `${APP}/([^/]+/[^/]+)` },
      { path: `${APP}/(view|widget|entity)/[^/]+/.+/`, pathNot: `${APP}/$1/` }
    ),
    forbid(
      'nothing-unreal-ships',
      { path: '^(apps|packages)/' },
      { path: `^(dev|e2e|bench)/|${TESTS}` }
    ),
    forbid(
      'core-stands-alone',
      { path: '^packages/' },
      { path: '^apps/|node_modules/(react|expo)' }
    ),
    forbid('core-does-no-io', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbid(
      'apps-meet-only-in-core',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' }
    ),
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    {
      ...forbid('no-cycles-between-folders', { path: `${CORE}/[^/]+$` }, { circular: true }),
      scope: 'folder',
    },
    forbid(
      'a-core-folder-is-entered-by-its-index',
      { path: `${CORE}/([^/]+)/` },
      { path: `${CORE}/`, pathNot: `${CORE}/$1/|${CORE}/[^/]+/index\\.ts$` }
    ),
    forbid('own-imports-resolve', {}, { couldNotResolve: true, path: '^(~|\\.|@kesedar)' }),
  ],
  options: {
    doNotFollow: { path: `node_modules|${TESTS}` },
    exclude: { path: '^apps/[^/]+/(dist|android|ios|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
