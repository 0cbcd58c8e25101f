import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

/** Returns HMAC-SHA-256 of the UTF-8 `message` as lowercase hex. `keyHex` is the key in hex. */
export function computeHmac(keyHex, message) {
  return bytesToHex(hmac(sha256, hexToBytes(keyHex), utf8ToBytes(message)));
}

/** Compares two MAC strings in time that does not depend on where they differ. */
export function areMacsEqual(actual, expected) {
  let difference = actual.length ^ expected.length;
  for (let index = 0; index < expected.length; index += 1) {
    difference |= actual.charCodeAt(index) ^ expected.charCodeAt(index);
  }
  return difference === 0;
}
