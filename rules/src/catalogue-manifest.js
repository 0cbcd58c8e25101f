/** The manifest names the parts of one catalogue and says which validators are enabled. */
import * as z from "zod";

export const CATALOGUE_FORMAT_VERSION = 1;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

// Names and checksums become file names on the phone. Modes are open: a newer server may add one.
export const manifestSchema = z.object({
  version: z.literal(CATALOGUE_FORMAT_VERSION),
  parts: z.record(z.string().regex(/^[a-z]{1,16}-\d{1,6}$/), z.string().regex(/^[0-9a-f]{9,16}$/)),
  enabledModes: z.array(z.string()),
  disabledCodes: z.array(z.string())
});

/**
 * Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`, followed by its length, in hex.
 * It detects damage, and TLS provides authenticity. SHA-256 in JavaScript is too slow for a check
 * that runs on every scan.
 */
export function calculateChecksum(text) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(16).padStart(8, "0") + text.length.toString(16);
}
