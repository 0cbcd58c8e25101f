/** Queries on an open network file. */
import { decodeLineRecord, listRecordStopIndexes } from "@kavli/rules/catalogue-lines";

import { formatRouteKey } from "./line-keys.js";

export function parseStopRow({ id, code, nameJson, townJson, lat, lon, zoneId, modesJson }) {
  const [name, town, modes] = [nameJson, townJson, modesJson].map((json) => JSON.parse(json));
  return { id, code, name, town, lat, lon, zoneId, modes };
}

export function findStopById(file, stopId) {
  const row = file.get("SELECT * FROM stops WHERE id = ?", stopId);
  return row ? parseStopRow(row) : null;
}

export function getStopByIndex(file, stopIndex) {
  return parseStopRow(file.get("SELECT * FROM stops WHERE stopIndex = ?", stopIndex));
}

export function findLineVersionId(file, serial) {
  return file.get("SELECT lineVersionId FROM validators WHERE serial = ?", serial)?.lineVersionId;
}

/** Returns { lineKey, line, operatorId, isRetired }. */
export function readLineVersion(file, versionId) {
  const row = file.get("SELECT * FROM line_versions WHERE id = ?", versionId);
  const record = JSON.parse(row.recordJson);
  const stops = listRecordStopIndexes(record).map((stopIndex) => getStopByIndex(file, stopIndex));
  return {
    lineKey: row.lineKey,
    line: decodeLineRecord(record, stops),
    operatorId: record.operatorId,
    isRetired: row.state === "retired"
  };
}

/**
 * Yields the live line versions, optionally of one `mode` or one `lineId`. The `lineId` of a
 * station network is its line key, such as "rail:2".
 */
export function* iterateLiveLines(file, { mode, lineId } = {}) {
  const rows = file.all(
    `SELECT id FROM line_versions
     WHERE state = 'live' AND (:mode IS NULL OR mode = :mode)
       AND (:lineId IS NULL OR lineKey IN (:lineId, :routeKey))
     ORDER BY id`,
    { mode: mode ?? null, lineId: lineId ?? null, routeKey: formatRouteKey(lineId) }
  );
  for (const { id } of rows) yield readLineVersion(file, id);
}

/** Returns the checksum of each catalogue part by name. */
export function readPartChecksums(file) {
  const rows = file.all("SELECT name, checksum FROM catalogue_parts ORDER BY rowid");
  return Object.fromEntries(rows.map(({ name, checksum }) => [name, checksum]));
}

export function findCompressedPart(file, { name, checksum }) {
  const sql = "SELECT gzipBody FROM catalogue_parts WHERE name = ? AND checksum = ?";
  return file.get(sql, name, checksum)?.gzipBody;
}
