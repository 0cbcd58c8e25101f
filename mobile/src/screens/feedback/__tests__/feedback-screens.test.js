import { serializeRide } from "@kavli/rules/ride-json";
import { fireEvent, screen } from "expo-router/testing-library";

import { pressButton } from "../../../../../test/mobile/press-button.js";
import { renderApp } from "../../../../../test/mobile/render.js";
import { createClockRoute, createCompletedRide } from "../../../../../test/mobile/trip-fixtures.js";

const RIDE = createCompletedRide("7f1c0c52-0d0e-4a57-9a57-3d1f2b6c8e90", "2027-01-10T08:00:00Z");
const OPEN_MESSAGE = {
  id: "feedback-1",
  kind: "message",
  status: "open",
  createdAt: "2027-01-10T12:00:00Z",
  answerText: null
};

const getTextField = () => screen.getByLabelText("Your message");

async function openFormFromList(api) {
  const result = await renderApp({ url: "/feedback", api });
  await pressButton("New message");
  return result;
}

async function openRideReport(serverTime) {
  const api = {
    ...createClockRoute(serverTime),
    [`GET /rides/${RIDE.id}`]: { ride: serializeRide(RIDE) },
    "POST /feedback": { feedback: { kind: "dispute" } }
  };
  const result = await renderApp({ url: `/rides/${RIDE.id}`, api });
  await pressButton("Report a problem");
  return result;
}

async function sendText(text) {
  fireEvent.changeText(getTextField(), text);
  await pressButton("Send");
}

const findPostedBody = (requests) => requests.find(({ method }) => method === "POST")?.body;

test("a sent message appears in the list", async () => {
  const feedback = [];
  function storeFeedback({ body }) {
    feedback.push({ ...OPEN_MESSAGE, ...body });
    return { feedback: feedback[0] };
  }
  await openFormFromList({ "GET /feedback": { feedback }, "POST /feedback": storeFeedback });
  await sendText("The map is slow");
  await pressButton("Done");
  expect(await screen.findByText(/The map is slow/)).toBeOnTheScreen();
});

test("a blank message is not sent", async () => {
  const { requests } = await openFormFromList();
  await sendText("  ");
  expect(await screen.findByText("Write a message first")).toBeOnTheScreen();
  expect(findPostedBody(requests)).toBeUndefined();
});

test("an overlong message is refused with its length, and not cut", async () => {
  await openFormFromList();
  await sendText("a".repeat(1001));
  expect(await screen.findByText(/too long: .1001 \/ 1000/)).toBeOnTheScreen();
});

test("the text survives a failed submit", async () => {
  await openFormFromList({ "GET /feedback": { feedback: [] } });
  await sendText("The map is slow");
  expect(await screen.findByText(/We could not reach Kavli/)).toBeOnTheScreen();
  expect(getTextField()).toHaveDisplayValue("The map is slow");
});

test("going back with typed text asks first", async () => {
  await openFormFromList();
  fireEvent.changeText(getTextField(), "The map is slow");
  await pressButton("Back");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
  expect(screen).toHavePathname("/feedback/new");
});

test("a report on a recent ride is about its fare by default", async () => {
  const { requests } = await openRideReport("2027-01-11T08:00:00Z");
  await sendText("Wrong stop");
  expect(findPostedBody(requests)).toEqual({
    category: "fare",
    text: "Wrong stop",
    rideId: RIDE.id
  });
  expect(await screen.findByText("We will check this fare")).toBeOnTheScreen();
});

test("a report on a locked ride is about something else by default", async () => {
  const { requests } = await openRideReport("2027-03-01T08:00:00Z");
  await sendText("No ramp");
  expect(findPostedBody(requests).category).toBe("other");
});
