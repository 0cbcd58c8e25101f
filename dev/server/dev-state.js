/** What the dev tools keep beside the backend's data: { clockOffsetMs, feed, seed }. */
import fs from "node:fs";
import path from "node:path";

import { Option } from "commander";

import { resolveUserPath } from "./option-parsers.js";

const DEFAULT_DATA_DIRECTORY = path.join(import.meta.dirname, "../.data");

const getStatePath = (dataDirectory) => path.join(dataDirectory, "kavli-dev.json");

export function createDataOption() {
  return new Option("--data <directory>", "where the dev data is kept")
    .default(DEFAULT_DATA_DIRECTORY, "dev/.data")
    .argParser(resolveUserPath);
}

/** Returns the state, or null if `dataDirectory` holds no dev data. */
export function readDevState(dataDirectory) {
  const statePath = getStatePath(dataDirectory);
  return fs.existsSync(statePath) ? JSON.parse(fs.readFileSync(statePath, "utf8")) : null;
}

export function writeDevState(dataDirectory, state) {
  const statePath = getStatePath(dataDirectory);
  fs.writeFileSync(`${statePath}.tmp`, JSON.stringify(state));
  fs.renameSync(`${statePath}.tmp`, statePath);
}

export function updateDevState(dataDirectory, changes) {
  writeDevState(dataDirectory, { ...readDevState(dataDirectory), ...changes });
}
