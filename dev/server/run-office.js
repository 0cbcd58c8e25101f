import { createOutput } from "../../backend/src/office/output.js";
import { createOfficeProgram } from "../../backend/src/office/program.js";

/** Runs an office command in this process. Resolves to its stdout, or rejects with its error. */
export async function runOffice(context, commandArguments) {
  const chunks = [];
  const stdout = { write: (text) => chunks.push(text) };
  const output = createOutput({ stdout, stderr: { write() {} } });
  const program = createOfficeProgram({ getContext: () => context, output });
  await program.parseAsync(commandArguments, { from: "user" });
  return chunks.join("");
}
