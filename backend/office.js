import fs from "node:fs";
import path from "node:path";

import { ConfigError, loadOfficeConfig } from "./src/core/config.js";
import { DATABASE_FILE_NAME } from "./src/core/database.js";
import { runOfficeCli } from "./src/office/run-cli.js";

function loadDependencies(command) {
  if (fs.existsSync(".env")) process.loadEnvFile(".env");
  const config = loadOfficeConfig(process.env);
  // With a mistyped DATA_DIRECTORY, a command would otherwise succeed on a new, empty database.
  const hasDatabase = fs.existsSync(path.join(config.dataDirectory, DATABASE_FILE_NAME));
  if (!hasDatabase && command.name() !== "import") {
    throw new ConfigError(
      `DATA_DIRECTORY (${config.dataDirectory}) has no database. "npm start" or "network import" creates one.`
    );
  }
  return { config, clock: { now: Date.now } };
}

await runOfficeCli({ loadDependencies });
