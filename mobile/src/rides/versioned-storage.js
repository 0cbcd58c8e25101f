const STORAGE_VERSION = 1;

/** Returns the object stored under `key`, or null. Rejects if the value cannot be read or parsed. */
export async function readStoredObject(storage, key) {
  const json = await storage.getItem(key);
  if (json === null) return null;
  const { version, ...value } = JSON.parse(json);
  if (version !== STORAGE_VERSION) throw new Error(`Unsupported version ${version} in "${key}"`);
  return value;
}

export function writeStoredObject(storage, key, value) {
  return storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, ...value }));
}
