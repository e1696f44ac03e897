const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Adds the debug ids that match a crash to its source map, and leaves Session Replay out of the bundle.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
