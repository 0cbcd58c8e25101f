import path from "node:path";

import { getPeriodAt, getPeriodDates } from "@kavli/rules/periods";
import { addDaysToDate, getIsraelTimestamp } from "@kavli/rules/time";

import { findUser } from "../../backend/src/account/user-store.js";
import { createInspector } from "../../backend/src/inspections/inspector-store.js";
import { advanceClock } from "../server/advance-clock.js";
import { signUpRider } from "../server/api-client.js";
import { createManualClock } from "../server/manual-clock.js";
import { runOffice } from "../server/run-office.js";
import { startStack } from "../server/stack.js";
import { findCommute, takeRide } from "./commute.js";
import { TEST_RIDERS } from "./test-riders.js";

const SURVEY_PATH = path.join(import.meta.dirname, "survey.json");
const THURSDAY = 4;
const STUDENT_DAY_COUNT = 3;

function getPreviousPeriod(timestamp, utcOffsets) {
  const { start } = getPeriodAt(timestamp, utcOffsets);
  return getPeriodDates(addDaysToDate(start, -1));
}

function listWorkdays({ start, end }) {
  const dates = [];
  for (let date = start; date <= end; date = addDaysToDate(date, 1)) {
    if (new Date(date).getUTCDay() <= THURSDAY) dates.push(date);
  }
  return dates;
}

async function signUpTestRiders(stack) {
  const ridersByName = {};
  for (const [name, { phone, account }] of Object.entries(TEST_RIDERS)) {
    const email = `${name}@kavli.example`;
    ridersByName[name] = await signUpRider(stack, { phone, email, ...account });
  }
  const { profileRequestId } = findUser(stack.context, ridersByName.student.user.id);
  await runOffice(stack.context, ["profiles", "approve", profileRequestId]);
  return ridersByName;
}

async function seedRides(stack, { commuter, student, declined }, period) {
  const commute = await findCommute(stack.context, commuter.api);
  if (!commute) return;
  const { utcOffsets } = stack.context.getPricing();
  const tripsByTime = { "07:40": commute.outbound, "17:10": commute.inbound };
  for (const [dayIndex, date] of listWorkdays(period).entries()) {
    const riders = [commuter];
    if (dayIndex < STUDENT_DAY_COUNT) riders.push(student);
    if (dayIndex === 0) riders.push(declined);
    for (const [time, trip] of Object.entries(tripsByTime)) {
      await takeRide(stack, {
        riders,
        trip,
        startTime: getIsraelTimestamp(date, time, utcOffsets)
      });
    }
  }
}

/**
 * Replays the billing period before `endTime` through the real API and jobs, so the test riders
 * leave no work pending. Returns { inspectorKey, transactionCount } for the desk.
 */
export async function seedDevData({ dataDirectory, endTime, logger }) {
  const clock = createManualClock(endTime);
  const stack = await startStack({ dataDirectory, clock, logger });
  try {
    const { utcOffsets } = stack.context.getPricing();
    const period = getPreviousPeriod(endTime, utcOffsets);
    clock.setTime(getIsraelTimestamp(period.start, "07:00", utcOffsets));
    await seedRides(stack, await signUpTestRiders(stack), period);
    await advanceClock(stack, endTime);
    await runOffice(stack.context, ["surveys", "publish", SURVEY_PATH]);
    await stack.scheduler.runDueJobs();
    return {
      inspectorKey: createInspector(stack.context, "Dev desk").key,
      transactionCount: stack.fakes.gateway.listTransactions().length
    };
  } finally {
    await stack.close();
  }
}
