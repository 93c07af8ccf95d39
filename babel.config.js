const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

const { resolveApiBaseUrl } = require('./config/resolveApiBaseUrl');

module.exports = (api) => {
  const buildType = api.env(['development', 'test']) ? 'debug' : 'release';
  const apiBaseUrl = resolveApiBaseUrl(
    api.cache.using(() => process.env.API_BASE_URL),
    buildType,
  );

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.API_BASE_URL': apiBaseUrl }],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
    env: {
      production: {
        presets: [
          [
            'module:@react-native/babel-preset',
            {
              // Without the version, Babel copies its newer helpers into every module that uses them.
              enableBabelRuntime: babelRuntimeVersion,
              // The preset's default, which keeps the classes that Hermes runs natively. The bundle
              // command would select the profile for other engines.
              unstable_transformProfile: 'hermes-stable',
            },
          ],
        ],
      },
    },
  };
};
