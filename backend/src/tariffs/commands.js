import { formatAgorot } from "@kavli/rules/money";
import { getTariffOnDate } from "@kavli/rules/tariff";

import { parseDate } from "../office/argument-parsers.js";
import { getCurrentDate, publishTariffFile, withdrawTariff } from "./publish-tariff.js";

function printTariffTables(output, { startsOn, bands, passes, discounts }) {
  const bandRows = bands.map((band) => ({
    maxKm: band.maxKm ?? "any",
    price: formatAgorot(band.agorot),
    railPrice: formatAgorot(band.railAgorot ?? band.agorot)
  }));
  const passRows = passes.map((pass) => ({
    pass: pass.id,
    days: pass.days,
    maxKm: pass.scope.maxKm ?? "any",
    railMaxKm: pass.scope.railMaxKm ?? "any",
    price: formatAgorot(pass.agorot)
  }));
  const discountRows = Object.entries(discounts).map(([profile, percent]) => ({
    profile,
    discount: `${percent}%`
  }));
  output.printLine(`Tariff of ${startsOn}`);
  for (const rows of [bandRows, passRows, discountRows]) {
    output.printLine("");
    output.printTable(rows, "No passes.");
  }
}

function printTariffJson(output, tariff) {
  for (const line of JSON.stringify(tariff, null, 2).split("\n")) output.printLine(line);
}

function listTariffRows(context) {
  const { tariffs } = context.getPricing();
  const currentTariff = getTariffOnDate(tariffs, getCurrentDate(context));
  return tariffs.map(({ startsOn }) => {
    if (startsOn === currentTariff.startsOn) return { startsOn, status: "in force" };
    return { startsOn, status: startsOn < currentTariff.startsOn ? "past" : "future" };
  });
}

export function registerTariffCommands({ program, getContext, output }) {
  const group = program.command("tariffs").description("show and publish prices");

  group
    .command("list")
    .description("list the tariffs by start date")
    .action(() => output.printTable(listTariffRows(getContext())));

  group
    .command("show")
    .description("show the tariff in force on a date")
    .argument("[date]", "YYYY-MM-DD; default today", parseDate)
    .option("--json", 'print it as a file for "tariffs publish"')
    .action((date, { json }) => {
      const context = getContext();
      const tariff = getTariffOnDate(context.getPricing().tariffs, date ?? getCurrentDate(context));
      if (json) printTariffJson(output, tariff);
      else printTariffTables(output, tariff);
    });

  group
    .command("publish")
    .description("publish a tariff that starts after today, or replace one with the same start")
    .argument("<file>", 'a JSON file in the form of "tariffs show --json"')
    .action((filePath) => {
      const { startsOn, isReplacement } = publishTariffFile(getContext(), filePath);
      output.printLine(`${isReplacement ? "Replaced" : "Published"} the tariff of ${startsOn}.`);
    });

  group
    .command("withdraw")
    .description("withdraw a tariff that has not started")
    .argument("<date>", "its start date, YYYY-MM-DD", parseDate)
    .action((date) => {
      withdrawTariff(getContext(), date);
      output.printLine(`Withdrew the tariff of ${date}.`);
    });
}
