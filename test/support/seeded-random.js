import { createHash } from "node:crypto";

/** Returns a deterministic source of random values for `seed`. */
export function createSeededRandom(seed) {
  let drawCount = 0;

  function drawBytes() {
    drawCount += 1;
    return createHash("sha256").update(`${seed}:${drawCount}`).digest();
  }

  /** Returns an integer in [0, `limit`). */
  const drawInteger = (limit) => drawBytes().readUIntBE(0, 6) % limit;

  return {
    drawInteger,
    drawItem: (items) => items[drawInteger(items.length)],
    drawUuid: () =>
      drawBytes()
        .toString("hex", 0, 16)
        .replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-")
  };
}
