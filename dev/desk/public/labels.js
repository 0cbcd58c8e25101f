export const MODE_LABELS = {
  bus: "Bus",
  rail: "Rail",
  brt: "BRT",
  funicular: "Funicular",
  lightrail: "Light rail",
  cablecar: "Cable car"
};

/** Returns the English name, or the Hebrew one, in a bidi isolate. */
export const formatName = (names) => `\u2068${names.en ?? names.he}\u2069`;

export const formatLine = ({ mode, lineNumber }) => `${MODE_LABELS[mode]} ${lineNumber}`.trim();
