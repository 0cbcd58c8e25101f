import { LANGUAGES } from "@kavli/rules/languages";
import { MINUTE_MS } from "@kavli/rules/time";

import {
  createLine,
  importFiles,
  listLineCodes
} from "../../backend/src/network/__tests__/network-fixtures.js";
import { createSampleFeed } from "../../dev/network/sample-feed.js";
import { disputeRide } from "../support/feedback-requests.js";
import { createRidingRider } from "../support/ride-requests.js";
import { expect, test } from "./fixtures.js";
import { readVisualOrder } from "./support/page-checks.js";

const STREET_NAMES = "הרצל/ביאליק";
const STOP_NAME = `${STREET_NAMES} (21345)`;
const ALEF = "א";

// A right-to-left run draws each bracket mirrored, so ")21345(" appears as "(21345)".
const STOP_VISUAL_ORDER = `)21345( ${[...STREET_NAMES].reverse().join("")}`;
const LEFT_TO_RIGHT = { lineNumber: `18${ALEF}`, backArrow: "left" };
const RIGHT_TO_LEFT = { lineNumber: `${ALEF}18`, backArrow: "right" };
const EXPECTED_BY_LANGUAGE = {
  he: RIGHT_TO_LEFT,
  ar: RIGHT_TO_LEFT,
  en: LEFT_TO_RIGHT,
  ru: LEFT_TO_RIGHT
};

/** Refunds 800 agorot for a ride to STOP_NAME, which has no translation, on a line with a suffix. */
async function createRefundedRide({ app, backend }) {
  const files = createSampleFeed([createLine([322, 323], { number: `18${ALEF}` })]);
  files["stops.txt"] = files["stops.txt"].replace(STREET_NAMES, STOP_NAME);
  await importFiles(backend.context, files);

  const rider = await createRidingRider(backend);
  const [validatorCode] = listLineCodes(backend.context);
  const request = { id: crypto.randomUUID(), validatorCode, toStopId: "323" };
  const { ride } = (await rider.api.post("/rides", request)).body;
  await app.advanceClockTo("2027-01-26T08:00:00+02:00");

  const dispute = await disputeRide(rider, ride);
  await backend.runOffice("disputes", "cancel", dispute.id, "--reason", "Breakdown confirmed");
  await app.advanceClockBy(MINUTE_MS);
  return { rider, ride };
}

/** Returns the side, "left" or "right", to which the arrow icon in `button` points. */
async function getArrowDirection(button) {
  const icon = await button.locator("svg").boundingBox();
  const head = await button.locator("path").first().boundingBox();
  return head.x + head.width / 2 < icon.x + icon.width / 2 ? "left" : "right";
}

for (const language of LANGUAGES) {
  test(`a bill keeps the reading order of mixed-direction text in ${language}`, async ({
    app,
    page,
    backend
  }) => {
    const { rider, ride } = await createRefundedRide({ app, backend });
    await app.openSignedIn({ rider, language, route: `/periods/${ride.periodId}` });

    expect({
      refund: await readVisualOrder(page.getByText("−₪8.00")),
      stop: await readVisualOrder(page.getByText(STOP_NAME)),
      lineNumber: await readVisualOrder(page.getByText(`18${ALEF}`)),
      backArrow: await getArrowDirection(page.getByRole("button").first())
    }).toEqual({ refund: "−₪8.00", stop: STOP_VISUAL_ORDER, ...EXPECTED_BY_LANGUAGE[language] });
  });
}
