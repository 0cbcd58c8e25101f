import { OfficeError } from "../../backend/src/core/errors.js";
import { runOfficeCli } from "../../backend/src/office/run-cli.js";
import { createDataOption, readDevState } from "./dev-state.js";
import { createOffsetClock } from "./offset-clock.js";

function loadDependencies(command) {
  const { data: dataDirectory } = command.optsWithGlobals();
  const state = readDevState(dataDirectory);
  if (!state?.seed)
    throw new OfficeError(`${dataDirectory} has no dev data. Run npm run dev first.`);
  return { config: { dataDirectory }, clock: createOffsetClock(state.clockOffsetMs) };
}

await runOfficeCli({ loadDependencies, options: [createDataOption()] });
