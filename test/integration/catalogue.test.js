import assert from "node:assert/strict";
import { test } from "node:test";

import { convertSerialToCode } from "@kavli/rules/catalogue-codes";
import fc from "fast-check";

import { importLines } from "../../backend/src/network/__tests__/network-fixtures.js";
import { SAMPLE_LINES } from "../../dev/network/sample-lines.js";
import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { createCatalogue } from "../../mobile/src/catalogue/catalogue.js";
import { createApiClient } from "../../mobile/src/services/create-api-client.js";
import { createMemoryFiles } from "../support/memory-files.js";
import { startTestBackend } from "../support/test-backend.js";

const LOGIN_PAGE = "<html>Sign in to the Wi-Fi</html>";
// Line 18 gains stop 124 and loses its first stop and most others. Line 18א is retired.
const CHANGED_LINES = [{ ...SAMPLE_LINES[0], stopIds: [102, 124, 116] }, ...SAMPLE_LINES.slice(2)];

const rejectRequest = () => Promise.reject(new Error("The request was dropped"));
const getStatus = (catalogue) => catalogue.store.getState().status;

/** Returns a phone with no catalogue. A test may replace `phone.interceptRequest`. */
async function createPhone(t, backendOptions) {
  const backend = await startTestBackend(t, backendOptions);
  const { token } = await backend.createRider({ card: null });
  const client = createApiClient({
    baseURL: backend.url,
    getToken: () => token,
    getLanguage: () => "en"
  });
  const apiClient = {
    get(path, options) {
      phone.requestedNames.push(path.split("/")[2] ?? "manifest");
      return phone.interceptRequest(phone.requestedNames.at(-1)) || client.get(path, options);
    }
  };
  const phone = {
    files: createMemoryFiles(),
    requestedNames: [],
    interceptRequest: () => null,
    startApp: () => createCatalogue({ files: phone.files, apiClient })
  };
  return { backend, phone, catalogue: phone.startApp() };
}

/** Returns a phone with the sample catalogue, and the code and boarding of line 18's first stop. */
async function createReadyPhone(t) {
  const { backend, phone, catalogue } = await createPhone(t);
  await catalogue.refresh();
  phone.requestedNames = [];
  const code = getSampleTrip(backend.context, "bus8Km").validatorCode;
  return {
    backend,
    phone,
    catalogue,
    code,
    boarding: backend.context.network.resolveValidator(code)
  };
}

test("the status goes from missing through downloading to ready", async (t) => {
  const { catalogue } = await createPhone(t);
  const statuses = [getStatus(catalogue)];
  catalogue.store.subscribe(({ status }) => statuses.push(status));
  await catalogue.refresh();
  assert.deepEqual(statuses, ["missing", "downloading", "ready"]);
});

test("a server with no network leaves the status missing", async (t) => {
  const { catalogue } = await createPhone(t, { importNetwork() {} });
  await catalogue.refresh();
  assert.equal(getStatus(catalogue), "missing");
});

test("the phone and the server resolve every code alike", async (t) => {
  const { backend, catalogue } = await createReadyPhone(t);
  for (let serial = 0; serial < 300; serial += 1) {
    const code = convertSerialToCode(serial);
    assert.deepEqual(
      await catalogue.findBoarding(code),
      backend.context.network.resolveValidator(code)
    );
  }
});

test("after an update, the phone lacks only codes that the server has disabled", async (t) => {
  const { backend, catalogue } = await createReadyPhone(t);
  await importLines(backend.context, CHANGED_LINES);
  await catalogue.refresh();
  for (let serial = 0; serial < 300; serial += 1) {
    const code = convertSerialToCode(serial);
    const expected = backend.context.network.resolveValidator(code);
    const actual = await catalogue.findBoarding(code);
    if (actual || expected?.validator.enabled) assert.deepEqual(actual, expected);
  }
});

test("after a restart, the catalogue works with no request", async (t) => {
  const { phone, code, boarding } = await createReadyPhone(t);
  const catalogue = phone.startApp();
  assert.deepEqual(await catalogue.findBoarding(code), boarding);
  assert.equal(getStatus(catalogue), "ready");
  assert.deepEqual(phone.requestedNames, []);
});

test("a refresh of a current catalogue writes no file", async (t) => {
  const { phone, catalogue } = await createReadyPhone(t);
  const writeText = t.mock.method(phone.files, "writeText");
  assert.equal(await catalogue.refresh(), true);
  assert.equal(writeText.mock.callCount(), 0);
});

test("concurrent refreshes of a current catalogue fetch one manifest", async (t) => {
  const { phone, catalogue } = await createReadyPhone(t);
  await Promise.all([catalogue.refresh(), catalogue.refresh()]);
  assert.deepEqual(phone.requestedNames, ["manifest"]);
});

test("a new running time fetches only the part with that line", async (t) => {
  const { backend, phone, catalogue } = await createReadyPhone(t);
  await importLines(backend.context, SAMPLE_LINES.with(0, { ...SAMPLE_LINES[0], speedKmh: 9 }));
  await catalogue.refresh();
  assert.deepEqual(phone.requestedNames, ["manifest", "lines-0"]);
});

test("an update deletes the replaced parts and no other file", async (t) => {
  const { backend, phone, catalogue } = await createReadyPhone(t);
  await phone.files.writeText("other.json", "{}");
  const expectedCount = (await phone.files.listFiles()).length;
  await importLines(backend.context, CHANGED_LINES);
  await catalogue.refresh();
  assert.equal((await phone.files.listFiles()).length, expectedCount);
  assert.equal(await phone.files.readText("other.json"), "{}");
});

test("a refresh brings the office's changes to modes and validators", async (t) => {
  const { backend, catalogue, code } = await createReadyPhone(t);
  await backend.runOffice("modes", "enable", "lightrail");
  await backend.runOffice("validators", "disable", code);
  await catalogue.refresh();
  const lightRailCode = getSampleTrip(backend.context, "lightRail").validatorCode;
  assert.equal((await catalogue.findBoarding(lightRailCode)).validator.enabled, true);
  assert.equal((await catalogue.findBoarding(code)).validator.enabled, false);
});

const interceptPart = (partName, respond) => (phone) => {
  phone.interceptRequest = (name) => name === partName && respond();
};

const UPDATE_FAULTS = {
  "an interrupted download": interceptPart("lines-0", rejectRequest),
  "a corrupt part": interceptPart("lines-0", () => ({ data: "[]" })),
  "a login page in place of a part": interceptPart("codes-0", () => ({ data: LOGIN_PAGE })),
  "a login page in place of the manifest": interceptPart("manifest", () => ({ data: LOGIN_PAGE })),
  "a full disk": (phone) => {
    phone.files.writeText = () => Promise.reject(new Error("No space left on device"));
  }
};

for (const [description, injectFault] of Object.entries(UPDATE_FAULTS)) {
  test(`${description} leaves the old catalogue working`, async (t) => {
    const { backend, phone, catalogue, code, boarding } = await createReadyPhone(t);
    await importLines(backend.context, CHANGED_LINES);
    injectFault(phone);
    assert.equal(await catalogue.refresh(), false);
    assert.equal(getStatus(catalogue), "ready");
    assert.deepEqual(await catalogue.findBoarding(code), boarding);
    assert.deepEqual(await phone.startApp().findBoarding(code), boarding);
  });
}

test("an interrupted download resumes with the parts that are missing", async (t) => {
  const { phone, catalogue } = await createPhone(t);
  interceptPart("stops-0", rejectRequest)(phone);
  await catalogue.refresh();
  Object.assign(phone, { interceptRequest: () => null, requestedNames: [] });
  assert.equal(await catalogue.refresh(), true);
  assert.deepEqual(phone.requestedNames, ["manifest", "stops-0"]);
});

test("a scan that overlaps a switch-over resolves from the new catalogue", async (t) => {
  const { backend, phone, catalogue, code } = await createReadyPhone(t);
  await importLines(backend.context, CHANGED_LINES);
  const { readText } = phone.files;
  const refreshAndRead = (name) => catalogue.refresh().then(() => readText(name));
  t.mock.method(phone.files, "readText", refreshAndRead, { times: 1 });
  assert.deepEqual(
    await catalogue.findBoarding(code),
    backend.context.network.resolveValidator(code)
  );
});

test("a read that fails at launch is tried again at the next scan", async (t) => {
  const { phone, code, boarding } = await createReadyPhone(t);
  t.mock.method(phone.files, "readText", () => Promise.reject(new Error("EIO")), { times: 1 });
  const catalogue = phone.startApp();
  await catalogue.load();
  assert.deepEqual(await catalogue.findBoarding(code), boarding);
});

test("a scan after preloading reads no file", async (t) => {
  const { phone, catalogue, code, boarding } = await createReadyPhone(t);
  await catalogue.preloadParts();
  const readText = t.mock.method(phone.files, "readText");
  assert.deepEqual(await catalogue.findBoarding(code), boarding);
  assert.equal(readText.mock.callCount(), 0);
});

test("overlapping preloads read each file once", async (t) => {
  const { phone, catalogue } = await createReadyPhone(t);
  const readText = t.mock.method(phone.files, "readText");
  await Promise.all([catalogue.preloadParts(), catalogue.preloadParts()]);
  const fileNames = readText.mock.calls.map((call) => call.arguments[0]);
  assert.notEqual(fileNames.length, 0);
  assert.equal(fileNames.length, new Set(fileNames).size);
});

test("a preloaded part is not used after a refresh has replaced it", async (t) => {
  const { backend, catalogue, code } = await createReadyPhone(t);
  await catalogue.preloadParts();
  await importLines(backend.context, CHANGED_LINES);
  await catalogue.refresh();
  const expected = backend.context.network.resolveValidator(code);
  assert.deepEqual(await catalogue.findBoarding(code), expected);
});

test("preloading finds a damaged part before a scan needs it", async (t) => {
  const { phone, catalogue } = await createReadyPhone(t);
  const fileName = (await phone.files.listFiles()).find((name) => name.includes("stops-0"));
  await phone.files.writeText(fileName, "{}");
  await catalogue.preloadParts();
  assert.equal(getStatus(catalogue), "missing");
});

test("a randomly damaged file never gives a wrong line, and a refresh repairs it", async (t) => {
  const { phone, code, boarding } = await createReadyPhone(t);
  const edits = fc.record({
    name: fc.constantFrom(...(await phone.files.listFiles()).sort()),
    position: fc.nat(),
    deleteCount: fc.oneof(fc.nat(3), fc.nat()),
    insertedText: fc.string({ unit: fc.constantFrom(...'0189-,:"[]{}\0'), maxLength: 3 })
  });
  const property = fc.asyncProperty(
    edits,
    async ({ name, position, deleteCount, insertedText }) => {
      const text = await phone.files.readText(name);
      const index = position % text.length;
      await phone.files.writeText(
        name,
        text.slice(0, index) + insertedText + text.slice(index + deleteCount)
      );
      const catalogue = phone.startApp();
      const result = await catalogue.findBoarding(code);
      if (result) assert.deepEqual(result.line, boarding.line);
      await catalogue.refresh();
      assert.deepEqual(await catalogue.findBoarding(code), boarding);
    }
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
