const tests = '\\.(test|fixture)\\.tsx?$';

/** What each workspace may import besides itself. */
const below = {
  core: [],
  contract: ['core'],
  app: ['contract', 'core'],
  server: ['contract', 'core'],
  dev: ['app', 'server', 'contract', 'core'],
};

module.exports = {
  forbidden: [
    ...Object.entries(below).map(([workspace, allowed]) => ({
      name: `${workspace}-imports-flow-one-way`,
      from: { path: `^${workspace}/` },
      to: {
        path: '^(core|contract|app|server|dev|test)/',
        pathNot: `^(${[workspace, ...allowed].join('|')})/`,
      },
    })),
    {
      name: 'no-cycles',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    { name: 'imports-resolve', from: {}, to: { couldNotResolve: true } },
    {
      name: 'phone-code-uses-no-node',
      from: { path: '^(core|contract|app)/src/', pathNot: tests },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'logic-knows-no-react',
      comment: 'Notification and widget handlers run it with no screen, and so does Node.',
      from: { path: '^(core|contract|app/src/(store|commands|sync))/' },
      to: {
        path: '^(node_modules/(react|react-native[^/]*|expo[^/]*)|app/src/(screens|ui|hooks))/',
        dependencyTypesNot: ['type-only'],
      },
    },
    {
      name: 'adapters-are-handed-in',
      from: { path: '^app/src/', pathNot: '^app/src/platform/' },
      to: { path: '^app/src/platform/' },
    },
    { name: 'source-imports-no-test', from: { pathNot: [tests, '^test/'] }, to: { path: tests } },
  ].map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.expo|\\.cache|ios|android)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'node', 'import', 'require', 'types', 'default'],
      mainFields: ['main', 'module', 'types'],
    },
  },
};
