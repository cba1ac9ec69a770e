const TESTS = '\\.test\\.tsx?$';
const APP_STATE = '^App/app/(features|data|redux)/';

/** Forbids the source under `from` to import what is under `to`. Its tests may. */
const forbid = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TESTS },
  to: { path: to },
});

/** Features are listed lowest first. Each may import only those before it, and nothing may import an unlisted one. */
function featuresInOrder(folder, features) {
  const allBut = allowed => `^${folder}/(?!(${allowed.join('|')})/)`;
  return [
    forbid('every-feature-is-listed', '.', allBut(features)),
    ...features.map((feature, index) =>
      forbid(
        `${feature}-knows-only-lower-features`,
        `^${folder}/${feature}/`,
        allBut(features.slice(0, index + 1)),
      ),
    ),
  ];
}

/** Imports run one way: dev, test, bench → entry points → App/app or Server → packages → Data. */
export default {
  forbidden: [
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    // An import that cannot be followed would slip past every other rule.
    forbid('every-import-is-followed', '.', '^@(app|stowshot)/'),
    forbid(
      'nothing-from-dev-is-shipped',
      '^(App|Server|packages|Data)/',
      '^(dev|test|bench)/',
    ),
    forbid('data-stands-alone', '^Data/', '^(App|Server|packages)/'),
    forbid('packages-know-only-data', '^packages/', '^(App|Server)/'),
    forbid('server-knows-no-app', '^Server/', '^App/'),
    forbid('app-knows-no-server', '^App/', '^Server/'),
    forbid(
      'screens-know-no-platform',
      '^App/app/',
      '^App/(native|web|common)/',
    ),
    forbid('phone-knows-no-browser', '^App/(native|common)/', '^App/web/'),
    forbid('browser-knows-no-phone', '^App/(web|common)/', '^App/native/'),
    forbid(
      'shared-components-know-no-feature',
      '^App/app/components/',
      APP_STATE,
    ),
    forbid(
      'data-knows-no-screen',
      '^App/app/data/',
      '^App/app/(features|navigation)/',
    ),
    forbid(
      'screens-use-data-by-its-index',
      '^App/app/(features|navigation)/',
      '^App/app/data/(?!(crew/)?index)',
    ),
    forbid(
      'operations-know-no-store',
      '^App/app/data/operations?/',
      '^App/app/(redux/|data/(?!operations?/|clock/stamp))',
    ),
    ...featuresInOrder('App/app/features', [
      'language',
      'directory',
      'photos',
      'tagKinds',
      'uploads',
      'accounts',
      'camera',
      'whoIsWorking',
      'reading',
      'shipments',
      'links',
      'repository',
      'capture',
      'tagging',
      'settings',
      'bookingLists',
      'history',
      'master',
      'reports',
      'users',
      'directorySettings',
      'deviceSettings',
      'integrations',
    ]),
    ...featuresInOrder('Server/src/features', [
      'health',
      'organisations',
      'logos',
      'users',
      'directory',
      'masters',
      'api-keys',
      'accounts',
      'shared-devices',
      'templates',
      'webhooks',
      'events',
      'history',
      'shipments',
      'booking-lists',
      'job-numbers',
      'photos',
      'reading',
      'evidence',
      'reports',
      'links',
      'exception-mail',
      'keeping',
      'changes',
    ]),
  ],
  options: {
    includeOnly: '^(App|Server|packages|Data|dev|test|bench|@app|@stowshot)/',
    exclude:
      '/(node_modules|dist|storybook-static|\\.cache)/|^App/(android|ios)/',
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'default'],
    },
    skipAnalysisNotInRules: true,
  },
};
