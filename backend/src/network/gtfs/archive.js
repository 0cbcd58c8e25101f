/** Streams the CSV files of a GTFS zip. */
import { pipeline, Transform } from "node:stream";
import { crc32, createInflateRaw } from "node:zlib";

import Papa from "papaparse";
import yauzl from "yauzl";

import { OfficeError } from "../../core/errors.js";
import { createFeedError, RowError } from "./feed-errors.js";

// yauzl inflates 16 KB at a time, and then much of an import is spent waiting for the thread pool.
const INFLATE_CHUNK_BYTES = 64 * 1024;
const PROGRESS_ROW_INTERVAL = 500_000;
// After an unclosed quote, the parser would buffer and rescan the rest of the file.
const MAX_CHUNKS_PER_ROW = 16;

const isBlankRow = (fields) => fields[0].trim() === "" && fields.join("").trim() === "";

/** Returns the text stream of `entry`. It verifies the CRC-32, which yauzl does not. */
async function openTextStream(zipFile, entry) {
  if (!entry.canDecodeFileData()) {
    throw new OfficeError(`${entry.fileName} is encrypted, or compressed other than by deflate`);
  }
  let checksum = 0;
  const verifier = new Transform({
    encoding: "utf8",
    transform(chunk, _encoding, callback) {
      checksum = crc32(chunk, checksum);
      callback(null, chunk);
    },
    flush: (callback) => callback(checksum === entry.crc32 ? null : new Error("CRC-32 mismatch"))
  });
  const rawStream = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
  const isStored = entry.compressionMethod === 0;
  const inflaters = isStored ? [] : [createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES })];
  // pipeline destroys `verifier` with any error, so the reader of `verifier` receives it.
  return pipeline(rawStream, ...inflaters, verifier, () => {});
}

/** Calls `onRow(fields, lineNumber)` for each row of `stream` that is not blank. */
function parseCsv(stream, fileName, onRow) {
  let lineNumber = 1;
  let chunksWithoutRow = 0;

  function handleChunk({ data, errors }) {
    chunksWithoutRow = data.length === 0 ? chunksWithoutRow + 1 : 0;
    if (chunksWithoutRow > MAX_CHUNKS_PER_ROW) {
      throw new RowError("the row does not end; check for an unclosed quote");
    }
    const malformedFields = data[errors[0]?.row];
    for (const fields of data) {
      if (fields === malformedFields) throw new RowError("a quoted field is not closed");
      if (!isBlankRow(fields)) onRow(fields, lineNumber);
      lineNumber += 1;
    }
  }

  return new Promise((resolve, reject) => {
    stream.on("error", (error) => {
      reject(new OfficeError(`${fileName} is damaged inside the zip: ${error.message}`));
    });
    Papa.parse(stream, {
      delimiter: ",",
      // Fields are trimmed, which removes the CR of a CRLF, so a file may mix both line endings.
      newline: "\n",
      // Despite its name, the split-based fast mode is the slower one on short fields.
      fastMode: false,
      beforeFirstChunk: (text) => text.replace(/^\ufeff/, ""),
      chunk: handleChunk,
      complete: resolve,
      error(error) {
        stream.destroy();
        const isRowError = error instanceof RowError;
        reject(isRowError ? createFeedError(fileName, lineNumber, error.message) : error);
      }
    });
  });
}

function parseHeader(fields, requiredColumns) {
  const names = fields.map((name) => name.trim().toLowerCase());
  const missingName = requiredColumns.find((name) => !names.includes(name));
  if (missingName) {
    throw new RowError(
      `the header has no column ${missingName} (expected comma-separated UTF-8, header first)`
    );
  }
  return Object.fromEntries(names.map((name, index) => [name, index]));
}

async function openZipFile(zipPath) {
  let zipFile;
  try {
    zipFile = await yauzl.openPromise(zipPath, { autoClose: false });
    const entries = [];
    for await (const entry of zipFile.eachEntry()) entries.push(entry);
    return { zipFile, entries };
  } catch (error) {
    zipFile?.close();
    throw new OfficeError(`Cannot read ${zipPath} as a zip file: ${error.message}`);
  }
}

/** Opens the feed at `zipPath`. `onProgress` receives lines of text. The caller calls `close`. */
export async function openArchive(zipPath, onProgress) {
  const { zipFile, entries } = await openZipFile(zipPath);

  /** Ignores directories, which appear when someone zips a feed's directory instead of its files. */
  function findEntry(fileName) {
    const matches = entries.filter((entry) => entry.fileName.split("/").at(-1) === fileName);
    if (matches.length > 1) throw new OfficeError(`The zip has more than one ${fileName}`);
    return matches[0];
  }

  /** Calls `onRow(fields, columns, lineNumber)`, where `columns` maps a name to a field index. */
  async function readRows(fileName, requiredColumns, onRow) {
    const entry = findEntry(fileName);
    if (!entry) throw new OfficeError(`The zip has no ${fileName}`);
    let columns;
    let columnCount;
    let rowCount = 0;
    const reportProgress = () => onProgress(`${fileName}: ${rowCount} rows`);
    await parseCsv(await openTextStream(zipFile, entry), fileName, (fields, lineNumber) => {
      if (!columns) {
        columns = parseHeader(fields, requiredColumns);
        columnCount = fields.length;
        return;
      }
      if (fields.length !== columnCount) {
        throw new RowError(`expected ${columnCount} fields, found ${fields.length}`);
      }
      onRow(fields, columns, lineNumber);
      rowCount += 1;
      if (rowCount % PROGRESS_ROW_INTERVAL === 0) reportProgress();
    });
    if (!columns) throw new OfficeError(`${fileName} is empty`);
    reportProgress();
  }

  /** Calls `onRecord(record, lineNumber)`, where `record` maps a column name to its trimmed text. */
  function readRecords(fileName, requiredColumns, onRecord) {
    return readRows(fileName, requiredColumns, (fields, columns, lineNumber) => {
      const record = {};
      for (const name in columns) {
        record[name] = fields[columns[name]].trim();
        if (record[name].includes("\ufffd")) throw new RowError(`${name} is not valid UTF-8`);
        if (record[name].includes("\n")) throw new RowError(`${name} contains a line break`);
      }
      const emptyName = requiredColumns.find((name) => record[name] === "");
      if (emptyName) throw new RowError(`${emptyName} is empty`);
      onRecord(record, lineNumber);
    });
  }

  return {
    hasFile: (fileName) => findEntry(fileName)?.uncompressedSize > 0,
    readRows,
    readRecords,
    close: () => zipFile.close()
  };
}
