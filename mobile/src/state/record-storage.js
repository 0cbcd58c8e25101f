import AsyncStorage from "@react-native-async-storage/async-storage";

import { readStoredObject, writeStoredObject } from "@/rides/versioned-storage";

/** A write to the phone's storage failed. */
export class StorageWriteError extends Error {}

/** Resolves to the record at `key`, or to null if there is none. Rejects if it is unreadable. */
export function readRecord(key, storage = AsyncStorage) {
  return readStoredObject(storage, key);
}

export async function writeRecord(key, record, storage = AsyncStorage) {
  try {
    await writeStoredObject(storage, key, record);
  } catch (cause) {
    throw new StorageWriteError(`Failed to write "${key}"`, { cause });
  }
}
