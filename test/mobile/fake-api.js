import { AxiosError, AxiosHeaders } from "axios";

class FakeResponse {
  constructor(status, contentType, body) {
    Object.assign(this, { status, contentType, body });
  }
}

const createJsonResponse = (status, body) =>
  new FakeResponse(status, "application/json", JSON.stringify(body));

export function respondWithError(status, code, message, details) {
  return createJsonResponse(status, { error: { code, message, ...details } });
}

/** The response of a captive portal or a proxy. */
export function respondWithHtml(status) {
  return new FakeResponse(status, "text/html", "<html><body>Log in to Wi-Fi</body></html>");
}

export function failWithNetworkError() {
  throw new AxiosError("Network Error", AxiosError.ERR_NETWORK);
}

/**
 * Returns { adapter, requests }: an axios adapter that serves `routes`, and its request log.
 * `routes` maps "GET /path" to a body or response, or to a function of the request that returns
 * one. It is read at each request, and a missing route is a network error.
 */
export function createFakeApi(routes) {
  const requests = [];

  async function adapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params,
      body: config.data ? JSON.parse(config.data) : undefined,
      headers: config.headers.toJSON()
    };
    requests.push(request);
    const route = routes[`${request.method} ${request.path}`] ?? failWithNetworkError;
    const result = await (typeof route === "function" ? route(request) : route);
    const { status, contentType, body } =
      result instanceof FakeResponse ? result : createJsonResponse(200, result);
    const headers = new AxiosHeaders({ "content-type": contentType });
    const response = { status, headers, data: body, config };
    if (config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }

  return { adapter, requests };
}
