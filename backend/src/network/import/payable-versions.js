/** Builds the line versions that accept payment: { lineKey, state, record }. */
import { encodeLineRecord } from "@kavli/rules/catalogue-lines";

/** Returns `lines` by key, with stops replaced by stop indexes and validators by serials. */
function numberLines(lines, registry, stopIndexesById) {
  for (const line of lines) registry.assignSerials(line);
  const linesByKey = new Map(lines.map((line) => [line.key, line]));
  const getSerial = (line, call) => registry.findSerial(line.key, call.stop.id, call.visit);

  function numberLine(line) {
    const calls = line.calls.map((call) => ({
      stopIndex: stopIndexesById.get(call.stop.id),
      serial: getSerial(line, call),
      offsetSeconds: call.offsetSeconds,
      canAlight: call.canAlight
    }));
    const otherDirections = line.otherDirectionKeys
      .map((key) => linesByKey.get(key))
      .map((other) => ({ serial: getSerial(other, other.calls[0]), headsign: other.headsign }));
    return { ...line, calls, otherDirections };
  }

  return new Map(lines.map((line) => [line.key, numberLine(line)]));
}

/** Writes and returns every validator that is, or ever was, at the first stop of a route. */
function writeVehicleStickers(file, previousFile, lines) {
  const currentStickers = lines
    .filter((line) => line.id !== null)
    .map(({ key, calls }) => ({ lineKey: key, ...calls[0] }));
  for (const sticker of [
    ...previousFile.all("SELECT * FROM vehicle_stickers"),
    ...currentStickers
  ]) {
    file.run(
      "INSERT OR IGNORE INTO vehicle_stickers VALUES (:serial, :lineKey, :stopIndex)",
      sticker
    );
  }
  return file.all("SELECT * FROM vehicle_stickers ORDER BY serial");
}

/**
 * When a line loses its first stop, that stop's sticker is still on its vehicles. It resolves to
 * today's line with the old stop in front, so that riders can pay until it is replaced.
 */
function createStickerVersion(line, { serial, stopIndex }) {
  const formerFirstCall = { stopIndex, serial, offsetSeconds: 0, canAlight: false };
  const record = encodeLineRecord({ ...line, calls: [formerFirstCall, ...line.calls] });
  return { lineKey: `sticker:${serial}`, state: "sticker", record };
}

export function createPayableVersions(file, { previousFile, lines, registry, stopIndexesById }) {
  const linesByKey = numberLines(lines, registry, stopIndexesById);
  const numberedLines = [...linesByKey.values()];
  const versions = numberedLines.map((line) => ({
    lineKey: line.key,
    state: "live",
    record: encodeLineRecord(line)
  }));
  for (const sticker of writeVehicleStickers(file, previousFile, numberedLines)) {
    const line = linesByKey.get(sticker.lineKey);
    if (line?.calls.every((call) => call.serial !== sticker.serial)) {
      versions.push(createStickerVersion(line, sticker));
    }
  }
  return versions;
}
