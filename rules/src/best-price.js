import { isRideCovered, listUsefulOffers } from "./pass-offers.js";
import { findCheapestPlan } from "./pass-search.js";
import { getPeriodDates } from "./periods.js";
import { compareRides, isRideBillable } from "./ride-history.js";
import { getTariffOnDate, MONTHLY_PASS_DAYS } from "./tariff.js";
import { formatEpochDay, getIsraelEpochDay } from "./time.js";

const hasPrice = (ride) => ride.priceAgorot > 0;
const isMonthly = (offer) => offer.days === MONTHLY_PASS_DAYS;

export function sumFares(rides) {
  return rides.reduce((sum, ride) => sum + ride.fareAgorot, 0);
}

/**
 * Groups sorted `rides` into transfer chains, and those by the date of their first boarding.
 * `creditAgorot` is what a chain had paid in the previous period.
 */
function groupRidesByDay(rides, utcOffsets) {
  const days = [];
  for (const ride of rides) {
    if (days.length === 0 || ride.transferCreditAgorot === null) {
      const epochDay = getIsraelEpochDay(ride.startedAt, utcOffsets);
      if (days.at(-1)?.epochDay !== epochDay) {
        days.push({ date: formatEpochDay(epochDay), epochDay, chains: [] });
      }
      days.at(-1).chains.push({ creditAgorot: ride.transferCreditAgorot ?? 0, rides: [] });
    }
    if (hasPrice(ride)) days.at(-1).chains.at(-1).rides.push(ride);
  }
  return days;
}

/** Returns `getOffers(date)`: the useful offers for `rides` in the tariff in force on `date`. */
function createOfferReader(tariffs, rides) {
  const offersByTariff = new Map();
  return function getOffers(date) {
    const tariff = getTariffOnDate(tariffs, date);
    if (!offersByTariff.has(tariff)) offersByTariff.set(tariff, listUsefulOffers(tariff, rides));
    return offersByTariff.get(tariff);
  };
}

function coversAnyRide(offer, chains) {
  return chains.some(({ rides }) => rides.some((ride) => isRideCovered(ride, offer)));
}

function listMultiDayLengths(offers) {
  const lengths = offers.map(({ days }) => days).sort((left, right) => right - left);
  return lengths.filter((days, index) => days > 1 && days !== lengths[index - 1]);
}

function findBestPass(rides, { tariffs, utcOffsets }) {
  if (rides.length === 0) return null;
  const days = groupRidesByDay(rides, utcOffsets);
  const getOffers = createOfferReader(tariffs, rides.filter(hasPrice));
  let candidateCount = 0;

  function createCandidate(offer, startsOn, endEpochDay) {
    candidateCount += 1;
    const lastDayIndex = days.findLastIndex(({ epochDay }) => epochDay < endEpochDay);
    const lastTariff = getTariffOnDate(tariffs, days[lastDayIndex].date);
    const isOnSaleLater = lastTariff.startsOn <= startsOn;
    return { id: candidateCount, offer, startsOn, lastDayIndex, isOnSaleLater };
  }

  const periodStart = getPeriodDates(days[0].date).start;
  const monthlyCandidates = getOffers(periodStart)
    .filter(isMonthly)
    .map((offer) => createCandidate(offer, periodStart, Infinity));
  const travelDays = days.map(({ date, epochDay, chains }) => {
    const offers = getOffers(date).filter(
      (offer) => !isMonthly(offer) && coversAnyRide(offer, chains)
    );
    const candidates = offers.map((offer) => createCandidate(offer, date, epochDay + offer.days));
    return { chains, candidates, multiDayLengths: listMultiDayLengths(offers) };
  });

  const plan = findCheapestPlan(travelDays, monthlyCandidates);
  if (!plan) return null;
  const passes = plan.purchases.map(({ offer, startsOn }) => ({ ...offer, startsOn }));
  const uncoveredAgorot = passes.reduce((remainder, pass) => remainder - pass.agorot, plan.agorot);
  return { agorot: plan.agorot, passes, uncoveredAgorot };
}

/**
 * Returns { payPerRideAgorot, optimalAgorot, bestPass } for the `rides` of one billing period.
 * `bestPass` is { agorot, passes, uncoveredAgorot }: the cheapest way to pay that uses a pass, even
 * if paying per ride is cheaper. It is null when no pass covers a ride that has a price.
 */
export function calculateBestPrice(rides, pricing) {
  const billableRides = rides.filter(isRideBillable).sort(compareRides);
  const payPerRideAgorot = sumFares(billableRides);
  const bestPass = findBestPass(billableRides, pricing);
  const optimalAgorot = Math.min(payPerRideAgorot, bestPass?.agorot ?? Infinity);
  return { payPerRideAgorot, optimalAgorot, bestPass };
}
