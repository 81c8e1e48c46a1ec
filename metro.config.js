const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const { THROUGHLINE_API_URL, THROUGHLINE_SENTRY_DSN, SENTRY_AUTH_TOKEN } =
  process.env;

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so a cached module is stale when they change.
  cacheVersion: [THROUGHLINE_API_URL, THROUGHLINE_SENTRY_DSN].join(),
  resolver: { blockList: [/\/server\/(\.venv|var)\//, /\/test-results\//] },
});

// Sentry matches a bundle to its uploaded source map by the debug ID that this adds.
module.exports = SENTRY_AUTH_TOKEN ? withSentryConfig(config) : config;
