import assert from "node:assert/strict";
import { test } from "node:test";

import { createTimeOrderedUuid } from "../uuid.js";

test("a time-ordered UUID has the timestamp, version 7 and the random bits", () => {
  const uuid = createTimeOrderedUuid(0x017f22e279b0, "ffffffff-ffff-4cc3-98c4-dc0c0c07398f");
  assert.equal(uuid, "017f22e2-79b0-7cc3-98c4-dc0c0c07398f");
});
