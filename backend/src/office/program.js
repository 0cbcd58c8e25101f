import { Command } from "commander";

import { registerAccountCommands } from "../account/commands.js";
import { registerBillingCommands } from "../billing/commands.js";
import { registerFeedbackCommands } from "../feedback/commands.js";
import { registerInspectionCommands } from "../inspections/commands.js";
import { registerNetworkCommands } from "../network/commands.js";
import { registerSurveyCommands } from "../surveys/commands.js";

const COMMAND_REGISTRARS = [
  registerNetworkCommands,
  registerAccountCommands,
  registerBillingCommands,
  registerFeedbackCommands,
  registerSurveyCommands,
  registerInspectionCommands
];

/** Builds the office CLI. `getContext` opens the stores on first use, so `--help` needs none. */
export function createOfficeProgram({ getContext, output }) {
  const program = new Command("office").description("Kavli's back office").exitOverride();
  for (const registerCommands of COMMAND_REGISTRARS) {
    registerCommands({ program, getContext, output });
  }
  return program;
}
