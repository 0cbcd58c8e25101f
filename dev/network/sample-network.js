import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";

import yazl from "yazl";

import { importNetwork } from "../../backend/src/network/import-network.js";
import { createSampleFeed } from "./sample-feed.js";

let sampleZipPromise;

/** Returns a zip of `files`, which maps a file name to its text or bytes. */
export async function createZip(files, { compress = false } = {}) {
  const zipFile = new yazl.ZipFile();
  for (const [fileName, content] of Object.entries(files)) {
    zipFile.addBuffer(Buffer.from(content), fileName, { compress });
  }
  zipFile.end();
  return Buffer.concat(await zipFile.outputStream.toArray());
}

/** Runs the real importer on the bytes of a zip. */
export async function importZipBuffer(context, zipBuffer) {
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), "kavli-gtfs-"));
  try {
    const zipPath = path.join(directory, "gtfs.zip");
    await fs.writeFile(zipPath, zipBuffer);
    return await importNetwork(context, zipPath);
  } finally {
    await fs.rm(directory, { recursive: true });
  }
}

export async function importSampleNetwork(context) {
  sampleZipPromise ??= createZip(createSampleFeed());
  return importZipBuffer(context, await sampleZipPromise);
}
