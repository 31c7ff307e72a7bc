const { transform, transformIgnorePatterns } = require("jest-expo/jest-preset");

const [untransformed, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: "jest-expo",
  testMatch: ["<rootDir>/__tests__/app/**/*.test.js"],
  setupFiles: ["<rootDir>/test/deviceSetup.js"],
  // The icons come as .mjs files, which the preset leaves untransformed.
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`${untransformed}(?!lucide-react-native|uuid)`, ...otherPatterns],
  testTimeout: 30_000,
};
