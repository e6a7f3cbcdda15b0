/** Refuses these workspaces, whether they are named as packages or reached by a relative path. */
function workspaces(...names) {
  const name = `(${names.join('|')})`;
  return {
    regex: `^@clicker/${name}(/|$)|^(\\.\\./)+${name}/src/|^(\\.\\./)+(dev|test|bench)/`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
}

const node = { regex: '^node:', message: 'This code runs on the phone.' };

const nativeModules = {
  regex: '^(expo$|expo-(?!status-bar)|burnt|react-native-ble-plx)',
  message: 'Only phone/src/device/ touches native modules. Use the Device.',
};

const sqlAndHttp = {
  regex: '^(drizzle-orm|ky)(/|$)|/store/.*tables$',
  message: "Screens hold no SQL or HTTP. Call the feature's reads and writes.",
};

const features = { regex: '/features/', message: 'This folder knows no feature.' };

const phone = [workspaces('server', 'dev'), node];

function forbid(files, patterns) {
  return {
    files: [files],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

/** Where two entries match a file, the later one replaces the earlier. */
export const importRules = [
  forbid('core/**', [workspaces('content', 'phone', 'server', 'dev'), node]),
  forbid('content/**', [workspaces('phone', 'server', 'dev'), node]),
  forbid('server/**', [workspaces('phone', 'dev')]),
  forbid('phone/**', phone),
  forbid('phone/src/**', [...phone, nativeModules]),
  forbid('phone/src/**/*.tsx', [...phone, nativeModules, sqlAndHttp]),
  forbid('phone/src/{store,sync}/**', [...phone, nativeModules, features]),
  forbid('phone/src/ui/**', [...phone, nativeModules, sqlAndHttp, features]),
  forbid('phone/src/device/**', [...phone, features]),
];
