import { CommanderError } from "commander";

import { openContext } from "../context.js";
import { ConfigError } from "../core/config.js";
import { OfficeError } from "../core/errors.js";
import { createLogger } from "../core/logger.js";
import { createOutput } from "./output.js";
import { createOfficeProgram } from "./program.js";

const FAILURE_EXIT_CODE = 1;
const USAGE_EXIT_CODE = 2;

/** Returns the message for an error that the operator can act on, or null for a defect. */
function describeError(error) {
  if (error.code === "SQLITE_BUSY") return "The database is locked by another process. Try again.";
  const isSystemError =
    Boolean(error.syscall) || /^SQLITE_(CANTOPEN|FULL|READONLY)/.test(error.code);
  const isExpected = isSystemError || error instanceof OfficeError || error instanceof ConfigError;
  return isExpected ? error.message : null;
}

/** A reader such as `head` may close the pipe before the output ends. */
function ignoreBrokenPipe(error) {
  if (error.code !== "EPIPE") throw error;
}

/**
 * Runs the command in process.argv and sets the exit code. `loadDependencies(command)` returns the
 * { config, clock } for it. `options` are additional commander options of the whole program.
 */
export async function runOfficeCli({ loadDependencies, options = [] }) {
  const output = createOutput(process);
  process.stdout.on("error", ignoreBrokenPipe);
  let context;
  const program = createOfficeProgram({ getContext: () => context, output });
  for (const option of options) program.addOption(option);
  program.hook("preAction", (_program, command) => {
    context = openContext({
      ...loadDependencies(command),
      logger: createLogger("warn", process.stderr)
    });
    // npm runs scripts in the project root. Path arguments are relative to where the user ran it.
    process.chdir(process.env.INIT_CWD ?? ".");
  });

  try {
    await program.parseAsync();
  } catch (error) {
    if (error instanceof CommanderError) {
      process.exitCode = error.exitCode === 0 ? 0 : USAGE_EXIT_CODE;
      return;
    }
    const message = describeError(error);
    if (!message) throw error;
    for (const line of `error: ${message}`.split("\n")) output.printStatus(line);
    process.exitCode = FAILURE_EXIT_CODE;
  } finally {
    context?.close();
  }
}
