#!/bin/bash
# Xcode's bundling phase. React Native's with-environment.sh runs it with .xcode.env loaded.
set -e

if [ "$CONFIGURATION" = Release ] && [ -z "$THROUGHLINE_API_URL" ]; then
  echo "error: THROUGHLINE_API_URL must be set for a release build" >&2
  exit 1
fi

BUNDLE_SCRIPT="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  exec /bin/bash "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE_SCRIPT"
fi
exec "$BUNDLE_SCRIPT"
