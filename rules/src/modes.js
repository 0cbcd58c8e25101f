export const MODES = ["bus", "rail", "brt", "funicular", "lightrail", "cablecar"];

/** Modes whose validators stand at a station and belong to no line. */
export const STATION_MODES = ["rail", "lightrail"];
