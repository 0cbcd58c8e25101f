import fs from "node:fs";

import * as z from "zod";

import { OfficeError } from "../core/errors.js";

const MAX_FILE_BYTES = 1024 * 1024;

function parseFile(filePath) {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new Error("no such file");
  if (stats.size > MAX_FILE_BYTES) throw new Error("the file is larger than 1 MB");
  // TextDecoder drops a byte order mark, and `fatal` rejects any encoding other than UTF-8.
  return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(fs.readFileSync(filePath)));
}

/**
 * Returns the JSON file at `filePath` parsed by the zod `schema`. Throws an OfficeError that names
 * the file and each invalid field.
 */
export function readJsonFile(filePath, schema) {
  let json;
  try {
    json = parseFile(filePath);
  } catch (error) {
    throw new OfficeError(`${filePath}: cannot read it as UTF-8 JSON: ${error.message}`);
  }
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    ({ path, message }) => `${filePath}: ${z.core.toDotPath(path) || "top level"}: ${message}`
  );
  throw new OfficeError(problems.join("\n"));
}
