/** fast-check arbitraries that change one part of a request from api-examples.js. */
import fc from "fast-check";

const BOUNDARY_VALUES = [
  ...[undefined, null, true, [], {}, [[]], [null], { length: 1e9 }],
  ...[0, -1, 0.5, 99, 2 ** 31, 2 ** 53, 1e308],
  ...["", " ", "\0", "\ud800", "\u202e", "%", "%00", "'", '"', "\r\nA: b", "<b>", "1,2", "90,180"],
  ...["__proto__", "constructor", "toString", "NaN", "1e999", "000000", "٠١٢٣٤٥", "9".repeat(30)],
  ...["0000-01-01T00:00:00Z", "1969-12-31T23:59:59Z", "9999-12-31T23:59:59-23:59", "2027-02-30"],
  ...["00000000-0000-0000-0000-000000000000", "a".repeat(5000), "1 ".repeat(2000)],
  ...["change", "end", "cancel", "completed", "cancelled", "arrive"]
];

const HEADER_VALUES = {
  "Accept-Language": ["", "*", "iw", "he;q=0", ";;,", "__proto__", "x".repeat(4000)],
  "Accept-Encoding": ["", "identity;q=0", "gzip;q=0"],
  Authorization: ["", "Bearer", "Bearer  ", "Basic YTpi", `Bearer ${"é".repeat(4000)}`],
  "Content-Type": ["", "text/plain", "application/json; charset=x", "application/json;;="],
  "Content-Encoding": ["gzip", "br", "deflate", "unknown"],
  "X-Forwarded-For": ["", "unknown", "::1%", "2001:db8::1", ",,,", "192.0.2.1:80"]
};

const valueArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...BOUNDARY_VALUES), weight: 4 },
  fc.string({ unit: "binary" }),
  fc.array(fc.oneof(fc.string(), fc.integer()))
);

const headerMutationArbitrary = fc.constantFrom(
  ...Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
    values.map((value) => ({ path: ["headers", name], value }))
  )
);

/** Returns an arbitrary of `text` with a short span replaced. */
function createEditArbitrary(text) {
  const replacementArbitrary = fc.oneof(fc.string({ maxLength: 2 }), fc.nat(9).map(String));
  return fc
    .tuple(fc.nat(text.length), replacementArbitrary)
    .map(([index, replacement]) => text.slice(0, index) + replacement + text.slice(index + 1));
}

/** Returns the { path, value } of every property and element inside `value`, at any depth. */
function listFields(value, path) {
  if (typeof value !== "object") return [];
  return Object.entries(value).flatMap(([key, child]) => [
    { path: [...path, key], value: child },
    ...listFields(child, [...path, key])
  ]);
}

function createFieldMutationArbitrary({ path, value }) {
  const isText = typeof value === "string";
  const arbitrary = isText ? fc.oneof(valueArbitrary, createEditArbitrary(value)) : valueArbitrary;
  return arbitrary.map((newValue) => ({ path, value: newValue }));
}

/** Returns one arbitrary of { path, value } for the headers, and one for each field of `request`. */
export function listMutationArbitraries(request) {
  const fields = ["params", "query", "body"].flatMap((part) => listFields(request[part], [part]));
  if (request.body) {
    fields.push({ path: ["body"] }, { path: ["rawBody"], value: JSON.stringify(request.body) });
  }
  return [headerMutationArbitrary, ...fields.map(createFieldMutationArbitrary)];
}

/** Returns a copy of `target` with `value` at `path`. */
export function applyMutation(target, { path: [key, ...remainingPath], value }) {
  if (key === undefined) return value;
  const child = applyMutation(target?.[key], { path: remainingPath, value });
  return Array.isArray(target) ? target.with(Number(key), child) : { ...target, [key]: child };
}
