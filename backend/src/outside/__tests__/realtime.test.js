import assert from "node:assert/strict";
import { test } from "node:test";

import { startHttpServer } from "../../../../dev/server/http-server.js";
import { createRealtimeAdapter } from "../realtime.js";

const KEY = "test-key-1234";
const EMPTY_RESPONSE = JSON.stringify({ Siri: { ServiceDelivery: { Status: "true" } } });

async function startFeed(testContext, { status = 200, body = EMPTY_RESPONSE } = {}) {
  const requestUrls = [];
  const server = await startHttpServer((request, response) => {
    requestUrls.push(request.url);
    response.writeHead(status).end(body);
  });
  testContext.after(() => server.close());
  return { adapter: createRealtimeAdapter({ url: server.url, key: KEY }), requestUrls };
}

test("a request carries the key, the stop codes and the preview interval", async (testContext) => {
  const { adapter, requestUrls } = await startFeed(testContext);
  await adapter.fetchPredictions(["21105", "21116"]);
  assert.deepEqual(requestUrls, [
    `/2.8/json?Key=${KEY}&MonitoringRef=21105,21116&PreviewInterval=PT90M`
  ]);
});

test("a request holds at most 120 stops", async (testContext) => {
  const { adapter, requestUrls } = await startFeed(testContext);
  await adapter.fetchPredictions(Array.from({ length: 121 }, (_, index) => String(index)));
  assert.deepEqual(requestUrls.map((url) => url.split(",").length).sort(), [1, 120]);
});

test("an HTTP error rejects with its status", async (testContext) => {
  const { adapter } = await startFeed(testContext, { status: 502, body: "Bad Gateway" });
  await assert.rejects(adapter.fetchPredictions(["21105"]), /HTTP 502/);
});

test("an error text that quotes the key is rejected without the key", async (testContext) => {
  const ServiceDelivery = {
    Status: "false",
    ErrorCondition: { Description: `Unknown key ${KEY}` }
  };
  const { adapter } = await startFeed(testContext, {
    body: JSON.stringify({ Siri: { ServiceDelivery } })
  });
  await assert.rejects(
    adapter.fetchPredictions(["21105"]),
    ({ stack }) => stack.includes("Unknown key") && !stack.includes(KEY)
  );
});
