/** An exhaustive search that shares no code with the best price. It assumes UTC+2 and January. */
const PERIOD_START = "2026-12-26";

const getDate = (timestamp) => new Date(timestamp + 2 * 3_600_000).toISOString().slice(0, 10);
const countDaysBetween = (start, end) => (Date.parse(end) - Date.parse(start)) / 86_400_000;

function assignChains(rides) {
  let chainStart;
  return rides.map((ride, index) => {
    const isTransfer = index > 0 && ride.startedAt - rides[index - 1].startedAt <= 90 * 60_000;
    if (!isTransfer) chainStart = ride.startedAt;
    return { ...ride, isTransfer, date: getDate(chainStart) };
  });
}

function isInScope(ride, { scope, discountPercent }) {
  const maxKm = (ride.mode === "rail" ? scope.railMaxKm : scope.maxKm) ?? Infinity;
  return ride.distanceKm <= maxKm && ride.discountPercent >= discountPercent;
}

function isInForce(pass, date, passes) {
  const isReplaced = passes.some(
    ({ days, startsOn }) => days === pass.days && startsOn > pass.startsOn && startsOn <= date
  );
  return pass.startsOn <= date && countDaysBetween(pass.startsOn, date) < pass.days && !isReplaced;
}

function sumCost(chainedRides, passes) {
  let totalAgorot = passes.reduce((sum, pass) => sum + pass.agorot, 0);
  let chainPaidAgorot = 0;
  for (const ride of chainedRides) {
    if (!ride.isTransfer) chainPaidAgorot = 0;
    if (passes.some((pass) => isInScope(ride, pass) && isInForce(pass, ride.date, passes)))
      continue;
    const fareAgorot = Math.max(0, ride.priceAgorot - chainPaidAgorot);
    chainPaidAgorot += fareAgorot;
    totalAgorot += fareAgorot;
  }
  return totalAgorot;
}

function* generatePurchasablePasses(chainedRides, tariffs) {
  for (const startsOn of new Set([PERIOD_START, ...chainedRides.map((ride) => ride.date)])) {
    const tariff = tariffs.findLast((candidate) => candidate.startsOn <= startsOn);
    for (const pass of tariff.passes) {
      const isMonthly = pass.days === 31;
      if (isMonthly !== (startsOn === PERIOD_START)) continue;
      for (const discountPercent of new Set(chainedRides.map((ride) => ride.discountPercent))) {
        const agorot = Math.floor((pass.agorot * (100 - discountPercent)) / 100);
        const purchase = { ...pass, startsOn, discountPercent, agorot };
        const isUsed = chainedRides.some(
          (ride) =>
            ride.priceAgorot > 0 &&
            isInScope(ride, purchase) &&
            (isMonthly || ride.date === startsOn)
        );
        if (isUsed) yield purchase;
      }
    }
  }
}

const listChainedRides = (rides) =>
  assignChains(rides.filter(({ state }) => state !== "cancelled"));

/** Returns what `rides` cost a rider who buys exactly `passes`. */
export function calculateCostWithPasses(rides, passes) {
  return sumCost(listChainedRides(rides), passes);
}

/** Returns the lowest cost over all sets of one pass to one pass a ride, or Infinity. */
export function findLowestPassCost(rides, tariffs) {
  const chainedRides = listChainedRides(rides);

  function searchSubsets(chosenPasses, remainingPasses) {
    let lowestAgorot = chosenPasses.length > 0 ? sumCost(chainedRides, chosenPasses) : Infinity;
    if (chosenPasses.length === chainedRides.length) return lowestAgorot;
    for (const [index, pass] of remainingPasses.entries()) {
      const compatiblePasses = remainingPasses
        .slice(index + 1)
        .filter(({ days, startsOn }) => days !== pass.days || startsOn !== pass.startsOn);
      lowestAgorot = Math.min(
        lowestAgorot,
        searchSubsets([...chosenPasses, pass], compatiblePasses)
      );
    }
    return lowestAgorot;
  }

  return searchSubsets([], [...generatePurchasablePasses(chainedRides, tariffs)]);
}
