const expo = require("eslint-config-expo/flat.js");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// Each layer of the app may import only the ones after it.
const APP_LAYERS = [
  ["index.js", "App.js"],
  ["app"],
  ["components"],
  ["hooks"],
  ["context"],
  ["services", "notifications"],
  ["sync"],
  ["storage"],
  ["design", "constants", "locales", "utils"],
];
const APP = APP_LAYERS.flat();

const FORBIDDEN_IMPORTS = [
  ...APP_LAYERS.slice(1).map((target, i) => ({ target, from: APP_LAYERS.slice(0, i + 1).flat() })),
  { target: [...APP, "domain", "server"], from: ["dev", "test", "scripts"] },
  { target: [...APP, "domain"], from: "server" },
  { target: ["server", "domain"], from: APP },
];

const MISSING_FROM_HERMES = [
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Promise", property: "withResolvers" },
  ...[
    "toSorted",
    "union",
    "intersection",
    "difference",
    "symmetricDifference",
    "isSubsetOf",
    "isSupersetOf",
    "isDisjointFrom",
  ].map((property) => ({ property })),
].map((member) => ({ ...member, message: "Hermes, the engine on phones, lacks it." }));

module.exports = defineConfig([
  globalIgnores(["dist/", "dist-*/", "**/.expo/", "test-results/"]),
  expo,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": ["error", { zones: FORBIDDEN_IMPORTS }],
      // These three parse every package imported, which makes linting ten times slower.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: [...APP, "domain"].map((path) => (path.endsWith(".js") ? path : `${path}/**`)),
    rules: {
      "no-restricted-properties": ["error", ...MISSING_FROM_HERMES],
      "no-restricted-imports": [
        "error",
        ...["date-fns", "date-fns-tz", "lucide-react-native"].map((name) => ({
          name,
          message: "Import each part by its own path, or the whole package is bundled.",
        })),
        { name: "zod", message: 'Use "zod/v3", which adds a tenth as much to the bundle.' },
      ],
    },
  },
  {
    files: ["{server,dev,scripts,test,__tests__}/**", "**/*.cjs", "*.config.js"],
    languageOptions: { globals: globals.node },
    rules: {
      // Only the bundler needs each setting spelled out.
      "expo/no-env-var-destructuring": "off",
      // Playwright reads what a fixture needs from its parameter, even when that is nothing.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
    },
  },
]);
