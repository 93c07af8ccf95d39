/** A feature imports only the features that precede it. */
const FEATURE_ORDER = [
  'settings',
  'exchange-rate',
  'import-guide',
  'calculator',
  'quotes',
  'rate-alerts',
  'tracking',
  'auth',
  'storefront',
  'backup',
];

const DEVICE_LIBRARIES = [
  {
    group: [
      '@notifee/react-native',
      '@op-engineering/op-sqlite',
      '@react-native-async-storage/async-storage',
      '@react-native-clipboard/clipboard',
      '@react-native-community/netinfo',
      '@react-native-documents/picker',
      'react-native-background-fetch',
      'react-native-file-access',
      'react-native-get-random-values',
      'react-native-image-picker',
      'react-native-keychain',
      'react-native-permissions',
      'react-native-share',
      '**/services/native/*',
    ],
    message: 'Only src/services/native uses device libraries. Use an interface of Services.',
  },
];

const BARRELS = {
  regex: '^(lucide-react-native(/icons)?|date-fns(/locale)?|zod|@reduxjs/toolkit/query)$',
  allowTypeImports: true,
  message:
    'Metro does not tree-shake. Import one icon, function or locale by its subpath, zod/v3, or @reduxjs/toolkit/query/react.',
};

function createBoundary(directory, forbiddenDirectories, forbiddenLibraries = DEVICE_LIBRARIES) {
  const directories = ['dev', 'test', ...forbiddenDirectories];
  const direction = {
    regex: `^(\\.\\./)+(features/)?(${directories.join('|')})(/|$)`,
    message: `${directory} must not import from: ${directories.join(', ')}.`,
  };
  return {
    files: [`${directory}/**`],
    rules: {
      'no-restricted-imports': ['error', { patterns: [direction, BARRELS, ...forbiddenLibraries] }],
    },
  };
}

/** Imports run one way: app, pages, features, shared directories. The last matching entry applies. */
export const importBoundaries = [
  createBoundary('src', ['app', 'pages', 'features']),
  createBoundary('src/services/native', ['app', 'pages', 'features'], []),
  ...FEATURE_ORDER.map((feature, index) =>
    createBoundary(`src/features/${feature}`, ['app', 'pages', ...FEATURE_ORDER.slice(index + 1)]),
  ),
  createBoundary('src/pages', ['app']),
  createBoundary('src/app', []),
];
