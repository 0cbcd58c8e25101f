/** The routes in mobile/app that need a signed-in rider with a profile. */
export const RIDER_ROUTES = [
  "(tabs)",
  "add-card",
  "scan",
  "v/[code]",
  "change-destination/[id]",
  "journey",
  "rides/[id]",
  "periods/[id]",
  "surveys/index",
  "surveys/[id]",
  "feedback/index",
  "feedback/new",
  "settings"
];
