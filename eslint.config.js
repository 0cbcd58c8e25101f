import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import prettierConfig from "eslint-config-prettier";
import globals from "globals";

const TEST_FILES = ["**/__tests__/**"];

/** Forbids the production code in `directory` to import from `forbiddenDirectories`. */
function restrictImports(directory, forbiddenDirectories, extraPatterns = []) {
  const pattern = {
    regex: `^((\\.\\./)+|@kavli/)(${forbiddenDirectories.join("|")})(/|$)`,
    message: "Imports run one way: dev, test, bench -> mobile, backend -> rules."
  };
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { "no-restricted-imports": ["error", { patterns: [pattern, ...extraPatterns] }] }
  };
}

export default defineConfig([
  globalIgnores(["build/", "**/.expo/", "dev/.data/"]),
  expoConfig,
  prettierConfig,
  {
    languageOptions: { ecmaVersion: "latest", globals: globals.node },
    settings: { react: { version: "19.2" } },
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      // `fc.assert` and `express.json` are how those libraries document their use.
      "import/no-named-as-default-member": "off",
      // Metro and Jest resolve the "@/" prefix, and fail on a wrong path.
      "import/no-unresolved": ["error", { ignore: ["^@/"] }]
    }
  },
  {
    files: ["mobile/**/__tests__/**", "test/mobile/**"],
    languageOptions: { globals: globals.jest }
  },
  restrictImports("backend", ["dev", "test", "bench", "mobile"]),
  restrictImports(
    "mobile",
    ["dev", "test", "bench", "backend"],
    [{ regex: "^lucide-react-native$", message: "Import lucide-react-native/icons/<name>." }]
  ),
  restrictImports(
    "rules",
    ["dev", "test", "bench", "mobile", "backend"],
    [{ regex: "^node:", message: "rules/ runs on the phone and does no I/O." }]
  ),
  {
    files: ["rules/**"],
    rules: { "no-restricted-properties": ["error", { object: "Date", property: "now" }] }
  }
]);
