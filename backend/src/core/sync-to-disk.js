import fs from "node:fs/promises";

/** Resolves once the file or directory at `fileOrDirectoryPath` is durable. */
export async function syncToDisk(fileOrDirectoryPath) {
  const handle = await fs.open(fileOrDirectoryPath);
  await handle.sync().finally(() => handle.close());
}
