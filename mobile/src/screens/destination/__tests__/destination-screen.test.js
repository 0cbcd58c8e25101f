import { DAY_MS } from "@kavli/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "expo-router/testing-library";
import { AccessibilityInfo } from "react-native";

import { respondWithError } from "../../../../../test/mobile/fake-api.js";
import { advanceTime } from "../../../../../test/mobile/render.js";
import {
  buildLine,
  buildRide,
  buildValidatorRoutes,
  FIRST_CODE,
  listStopRows,
  pressButton,
  pressRadio,
  queryText,
  normalizeText,
  renderRideApp,
  TEST_LINE
} from "../../../../../test/mobile/ride-screens.js";

const url = `/v/${FIRST_CODE}`;

const listStartRequests = (requests) => requests.filter(({ path }) => path === "/rides");

describe("stop list", () => {
  test("each row speaks its stop and fare, and none is preselected", async () => {
    await renderRideApp({ url });
    expect(listStopRows()).toEqual(["Market, ₪8.00", "Museum, ₪8.00", "Harbour, ₪14.50"]);
    expect(screen.queryByRole("button", { name: "Confirm" })).toBeNull();
  });

  test("a line longer than the window lists each stop once, in order", async () => {
    const stopEntries = Array.from({ length: 40 }, (_, index) => [`Stop ${index}`, index / 10]);
    await renderRideApp({ url, line: buildLine(stopEntries) });
    expect(listStopRows()).toEqual(stopEntries.slice(1).map(([name]) => `${name}, ₪8.00`));
  });

  test("boarding a loop A B C B D at the second B offers only D", async () => {
    const line = buildLine([
      ["A", 0],
      ["B", 1],
      ["C", 2],
      ["B", 1],
      ["D", 3]
    ]);
    await renderRideApp({ url: `/v/${line.stops[3].code}`, line });
    expect(listStopRows()).toEqual(["D, ₪8.00"]);
  });

  test("a station lists the other stations nearest first", async () => {
    await renderRideApp({ url, line: { ...TEST_LINE, id: null, mode: "rail" } });
    expect(listStopRows()).toEqual(["Museum, ₪11.50", "Market, ₪11.50", "Harbour, ₪21.00"]);
  });

  test("search ignores differences in spelling, and punctuation alone finds nothing", async () => {
    const names = ["Depot", 'רמב"ם', "קרית ים", "أم الفحم", "One", "Two", "Three", "Four"];
    await renderRideApp({ url, line: buildLine(names.map((name, index) => [name, index])) });
    const searches = [
      { queries: ['רמב"ם', "רמב״ם", "רמבם"], expectedRows: ['רמב"ם, ₪8.00'] },
      { queries: ["קריית", "קִרְיַת"], expectedRows: ["קרית ים, ₪8.00"] },
      { queries: ["ام الفحم"], expectedRows: ["أم الفحم, ₪8.00"] },
      { queries: ['"', "%", "_"], expectedRows: [] }
    ];
    for (const { queries, expectedRows } of searches) {
      for (const query of queries) {
        fireEvent.changeText(screen.getByLabelText("Search stops"), query);
        await advanceTime();
        expect(listStopRows()).toEqual(expectedRows);
      }
    }
  });

  test("a recent destination is a shortcut to its row", async () => {
    const rides = [buildRide({ ageMs: DAY_MS, toStopId: "Harbour" })];
    await renderRideApp({ url, standing: { rides } });
    await pressButton(/^Recent: .Harbour/);
    expect(screen.getByRole("radio", { name: /Harbour/ })).toBeChecked();
  });

  test("shortcuts from earlier periods follow this period's, the latest first", async () => {
    const rides = [buildRide({ ageMs: DAY_MS, toStopId: "Harbour" })];
    const earlierDestinationIds = ["Market", "Harbour", "Museum"];
    await renderRideApp({ url, standing: { rides, earlierDestinationIds } });
    const shortcuts = screen.getAllByRole("button", { name: /^Recent/ });
    expect(shortcuts.map(({ props }) => normalizeText(props.accessibilityLabel))).toEqual([
      "Recent: Harbour, ₪14.50",
      "Recent: Museum, ₪8.00",
      "Recent: Market, ₪8.00"
    ]);
  });
});

describe("code", () => {
  test("unknown to the server says so", async () => {
    const api = { "GET /validators/999999": respondWithError(404, "unknown_validator", "") };
    await renderRideApp({ url: "/v/999999", api });
    expect(queryText("No line or station has this code")).toBeOnTheScreen();
  });

  test("malformed in a link is not sent to the server", async () => {
    const { requests } = await renderRideApp({ url: "/v/abc" });
    expect(queryText("No line or station has this code")).toBeOnTheScreen();
    expect(requests.filter(({ path }) => path.startsWith("/validators"))).toEqual([]);
  });

  test("missing from the catalogue needs a connection, and resolves on retry", async () => {
    const api = { [`GET /validators/${FIRST_CODE}`]: undefined };
    const { routes } = await renderRideApp({ url, api });
    expect(queryText("This code needs a connection")).toBeOnTheScreen();
    expect(queryText(/Nothing is paid yet/)).toBeOnTheScreen();

    Object.assign(routes, buildValidatorRoutes(TEST_LINE));
    await pressButton("Try again");
    expect(listStopRows()).toHaveLength(3);
  });
});

describe("boarding correction", () => {
  test("another direction and stop start the ride there, with the scanned validator", async () => {
    const returnLine = buildLine(
      [
        ["Harbour", 20],
        ["Park", 12],
        ["Depot", 0]
      ],
      { firstCode: "200001" }
    );
    const otherDirections = [{ code: "200001", headsign: returnLine.headsign }];
    const line = { ...TEST_LINE, otherDirections };
    const { requests } = await renderRideApp({ url, line, api: buildValidatorRoutes(returnLine) });

    await pressButton("Change boarding stop or direction");
    await advanceTime(1000);
    await pressRadio("Towards .Depot");
    await pressRadio("Park");
    await advanceTime(1000);
    expect(listStopRows()).toEqual(["Depot, ₪8.00"]);

    await pressRadio("Depot");
    await pressButton("Confirm");
    const [{ body }] = listStartRequests(requests);
    expect(body).toMatchObject({ validatorCode: FIRST_CODE, boardingCode: "200002" });
  });
});

describe("Confirm", () => {
  test("pressed twice gives one ride, one ticket, one announcement and no refusal", async () => {
    const { requests } = await renderRideApp({ url });
    await pressRadio("Market");
    const announce = AccessibilityInfo.announceForAccessibility.mockClear();
    const confirmButton = screen.getByRole("button", { name: "Confirm" });
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
    await advanceTime(2000);

    expect(listStartRequests(requests)).toHaveLength(1);
    expect(queryText("End current ride first")).toBeNull();
    expect(announce.mock.calls.flat().map(normalizeText)).toEqual([
      "Ride started to Market. Fare ₪8.00"
    ]);
    await pressButton("Back");
    expect(screen).toHavePathname("/");
  });

  test("shows no ticket until the ride is saved", async () => {
    await renderRideApp({ url });
    await pressRadio("Market");
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
    await pressButton("Confirm");
    expect(queryText(/could not be saved on your phone/)).toBeOnTheScreen();
    expect(screen).toHavePathname(url);

    await pressButton("Confirm");
    expect(screen.getByLabelText("Inspection code")).toBeOnTheScreen();
  });
});
