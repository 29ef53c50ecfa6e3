const { getSentryExpoConfig } = require("@sentry/react-native/metro");

// Adds the debug id that matches a bundle to its source map, and omits Sentry's browser features.
module.exports = getSentryExpoConfig(__dirname, {
  includeWebReplay: false,
  includeWebFeedback: false,
});
