const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native(?!/babel-preset)",
  "expo",
  "@expo",
  "@sentry",
  "@gorhom",
  "@shopify/flash-list",
  "@hookform",
  "i18next",
  "immer",
  "react-redux",
  "standard-navigation",
];

/** Builds run React Compiler, whose memoization changes behavior, so tests run it too. */
function buildAppTransform(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[
    "\\.[jt]sx?$"
  ];
  return [transformer, { ...options, caller: { ...options.caller, supportsReactCompiler: true } }];
}

module.exports = {
  maxWorkers: "100%",
  testTimeout: 90_000,
  projects: ["ios", "android"].map((platform) => ({
    preset: `jest-expo/${platform}`,
    displayName: platform,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@test/(.*)$": "<rootDir>/test/$1" },
    transform: { "/apps/mobile/src/.+\\.tsx?$": buildAppTransform(platform) },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
  })),
};
