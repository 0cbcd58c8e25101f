import { once } from "node:events";
import fs from "node:fs";

import { createBackend } from "./src/backend.js";
import { startBackgroundCheckpoints } from "./src/core/checkpoints.js";
import { ConfigError, loadServerConfig } from "./src/core/config.js";
import { createLogger } from "./src/core/logger.js";
import { createAdapters } from "./src/outside/adapters.js";

const SHUTDOWN_TIMEOUT_MS = 10_000;

async function runServer() {
  if (fs.existsSync(".env")) process.loadEnvFile(".env");
  const config = loadServerConfig(process.env);
  const logger = createLogger(config.logLevel);
  const clock = { now: Date.now };
  const backend = createBackend({ config, clock, logger, adapters: createAdapters(config) });

  const server = backend.app.listen(config.port, config.host);
  await once(server, "listening");
  const stopBackgroundCheckpoints = startBackgroundCheckpoints(backend.context);
  backend.scheduler.startPolling();
  const shutdownRequest = Promise.race([once(process, "SIGINT"), once(process, "SIGTERM")]);
  logger.info({ port: server.address().port }, "listening");

  await shutdownRequest;
  server.close();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await once(server, "close");
  await stopBackgroundCheckpoints();
  await backend.close();
  logger.info("stopped");
}

try {
  await runServer();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
