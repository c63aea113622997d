const SCRIPT_PATTERN = "\\.[jt]sx?$";
const APP_SOURCE_PATTERN = "^(?!.*/(node_modules|test)/).*\\.tsx?$";
const SOURCE_ALIAS = { "^@/(.*)$": "<rootDir>/src/$1" };
const LOGGING_SETUP_FILE = "<rootDir>/test/support/setupLogging.ts";
const NATIVE_TEST_DIRECTORIES = ["acceptance", "features", "ui", "services/device"];

function createNativeProject(platform) {
  const { watchPlugins, passWithNoTests, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // The app's own source goes through React Compiler, as it does in a build.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };

  return {
    ...preset,
    displayName: platform,
    testMatch: NATIVE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.ts?(x)`),
    testEnvironment: "<rootDir>/test/support/nativeEnvironment.js",
    clearMocks: true,
    setupFilesAfterEnv: [LOGGING_SETUP_FILE, "<rootDir>/test/support/setupNative.ts"],
    resolver: "react-native-reanimated/jest/resolver",
    moduleNameMapper: { ...preset.moduleNameMapper, ...SOURCE_ALIAS },
    transform: {
      [APP_SOURCE_PATTERN]: [transformer, { ...babelOptions, caller }],
      ...preset.transform,
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", "(.pnpm|@shopify/flash-list|nativewind|"),
    ),
  };
}

const nodeProject = {
  displayName: "node",
  testMatch: ["<rootDir>/test/**/*.test.ts"],
  testPathIgnorePatterns: NATIVE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
  clearMocks: true,
  setupFilesAfterEnv: [LOGGING_SETUP_FILE],
  moduleNameMapper: SOURCE_ALIAS,
  transform: {
    [SCRIPT_PATTERN]: ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }],
  },
};

module.exports = {
  projects: [nodeProject, createNativeProject("ios"), createNativeProject("android")],
  // With a cold cache, a file's first screen test also transforms the whole app.
  testTimeout: 180_000,
};
