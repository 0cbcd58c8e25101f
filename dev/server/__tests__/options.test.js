import assert from "node:assert/strict";
import { test } from "node:test";

import { findLanHost, formatAddresses } from "../addresses.js";
import { parseExistingFile, parsePort, parseTimestamp } from "../option-parsers.js";

const LOOPBACK_INTERFACE = { family: "IPv4", address: "127.0.0.1", internal: true };

for (const [text, expected] of [
  ["2027-01-25T22:20Z", "2027-01-25T22:20:00Z"],
  ["2027-01-25T22:20:05.5+02:00", "2027-01-25T20:20:05.500Z"],
  ["2027-01-25T22:20", "2027-01-25T20:20:00Z"],
  ["2027-07-25T22:20:10", "2027-07-25T19:20:10Z"],
  ["2027-01-25", "2027-01-24T22:00:00Z"]
]) {
  test(`--now ${text} is ${expected}`, () =>
    assert.equal(parseTimestamp(text), Date.parse(expected)));
}

test("--now refuses an ambiguous or impossible date", () => {
  for (const text of ["01/02/2027", "2027-02-30", "1", ""]) {
    assert.throws(() => parseTimestamp(text), /Expected an ISO 8601 time/);
  }
});

test("--port refuses a value that leaves no room for three ports", () => {
  for (const text of ["0", "65534", "80.5", "abc", ""]) {
    assert.throws(() => parsePort(text), /from 1 to 65533/);
  }
});

test("a relative path starts from where the user ran npm", () => {
  process.env.INIT_CWD = import.meta.dirname;
  assert.equal(parseExistingFile("options.test.js"), import.meta.filename);
});

test("--lan skips loopback, IPv6 and virtual interfaces", () => {
  const lanHost = findLanHost({
    lo: [LOOPBACK_INTERFACE],
    docker0: [{ family: "IPv4", address: "198.51.100.1" }],
    wlan0: [
      { family: "IPv6", address: "2001:db8::7" },
      { family: "IPv4", address: "192.0.2.7" }
    ]
  });
  assert.equal(lanHost, "192.0.2.7");
});

test("--lan fails without a network", () => {
  assert.throws(() => findLanHost({ lo: [LOOPBACK_INTERFACE] }), /no network address/);
});

test("--lan prints the phone's addresses, and the desk on localhost only", async () => {
  const text = await formatAddresses({
    apiPort: 4000,
    deskPort: 4001,
    appPort: 4002,
    lanHost: "192.0.2.7"
  });
  assert.deepEqual(text.match(/\w+:\/\/192\.0\.2\.7:\d+/g), [
    "http://192.0.2.7:4000",
    "exp://192.0.2.7:4002"
  ]);
});
