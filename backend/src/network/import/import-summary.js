const COUNTS_SQL = `
  SELECT
    (SELECT count(*) FROM line_versions WHERE state = 'live') AS lineCount,
    (SELECT count(*) FROM stops WHERE NOT isRetired) AS stopCount,
    (SELECT count(*) FROM trips) AS tripCount,
    (SELECT max(date) FROM (
      SELECT endDate AS date FROM calendars UNION ALL SELECT date FROM calendar_dates WHERE isAdded
    )) AS lastServiceDate`;

const FIRST_SERIALS_SQL = `
  SELECT lineKey, recordJson ->> 'id' AS lineId, recordJson ->> '$.serialDeltas[0]' AS firstSerial
  FROM line_versions WHERE state = 'live'`;

/** Returns the size of the network in `file`, and how its lines differ from `previousFile`. */
export function summarizeImport(file, previousFile) {
  const linesByKey = new Map(file.all(FIRST_SERIALS_SQL).map((line) => [line.lineKey, line]));
  const previousLines = previousFile.all(FIRST_SERIALS_SQL);
  const keptLines = previousLines.filter((line) => linesByKey.has(line.lineKey));
  const hasNewFirstStop = ({ lineKey, lineId, firstSerial }) =>
    lineId !== null && linesByKey.get(lineKey).firstSerial !== firstSerial;
  return {
    ...file.get(COUNTS_SQL),
    retiredLineCount: previousLines.length - keptLines.length,
    lineIdsWithNewFirstStop: keptLines.filter(hasNewFirstStop).map((line) => line.lineId)
  };
}
