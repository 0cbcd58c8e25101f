import { gzipSync } from "node:zlib";

import { calculateChecksum } from "@kavli/rules/catalogue-manifest";
import { encodeCatalogueParts } from "@kavli/rules/catalogue-parts";

import { writeSearchIndex } from "../stop-search.js";
import { buildLines } from "./build-lines.js";
import { createPayableVersions } from "./payable-versions.js";
import { writeLines } from "./write-lines.js";
import { writeStops } from "./write-stops.js";
import { writeTimetable } from "./write-timetable.js";

/** Compresses the parts here, so that the server only copies bytes. */
function writeCatalogue(file, { lines, stops }) {
  for (const { name, text } of encodeCatalogueParts({ lines, stops })) {
    const gzipBody = gzipSync(text, { level: 9 });
    file.run(
      "INSERT INTO catalogue_parts VALUES (?, ?, ?)",
      name,
      calculateChecksum(text),
      gzipBody
    );
  }
}

/** Fills the empty network `file` from `feed`, carrying forward what only `previousFile` has. */
export function writeNetwork(file, { feed, previousFile, registry }) {
  const stops = writeStops(file, previousFile, feed.routes);
  const stopIndexesById = new Map(stops.map((stop, stopIndex) => [stop.id, stopIndex]));
  writeTimetable(file, feed, stopIndexesById);
  writeSearchIndex(file, stops);
  const lines = buildLines(feed.routes, registry);
  const versions = createPayableVersions(file, { previousFile, lines, registry, stopIndexesById });
  writeCatalogue(file, { lines: writeLines(file, previousFile, versions), stops });
}
