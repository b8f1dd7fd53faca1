const TEST_FILES = '\\.test\\.tsx?$|/test/';
const MOBILE = '^apps/mobile/src';
const DEVICE_LIBRARIES = [
  '@react-native-community/(datetimepicker|netinfo)',
  'expo-(crypto|file-system|haptics|image-manipulator|image-picker|secure-store)',
  'expo-(background-task|notifications|task-manager)',
  'react-native-(blob-util|mmkv)',
].join('|');

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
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
    forbidImport(
      'email-imports-no-other-feature',
      { path: '^apps/server/src/features/email/', pathNot: TEST_FILES },
      { path: '^apps/server/src/features/', pathNot: '^apps/server/src/features/email/' },
    ),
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
