import assert from "node:assert/strict";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import path from "node:path";
import { test } from "node:test";

import { startFakeServices } from "../../dev/server/fake-services.js";
import { createTemporaryDirectory, getProjectPath, runScript } from "../support/run-script.js";
import { startServerProcess } from "../support/server-process.js";

async function waitUntilRefused(url) {
  const isListening = () =>
    fetch(url).then(
      () => true,
      () => false
    );
  while (await isListening());
}

test("with an unedited .env.example, npm start names each required setting", async (t) => {
  const cwd = createTemporaryDirectory(t);
  const example = fs.readFileSync(getProjectPath(".env.example"), "utf8");
  fs.writeFileSync(path.join(cwd, ".env"), example);
  const expectedNames = example
    .match(/^\w+(?==$)/gm)
    .filter((name) => name !== "PUSH_ACCESS_TOKEN");

  const { exitCode, stderr } = await runScript("backend/server.js", [], { cwd });

  assert.equal(exitCode, 1);
  assert.deepEqual(stderr.match(/\w+(?=: missing)/g).sort(), expectedNames.sort());
});

test("on SIGTERM the server", async (t) => {
  const dataDirectory = createTemporaryDirectory(t);
  const { environment, close } = await startFakeServices({ clock: Date, dataDirectory });
  t.after(close);
  const server = await startServerProcess({ dataDirectory, environment });
  t.after(() => server.stop("SIGKILL"));
  const headers = { "Content-Type": "application/json", Expect: "100-continue" };
  const request = http.request(`${server.url}/auth/otp`, { method: "POST", headers, agent: false });
  await once(request, "continue");

  const exitCodePromise = server.stop("SIGTERM");
  await waitUntilRefused(`${server.url}/health`);

  await t.test("completes a request in progress", async () => {
    const [response] = await once(request.end('{"phone":"0501234567"}'), "response");
    assert.equal(response.resume().statusCode, 200);
  });

  await t.test("exits with 0", async () => assert.equal(await exitCodePromise, 0));

  await t.test("closes the database, which removes its write-ahead log", () => {
    assert.equal(fs.existsSync(path.join(dataDirectory, "kavli.sqlite-wal")), false);
  });
});
