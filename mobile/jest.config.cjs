const { transform } = require("jest-expo/jest-preset");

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

module.exports = {
  preset: "jest-expo",
  roots: ["<rootDir>", "<rootDir>/../test/mobile"],
  testMatch: ["**/*.test.js"],
  testTimeout: 60_000,
  setupFilesAfterEnv: ["<rootDir>/../test/mobile/setup.js"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: { "\\.mjs$": transform["\\.[jt]sx?$"] },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`]
};
