import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import { findFreePortRange, startDevProcess } from "../../../test/support/dev-process.js";
import {
  createTemporaryDirectory,
  getProjectPath,
  runScript
} from "../../../test/support/run-script.js";
import { waitUntilHealthy } from "../../../test/support/server-process.js";
import { createSampleFeed } from "../../network/sample-feed.js";
import { createZip } from "../../network/sample-network.js";
import { SAMPLE_SIGN_UP } from "../../seed/test-riders.js";
import { startHttpServer } from "../http-server.js";

async function runUntilExit(dataDirectory, ...flags) {
  const port = await findFreePortRange();
  return runScript("dev/server/main.js", [
    "--no-app",
    "--port",
    port,
    "--data",
    dataDirectory,
    ...flags
  ]);
}

const getClockDate = async ({ desk }) => (await desk.get("/status")).body.now.slice(0, 10);

test("three runs on one data directory", async (t) => {
  const directory = createTemporaryDirectory(t);
  const feedPath = path.join(directory, "feed.zip");
  fs.writeFileSync(feedPath, await createZip(createSampleFeed()));
  const flags = ["--no-app", "--gtfs", feedPath, "--now", "2027-03-01T10:00:00Z"];
  const runDevOffice = (...words) =>
    runScript("dev/server/office.js", [...words, "--data", directory]);
  let server = await startDevProcess(directory, flags);
  t.after(() => server.stop());
  const getUserId = async () =>
    (await (await server.signIn(SAMPLE_SIGN_UP.phone)).get("/me")).body.user.id;
  const firstUserId = await getUserId();
  await server.desk.post("/clock", { now: "2027-03-05T10:00:00Z" });

  await t.test("dev:office runs on the dev clock", async () => {
    await runDevOffice("inspectors", "issue", "Test device");
    const { stdout } = await runDevOffice("audit", "--limit", "1");
    assert.match(stdout, /2027-03-05 12:.* inspectors issue/);
  });

  await t.test("a second server cannot use the directory", async () => {
    const { stderr } = await runUntilExit(directory, "--reset");
    assert.match(stderr, /^error: Another npm run dev uses /);
  });

  await t.test("the first run imports the feed", async () => {
    assert.match((await server.stop("SIGKILL")).stdout, /Importing feed\.zip/);
  });

  server = await startDevProcess(directory, flags);

  await t.test("the second run keeps the clock", async () => {
    assert.equal(await getClockDate(server), "2027-03-05");
  });

  await t.test("the second run keeps the riders", async () => {
    assert.equal(await getUserId(), firstUserId);
  });

  const secondRun = await server.stop("SIGINT");

  await t.test("the second run does not import the feed again", () => {
    assert.doesNotMatch(secondRun.stdout, /Importing/);
  });

  await t.test("Ctrl-C exits with 0", () => assert.equal(secondRun.exitCode, 0));

  server = await startDevProcess(directory, [...flags, "--reset"]);

  await t.test("--reset restarts the clock", async () => {
    assert.equal(await getClockDate(server), "2027-03-01");
  });

  await t.test("--reset deletes the riders", async () => {
    assert.notEqual(await getUserId(), firstUserId);
  });

  await t.test("--reset keeps other files", () => assert.ok(fs.existsSync(feedPath)));
});

test("--reset refuses the data of a real server", async (t) => {
  const databasePath = path.join(createTemporaryDirectory(t), "kavli.sqlite");
  fs.writeFileSync(databasePath, "production data");
  const { stderr } = await runUntilExit(path.dirname(databasePath), "--reset");
  assert.match(stderr, /has a kavli\.sqlite that npm run dev did not create/);
  assert.equal(fs.readFileSync(databasePath, "utf8"), "production data");
});

test("names a port that is in use", async (t) => {
  const port = await findFreePortRange();
  const otherServer = await startHttpServer(undefined, { port: port + 1 });
  t.after(otherServer.close);
  const { exitCode, stderr } = await runUntilExit(createTemporaryDirectory(t), "--port", port);
  assert.equal(exitCode, 1);
  assert.ok(stderr.startsWith(`error: Port ${port + 1} is in use`), stderr);
});

test("SIGTERM to npm stops the server", async (t) => {
  const port = await findFreePortRange();
  const url = `http://127.0.0.1:${port}`;
  const flags = ["--no-app", "--port", port, "--data", createTemporaryDirectory(t)];
  const npm = spawn("npm", ["run", "--no-update-notifier", "dev", "--", ...flags], {
    cwd: getProjectPath(".")
  });
  await waitUntilHealthy(url, npm);
  npm.kill("SIGTERM");
  // The server shares npm's stdout, so "close" follows the exit of both.
  await once(npm, "close", { signal: AbortSignal.timeout(60_000) });
  await assert.rejects(fetch(`${url}/health`));
});
