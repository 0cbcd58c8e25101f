import { LANGUAGES } from "@kavli/rules/languages";
import { screen } from "expo-router/testing-library";

import { buildRide, renderRideApp } from "../../../../../test/mobile/ride-screens.js";

const STOP_NAME = "הרצל/ביאליק (21345)";

test.each(LANGUAGES)(
  "a ticket in %s shows its line, and isolates its stop and price",
  async (language) => {
    const names = { lineNumber: "18א", toStopName: { he: STOP_NAME } };
    const ride = { ...buildRide({ ageMs: 0, state: "active" }), ...names };
    await renderRideApp({ url: `/ticket/${ride.id}`, language, standing: { rides: [ride] } });

    expect(screen.getByText(`\u2068${STOP_NAME}\u2069`)).toBeOnTheScreen();
    expect(screen.getByText(/18א/)).toBeOnTheScreen();
    expect(screen.getByText("\u2066₪8.00\u2069")).toBeOnTheScreen();
  }
);
