import { fireEvent, screen } from "expo-router/testing-library";

import { respondWithError } from "../../../../../test/mobile/fake-api.js";
import { pressButton } from "../../../../../test/mobile/press-button.js";
import { renderApp, renderScreen } from "../../../../../test/mobile/render.js";
import { SurveyBanner } from "../survey-banner";

const SUBMIT_ROUTE = "POST /surveys/rides/responses";
const SURVEY = {
  id: "rides",
  title: "Your rides",
  openUntil: "2027-02-01T21:59:00Z",
  questions: [
    { id: "frequency", type: "choice", text: "How often?", options: ["Daily", "Weekly"] },
    { id: "punctuality", type: "rating", text: "How punctual?", options: [] },
    { id: "suggestion", type: "text", text: "Anything else?", options: [], isOptional: true }
  ]
};

async function openSurvey() {
  const api = { "GET /surveys": { surveys: [SURVEY] } };
  const { requests } = await renderApp({ url: "/surveys", api });
  await pressButton(/Your rides/);
  return { api, requests };
}

async function chooseAndContinue(name) {
  fireEvent.press(await screen.findByRole("radio", { name }));
  await pressButton("Next");
}

async function answerAndSubmit(suggestion) {
  await chooseAndContinue("Daily");
  await chooseAndContinue("4 out of 5");
  fireEvent.changeText(await screen.findByLabelText("Your answer"), suggestion);
  await pressButton("Submit");
}

const findLastAnswers = (requests) => requests.findLast(({ body }) => body?.answers).body.answers;

test("a required question cannot be skipped", async () => {
  await openSurvey();
  await pressButton("Next");
  expect(await screen.findByText("Choose an answer to continue")).toBeOnTheScreen();
  expect(screen.getByText("Question 1 of 3")).toBeOnTheScreen();
});

test("an optional question left blank is not sent", async () => {
  const { requests } = await openSurvey();
  await answerAndSubmit("");
  expect(findLastAnswers(requests)).toEqual({ frequency: 0, punctuality: 4 });
});

test("the previous question keeps its answer", async () => {
  await openSurvey();
  await chooseAndContinue("Weekly");
  await pressButton("Previous");
  expect(screen.getByRole("radio", { name: "Weekly" })).toBeChecked();
});

test("answers survive a failed submit", async () => {
  const { api, requests } = await openSurvey();
  await answerAndSubmit("Night buses");
  expect(await screen.findByText(/We could not reach Kavli/)).toBeOnTheScreen();

  api[SUBMIT_ROUTE] = { response: {} };
  await pressButton("Submit");
  expect(await screen.findByText("We have your answers.")).toBeOnTheScreen();
  expect(findLastAnswers(requests)).toEqual({
    frequency: 0,
    punctuality: 4,
    suggestion: "Night buses"
  });
});

test("a response that the server already has counts as sent", async () => {
  const { api } = await openSurvey();
  api[SUBMIT_ROUTE] = respondWithError(409, "survey_already_answered", "Already answered");
  await answerAndSubmit("");
  await pressButton("Done");
  expect(await screen.findByText("No open surveys")).toBeOnTheScreen();
});

test("leaving a started survey asks first", async () => {
  await openSurvey();
  await chooseAndContinue("Daily");
  await pressButton("Back");
  expect(await screen.findByText("Leave without saving?")).toBeOnTheScreen();
});

test("the banner opens the list when several surveys are pending", async () => {
  const surveys = [SURVEY, { ...SURVEY, id: "stations" }];
  await renderScreen(<SurveyBanner />, { api: { "GET /surveys": { surveys } } });
  await pressButton(/Open surveys: 2/);
  expect(screen).toHavePathname("/surveys");
});
