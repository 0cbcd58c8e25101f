import { OfficeError } from "../../core/errors.js";

const MAX_QUOTED_LENGTH = 60;

/** A defect in the row being read. The archive adds the file name and line number. */
export class RowError extends Error {}

/** Returns a RowError that quotes the `value` of `column`, followed by `problem`. */
export function createFieldError(column, value, problem) {
  return new RowError(`${column} ${JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH))} ${problem}`);
}

export function createFeedError(fileName, lineNumber, cause) {
  return new OfficeError(`${fileName}, line ${lineNumber}: ${cause}`);
}
