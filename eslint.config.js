const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

// Each directory may import from its own group and from the groups after it.
const LAYERS = [
  ["app"],
  ["components"],
  ["lib/hooks", "lib/theme"],
  ["lib/queries", "lib/i18n"],
  ["lib/offline"],
  ["lib/api", "lib/store", "lib/device"],
  ["lib/domain"],
];

const layerRules = LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `mobile/${directory}/**`),
  rules: {
    "no-restricted-imports": [
      "error",
      {
        patterns: [
          {
            group: ["../*", "@/__tests__/*", "react-dom", "react-native-web"],
            message: "Use the @/ alias, and import no test or browser code.",
          },
          ...LAYERS.slice(0, index)
            .flat()
            .map((directory) => ({ group: [`@/${directory}`], message: "Imports go one way." })),
        ],
        paths: ["date-fns", "zod", "@expo/vector-icons"].map((name) => ({
          name,
          message: "Import a subpath: Metro bundles the whole index.",
        })),
      },
    ],
  },
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.venv/", "**/test-results/", "mobile/lib/api/schema.generated.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "mobile" } }, "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // TypeScript checks these, several times faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  ...layerRules,
  {
    files: ["mobile/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator", "location"],
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it." }],
    },
  },
  // Text comes from i18next. A stray literal outside <Text> is an error on a phone, but not in a browser.
  { files: ["mobile/{app,components,lib}/**/*.tsx"], rules: { "react/jsx-no-literals": "error" } },
  { files: ["mobile/__tests__/**/*.js"], languageOptions: { globals: { jest: "readonly", __dirname: "readonly" } } },
  // Playwright's fixtures take a callback named `use`.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
