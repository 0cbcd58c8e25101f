import fs from "node:fs/promises";
import path from "node:path";

import { getLocalizedText } from "@kavli/rules/languages";
import { MODES } from "@kavli/rules/modes";
import { getIsraelDate } from "@kavli/rules/time";
import { Option } from "commander";

import { OfficeError } from "../core/errors.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { registerAvailabilityCommands } from "./availability-commands.js";
import { searchLines } from "./line-search.js";
import { listStickers } from "./stickers.js";

function printImportSummary(context, output, summary) {
  const { lineCount, stopCount, tripCount, lastServiceDate, lineIdsWithNewFirstStop } = summary;
  output.printLine(`Imported ${lineCount} lines, ${stopCount} stops and ${tripCount} trips.`);
  output.printLine(`Validator codes: ${summary.newCodeCount} new, ${summary.freeCodeCount} free.`);
  output.printLine(`Lines retired: ${summary.retiredLineCount}.`);
  output.printLine(`Routes skipped (another mode, or no trips): ${summary.skippedRouteCount}.`);
  if (lineIdsWithNewFirstStop.length > 0) {
    const lineIds = lineIdsWithNewFirstStop.join(", ");
    output.printLine(`These lines have a new first stop and need new vehicle stickers: ${lineIds}`);
  }
  const today = getIsraelDate(context.clock.now(), context.getPricing().utcOffsets);
  output.printLine(
    lastServiceDate < today
      ? `The timetable ended on ${lastServiceDate}: riders can pay, but get no journey plans.`
      : `The timetable runs until ${lastServiceDate}.`
  );
}

async function importFeed(context, output, zipPath) {
  const { importNetwork } = await import("./import-network.js");
  const summary = await importNetwork(context, zipPath, { onProgress: output.printStatus });
  recordAuditEntry(context, "network import", { fileName: path.basename(zipPath), ...summary });
  printImportSummary(context, output, summary);
}

function formatLineRow({ lineKey, line }) {
  const isStationNetwork = line.id === null;
  return {
    id: line.id ?? lineKey,
    mode: line.mode,
    stops: line.stops.length,
    number: line.number,
    operator: getLocalizedText(line.operatorName, "en"),
    from: isStationNetwork ? "" : getLocalizedText(line.stops[0].name, "en"),
    to: getLocalizedText(line.headsign, "en")
  };
}

async function writeStickerFile(context, { lineId, filePath, allStops }) {
  const lineStickers = listStickers(context, { lineId });
  if (lineStickers.length === 0) {
    throw new OfficeError(`No line has the id ${lineId}. "network lines" lists the ids.`);
  }
  const isStationNetwork = lineStickers[0].lineId === null;
  const stickers = allStops || isStationNetwork ? lineStickers : lineStickers.slice(0, 1);
  const { renderStickerSheet } = await import("./sticker-sheet.js");
  await fs.writeFile(filePath, await renderStickerSheet(stickers), { flag: "wx" });
  return stickers;
}

export function registerNetworkCommands({ program, getContext, output }) {
  const network = program.command("network").description("lines, stops and stickers");

  network
    .command("import")
    .description("replace the network with a GTFS feed; a running server switches to it")
    .argument("<file>", "the Ministry of Transport's GTFS zip")
    .action((zipPath) => importFeed(getContext(), output, zipPath));

  network
    .command("lines")
    .description("find lines and station networks")
    .argument("[words...]", "a line number or id, and words of an operator, end stop or town")
    .addOption(new Option("--mode <mode>", "only this mode").choices(MODES))
    .action((words, { mode }) => {
      const lineVersions = searchLines(getContext(), { query: words.join(" "), mode });
      output.printTable(lineVersions.map(formatLineRow), "No line matches.");
    });

  network
    .command("stickers")
    .description("write a line's vehicle sticker, or a network's station stickers, for printing")
    .argument("<line-id>", 'an id from "network lines"')
    .argument("<file>", "the HTML file to create")
    .option("--all-stops", "include the code of every stop of the line")
    .action(async (lineId, filePath, { allStops }) => {
      const stickers = await writeStickerFile(getContext(), { lineId, filePath, allStops });
      const disabledCount = stickers.filter((sticker) => !sticker.enabled).length;
      output.printLine(`Stickers in ${filePath}: ${stickers.length} (${disabledCount} disabled).`);
    });

  registerAvailabilityCommands({ program, getContext, output });
}
