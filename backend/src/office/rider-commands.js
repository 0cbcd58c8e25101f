import { parsePhone } from "@kavli/rules/phone";

import { findUser, findUserByPhone } from "../account/user-store.js";
import { OfficeError } from "../core/errors.js";
import { parseDate } from "./argument-parsers.js";
import { recordAuditEntry } from "./audit-log.js";
import { printRider } from "./print-rider.js";

function requireUser(context, phoneOrId) {
  const phone = parsePhone(phoneOrId);
  const user = phone ? findUserByPhone(context, phone) : findUser(context, phoneOrId.toLowerCase());
  if (!user) throw new OfficeError(`No rider has the phone number or id "${phoneOrId}"`);
  return user;
}

export function registerRiderCommands({ program, getContext, output }) {
  program
    .command("riders")
    .description("look up a rider")
    .command("show")
    .description("show a rider's cards and periods, and the rides and charges of one period")
    .argument("<rider...>", "a phone number in any common form, or a rider id")
    .option("--period <date>", "any date in the period, YYYY-MM-DD; default the latest", parseDate)
    .action((words, { period: date }) => {
      const context = getContext();
      const user = requireUser(context, words.join(" ").trim());
      recordAuditEntry(context, "riders show", { userId: user.id });
      printRider(context, output, user, date);
    });
}
