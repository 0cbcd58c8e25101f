import { getLocalizedText } from "@kavli/rules/languages";
import { MODES } from "@kavli/rules/modes";
import { parseValidatorCode } from "@kavli/rules/sticker";
import { Argument } from "commander";

import { OfficeError } from "../core/errors.js";
import { recordAuditEntry } from "../office/audit-log.js";
import { readAvailability, setModeEnabled, setValidatorEnabled } from "./availability-store.js";

const ACTIONS = [
  { verb: "enable", isEnabled: true },
  { verb: "disable", isEnabled: false }
];

const formatState = (isEnabled) => (isEnabled ? "enabled" : "disabled");

function getBoarding({ network }, codeText) {
  const code = parseValidatorCode(codeText);
  if (!code) throw new OfficeError(`"${codeText}" is not a six-digit validator code`);
  const boarding = network.resolveValidator(code);
  if (!boarding) throw new OfficeError(`No validator has the code ${code}`);
  return boarding;
}

function formatValidatorRow({ validator, line, stopIndex }) {
  return {
    code: validator.code,
    state: formatState(validator.enabled),
    mode: validator.mode,
    lineId: validator.lineId,
    stopId: validator.stopId,
    number: line.number,
    stop: getLocalizedText(line.stops[stopIndex].name, "en")
  };
}

function changeMode(context, mode, { verb, isEnabled }) {
  context.database.transaction(() => {
    setModeEnabled(context.database, mode, isEnabled);
    recordAuditEntry(context, `modes ${verb}`, { mode });
  });
  return `Mode ${mode} is ${formatState(isEnabled)}.`;
}

function changeValidator(context, codeText, { verb, isEnabled }) {
  const { validator } = getBoarding(context, codeText);
  const { code, mode } = validator;
  context.database.transaction(() => {
    setValidatorEnabled(context.database, validator, isEnabled);
    recordAuditEntry(context, `validators ${verb}`, { code });
  });
  if (getBoarding(context, code).validator.enabled === isEnabled) {
    return `Validator ${code} is ${formatState(isEnabled)}.`;
  }
  return context.network.isModeEnabled(mode)
    ? `Validator ${code} is retired. It will work once an import restores its stop on its line.`
    : `Validator ${code} will work once mode ${mode} is enabled.`;
}

export function registerAvailabilityCommands({ program, getContext, output }) {
  const modes = program.command("modes").description("which modes accept payment");
  const validators = program.command("validators").description("which validators accept payment");

  modes
    .command("list")
    .description("show the state of each mode")
    .action(() => {
      const { network } = getContext();
      const formatRow = (mode) => ({ mode, state: formatState(network.isModeEnabled(mode)) });
      output.printTable(MODES.map(formatRow));
    });

  validators
    .command("show <code>")
    .description("show the line, stop and state of a validator")
    .action((code) => output.printTable([formatValidatorRow(getBoarding(getContext(), code))]));

  validators
    .command("list-disabled")
    .description("list the validators that were disabled one by one")
    .action(() => {
      const { disabledCodes } = readAvailability(getContext().database);
      const boardings = disabledCodes.map((code) => getBoarding(getContext(), code));
      output.printTable(boardings.map(formatValidatorRow), "No validator is disabled.");
    });

  for (const action of ACTIONS) {
    modes
      .command(action.verb)
      .description(`${action.verb} payment on a mode`)
      .addArgument(new Argument("<mode>", "the mode").choices(MODES))
      .action((mode) => output.printLine(changeMode(getContext(), mode, action)));
    validators
      .command(`${action.verb} <code>`)
      .description(`${action.verb} payment at one validator`)
      .action((code) => output.printLine(changeValidator(getContext(), code, action)));
  }
}
