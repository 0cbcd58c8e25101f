/** The permanent record of which stop visit each validator serial means. Serials are never reused. */
import { setTimeout as sleep } from "node:timers/promises";

import { MAX_SERIAL } from "@kavli/rules/catalogue-codes";

import { OfficeError } from "../../core/errors.js";
import { getOrCreate } from "../collections.js";

// Payments wait for the same write lock, so it is held briefly and then left free.
const BLOCKS_PER_TRANSACTION = 100;
const TRANSACTION_PAUSE_MS = 15;

const formatVisitKey = (stopId, visit) => `${visit}:${stopId}`;

/** Loads the registry from the main `database`. The caller holds the import lock. */
export function loadValidatorRegistry(database) {
  const serialsByLine = new Map();
  const newBlocks = [];
  let lastSerial = 0;

  function indexBlock({ firstSerial, lineKey, visitsJson }) {
    const serialsByVisit = getOrCreate(serialsByLine, lineKey, () => new Map());
    JSON.parse(visitsJson).forEach(([stopId, visit], offset) => {
      lastSerial = firstSerial + offset;
      serialsByVisit.set(formatVisitKey(stopId, visit), lastSerial);
    });
  }

  function findSerial(lineKey, stopId, visit) {
    return serialsByLine.get(lineKey)?.get(formatVisitKey(stopId, visit));
  }

  /** Gives a serial, in memory, to each call of `line` that has none. */
  function assignSerials({ key, calls }) {
    const visits = calls
      .filter((call) => !findSerial(key, call.stop.id, call.visit))
      .map((call) => [call.stop.id, call.visit]);
    if (visits.length === 0) return;
    if (lastSerial + visits.length > MAX_SERIAL) {
      throw new OfficeError(`No validator code is left for ${key}: all ${MAX_SERIAL} are assigned`);
    }
    const block = { firstSerial: lastSerial + 1, lineKey: key, visitsJson: JSON.stringify(visits) };
    newBlocks.push(block);
    indexBlock(block);
  }

  async function saveNewSerials() {
    for (let start = 0; start < newBlocks.length; start += BLOCKS_PER_TRANSACTION) {
      if (start > 0) await sleep(TRANSACTION_PAUSE_MS);
      database.transaction(() => {
        for (const block of newBlocks.slice(start, start + BLOCKS_PER_TRANSACTION)) {
          database.run(
            `INSERT INTO validator_blocks (firstSerial, lineKey, visitsJson)
             VALUES (:firstSerial, :lineKey, :visitsJson)`,
            block
          );
        }
      });
    }
  }

  database.all("SELECT * FROM validator_blocks ORDER BY firstSerial").forEach(indexBlock);
  const lastSavedSerial = lastSerial;
  const countCodes = () => ({
    newCodeCount: lastSerial - lastSavedSerial,
    freeCodeCount: MAX_SERIAL - lastSerial
  });
  return { findSerial, assignSerials, saveNewSerials, countCodes };
}
