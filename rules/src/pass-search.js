/**
 * Finds the cheapest passes by dynamic programming over travel days.
 *
 * A candidate is { id, offer, startsOn, lastDayIndex }: an offer with a start date.
 * A plan is { agorot, purchases, activePasses }: its cost so far, every candidate that it bought,
 * and those still in force, at most one of each length. Plans with equal `activePasses` have equal
 * future costs, so only the cheapest of them is kept.
 */
import { isRideCovered } from "./pass-offers.js";

const EMPTY_PLAN = { agorot: 0, purchases: [], activePasses: [] };

function comparePlans(left, right) {
  return left.agorot - right.agorot || left.purchases.length - right.purchases.length;
}

// The plan without passes has a key of its own, because the result must contain a pass.
function getPlanKey({ purchases, activePasses }) {
  return purchases.length === 0 ? "empty" : activePasses.map(({ id }) => id).join();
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

/** Returns `plan` with `candidate` bought. It replaces an active pass of the same length. */
function buyPass(plan, candidate) {
  const { days, agorot } = candidate.offer;
  return {
    agorot: plan.agorot + agorot,
    purchases: [...plan.purchases, candidate],
    activePasses: [
      ...plan.activePasses.filter(({ offer }) => offer.days > days),
      candidate,
      ...plan.activePasses.filter(({ offer }) => offer.days < days)
    ]
  };
}

/** Returns `plans`, followed by each of them with each one of `candidates` bought. */
function expandPlans(plans, candidates) {
  const expandedPlans = [...plans];
  for (const plan of plans) {
    for (const candidate of candidates) expandedPlans.push(buyPass(plan, candidate));
  }
  return expandedPlans;
}

/** Each transfer pays the difference, so a chain costs the highest of its uncovered prices. */
function calculateChainCost({ rides, creditAgorot }, activePasses) {
  let highestAgorot = creditAgorot;
  for (const ride of rides) {
    const isCovered = activePasses.some(({ offer }) => isRideCovered(ride, offer));
    if (!isCovered) highestAgorot = Math.max(highestAgorot, ride.priceAgorot);
  }
  return highestAgorot - creditAgorot;
}

/** Returns `plan` with the uncovered rides of a day paid, and without the passes that end on it. */
function finishDay({ agorot, purchases, activePasses }, chains, dayIndex) {
  return {
    agorot: chains.reduce((sum, chain) => sum + calculateChainCost(chain, activePasses), agorot),
    purchases,
    activePasses: activePasses.filter(({ lastDayIndex }) => lastDayIndex > dayIndex)
  };
}

/**
 * Returns the cheapest plan that buys at least one candidate, or undefined if there are none.
 * Each of `travelDays` is { chains, candidates }, with the candidates that start on that day.
 */
export function findCheapestPlan(travelDays, monthlyCandidates) {
  let plans = expandPlans([EMPTY_PLAN], monthlyCandidates);
  for (const [dayIndex, { chains, candidates }] of travelDays.entries()) {
    for (const days of new Set(candidates.map(({ offer }) => offer.days))) {
      const sameLengthCandidates = candidates.filter(({ offer }) => offer.days === days);
      plans = expandPlans(keepCheapestPlans(plans), sameLengthCandidates);
    }
    plans = plans.map((plan) => finishDay(plan, chains, dayIndex));
  }
  return plans.filter(({ purchases }) => purchases.length > 0).sort(comparePlans)[0];
}
