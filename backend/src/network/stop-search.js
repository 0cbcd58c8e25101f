/** Stop search: a scan of folded texts that the import has ordered by how busy each stop is. */
import { containsAllWords, foldLocalizedTexts, listSearchWords } from "@kavli/rules/search";

import { groupItems } from "./collections.js";
import { getStopByIndex } from "./network-store.js";

const MAX_RESULT_COUNT = 20;
const TIER_COUNT = 5;
// A word may start with nothing, or with the Hebrew or Arabic definite article.
const WORD_PREFIXES = [" ", " ה", " ال"];

/** Words that riders add to a station's name, which the feed leaves out. */
const STATION_KEYWORDS = {
  rail: { he: "תחנת הרכבת", ar: "محطة القطار", en: "train railway station", ru: "станция вокзал" },
  lightrail: {
    he: "תחנת הרכבת הקלה",
    ar: "محطة القطار الخفيف",
    en: "light rail tram station",
    ru: "станция трамвай"
  },
  funicular: { he: "תחנת כרמלית", ar: "محطة الكرمليت", en: "Carmelit station", ru: "Кармелит" },
  cablecar: {
    he: "תחנת רכבלית",
    ar: "محطة التلفريك",
    en: "cable car station",
    ru: "канатная дорога"
  }
};

const listKeywords = (stop) => stop.modes.flatMap((mode) => STATION_KEYWORDS[mode] ?? []);

/** The platforms of a station, or of a bus terminal with one sign code, are one search result. */
function getResultKey(stop) {
  const isStation = listKeywords(stop).length > 0;
  return [stop.name.he, stop.town?.he, isStation ? stop.modes : stop.code].join("|");
}

/** Returns the entry of one result. The first `nameLength` characters of `text` are its name. */
function createEntry(stopIndexes, stops) {
  const stop = stops[stopIndexes[0]];
  const keywords = listKeywords(stop);
  const codes = new Set(stopIndexes.map((index) => stops[index].code));
  const nameText = ` ${foldLocalizedTexts([stop.name])}`;
  return {
    stopIndex: stopIndexes[0],
    isStation: keywords.length > 0,
    nameLength: nameText.length,
    text: [nameText, foldLocalizedTexts([stop.town, ...keywords]), ...codes].join(" ")
  };
}

/** Writes the search entries of the live `stops`, busiest first. `stops` is indexed by stop index. */
export function writeSearchIndex(file, stops) {
  const rankedIndexes = [...stops.keys()]
    .filter((index) => stops[index].tripCount > 0)
    .sort((first, second) => stops[second].tripCount - stops[first].tripCount);
  const groups = groupItems(rankedIndexes, (index) => getResultKey(stops[index]));
  const entries = [...groups.values()].map((stopIndexes) => createEntry(stopIndexes, stops));
  file.run("INSERT INTO stop_search VALUES (?)", JSON.stringify(entries));
}

/** Returns whether each query word, in one of its `wordForms`, starts before `endIndex` in `text`. */
function hasAllWordStarts(text, endIndex, wordForms) {
  return wordForms.every((forms) =>
    forms.some((form) => {
      const index = text.indexOf(form);
      return index !== -1 && index < endIndex;
    })
  );
}

/** Stations come before stops, a match in the name before one in the town, and mid-word ones last. */
function getTier({ text, nameLength, isStation }, wordForms) {
  if (hasAllWordStarts(text, nameLength, wordForms)) return isStation ? 0 : 2;
  if (hasAllWordStarts(text, text.length, wordForms)) return isStation ? 1 : 3;
  return 4;
}

/** Loads the search entries of `file` and returns `searchStops(query)`. */
export function loadStopSearch(file) {
  const entries = JSON.parse(file.get("SELECT entriesJson FROM stop_search")?.entriesJson ?? "[]");
  return function searchStops(query) {
    const words = [...new Set(listSearchWords(query))];
    const wordForms = words.map((word) => WORD_PREFIXES.map((prefix) => prefix + word));
    const tiers = Array.from({ length: TIER_COUNT }, () => []);
    for (const entry of entries) {
      // Once the best tier of ordinary stops is full, only a station can still enter the results.
      if (!entry.isStation && tiers[2].length === MAX_RESULT_COUNT) continue;
      if (!containsAllWords(entry.text, words)) continue;
      const tier = tiers[getTier(entry, wordForms)];
      if (tier.length < MAX_RESULT_COUNT) tier.push(entry.stopIndex);
    }
    const stopIndexes = tiers.flat().slice(0, MAX_RESULT_COUNT);
    return stopIndexes.map((stopIndex) => getStopByIndex(file, stopIndex));
  };
}
