const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const { defineConfig, globalIgnores } = require("eslint/config");

/** From the lowest layer to the highest. A directory imports only from those before it. */
const LAYERS = [
  "constants",
  "lib",
  "i18n",
  "services",
  "components",
  "features/content",
  "features/traveler",
  "features/usage",
  "features/phrases",
  "features/lodging",
  "features/map",
  "features/journey",
  "features/routes",
  "features/destinations",
  "features/recovery",
  "features/guides",
  "features/settings",
  "features/home",
  "features/shell",
  "app",
].map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
  target,
  from: LAYERS.slice(index + 1),
  message: "Import only from a lower layer; LAYERS in eslint.config.js gives the order.",
}));

const barrelImports = ["lucide-react-native", "date-fns", "date-fns/locale"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import the single module: the barrel adds more than 1 MB of bytecode.",
}));

const deviceModuleImports = {
  group: ["expo-*", "!expo-router", "!expo-status-bar", "react-native-webview", "axios"],
  message: "Only src/services/device imports device modules; call useServices().",
};

const primitiveImports = {
  name: "react-native",
  importNames: ["Text", "Pressable", "Linking", "Alert"],
  message: "Use AppText, AppPressable, a service or a Sheet.",
};

const TEST_FILES = ["**/__tests__/**"];

module.exports = defineConfig([
  globalIgnores(["dist", "dist-preview", "**/.expo", "assets", "test-results", "android", "ios"]),
  expoConfig,
  prettierConfig,
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/consistent-type-assertions": ["error", { assertionStyle: "never" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      // The compiler checks namespace members, and this rule takes most of the lint time.
      "import/namespace": "off",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, { target: "./src", from: ["./dev", "./e2e", "./scripts"] }] },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: [...TEST_FILES, "src/services/device/**"],
    rules: {
      "no-restricted-imports": ["error", { paths: barrelImports, patterns: [deviceModuleImports] }],
    },
  },
  {
    files: ["src/features/**", "src/app/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { paths: [...barrelImports, primitiveImports], patterns: [deviceModuleImports] },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/app/**", "**/*.d.ts"],
    rules: { "import/no-default-export": "error" },
  },
]);
