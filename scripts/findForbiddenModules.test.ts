import { findForbiddenModules } from './findForbiddenModules';

const PROJECT_ROOT = '/home/dev/arribo';

it.each([
  'dev/storefront/testLogin.ts',
  'test/fakes/FakeClock.ts',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/charts/node_modules/react-native-web/dist/index.js',
])('reports %s', (modulePath) => {
  expect(findForbiddenModules([`${PROJECT_ROOT}/${modulePath}`], PROJECT_ROOT)).toEqual([
    modulePath,
  ]);
});

it.each(['index.js', 'src/services/native/device.ts', 'node_modules/charts/dev/index.js'])(
  'allows %s',
  (modulePath) => {
    expect(findForbiddenModules([`${PROJECT_ROOT}/${modulePath}`], PROJECT_ROOT)).toEqual([]);
  },
);
