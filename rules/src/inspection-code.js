/** The rotating code on a ticket. docs/formats.md specifies it. */
import { areMacsEqual, computeHmac } from "./signatures.js";
import { SECOND_MS } from "./time.js";

export const INSPECTION_SLOT_MS = 30 * SECOND_MS;

const MAC_HEX_LENGTH = 32;
const CODE_PATTERN =
  /^K1:([0-9A-F]{32}):([0-9A-F]{32}):(\d{6}):(\d{6}):([\w%.!~*'()-]{1,192}):(\d{1,2}):(\d{1,13}):(\d{1,9}):[0-9A-F]{32}$/;

// Uppercase hex and colons fit the QR alphanumeric mode, which gives a smaller symbol.
const encodeUuid = (uuid) => uuid.replaceAll("-", "").toUpperCase();
const decodeUuid = (hex) => hex.toLowerCase().replace(/^(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");

export function getInspectionSlot(timestamp) {
  return Math.floor(timestamp / INSPECTION_SLOT_MS);
}

export function deriveInspectionSeed(deviceKey, rideId) {
  return computeHmac(deviceKey, `kavli-seed-1\n${rideId}`);
}

/** Returns the code that the ticket of `ride` shows during `slot`. */
export function formatInspectionCode(ride, slot) {
  const body = [
    "K1",
    encodeUuid(ride.id),
    encodeUuid(ride.deviceId),
    ride.validatorCode,
    ride.boardingCode,
    encodeURIComponent(ride.toStopId),
    ride.toVisit,
    ride.startedAt,
    slot
  ].join(":");
  const mac = computeHmac(ride.inspectionSeed, body).slice(0, MAC_HEX_LENGTH).toUpperCase();
  return `${body}:${mac}`;
}

function decodeStopId(encodedStopId) {
  try {
    return decodeURIComponent(encodedStopId);
  } catch {
    return null;
  }
}

/** Returns the unverified claims in `code`, or null if `code` is malformed. */
export function parseInspectionCode(code) {
  const match = CODE_PATTERN.exec(code);
  if (!match) return null;
  const [, id, deviceId, validatorCode, boardingCode, stopId, toVisit, startedAt, slot] = match;
  const toStopId = decodeStopId(stopId);
  if (toStopId === null) return null;
  return {
    id: decodeUuid(id),
    deviceId: decodeUuid(deviceId),
    validatorCode,
    boardingCode,
    toStopId,
    toVisit: Number(toVisit),
    startedAt: Number(startedAt),
    slot: Number(slot)
  };
}

/** Returns whether `code`, whose parsed form is `claims`, was made with `deviceKey`. */
export function isInspectionCodeAuthentic(code, claims, deviceKey) {
  const inspectionSeed = deriveInspectionSeed(deviceKey, claims.id);
  return areMacsEqual(code, formatInspectionCode({ ...claims, inspectionSeed }, claims.slot));
}
