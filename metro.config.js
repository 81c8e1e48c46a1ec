const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const { THROUGHLINE_API_URL, THROUGHLINE_SENTRY_DSN } = process.env;

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a cached module is stale when they change.
  cacheVersion: [THROUGHLINE_API_URL, THROUGHLINE_SENTRY_DSN].join(),
  resolver: { blockList: [/\/server\/(\.venv|var)\//, /\/test-results\//] },
});
