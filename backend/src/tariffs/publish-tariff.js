import { tariffSchema } from "@kavli/rules/tariff";
import { getIsraelDate } from "@kavli/rules/time";

import { OfficeError } from "../core/errors.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { readJsonFile } from "../office/json-file.js";

export function getCurrentDate(context) {
  return getIsraelDate(context.clock.now(), context.getPricing().utcOffsets);
}

function deleteTariff({ database }, startsOn) {
  return database.run("DELETE FROM tariffs WHERE startsOn = ?", startsOn).changes > 0;
}

/** Publishes the future tariff in `filePath`, replacing one with the same `startsOn`. */
export function publishTariffFile(context, filePath) {
  const tariff = readJsonFile(filePath, tariffSchema);
  const { startsOn } = tariff;
  return context.database.transaction(() => {
    const today = getCurrentDate(context);
    if (startsOn <= today) {
      throw new OfficeError(`${filePath}: startsOn: ${startsOn} is not after today (${today})`);
    }
    const isReplacement = deleteTariff(context, startsOn);
    const sql = "INSERT INTO tariffs (startsOn, tariffJson) VALUES (?, ?)";
    context.database.run(sql, startsOn, JSON.stringify(tariff));
    recordAuditEntry(context, "tariffs publish", { startsOn, isReplacement });
    return { startsOn, isReplacement };
  });
}

/** Deletes the tariff that would start on the future date `startsOn`. */
export function withdrawTariff(context, startsOn) {
  context.database.transaction(() => {
    const isDeleted = startsOn > getCurrentDate(context) && deleteTariff(context, startsOn);
    if (!isDeleted) throw new OfficeError(`No future tariff starts on ${startsOn}`);
    recordAuditEntry(context, "tariffs withdraw", { startsOn });
  });
}
