/**
 * The catalogue's files on the phone. A part's file name includes its checksum, so a new catalogue
 * is stored beside the old one, and one write of the manifest switches over.
 */
import {
  calculateChecksum,
  CATALOGUE_FORMAT_VERSION,
  manifestSchema
} from "@kavli/rules/catalogue-manifest";

const FILE_PREFIX = "catalogue-";
const MANIFEST_FILE_NAME = `${FILE_PREFIX}v${CATALOGUE_FORMAT_VERSION}-manifest.json`;

const getPartFileName = ({ name, checksum }) =>
  `${FILE_PREFIX}v${CATALOGUE_FORMAT_VERSION}-${name}-${checksum}.json`;

const listParts = (manifest) =>
  Object.entries(manifest.parts).map(([name, checksum]) => ({ name, checksum }));

const isIntact = (part, text) =>
  typeof text === "string" && calculateChecksum(text) === part.checksum;

/** Returns the stored manifest, or null if there is none. Rejects if it is unreadable. */
export async function readManifestFile(files) {
  const text = await files.readText(MANIFEST_FILE_NAME);
  return text === null ? null : manifestSchema.parse(JSON.parse(text));
}

/** Skips an unchanged `manifest`, because a phone deletes the old file before it moves the new one. */
export async function writeManifestFile(files, manifest) {
  const text = JSON.stringify(manifest);
  const storedText = await files.readText(MANIFEST_FILE_NAME).catch(() => null);
  if (text !== storedText) await files.writeText(MANIFEST_FILE_NAME, text);
}

/** Returns the parsed `part`. A damaged file is deleted, so that the next refresh fetches it. */
export async function readPartFile(files, part) {
  const text = await files.readText(getPartFileName(part));
  if (isIntact(part, text)) return JSON.parse(text);
  await files.deleteFile(getPartFileName(part));
  throw new Error(`The file of catalogue part ${part.name} is missing or damaged`);
}

export async function writePartFile(files, part, text) {
  if (!isIntact(part, text)) throw new Error(`Catalogue part ${part.name} has a wrong checksum`);
  await files.writeText(getPartFileName(part), text);
}

/** Returns the parts of `manifest`, as { name, checksum }, that have no file. */
export async function listMissingParts(files, manifest) {
  const fileNames = new Set(await files.listFiles());
  return listParts(manifest).filter((part) => !fileNames.has(getPartFileName(part)));
}

/** Deletes the catalogue files that `manifest` does not use. */
export async function deleteUnusedFiles(files, manifest) {
  const usedNames = new Set([MANIFEST_FILE_NAME, ...listParts(manifest).map(getPartFileName)]);
  for (const name of await files.listFiles()) {
    if (name.startsWith(FILE_PREFIX) && !usedNames.has(name)) await files.deleteFile(name);
  }
}
