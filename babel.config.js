const BUILD_VARIABLES = ['THROUGHLINE_API_URL', 'THROUGHLINE_SENTRY_DSN'];

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: BUILD_VARIABLES }],
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
