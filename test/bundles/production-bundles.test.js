import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import { after, before, describe, test } from "node:test";
import { promisify } from "node:util";

import { LANGUAGES } from "@kavli/rules/languages";

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from "../../dev/server/expo.js";

const MOBILE_DIRECTORY = path.join(import.meta.dirname, "../../mobile");
const APP_SETTINGS = {
  KAVLI_API_URL: "https://api.kavli.example",
  KAVLI_SUPPORT_EMAIL: "support@kavli.example",
  KAVLI_APPLICATION_ID: "example.kavli.app"
};
const DEVELOPMENT_SOURCE = /^\/?(\.\.\/)*(dev|test|bench|backend)\/|__tests__/;
const BROWSER_PACKAGE = /node_modules\/(react-native-web|react-dom|idb-keyval|zxing-wasm)\//;

function runExpo(commandArguments, settings = APP_SETTINGS) {
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: MOBILE_DIRECTORY,
    env: { ...process.env, ...EXPO_ENVIRONMENT, EXPO_NO_DOTENV: "1", ...settings }
  });
}

for (const platform of ["android", "ios"]) {
  describe(`the ${platform} bundle`, () => {
    const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-bundle-"));
    let sourcePaths;

    before(async () => {
      // The Hermes compiler has no Linux build for Arm.
      const flags = ["--no-bytecode", "--source-maps", "--output-dir", outputDirectory];
      await runExpo(["export", "--platform", platform, ...flags]);
      const fileNames = fs.readdirSync(outputDirectory, { recursive: true });
      const mapPath = path.join(
        outputDirectory,
        fileNames.find((name) => name.endsWith(".map"))
      );
      sourcePaths = JSON.parse(fs.readFileSync(mapPath, "utf8")).sources;
    });

    after(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

    const findSources = (pattern) => sourcePaths.filter((sourcePath) => pattern.test(sourcePath));

    test("holds the real device services", () => {
      assert.ok(sourcePaths.includes("/mobile/src/device/phone-services.js"));
    });

    test("holds the screens", () => {
      assert.ok(sourcePaths.includes("/mobile/app/ticket/[id].js"));
    });

    test("holds nothing from dev/, test/, bench/ or backend/", () => {
      assert.deepEqual(findSources(DEVELOPMENT_SOURCE), []);
    });

    test("holds none of the browser's packages", () => {
      assert.deepEqual(findSources(BROWSER_PACKAGE), []);
    });
  });
}

describe("the native configuration", () => {
  let config;

  before(async () => {
    config = JSON.parse((await runExpo(["config", "--type", "introspect", "--json"])).stdout);
  });

  const listPermissionKeys = (infoPlist) =>
    Object.keys(infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort();

  for (const language of LANGUAGES) {
    test(`has a text in "${language}" for each iOS permission`, () => {
      assert.deepEqual(
        listPermissionKeys(config.locales[language].ios),
        listPermissionKeys(config.ios.infoPlist)
      );
    });
  }

  test("leaves the layout direction to the app", () => {
    assert.doesNotMatch(JSON.stringify(config), /ExpoLocalization_(supports|forces)RTL/);
  });

  test("refuses an API address without TLS", async () => {
    const settings = { ...APP_SETTINGS, KAVLI_API_URL: "http://api.kavli.example" };
    await assert.rejects(runExpo(["config"], settings), /KAVLI_API_URL/);
  });
});
