/**
 * Returns a version 7 UUID: `timestamp`, followed by the random bits of the version 4 `randomUuid`.
 * Such ids are appended to an index, where random ones would each read and write another page.
 */
export function createTimeOrderedUuid(timestamp, randomUuid) {
  const timeHex = timestamp.toString(16).padStart(12, "0");
  return `${timeHex.slice(0, 8)}-${timeHex.slice(8)}-7${randomUuid.slice(15)}`;
}
