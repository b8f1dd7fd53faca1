const TEST_FILES = '\\.test\\.tsx?$|/test/';
const MOBILE = '^apps/mobile/src';
const DEVICE_LIBRARIES = [
  '@react-native-community/(datetimepicker|netinfo)',
  'expo-(crypto|file-system|haptics|image-manipulator|image-picker|secure-store)',
  'expo-(background-task|notifications|task-manager)',
  'react-native-(blob-util|mmkv)',
].join('|');
const FEATURES = '^apps/server/src/features';
/** A feature imports only those before it. One that no other feature imports needs no entry. */
const SERVER_FEATURE_ORDER = [
  'email',
  'users',
  'auth',
  'phones',
  'setup',
  'photos',
  'inspections',
  'work-orders',
  'exports',
  'recipient-link',
  'reports',
  'schedules',
  'review',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

function createFeatureRule(from, allowedFeatures) {
  return forbidImport('server-features-import-in-order', from, {
    path: `${FEATURES}/`,
    pathNot: `${FEATURES}/(${['$1', ...allowedFeatures].join('|')})/`,
  });
}

export default {
  forbidden: [
    forbidImport('no-cycle', {}, { circular: true }),
    forbidImport(
      'production-imports-no-dev-or-test',
      { path: '^(apps|packages)/', pathNot: TEST_FILES },
      { path: ['^(dev|test|bench)/', '^apps/[^/]+/test/'] },
    ),
    forbidImport(
      'server-uses-sharp-through-load-sharp',
      { path: '^apps/server/src/', pathNot: [TEST_FILES, '/photos/imageLibrary\\.ts$'] },
      { path: 'node_modules/sharp/', dependencyTypesNot: ['type-only'] },
    ),
    forbidImport(
      'core-imports-no-app',
      { path: '^packages/core/', pathNot: TEST_FILES },
      { path: '^apps/' },
    ),
    forbidImport(
      'core-does-no-io',
      { path: '^packages/core/', pathNot: TEST_FILES },
      { dependencyTypes: ['core'] },
    ),
    forbidImport(
      'apps-are-independent',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    ...SERVER_FEATURE_ORDER.map((feature, featureIndex) =>
      createFeatureRule(
        { path: `${FEATURES}/(${feature})/` },
        SERVER_FEATURE_ORDER.slice(0, featureIndex),
      ),
    ),
    createFeatureRule({ path: `${FEATURES}/([^/]+)/` }, SERVER_FEATURE_ORDER),
    forbidImport(
      'device-libraries-only-in-native-adapters',
      { path: '^(apps|packages|dev)/', pathNot: [`${MOBILE}/platform/native/`, TEST_FILES] },
      { path: `node_modules/(${DEVICE_LIBRARIES})/` },
    ),
    forbidImport(
      'native-adapters-only-from-entry-point',
      { pathNot: [`${MOBILE}/platform/native/`, '^apps/mobile/index\\.ts$', TEST_FILES] },
      { path: `${MOBILE}/platform/native/` },
    ),
    forbidImport(
      'phone-logic-runs-under-node',
      { path: `${MOBILE}/(store|services|session|database)/` },
      {
        path: [
          `${MOBILE}/(screens|components|hooks|navigation|theme)/`,
          'node_modules/(react|react-native|expo[^/]*)/',
        ],
      },
    ),
    forbidImport(
      'screens-call-stores-only',
      { path: `${MOBILE}/(screens|components|hooks|navigation)/`, pathNot: TEST_FILES },
      { path: `${MOBILE}/(services|session|database)/`, dependencyTypesNot: ['type-only'] },
    ),
    forbidImport(
      'services-import-no-store',
      { path: `${MOBILE}/(services|session)/`, pathNot: TEST_FILES },
      { path: `${MOBILE}/store/` },
    ),
    forbidImport(
      'database-imports-no-service',
      { path: `${MOBILE}/(database|platform)/`, pathNot: TEST_FILES },
      { path: `${MOBILE}/(store|services|session)/` },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps/[^/]+|dev)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
