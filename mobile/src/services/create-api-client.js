import { create as createAxios, isCancel } from "axios";

export const REQUEST_TIMEOUT_MS = 15_000;

/** The API answered with its `{ error: { code, message } }` body. `details` is that `error`. */
class ApiResponseError extends Error {
  constructor(status, details) {
    super(details.message);
    Object.assign(this, { status, code: details.code, details, isUnreachable: false });
  }
}

/** The request timed out, failed, or was answered by a proxy or captive portal. */
class ApiUnreachableError extends Error {
  constructor(reason) {
    super(`The API is unreachable: ${reason}`);
    this.isUnreachable = true;
  }
}

function isApiErrorBody(body) {
  return typeof body?.error?.code === "string" && typeof body.error.message === "string";
}

function isApiSuccessResponse({ status, headers, data, config }) {
  if (headers["content-type"]?.includes("html")) return false;
  const isJsonExpected = status !== 204 && (config.responseType ?? "json") === "json";
  return !isJsonExpected || (typeof data === "object" && data !== null);
}

/** Returns an axios instance. `onUnauthorized` runs when the API rejects the current token. */
export function createApiClient({ baseURL, getToken, getLanguage, onUnauthorized }) {
  const client = createAxios({ baseURL, timeout: REQUEST_TIMEOUT_MS });
  const getAuthorization = () => `Bearer ${getToken()}`;

  function addHeaders(config) {
    config.headers.set("Accept-Language", getLanguage());
    if (getToken() && !config.headers.has("Authorization")) {
      config.headers.set("Authorization", getAuthorization());
    }
    return config;
  }

  function checkResponse(response) {
    if (isApiSuccessResponse(response)) return response;
    throw new ApiUnreachableError(`status ${response.status} came with a foreign body`);
  }

  function convertError(error) {
    if (isCancel(error)) throw error;
    const { response, config } = error;
    if (!isApiErrorBody(response?.data)) throw new ApiUnreachableError(error.message);
    // A late 401 for an earlier token must not end the session that replaced it.
    const isCurrentToken = config.headers.get("Authorization") === getAuthorization();
    if (response.status === 401 && isCurrentToken) onUnauthorized();
    throw new ApiResponseError(response.status, response.data.error);
  }

  // Synchronous, so a request carries the token of the rider who was signed in when it was made.
  client.interceptors.request.use(addHeaders, null, { synchronous: true });
  client.interceptors.response.use(checkResponse, convertError);
  return client;
}
