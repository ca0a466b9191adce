const axiosNodeBuild = require.resolve("axios");

const [packagePattern, ...pluginPatterns] = require("jest-expo/jest-preset").transformIgnorePatterns;

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // FormatJS ships only ES modules.
  transformIgnorePatterns: [`${packagePattern}(?!@formatjs)`, ...pluginPatterns],
  testMatch: ["<rootDir>/__tests__/**/*.test.{ts,tsx}"],
  setupFiles: ["<rootDir>/__tests__/support/nativeMocks.js"],
  setupFilesAfterEnv: ["<rootDir>/__tests__/support/setup.ts"],
  // The app talks to a real server, through the build of axios that has Node's HTTP adapter.
  moduleNameMapper: { "^axios$": axiosNodeBuild, "^@/(.*)$": "<rootDir>/$1" },
});

module.exports = {
  projects: [createProject("ios"), createProject("android")],
  globalSetup: "<rootDir>/__tests__/support/startServer.js",
  globalTeardown: "<rootDir>/__tests__/support/stopServer.js",
  // A worker's first test also transforms most of React Native.
  testTimeout: 600_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: "2GB",
};
