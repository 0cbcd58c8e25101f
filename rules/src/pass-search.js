/**
 * Finds the cheapest passes by dynamic programming over travel days.
 *
 * A candidate is { id, offer, startsOn, lastDayIndex, isOnSaleLater }: an offer with a start date.
 * A plan is { agorot, purchases, activePasses }: its cost so far, every candidate that it bought,
 * and those still in force, at most one of each length and longest first. Plans with equal
 * `activePasses` have equal future costs, so only the cheapest of them is kept.
 */
import { isRideCovered } from "./pass-offers.js";

const EMPTY_PLAN = { agorot: 0, purchases: [], activePasses: [] };

const hasPurchases = (plan) => plan.purchases.length > 0;

function comparePlans(left, right) {
  return left.agorot - right.agorot || left.purchases.length - right.purchases.length;
}

// The plan without purchases has a key of its own, because the result must contain a pass.
function getPlanKey(plan) {
  return hasPurchases(plan) ? plan.activePasses.map(({ id }) => id).join() : "empty";
}

function keepCheapestPlans(plans) {
  const plansByKey = new Map();
  for (const plan of plans) {
    const key = getPlanKey(plan);
    const keptPlan = plansByKey.get(key);
    if (!keptPlan || comparePlans(plan, keptPlan) < 0) plansByKey.set(key, plan);
  }
  return [...plansByKey.values()];
}

function buyPass({ agorot, purchases, activePasses }, candidate) {
  return {
    agorot: agorot + candidate.offer.agorot,
    purchases: [...purchases, candidate],
    activePasses: [...activePasses, candidate].sort(
      (left, right) => right.offer.days - left.offer.days
    )
  };
}

const isCoveredByAny = (ride, passes) => passes.some(({ offer }) => isRideCovered(ride, offer));

function addsCoverage({ offer }, chains, passes) {
  return chains.some(({ rides }) =>
    rides.some((ride) => isRideCovered(ride, offer) && !isCoveredByAny(ride, passes))
  );
}

/** Each transfer pays the difference, so a chain costs the highest of its uncovered prices. */
function sumUncoveredAgorot(chains, passes) {
  let totalAgorot = 0;
  for (const { rides, creditAgorot } of chains) {
    let highestAgorot = creditAgorot;
    for (const ride of rides) {
      if (!isCoveredByAny(ride, passes)) highestAgorot = Math.max(highestAgorot, ride.priceAgorot);
    }
    totalAgorot += highestAgorot - creditAgorot;
  }
  return totalAgorot;
}

/** A pass that adds nothing to longer passes today can wait, unless its tariff is about to end. */
function isWorthStarting(candidate, { activePasses }, chains) {
  const longerPasses = activePasses.filter(({ offer }) => offer.days > candidate.offer.days);
  return !candidate.isOnSaleLater || addsCoverage(candidate, chains, longerPasses);
}

/** Returns the plans that start a pass of length `days` today, in place of any of that length. */
function startMultiDayPasses(plans, { chains, candidates }, days) {
  const plansWithoutLength = plans.map(({ agorot, purchases, activePasses }) => ({
    agorot,
    purchases,
    activePasses: activePasses.filter(({ offer }) => offer.days !== days)
  }));
  return keepCheapestPlans(plansWithoutLength).flatMap((plan) =>
    candidates
      .filter(
        (candidate) => candidate.offer.days === days && isWorthStarting(candidate, plan, chains)
      )
      .map((candidate) => buyPass(plan, candidate))
  );
}

/** Returns the plans that pay for the rest of a day per ride, or with one day pass. */
function finishDay(plans, { chains, candidates }, dayIndex) {
  const dayPasses = candidates.filter(({ offer }) => offer.days === 1);
  const nextPlans = [];
  for (const plan of plans) {
    const { agorot, purchases } = plan;
    const activePasses = plan.activePasses.filter(({ lastDayIndex }) => lastDayIndex > dayIndex);
    const fareAgorot = sumUncoveredAgorot(chains, plan.activePasses);
    nextPlans.push({ agorot: agorot + fareAgorot, purchases, activePasses });
    for (const dayPass of dayPasses) {
      if (hasPurchases(plan) && dayPass.offer.agorot >= fareAgorot) continue;
      const uncoveredAgorot = sumUncoveredAgorot(chains, [...plan.activePasses, dayPass]);
      nextPlans.push({
        agorot: agorot + dayPass.offer.agorot + uncoveredAgorot,
        purchases: [...purchases, dayPass],
        activePasses
      });
    }
  }
  return keepCheapestPlans(nextPlans);
}

/** Returns the cheapest completion of `firstPlan` that has a pass and costs at most `maxAgorot`. */
function completePlan(firstPlan, travelDays, maxAgorot) {
  let plans = [firstPlan];
  for (const [dayIndex, travelDay] of travelDays.entries()) {
    for (const days of travelDay.multiDayLengths) {
      plans = plans.concat(startMultiDayPasses(plans, travelDay, days));
    }
    plans = finishDay(plans, travelDay, dayIndex).filter(({ agorot }) => agorot <= maxAgorot);
    if (plans.length === 0) break;
  }
  return plans.filter(hasPurchases).sort(comparePlans)[0];
}

/**
 * Returns the cheapest plan that buys at least one candidate, or undefined if there are none. Each
 * of `travelDays` is { chains, candidates, multiDayLengths }: the candidates that start on that day,
 * and their distinct lengths above 1, in descending order.
 */
export function findCheapestPlan(travelDays, monthlyCandidates) {
  const monthlyPlans = monthlyCandidates.map((candidate) => buyPass(EMPTY_PLAN, candidate));
  let bestPlan;
  for (const firstPlan of [...monthlyPlans, EMPTY_PLAN]) {
    const plan = completePlan(firstPlan, travelDays, bestPlan?.agorot ?? Infinity);
    if (plan && (!bestPlan || comparePlans(plan, bestPlan) < 0)) bestPlan = plan;
  }
  return bestPlan;
}
