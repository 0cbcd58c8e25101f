import { listRecordSerials } from "@kavli/rules/catalogue-lines";

import { getOrCreate } from "../collections.js";

/**
 * Writes `payableVersions`, then retires the versions of `previousFile`. Each validator belongs to
 * the first version that has it, and a version that is left with none is dropped.
 * Returns the payable versions as { lineIndex, record, serials }.
 */
export function writeLines(file, previousFile, payableVersions) {
  // Versions are written newest first, so this order is newest first too.
  const previousRows = previousFile.all("SELECT * FROM line_versions ORDER BY id");
  const lineIndexesByKey = new Map(previousRows.map((row) => [row.lineKey, row.lineIndex]));
  let lastLineIndex = previousRows.reduce((maximum, row) => Math.max(maximum, row.lineIndex), -1);
  const writtenSerials = new Set();

  function writeVersion({ lineKey, state, record }) {
    const serials = listRecordSerials(record).filter((serial) => !writtenSerials.has(serial));
    if (serials.length === 0) return null;
    for (const serial of serials) writtenSerials.add(serial);
    const lineIndex = getOrCreate(lineIndexesByKey, lineKey, () => (lastLineIndex += 1));
    const { lastInsertRowid: versionId } = file.run(
      "INSERT INTO line_versions (lineIndex, lineKey, mode, state, recordJson) VALUES (?, ?, ?, ?, ?)",
      lineIndex,
      lineKey,
      record.mode,
      state,
      JSON.stringify(record)
    );
    file.run(
      "INSERT INTO validators SELECT value, ? FROM json_each(?)",
      versionId,
      JSON.stringify(serials)
    );
    return { lineIndex, record, serials };
  }

  const writtenVersions = payableVersions.map(writeVersion);
  for (const { lineKey, recordJson } of previousRows) {
    writeVersion({ lineKey, state: "retired", record: JSON.parse(recordJson) });
  }
  return writtenVersions;
}
