const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** The directories under src/ that each layer may import, besides its own. */
const LAYER_IMPORTS = {
  lib: [],
  hooks: ["lib"],
  domain: ["lib"],
  i18n: ["domain", "lib"],
  services: ["domain", "lib"],
  stores: ["services", "domain", "lib"],
  ui: ["domain", "i18n", "hooks", "lib"],
  providers: ["stores", "services", "domain", "i18n", "hooks", "lib"],
};

const FEATURES = [
  "diary",
  "map",
  "permissions",
  "places",
  "saved",
  "search",
  "settings",
  "shell",
  "shop",
  "top",
];

const importZones = [
  ...Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: "./src/features",
    except: [`./${feature}`],
    message: "Features reach each other by navigation only. Move shared components to src/ui.",
  })),
  {
    target: ["./app", "./src/features", "./src/providers", "./src/stores", "./src/AppRoot.tsx"],
    from: "./src/services/device",
    message: "Only the two entries import device adapters.",
  },
  { target: ["./index.tsx", "./app", "./src"], from: ["./dev", "./test"] },
];

const missingHermesApis = [
  { property: "toSorted" },
  { object: "Array", property: "fromAsync" },
  ...["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat"].map((property) => ({
    object: "Intl",
    property,
  })),
].map((api) => ({ ...api, message: "Hermes does not implement this API." }));

module.exports = defineConfig([
  { ignores: ["build", "ios", "android", "screenshots", "**/.expo", "**/expo-env.d.ts"] },
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: "./tsconfig.json" } } },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      // tsc checks both of these, without false reports on re-exported enums and CommonJS modules.
      "import/namespace": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          pathGroups: [{ pattern: "@/**", group: "internal" }],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["index.tsx", "app/**", "src/**", "dev/**"],
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "no-restricted-properties": ["error", ...missingHermesApis],
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  // Each tool installs its own packages, and its own typecheck resolves them.
  { files: ["tools/**"], rules: { "import/no-unresolved": "off" } },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", __filename: "readonly" } },
  },
]);
