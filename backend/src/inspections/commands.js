import { OfficeError } from "../core/errors.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { formatTimestamp } from "../office/format.js";
import { createInspector, listInspectors, revokeInspector } from "./inspector-store.js";

export function registerInspectionCommands({ program, getContext, output }) {
  const group = program.command("inspectors").description("manage the keys of inspectors' devices");

  group
    .command("issue")
    .description("issue a key and print it once")
    .argument("<label>", "who or what holds the key, such as a device's serial number")
    .action((label) => {
      const context = getContext();
      const { id, key } = context.database.transaction(() => {
        const inspector = createInspector(context, label);
        recordAuditEntry(context, "inspectors issue", { inspectorId: inspector.id });
        return inspector;
      });
      output.printStatus(`Issued inspector key ${id}. It cannot be shown again:`);
      output.printLine(key);
    });

  group
    .command("revoke")
    .description("revoke a key at once")
    .argument("<id>", 'an id from "inspectors list"')
    .action((id) => {
      const context = getContext();
      context.database.transaction(() => {
        if (!revokeInspector(context, id)) {
          throw new OfficeError(`No active inspector key has the id "${id}"`);
        }
        recordAuditEntry(context, "inspectors revoke", { inspectorId: Number(id) });
      });
      output.printLine(`Revoked inspector key ${id}.`);
    });

  group
    .command("list")
    .description("list the keys that were issued")
    .action(() => {
      const context = getContext();
      const rows = listInspectors(context).map((inspector) => ({
        ...inspector,
        createdAt: formatTimestamp(context, inspector.createdAt),
        revokedAt: formatTimestamp(context, inspector.revokedAt)
      }));
      output.printTable(rows, "No inspector key has been issued.");
    });
}
