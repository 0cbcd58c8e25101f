import fs from "node:fs";

import * as z from "zod";

import { OfficeError } from "../core/errors.js";

const MAX_FILE_BYTES = 1024 * 1024;

function readText(filePath) {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new OfficeError(`${filePath}: no such file`);
  if (stats.size > MAX_FILE_BYTES) throw new OfficeError(`${filePath}: larger than 1 MB`);
  const bytes = fs.readFileSync(filePath);
  try {
    // TextDecoder drops a byte order mark.
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new OfficeError(`${filePath}: not UTF-8 text. Save it with the UTF-8 encoding.`);
  }
}

function parseJson(filePath, text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    const formatLine = (_match, index) => `line ${text.slice(0, Number(index)).split("\n").length}`;
    const cause = error.message.replace(/\s+/g, " ").replace(/position (\d+).*/, formatLine);
    throw new OfficeError(`${filePath}: ${cause}`);
  }
}

/**
 * Returns the JSON file at `filePath` parsed by the zod `schema`. Throws an OfficeError that names
 * the file and each invalid field.
 */
export function readJsonFile(filePath, schema) {
  const result = schema.safeParse(parseJson(filePath, readText(filePath)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${filePath}: ${z.core.toDotPath(path) || "top level"}: ${message}`
  );
  throw new OfficeError(problems.join("\n"));
}
