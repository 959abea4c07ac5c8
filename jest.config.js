function createTransform(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  const transformer = ["babel-jest", { presets: ["babel-preset-expo"], caller }];
  return { "\\.[jt]sx?$": transformer, "\\.mjs$": transformer };
}

function createPhoneProject(platform, ignoredTests = []) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.{ts,tsx}"],
    testPathIgnorePatterns: ["\\.node\\.test\\.ts$", ...ignoredTests],
    setupFiles: ["<rootDir>/src/__tests__/support/mock-bottom-sheet.ts"],
    resolver: "react-native-worklets/jest/resolver",
    transform: createTransform(platform),
    transformIgnorePatterns: [
      "/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@gorhom|lucide-react-native))",
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

// Build scripts, and the tests in src/ that need real sockets or child processes.
const nodeProject = {
  displayName: "node",
  testEnvironment: "node",
  roots: ["<rootDir>/scripts", "<rootDir>/src"],
  testMatch: ["<rootDir>/scripts/**/*.test.ts", "**/*.node.test.ts"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@dev/(.*)$": "<rootDir>/dev/$1" },
  transform: createTransform("ios"),
  transformIgnorePatterns: ["/node_modules/(?!(@hyunbinseo|geojson-vt|expo/virtual))"],
};

module.exports = {
  projects: [
    createPhoneProject("ios"),
    // The walk through every shipped route is slow and tests content, so one platform suffices.
    createPhoneProject("android", ["shipped-routes"]),
    nodeProject,
  ],
  // The first test of a run transforms every screen, which is slow with a cold cache.
  testTimeout: 180_000,
};
