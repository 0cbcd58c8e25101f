import { randomBytes } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import cors from "cors";
import express from "express";

import { createBackend } from "../../backend/src/backend.js";
import { loadServerConfig } from "../../backend/src/core/config.js";
import { createAdapters } from "../../backend/src/outside/adapters.js";
import { startFakeServices } from "./fake-services.js";
import { startHttpServer } from "./http-server.js";

/** Returns the random SECRET_KEY kept in `dataDirectory`, generating it on first use. */
export function loadSecretKey(dataDirectory) {
  const filePath = path.join(dataDirectory, "secret-key");
  if (!fs.existsSync(filePath)) fs.writeFileSync(filePath, randomBytes(32).toString("hex"));
  return fs.readFileSync(filePath, "utf8");
}

/**
 * Starts the real backend, with its production adapters pointed at fake outside services. The
 * returned `handleRequest` serves the same API from another listener, whose address is `publicUrl`.
 */
export async function startStack({ dataDirectory, clock, logger, port = 0, publicUrl, lanHost }) {
  fs.mkdirSync(dataDirectory, { recursive: true });
  const services = await startFakeServices({ clock, dataDirectory, lanHost });
  // Only the browser build of the app needs CORS, so the backend itself has none.
  const outerApp = express().use(cors({ exposedHeaders: ["Retry-After"], maxAge: 600 }));
  const server = await startHttpServer(outerApp, { port });
  const config = loadServerConfig({
    ...services.environment,
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: publicUrl ?? server.url,
    SECRET_KEY: loadSecretKey(dataDirectory)
  });
  const backend = createBackend({ config, clock, logger, adapters: createAdapters(config) });
  outerApp.use(backend.app);
  return {
    url: server.url,
    port: server.port,
    handleRequest: outerApp,
    clock,
    app: backend.app,
    context: backend.context,
    scheduler: backend.scheduler,
    fakes: services.fakes,
    async close() {
      await server.close();
      await backend.close();
      await services.close();
    }
  };
}
