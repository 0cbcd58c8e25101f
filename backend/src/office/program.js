import { Command } from "commander";

import { registerAccountCommands } from "../account/commands.js";
import { registerBillingCommands } from "../billing/commands.js";
import { registerFeedbackCommands } from "../feedback/commands.js";
import { registerInspectionCommands } from "../inspections/commands.js";
import { registerNetworkCommands } from "../network/commands.js";
import { registerSurveyCommands } from "../surveys/commands.js";
import { registerTariffCommands } from "../tariffs/commands.js";
import { registerMaintenanceCommands } from "./commands.js";
import { registerRiderCommands } from "./rider-commands.js";

const COMMAND_REGISTRARS = [
  registerNetworkCommands,
  registerTariffCommands,
  registerRiderCommands,
  registerAccountCommands,
  registerBillingCommands,
  registerFeedbackCommands,
  registerSurveyCommands,
  registerInspectionCommands,
  registerMaintenanceCommands
];

/** Builds the office CLI. Only actions call `getContext`, so `--help` needs no settings. */
export function createOfficeProgram({ getContext, output }) {
  const program = new Command("office")
    .description("Kavli's back office. Times are Israel's.")
    .showHelpAfterError("(add --help for usage)")
    .exitOverride();
  for (const registerCommands of COMMAND_REGISTRARS) {
    registerCommands({ program, getContext, output });
  }
  return program;
}
