const TESTS = '^e2e/|\\.test\\.tsx?$|/testing/|/test/|/sync-tests/';

const rule = (name, from, to) => ({ name, severity: 'error', from: { pathNot: TESTS, ...from }, to });

module.exports = {
  forbidden: [
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule(
      'packages-use-only-the-domain',
      { path: '^packages/([^/]+)/' },
      { path: '^(packages|apps)/', pathNot: '^packages/($1|domain)/' },
    ),
    rule('packages-have-no-react', { path: '^packages/' }, { path: 'node_modules/(react|expo)' }),
    rule(
      'packages-run-on-phones',
      { path: '^packages/[^/]+/src/', pathNot: `${TESTS}|/node\\.ts$` },
      { dependencyTypes: ['core'] },
    ),
    rule('apps-stay-apart', { path: '^apps/([^/]+)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    rule(
      'features-stay-apart',
      { path: '^apps/client/src/features/([^/]+)/' },
      { path: '^apps/client/src/features/', pathNot: '^apps/client/src/features/$1/' },
    ),
    rule(
      'shared-code-knows-no-feature',
      { path: '^apps/client/src/(ui|forms|parts|data|platform)/' },
      { path: '^apps/client/src/(features|shell|app)/' },
    ),
    rule(
      'ui-knows-no-data',
      { path: '^apps/client/src/ui/' },
      { path: '^apps/client/src/(data|forms|parts)/' },
    ),
    rule(
      'files-leave-only-through-the-access-log',
      {
        path: '^apps/client/src/',
        // The others only clear files away, or save recovery codes, which are no student's.
        pathNot: `${TESTS}|/(data/(access-log|device)|platform/screen-lock.web|security/RecoveryCodes)\\.tsx?$`,
      },
      { path: '^apps/client/src/platform/files\\.', dependencyTypesNot: ['type-only'] },
    ),
    rule(
      'only-db-knows-the-driver',
      { path: '^apps/server/', pathNot: `${TESTS}|^apps/server/src/db/` },
      { path: 'node_modules/(postgres|kysely-postgres-js|@electric-sql)/' },
    ),
    rule('no-test-code-in-the-product', {}, { path: TESTS, pathNot: 'node_modules' }),
    rule('everything-resolves', {}, { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.base.json' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default', 'types'],
      mainFields: ['module', 'main', 'types'],
    },
  },
};
