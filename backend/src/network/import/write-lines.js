import { encodeLineRecord, listRecordSerials } from "@kavli/rules/catalogue-lines";

import { getOrCreate } from "../collections.js";

/** Returns the record of each of `lines` by line key, assigning the serials that they lack. */
export function createLineRecords(lines, registry, stopIndexesById) {
  for (const line of lines) registry.assignSerials(line);
  const linesByKey = new Map(lines.map((line) => [line.key, line]));
  const getSerial = (line, call) => registry.findSerial(line.key, call.stop.id, call.visit);

  function createRecord(line) {
    const calls = line.calls.map((call) => ({
      stopIndex: stopIndexesById.get(call.stop.id),
      serial: getSerial(line, call),
      offsetSeconds: call.offsetSeconds,
      canAlight: call.canAlight
    }));
    const otherDirections = line.otherDirectionKeys
      .map((key) => linesByKey.get(key))
      .map((other) => ({ serial: getSerial(other, other.calls[0]), headsign: other.headsign }));
    return encodeLineRecord({ ...line, calls, otherDirections });
  }

  return new Map(lines.map((line) => [line.key, createRecord(line)]));
}

/**
 * Writes the live lines, then each version in `previousFile` that is the latest to have some
 * validator. Returns the live records in a sparse array indexed by line index.
 */
export function writeLines(file, previousFile, recordsByKey) {
  // Versions are written newest first, so this order is newest first too.
  const previousVersions = previousFile.all("SELECT * FROM line_versions ORDER BY id");
  const lineIndexesByKey = new Map(previousVersions.map((row) => [row.lineKey, row.lineIndex]));
  const getLineIndex = (key) => getOrCreate(lineIndexesByKey, key, () => lineIndexesByKey.size);
  const writtenSerials = new Set();

  function writeVersion(lineKey, record, { isRetired }) {
    const serials = listRecordSerials(record).filter((serial) => !writtenSerials.has(serial));
    if (serials.length === 0) return;
    const { lastInsertRowid: versionId } = file.run(
      `INSERT INTO line_versions (lineIndex, lineKey, mode, isRetired, recordJson)
       VALUES (?, ?, ?, ?, ?)`,
      getLineIndex(lineKey),
      lineKey,
      record.mode,
      Number(isRetired),
      JSON.stringify(record)
    );
    for (const serial of serials) {
      file.run("INSERT INTO validators VALUES (?, ?)", serial, versionId);
      writtenSerials.add(serial);
    }
  }

  const liveRecords = [];
  for (const [lineKey, record] of recordsByKey) {
    writeVersion(lineKey, record, { isRetired: false });
    liveRecords[getLineIndex(lineKey)] = record;
  }
  for (const { lineKey, recordJson } of previousVersions) {
    writeVersion(lineKey, JSON.parse(recordJson), { isRetired: true });
  }
  return liveRecords;
}
