import { LANGUAGES } from "@kavli/rules/languages";
import { Option } from "commander";

import { formatTimestamp } from "../office/format.js";
import { closeSurvey, publishSurveyFile, requireSurvey } from "./publish-survey.js";
import { listSurveys } from "./survey-store.js";

function listSurveyRows(context) {
  return listSurveys(context).map(({ id, title, openUntil, responseCount }) => ({
    id,
    state: context.clock.now() < openUntil ? "open" : "closed",
    openUntil: formatTimestamp(context, openUntil),
    responses: responseCount,
    title: title.en
  }));
}

export function registerSurveyCommands({ program, getContext, output }) {
  const group = program.command("surveys").description("publish surveys and export their answers");

  group
    .command("publish <file>")
    .description("publish the survey in a JSON file, and notify every rider")
    .action((filePath) => {
      const { id } = publishSurveyFile(getContext(), filePath);
      output.printLine(`Published the survey ${id}.`);
    });

  group
    .command("list")
    .description("list every survey with its number of responses")
    .action(() => output.printTable(listSurveyRows(getContext()), "No survey is published."));

  group
    .command("close <id>")
    .description("stop taking responses now")
    .action((surveyId) => {
      closeSurvey(getContext(), surveyId);
      output.printLine(`Closed the survey ${surveyId}.`);
    });

  group
    .command("export <id> <file>")
    .description("write the responses to a new CSV file")
    .addOption(
      new Option("--language <code>", "the language of choices").choices(LANGUAGES).default("he")
    )
    .action(async (surveyId, filePath, { language }) => {
      // Imported on demand, so that other commands do not load the CSV library.
      const { exportSurveyResponses } = await import("./export-responses.js");
      const context = getContext();
      const survey = requireSurvey(context, surveyId);
      const responseCount = exportSurveyResponses(context, survey, { filePath, language });
      output.printLine(`Wrote ${filePath}. Responses: ${responseCount}.`);
    });
}
