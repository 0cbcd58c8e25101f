import { execFile } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

export const getProjectPath = (relativePath) =>
  path.join(import.meta.dirname, "../..", relativePath);

/** Creates a directory that is deleted when the node:test `testContext` ends. */
export function createTemporaryDirectory(testContext) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "kavli-test-"));
  testContext.after(() => fs.rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs a script of the project with only the variables in `env`. Never rejects. */
export function runScript(scriptPath, scriptArguments, { cwd, env = {} } = {}) {
  return new Promise((resolve) => {
    const nodeArguments = [getProjectPath(scriptPath), ...scriptArguments];
    const child = execFile(
      process.execPath,
      nodeArguments,
      { cwd, env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr })
    );
  });
}
