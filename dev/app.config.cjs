const release = require("../app.config.cjs");

// Sentry's plugin would warn at every start that it has no project to upload source maps to.
const plugins = release.plugins.filter((plugin) => plugin !== "@sentry/react-native/expo");

module.exports = { ...release, plugins };
