import { program } from "commander";

import { OfficeError } from "../../backend/src/core/errors.js";
import { runDevServer } from "./dev-server.js";
import { createDataOption } from "./dev-state.js";
import { StartupError } from "./errors.js";
import { parseExistingFile, parsePort, parseTimestamp } from "./option-parsers.js";
import { terminateOnParentExit } from "./shutdown.js";

const options = program
  .name("npm run dev --")
  .description("Runs the backend, fake outside services, the dev desk and the app")
  .option("--no-app", "do not start the app's bundler")
  .option(
    "--port <port>",
    "the API's port; the desk and the app take the next two",
    parsePort,
    4000
  )
  .addOption(createDataOption())
  .option("--gtfs <file>", "import this feed in place of the sample network", parseExistingFile)
  .option("--now <time>", "start the clock at this ISO 8601 time", parseTimestamp)
  .option("--reset", "delete the dev data and start afresh")
  .option("--lan", "also serve the API, the card page and the bundler to phones on this network")
  .showHelpAfterError("(npm run dev -- --help lists the options)")
  .parse()
  .opts();

if (process.env.npm_lifecycle_event === "dev") terminateOnParentExit();

try {
  await runDevServer({
    apiPort: options.port,
    hasApp: options.app,
    hasLan: options.lan,
    dataDirectory: options.data,
    gtfsPath: options.gtfs,
    requestedTime: options.now,
    shouldReset: options.reset
  });
} catch (error) {
  const isExpected = error instanceof StartupError || error instanceof OfficeError || error.syscall;
  if (!isExpected) throw error;
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
