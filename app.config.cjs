module.exports = {
  name: "Pennywren",
  slug: "pennywren",
  scheme: "pennywren",
  version: "1.0.0",
  orientation: "default",
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "app.pennywren", supportsTablet: true },
  android: { package: "app.pennywren" },
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router"],
};
