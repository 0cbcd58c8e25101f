import assert from "node:assert/strict";
import fs from "node:fs";
import path from "node:path";
import { test } from "node:test";

import * as z from "zod";

import { createTemporaryDirectory } from "../../../../test/support/run-script.js";
import { readJsonFile } from "../json-file.js";

const schema = z.object({ names: z.array(z.string()) });

function readContent(testContext, content) {
  const filePath = path.join(createTemporaryDirectory(testContext), "input.json");
  fs.writeFileSync(filePath, content);
  return readJsonFile(filePath, schema);
}

test("reads a file with a byte order mark and CRLF", (t) => {
  assert.deepEqual(readContent(t, '\ufeff{"names":\r\n["חיפה"]}\r\n'), { names: ["חיפה"] });
});

test("names the file and the invalid field", (t) => {
  assert.throws(() => readContent(t, '{"names": ["a", 2]}'), /input\.json: names\[1\]: /);
});

test("names the line of a syntax error", (t) => {
  assert.throws(() => readContent(t, '{\n"names": [],\n}'), /input\.json: .* at line 3$/);
});

test("refuses Windows-1255 text", (t) => {
  const content = Buffer.from('{"names": ["\xe7\xe9\xf4\xe4"]}', "latin1");
  assert.throws(() => readContent(t, content), /input\.json: .*UTF-8/);
});

test("refuses a file over 1 MB", (t) => {
  assert.throws(() => readContent(t, " ".repeat(2 ** 20 + 1)), /larger than 1 MB/);
});

test("names a missing file", () => {
  assert.throws(() => readJsonFile("absent.json", schema), /absent\.json: no such file/);
});
