import { createLogger } from "../../backend/src/core/logger.js";
import { formatTimestamp } from "../../backend/src/office/format.js";
import { createDeskApp } from "../desk/desk-app.js";
import { assertPortsAreFree, findLanHost, formatAddresses } from "./addresses.js";
import { advanceClock } from "./advance-clock.js";
import { createConnectionSwitch } from "./connection-switch.js";
import { lockDataDirectory } from "./data-directory.js";
import { readDevState } from "./dev-state.js";
import { StartupError } from "./errors.js";
import { startExpo } from "./expo.js";
import { LOOPBACK_HOST, startHttpServer } from "./http-server.js";
import { prepareData } from "./prepare-data.js";
import { waitForShutdownSignal } from "./shutdown.js";
import { startStack } from "./stack.js";

/** Runs the backend, the fakes, the desk and the bundler until a shutdown signal arrives. */
export async function runDevServer({ apiPort, hasApp, hasLan, ...dataOptions }) {
  const { dataDirectory } = dataOptions;
  const deskPort = apiPort + 1;
  const appPort = hasApp ? apiPort + 2 : undefined;
  const lanHost = hasLan ? findLanHost() : undefined;
  const publicUrl = `http://${lanHost ?? LOOPBACK_HOST}:${apiPort}`;
  const logger = createLogger("warn");
  await assertPortsAreFree([apiPort, deskPort, appPort].filter(Boolean));

  const resources = [lockDataDirectory(dataDirectory)];
  try {
    const clock = await prepareData({ ...dataOptions, logger });
    const { feed, seed } = readDevState(dataDirectory);
    const stack = await startStack({ dataDirectory, clock, logger, publicUrl, lanHost });
    resources.push(stack);
    await advanceClock(stack, clock.now());
    stack.scheduler.startPolling();

    const shutdownSignal = waitForShutdownSignal();
    const expo = hasApp ? startExpo({ port: appPort, apiUrl: publicUrl, lanHost }) : null;
    if (expo) resources.push(expo);
    const connection = createConnectionSwitch(stack.handleRequest);
    const desk = createDeskApp({ stack, connection, seed, expo });
    resources.push(await startHttpServer(desk, { port: deskPort }));
    // The loopback API opens last, so an answer from /health means that everything is ready.
    for (const host of [lanHost, LOOPBACK_HOST].filter(Boolean)) {
      resources.push(await startHttpServer(connection.handleRequest, { host, port: apiPort }));
    }

    const time = formatTimestamp(stack.context, clock.now());
    console.log(`\nKavli is running on ${feed.name} at ${time}, Israel time.`);
    console.log(`Its data is in ${dataDirectory}. Ctrl-C stops it.\n`);
    console.log(`${await formatAddresses({ apiPort, deskPort, appPort, lanHost })}\n`);

    if (!expo) return await shutdownSignal;
    const expoExitCode = await Promise.race([shutdownSignal.then(() => 0), expo.exited]);
    if (expoExitCode) throw new StartupError(`Expo exited with code ${expoExitCode}.`);
  } finally {
    for (const resource of resources.reverse()) await resource.close();
  }
}
