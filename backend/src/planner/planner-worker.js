/** The entry point of the planner's thread. It answers each query message with its journeys. */
import { parentPort, workerData } from "node:worker_threads";

import { getNetworkFileVersion, openNetworkFile } from "../network/network-file.js";
import { createPlanner } from "./search/planner.js";

const { dataDirectory } = workerData;
let loadedNetwork;

function getCurrentPlanner() {
  const version = getNetworkFileVersion(dataDirectory);
  if (loadedNetwork?.version !== version) {
    loadedNetwork?.networkFile.close();
    const networkFile = openNetworkFile(dataDirectory);
    loadedNetwork = { version, networkFile, planJourneys: createPlanner(networkFile) };
  }
  return loadedNetwork.planJourneys;
}

parentPort.on("message", (query) => {
  const planJourneys = getCurrentPlanner();
  parentPort.postMessage(planJourneys(query));
});
