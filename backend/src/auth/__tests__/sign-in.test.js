import assert from "node:assert/strict";
import { after, before, beforeEach, describe, test } from "node:test";

import { DAY_MS, HOUR_MS, MINUTE_MS } from "@kavli/rules/time";

import { signIn } from "../../../../dev/server/api-client.js";
import { readDatabaseBytes } from "../../../../test/support/database-bytes.js";
import { createTestBackend } from "../../../../test/support/test-backend.js";
import { createLogger } from "../../core/logger.js";
import { insertCodeRequest } from "../code-store.js";

describe("sign-in", () => {
  const logLines = [];
  let backend;
  let phone;
  let phoneCount = 0;

  function generatePhone() {
    phoneCount += 1;
    return `+97254${String(phoneCount).padStart(7, "0")}`;
  }

  const requestCode = (headers) => backend.api.post("/auth/otp", { phone }, headers);
  const verifyCode = (code) => backend.api.post("/auth/verify", { phone, code });
  const getLastSms = () => backend.fakes.sms.messages.at(-1);
  const getLastCode = () => getLastSms().text.match(/\d{6}/)[0];
  const verifyWrongCode = () => verifyCode(getLastCode() === "000000" ? "000001" : "000000");

  /** Calls `sendRequest` `count` times in sequence, and returns the responses. */
  async function repeatRequest(count, sendRequest) {
    const responses = [];
    while (responses.length < count) responses.push(await sendRequest());
    return responses;
  }

  async function triggerLockout() {
    await requestCode();
    await repeatRequest(5, verifyWrongCode);
  }

  function requestCodeFrom(address) {
    return backend.api.post(
      "/auth/otp",
      { phone: generatePhone() },
      { "X-Forwarded-For": address }
    );
  }

  /** Requests one code from `address`, and copies its row until there are `count`. */
  async function insertAddressRequests(address, count) {
    await requestCodeFrom(address);
    const { database } = backend.context;
    const row = database.get("SELECT * FROM code_requests ORDER BY id DESC");
    database.transaction(() => {
      for (let index = 1; index < count; index += 1) insertCodeRequest(backend.context, row);
    });
  }

  before(async () => {
    const logger = createLogger("info", { write: (line) => logLines.push(line) });
    backend = await createTestBackend({ logger, importNetwork() {} });
  });
  beforeEach(() => {
    phone = generatePhone();
    backend.fakes.sms.faults.status = null;
  });
  after(() => backend.close());

  test("the right code gives a token, a device and a new user", async () => {
    await requestCode();
    const { body } = await verifyCode(getLastCode());
    assert.match(body.token, /^[\w-]{43}$/);
    assert.match(body.device.id, /^[0-9a-f-]{36}$/);
    assert.match(body.device.key, /^[0-9a-f]{64}$/);
    assert.deepEqual([body.isNewUser, body.user.phone], [true, phone]);
  });

  test("a rider with a profile returns to the same account", async () => {
    const { user } = await backend.createRider({ phone, card: null });
    const session = await signIn(backend, phone);
    assert.deepEqual([session.isNewUser, session.user.id], [false, user.id]);
  });

  test("a rider who left before saving a profile is still new", async () => {
    await signIn(backend, phone);
    assert.equal((await signIn(backend, phone)).isNewUser, true);
  });

  test("a code request does not reveal whether the number has an account", async () => {
    const unknownResponse = await requestCode();
    await signIn(backend, phone);
    const { status, body } = await requestCode();
    assert.deepEqual([status, body], [unknownResponse.status, unknownResponse.body]);
  });

  test("the server reads a number and a code typed in Arabic-Indic digits", async () => {
    const convertDigits = (text) => text.replace(/\d/g, (digit) => "٠١٢٣٤٥٦٧٨٩"[digit]);
    phone = convertDigits(phone);
    await requestCode();
    assert.equal((await verifyCode(convertDigits(getLastCode()))).status, 200);
  });

  const SMS_ENDINGS = { en: "share it.", he: "לאיש.", ar: "عدم مشاركته.", ru: "не сообщайте." };
  for (const [language, ending] of Object.entries(SMS_ENDINGS)) {
    test(`the ${language} text arrives whole in one SMS`, async () => {
      await requestCode({ "Accept-Language": language });
      assert.ok(getLastSms().text.endsWith(ending), getLastSms().text);
    });
  }

  test("a code works once, also under concurrent requests", async () => {
    await requestCode();
    const responses = await Promise.all([verifyCode(getLastCode()), verifyCode(getLastCode())]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
  });

  test("a code does not work for another number", async () => {
    await requestCode();
    phone = generatePhone();
    assert.equal((await verifyCode(getLastCode())).status, 400);
  });

  test("a code expires after 5 minutes", async () => {
    await requestCode();
    await backend.advanceClockBy(5 * MINUTE_MS);
    assert.equal((await verifyCode(getLastCode())).body.error.code, "code_expired");
  });

  test("a new code replaces the previous one", async () => {
    await requestCode();
    const firstCode = getLastCode();
    while (getLastCode() === firstCode) assert.equal((await requestCode()).status, 200);
    assert.equal((await verifyCode(firstCode)).body.error.code, "wrong_code");
  });

  test("each wrong code is a 400 with the tries left", async () => {
    await requestCode();
    const responses = await repeatRequest(5, verifyWrongCode);
    assert.ok(responses.every(({ status }) => status === 400));
    assert.deepEqual(
      responses.map(({ body }) => body.error.triesLeft),
      [4, 3, 2, 1, 0]
    );
  });

  test("the fifth try can still succeed", async () => {
    await requestCode();
    await repeatRequest(4, verifyWrongCode);
    assert.equal((await verifyCode(getLastCode())).status, 200);
  });

  test("a new code restores no tries", async () => {
    await requestCode();
    await repeatRequest(3, verifyWrongCode);
    await requestCode();
    assert.equal((await verifyWrongCode()).body.error.triesLeft, 1);
  });

  test("a malformed code uses no try", async () => {
    await requestCode();
    assert.equal((await verifyCode("12345")).body.error.field, "code");
    assert.equal((await verifyWrongCode()).body.error.triesLeft, 4);
  });

  test("a lockout refuses the right code with Retry-After", async () => {
    await triggerLockout();
    await backend.advanceClockBy(MINUTE_MS);
    const { status, headers } = await verifyCode(getLastCode());
    assert.deepEqual([status, headers.get("Retry-After")], [429, "540"]);
  });

  test("a lockout survives a request for a new code", async () => {
    await triggerLockout();
    assert.equal((await requestCode()).body.error.code, "sign_in_locked");
    assert.equal((await verifyCode(getLastCode())).status, 429);
  });

  test("a lockout survives a restart", async () => {
    await triggerLockout();
    const code = getLastCode();
    await backend.restart();
    assert.equal((await verifyCode(code)).body.error.code, "sign_in_locked");
  });

  test("a lockout ends after 10 minutes", async () => {
    await triggerLockout();
    await backend.advanceClockBy(10 * MINUTE_MS);
    await requestCode();
    assert.equal((await verifyCode(getLastCode())).status, 200);
  });

  test("a number gets 5 unused codes an hour", async () => {
    const responses = await repeatRequest(6, requestCode);
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 200, 200, 200, 200, 429]
    );
    assert.equal(responses.at(-1).body.error.retryAfterSeconds, 3600);
  });

  test("a number gets 10 unused codes a day", async () => {
    await repeatRequest(5, requestCode);
    await backend.advanceClockBy(HOUR_MS);
    await repeatRequest(5, requestCode);
    await backend.advanceClockBy(HOUR_MS);
    assert.equal((await requestCode()).body.error.retryAfterSeconds, 22 * 3600);
  });

  test("an address, or an IPv6 subnet, gets 300 unused codes an hour", async () => {
    await insertAddressRequests("2001:db8::1", 299);
    assert.equal((await requestCodeFrom("2001:db8::1")).status, 200);
    assert.equal((await requestCodeFrom("2001:db8::2")).body.error.code, "too_many_codes");
    assert.equal((await requestCodeFrom("192.0.2.1")).status, 200);
  });

  test("a sign-in frees its code's share of the address limit", async () => {
    await insertAddressRequests("192.0.2.2", 299);
    await requestCode({ "X-Forwarded-For": "192.0.2.2" });
    await verifyCode(getLastCode());
    assert.equal((await requestCodeFrom("192.0.2.2")).status, 200);
  });

  test("an SMS outage is a 503 that does not count toward the send limit", async () => {
    backend.fakes.sms.faults.status = 503;
    const responses = await repeatRequest(6, requestCode);
    assert.equal(responses.at(-1).body.error.code, "sms_unavailable");
  });

  test("the database holds neither a pending code nor its number", async () => {
    await requestCode();
    const rows = backend.context.database.all("SELECT * FROM sign_in_codes");
    assert.equal(rows.flatMap(Object.values).includes(getLastCode()), false);
    assert.equal(readDatabaseBytes(backend).includes(phone), false);
  });

  test("the log holds no number, token or SMS password", async () => {
    const { token } = await signIn(backend, phone);
    backend.fakes.sms.faults.status = 403;
    await requestCode();
    const secrets = [phone.slice(4), token, backend.context.config.sms.password];
    assert.match(logLines.join(""), /sendsms returned HTTP 403/);
    assert.deepEqual(
      secrets.filter((secret) => logLines.join("").includes(secret)),
      []
    );
  });

  test("codes and their requests are purged a day after they expire", async () => {
    await requestCode();
    await backend.advanceClockBy(DAY_MS + 5 * MINUTE_MS);
    const sql = "SELECT phoneHash FROM sign_in_codes UNION SELECT phoneHash FROM code_requests";
    assert.deepEqual(backend.context.database.all(sql), []);
  });
});
