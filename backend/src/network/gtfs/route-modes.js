/**
 * Maps the Ministry's routes to modes. The first rule that matches applies. A route that matches
 * none, such as a shared taxi (type 8) or an on-demand service (type 715), is not imported.
 */
const MODE_RULES = [
  { mode: "lightrail", routeType: 0 },
  { mode: "rail", routeType: 2 },
  { mode: "brt", routeType: 3, catalogueNumbers: ["83001", "67002", "67003", "62004", "52005"] },
  { mode: "bus", routeType: 3 },
  { mode: "funicular", routeType: 5, operatorIds: ["20"] },
  { mode: "cablecar", routeType: 5, operatorIds: ["33"] }
];

/** Returns the mode of a route, or null if Kavli does not cover it. */
export function findRouteMode({ routeType, operatorId, catalogueNumber }) {
  const matchingRule = MODE_RULES.find(
    (rule) =>
      rule.routeType === routeType &&
      (rule.operatorIds?.includes(operatorId) ?? true) &&
      (rule.catalogueNumbers?.includes(catalogueNumber) ?? true)
  );
  return matchingRule?.mode ?? null;
}
