import path from "node:path";

import { parsePositiveInteger } from "./argument-parsers.js";
import { listAuditEntries, recordAuditEntry } from "./audit-log.js";
import { createBackup } from "./backup.js";
import { formatTimestamp } from "./format.js";

export function registerMaintenanceCommands({ program, getContext, output }) {
  program
    .command("audit")
    .description("show who did what with these commands, newest first")
    .option("--action <prefix>", 'only actions that start with this, such as "tariffs"')
    .option("--limit <count>", "most entries to show", parsePositiveInteger, 50)
    .action(({ action: actionPrefix = "", limit }) => {
      const context = getContext();
      const rows = listAuditEntries(context, { actionPrefix, limit }).map((entry) => ({
        time: formatTimestamp(context, entry.createdAt),
        operator: entry.operator,
        action: entry.action,
        details: entry.detailsJson
      }));
      output.printTable(rows, "The audit log has no such entry.");
    });

  program
    .command("backup")
    .description("copy all data while the server runs; the copy works as a DATA_DIRECTORY")
    .argument("<directory>", "a new or empty directory")
    .action(async (directory) => {
      const context = getContext();
      const outputDirectory = path.resolve(directory);
      const byteCount = await createBackup(context, outputDirectory);
      recordAuditEntry(context, "backup", { outputDirectory });
      const megabytes = (byteCount / 1e6).toFixed(1);
      output.printLine(`Backed up and verified ${megabytes} MB in ${outputDirectory}`);
    });
}
