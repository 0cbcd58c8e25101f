/** Sends a GET, or a POST if there is a `body`. Throws the server's message on a refusal. */
export async function requestJson(path, body) {
  const response = await fetch(path, body && { method: "POST", body: JSON.stringify(body) });
  const json = await response.json();
  if (!response.ok) throw new Error(json.error.message);
  return json;
}
