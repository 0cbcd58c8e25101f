import { createApiClient } from "@/services/create-api-client";

import {
  createFakeApi,
  failWithNetworkError,
  respondWithError,
  respondWithHtml
} from "../../../../test/mobile/fake-api.js";

const UNAUTHORIZED = respondWithError(401, "unauthorized", "Sign in again");

function createTestClient(response) {
  const session = { token: "first-token" };
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    getToken: () => session.token,
    getLanguage: () => "he",
    onUnauthorized
  });
  const { adapter, requests } = createFakeApi({ "GET /me": response });
  client.defaults.adapter = adapter;
  return { client, session, requests, onUnauthorized };
}

test("a request carries the token and the language", async () => {
  const { client, requests } = createTestClient({});
  await client.get("/me");

  expect(requests[0].headers).toMatchObject({
    Authorization: "Bearer first-token",
    "Accept-Language": "he"
  });
});

test("a refusal has the server's status, code and message", async () => {
  const { client } = createTestClient(
    respondWithError(409, "ride_active", "End current ride first")
  );

  await expect(client.get("/me")).rejects.toMatchObject({
    status: 409,
    code: "ride_active",
    message: "End current ride first",
    isUnreachable: false
  });
});

test.each([
  ["a network error", failWithNetworkError],
  ["a 200 with HTML", respondWithHtml(200)],
  ["a 200 with plain text", "OK"],
  ["a proxy's 502", respondWithHtml(502)]
])("%s counts as unreachable", async (_, response) => {
  const { client } = createTestClient(response);

  await expect(client.get("/me")).rejects.toMatchObject({ isUnreachable: true });
});

test("a 200 with HTML is refused also when text was requested", async () => {
  const { client } = createTestClient(respondWithHtml(200));

  await expect(client.get("/me", { responseType: "text" })).rejects.toMatchObject({
    isUnreachable: true
  });
});

test("the API's 401 reports the token as rejected", async () => {
  const { client, onUnauthorized } = createTestClient(UNAUTHORIZED);

  await expect(client.get("/me")).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test("a late 401 for a replaced token is not reported", async () => {
  const { client, session, onUnauthorized } = createTestClient(UNAUTHORIZED);
  const request = client.get("/me");
  session.token = "second-token";

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
