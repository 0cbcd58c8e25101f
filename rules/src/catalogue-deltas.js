/** Replaces each integer by its difference from the previous one, which compresses better. */
export function encodeDeltas(integers) {
  return integers.map((integer, index) => integer - (integers[index - 1] ?? 0));
}

export function decodeDeltas(deltas) {
  let sum = 0;
  return deltas.map((delta) => (sum += delta));
}
