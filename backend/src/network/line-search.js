import { foldLocalizedTexts, foldSearchText, listSearchWords } from "@kavli/rules/search";

import { iterateLiveLines } from "./network-store.js";

/** A word that starts with a digit must equal the line's number or id, so 18 does not find 180. */
function matchesLine({ id, number, operatorName, headsign, stops }, words) {
  const endStopTexts = [stops[0], stops.at(-1)].flatMap((stop) => [stop.name, stop.town]);
  const text = foldLocalizedTexts([{ he: number }, operatorName, headsign, ...endStopTexts]);
  const identifiers = [id, foldSearchText(number)];
  return words.every((word) => (/^\d/.test(word) ? identifiers : text).includes(word));
}

/** Returns the live line versions that match `query`. A blank `query` matches all of them. */
export function searchLines({ network }, { query, mode }) {
  const words = listSearchWords(query);
  const matches = [];
  for (const lineVersion of iterateLiveLines(network.getFile(), { mode })) {
    if (matchesLine(lineVersion.line, words)) matches.push(lineVersion);
  }
  return matches;
}
