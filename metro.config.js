const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines API_BASE_URL, and Metro's transform cache ignores environment variables.
  cacheVersion: `API_BASE_URL=${process.env.API_BASE_URL ?? ''}`,
});
