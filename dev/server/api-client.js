/** Drives the public API as a rider would. Test riders, tests and benchmarks use it. */

const SAMPLE_PROFILE = {
  firstName: "Test",
  lastName: "Rider",
  nationalId: "123456782",
  email: "rider@kavli.example",
  profile: "regular"
};

/** Returns a JSON client whose methods resolve to { status, headers, body }. */
export function createApiClient(baseUrl, token) {
  async function sendRequest(method, path, body, headers) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        "Content-Type": "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers
      },
      body: JSON.stringify(body)
    });
    const isJson = response.headers.get("Content-Type")?.includes("json");
    const responseBody = await (isJson ? response.json() : response.text());
    return { status: response.status, headers: response.headers, body: responseBody };
  }
  return {
    get: (path, headers) => sendRequest("GET", path, undefined, headers),
    post: (path, body, headers) => sendRequest("POST", path, body, headers),
    put: (path, body, headers) => sendRequest("PUT", path, body, headers),
    patch: (path, body, headers) => sendRequest("PATCH", path, body, headers),
    delete: (path, headers) => sendRequest("DELETE", path, undefined, headers)
  };
}

/** Returns the body of a 2xx `response`, and throws for any other status. */
export function getSuccessBody({ status, body }) {
  if (status >= 300) throw new Error(`Expected a 2xx, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** Signs in with the code that the fake SMS service received. Returns { api, token, device }. */
export async function signIn({ url, fakes }, phone) {
  const anonymousApi = createApiClient(url);
  getSuccessBody(await anonymousApi.post("/auth/otp", { phone }));
  const message = fakes.sms.messages.findLast(({ to }) => to.endsWith(phone.slice(-9)));
  const [code] = message.text.match(/\d{6}/);
  const session = getSuccessBody(await anonymousApi.post("/auth/verify", { phone, code }));
  return { ...session, phone, api: createApiClient(url, session.token) };
}

/** Adds a card through the hosted page. `card` is "debit", "credit" or "declining". */
export async function addCard(api, card) {
  const { url } = getSuccessBody(await api.post("/cards/session", {}));
  const response = await fetch(url, { method: "POST", body: new URLSearchParams({ card }) });
  getSuccessBody({ status: response.status, body: await response.text() });
}

/** Signs up a rider with a profile and, unless `card` is null, a card. */
export async function signUpRider(stack, { phone, card = "credit", ...profile }) {
  const session = await signIn(stack, phone);
  const { user } = getSuccessBody(await session.api.put("/me", { ...SAMPLE_PROFILE, ...profile }));
  if (card) await addCard(session.api, card);
  return { ...session, user };
}
