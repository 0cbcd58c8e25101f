import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import { openContext } from "../../backend/src/context.js";
import { importNetwork } from "../../backend/src/network/import-network.js";
import { importSampleNetwork } from "../network/sample-network.js";
import { seedDevData } from "../seed/seed.js";
import { resetDataDirectory } from "./data-directory.js";
import { readDevState, updateDevState } from "./dev-state.js";
import { createOffsetClock } from "./offset-clock.js";

const SAMPLE_FEED = { name: "the sample network" };

function describeFeed(gtfsPath) {
  const hash = createHash("sha256").update(fs.readFileSync(gtfsPath)).digest("hex");
  return { name: path.basename(gtfsPath), hash };
}

/** Imports `gtfsPath` unless it was the last import. New data without one gets the sample network. */
async function updateNetwork({ dataDirectory, gtfsPath, startTime, logger }) {
  const { feed: importedFeed } = readDevState(dataDirectory);
  const feed = gtfsPath ? describeFeed(gtfsPath) : (importedFeed ?? SAMPLE_FEED);
  if (importedFeed && importedFeed.hash === feed.hash) return;

  console.log(`Importing ${feed.name}`);
  const context = openContext({
    config: { dataDirectory },
    clock: { now: () => startTime },
    logger
  });
  try {
    if (gtfsPath)
      await importNetwork(context, gtfsPath, { onProgress: (text) => console.log(`  ${text}`) });
    else await importSampleNetwork(context);
  } finally {
    context.close();
  }
  updateDevState(dataDirectory, { feed });
}

function getStartTime(clockOffsetMs, requestedTime) {
  if (clockOffsetMs === undefined) return requestedTime ?? Date.now();
  const storedTime = Date.now() + clockOffsetMs;
  if (requestedTime < storedTime) {
    console.log("The data's clock is already past --now, so it continues. --reset starts afresh.");
  }
  return Math.max(storedTime, requestedTime ?? storedTime);
}

/** Gives the locked `dataDirectory` a network and the seed, and returns its persistent clock. */
export async function prepareData({ dataDirectory, gtfsPath, requestedTime, shouldReset, logger }) {
  // Data without a seed is left over from a first start that was interrupted.
  if (shouldReset || !readDevState(dataDirectory)?.seed) resetDataDirectory(dataDirectory);
  const state = readDevState(dataDirectory);
  const startTime = getStartTime(state.clockOffsetMs, requestedTime);

  await updateNetwork({ dataDirectory, gtfsPath, startTime, logger });
  const seed = state.seed ?? (await seedDevData({ dataDirectory, endTime: startTime, logger }));

  // The clock starts at --now when the server does, however long the import took.
  const clockOffsetMs =
    startTime === requestedTime ? startTime - Date.now() : (state.clockOffsetMs ?? 0);
  updateDevState(dataDirectory, { seed, clockOffsetMs });
  const saveOffset = (offsetMs) => updateDevState(dataDirectory, { clockOffsetMs: offsetMs });
  return createOffsetClock(clockOffsetMs, saveOffset);
}
