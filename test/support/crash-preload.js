/**
 * Preloaded into backend/server.js by the crash test, which controls it through a JSON file of
 * { clockOffsetMs, killAfterWriteCount }. It shifts the clock, and sends this process SIGKILL right
 * after that many billing writes and commits.
 */
import fs from "node:fs";

import Sqlite from "better-sqlite3";

const COUNTED_SQL = /^(COMMIT|(INSERT INTO|UPDATE) (periods|charges|charge_attempts)\b)/;

const readControls = () => JSON.parse(fs.readFileSync(process.env.CRASH_CONTROL_PATH, "utf8"));

const getSystemTime = Date.now;
Date.now = () => getSystemTime() + readControls().clockOffsetMs;

const statementPrototype = Object.getPrototypeOf(new Sqlite(":memory:").prepare("SELECT 1"));
const runStatement = statementPrototype.run;
let writeCount = 0;

statementPrototype.run = function runAndCountStatement(...parameters) {
  const result = runStatement.apply(this, parameters);
  const { killAfterWriteCount } = readControls();
  if (killAfterWriteCount && COUNTED_SQL.test(this.source)) {
    writeCount += 1;
    if (writeCount === killAfterWriteCount) process.kill(process.pid, "SIGKILL");
  }
  return result;
};
