import { convertCodeToSerial, convertSerialToCode } from "@kavli/rules/catalogue-codes";
import { createBoarding } from "@kavli/rules/catalogue-lines";
import { CATALOGUE_FORMAT_VERSION } from "@kavli/rules/catalogue-manifest";
import { LRUCache } from "lru-cache";

import {
  isModeEnabled,
  isValidatorEnabled,
  readAvailability,
  wasEverEnabled
} from "./availability-store.js";
import { getNetworkFileVersion, openNetworkFile } from "./network-file.js";
import {
  findLineVersionId,
  findStopById,
  readLineVersion,
  readPartChecksums
} from "./network-store.js";
import { loadStopSearch } from "./stop-search.js";

const MAX_CACHED_LINES = 4000;

/** A snapshot is one import's file and the caches that are valid for it. */
function openSnapshot(dataDirectory, version) {
  const file = openNetworkFile(dataDirectory);
  const lineVersions = new LRUCache({
    max: MAX_CACHED_LINES,
    memoMethod: (versionId) => readLineVersion(file, versionId)
  });
  return { version, file, lineVersions, searchStops: null, partChecksums: null };
}

/** Returns `context.network`. Every call reads the latest import, whichever process made it. */
export function openNetwork({ config, database }) {
  let currentSnapshot = null;

  function getSnapshot() {
    const version = getNetworkFileVersion(config.dataDirectory);
    if (currentSnapshot?.version !== version) {
      const nextSnapshot = openSnapshot(config.dataDirectory, version);
      currentSnapshot?.file.close();
      currentSnapshot = nextSnapshot;
    }
    return currentSnapshot;
  }

  /**
   * Returns the boarding of the six-digit `code`, or null. A retired validator is disabled, and has
   * the last version of its line that included it. `line` is cached: do not modify it.
   */
  function resolveValidator(code) {
    const serial = convertCodeToSerial(code);
    if (convertSerialToCode(serial) !== code) return null;
    const { file, lineVersions } = getSnapshot();
    const versionId = findLineVersionId(file, serial);
    if (versionId === undefined) return null;
    const { line, operatorId, isRetired } = lineVersions.memo(versionId);
    const enabled = !isRetired && isValidatorEnabled(database, { code, mode: line.mode });
    return createBoarding(line, { code, operatorId, enabled });
  }

  return {
    resolveValidator,
    wasValidatorEverEnabled(code) {
      const boarding = resolveValidator(code);
      return boarding !== null && wasEverEnabled(database, boarding.validator);
    },
    isModeEnabled: (mode) => isModeEnabled(database, mode),
    /** Returns a live or retired stop, or null. */
    getStop: (stopId) => findStopById(getSnapshot().file, stopId),
    searchStops(query) {
      const snapshot = getSnapshot();
      snapshot.searchStops ??= loadStopSearch(snapshot.file);
      return snapshot.searchStops(query);
    },
    getManifest() {
      const snapshot = getSnapshot();
      snapshot.partChecksums ??= readPartChecksums(snapshot.file);
      const parts = snapshot.partChecksums;
      return { version: CATALOGUE_FORMAT_VERSION, parts, ...readAvailability(database) };
    },
    /** Returns the live network file. It closes after a swap, so do not keep it across an await. */
    getFile: () => getSnapshot().file,
    close: () => currentSnapshot?.file.close()
  };
}
