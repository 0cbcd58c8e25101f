import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { createTemporaryDirectory, runScript } from "../../../../test/support/run-script.js";
import { openDatabase } from "../../core/database.js";
import { createOutput } from "../output.js";
import { createOfficeProgram } from "../program.js";

function runOffice(testContext, words, env) {
  return runScript("backend/office.js", words, { cwd: createTemporaryDirectory(testContext), env });
}

const listCommands = (command) => [command, ...command.commands.flatMap(listCommands)];

test("--help needs no settings", async (t) => {
  const { exitCode, stdout } = await runOffice(t, ["tariffs", "publish", "--help"]);
  assert.equal(exitCode, 0);
  assert.match(stdout, /^Usage: office tariffs publish/);
});

test("every command and option has a description", () => {
  const items = listCommands(createOfficeProgram({})).flatMap((command) => [
    { name: command.name(), description: command.description() },
    ...command.options.map(({ flags, description }) => ({ name: flags, description }))
  ]);
  assert.deepEqual(
    items.filter(({ description }) => !description),
    []
  );
});

test("a mistyped command exits with 2 and suggests the right one", async (t) => {
  const { exitCode, stderr } = await runOffice(t, ["tariff"]);
  assert.equal(exitCode, 2);
  assert.match(stderr, /Did you mean tariffs\?/);
});

test("a missing DATA_DIRECTORY exits with 1", async (t) => {
  const { exitCode, stderr } = await runOffice(t, ["audit"]);
  assert.equal(exitCode, 1);
  assert.match(stderr, /DATA_DIRECTORY: missing/);
});

test("a mistyped DATA_DIRECTORY creates no database", async (t) => {
  const dataDirectory = path.join(createTemporaryDirectory(t), "mistyped");
  const { stderr } = await runOffice(t, ["audit"], { DATA_DIRECTORY: dataDirectory });
  assert.match(stderr, /has no database/);
  assert.equal(fs.existsSync(dataDirectory), false);
});

test("paths in .env start at the project, and arguments where the user ran npm", async (t) => {
  const projectDirectory = createTemporaryDirectory(t);
  const userDirectory = createTemporaryDirectory(t);
  fs.writeFileSync(path.join(projectDirectory, ".env"), "DATA_DIRECTORY=data\r\n");
  openDatabase(path.join(projectDirectory, "data")).close();
  const options = { cwd: projectDirectory, env: { INIT_CWD: userDirectory } };
  await runScript("backend/office.js", ["backup", "copy"], options);
  assert.deepEqual(fs.readdirSync(path.join(userDirectory, "copy")), ["kavli.sqlite"]);
});

test("control characters in a table do not reach the terminal", () => {
  const chunks = [];
  const output = createOutput({ stdout: { write: (text) => chunks.push(text) } });
  output.printTable([{ text: "a\u001b[2Jb\nc\u202ed" }]);
  assert.deepEqual(chunks, ["text\n", "a [2Jb c d\n"]);
});
