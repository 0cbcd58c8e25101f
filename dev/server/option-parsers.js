/** Parsers for command-line option values, in commander's form. */
import fs from "node:fs";
import path from "node:path";

import { InvalidArgumentError } from "commander";

import { timestampSchema } from "./timestamp-schema.js";

// The desk and the app take the two ports after the API's.
const MAX_API_PORT = 65533;

/** npm runs scripts in the project root, and keeps the user's working directory in INIT_CWD. */
export function resolveUserPath(userPath) {
  return path.resolve(process.env.INIT_CWD ?? "", userPath);
}

export function parseExistingFile(userPath) {
  const filePath = resolveUserPath(userPath);
  if (!fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new InvalidArgumentError(`There is no file at ${filePath}.`);
  }
  return filePath;
}

export function parsePort(text) {
  const port = Number(text);
  if (!Number.isInteger(port) || port < 1 || port > MAX_API_PORT) {
    throw new InvalidArgumentError(`Expected an integer from 1 to ${MAX_API_PORT}.`);
  }
  return port;
}

export function parseTimestamp(text) {
  const result = timestampSchema.safeParse(text);
  if (!result.success) throw new InvalidArgumentError(`${result.error.issues[0].message}.`);
  return result.data;
}
