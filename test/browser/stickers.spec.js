import fs from "node:fs";
import path from "node:path";

import { getSampleTrip } from "../../dev/network/sample-trips.js";
import { expect, readQrCode, test } from "./fixtures.js";

test.use({ viewport: { width: 794, height: 1123 } });

test("a printed sticker's QR and digits hold its validator's code", async ({ page, backend }) => {
  const filePath = path.join(backend.dataDirectory, "stickers.html");
  await backend.runOffice("network", "stickers", "100181", filePath);
  await page.setContent(fs.readFileSync(filePath, "utf8"));

  const { validatorCode } = getSampleTrip(backend.context, "bus8Km");
  expect(await readQrCode(page.locator("svg"))).toBe(`kavli://v/${validatorCode}`);
  await expect(page.locator(".code")).toHaveText(validatorCode.replace(/^\d{3}/, "$& "));
});
