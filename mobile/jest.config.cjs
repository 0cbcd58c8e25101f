// Prefixes of the packages that ship ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@hookform",
  "@noble",
  "@react-native",
  "@shopify/flash-list",
  "expo",
  "lucide-react-native",
  "react-native",
  "standard-navigation"
];

function createProject(platform, testPattern) {
  const babelOptions = {
    presets: ["babel-preset-expo"],
    caller: { name: "metro", bundler: "jest", platform }
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    roots: ["<rootDir>", "<rootDir>/../test/mobile"],
    testMatch: [testPattern],
    setupFilesAfterEnv: ["<rootDir>/../test/mobile/setup.js"],
    moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
    transform: {
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "\\.mjs$": ["babel-jest", babelOptions]
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`]
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createProject("ios", "**/*.test.js"),
    createProject("android", "**/production-entry.test.js")
  ]
};
