import assert from "node:assert/strict";
import { test } from "node:test";

import { createSearchMatcher, foldSearchText } from "../search.js";

const EQUIVALENT_SPELLINGS = [
  ["רמבם", 'רמב"ם', "רמב״ם", "רמב''ם", "רמב”ם", "רַמְבַּ״ם"],
  ["קרית", "קריית", "\u200fקרית\u200e"],
  ["פתח תקוה", "פתח תקווה", "פתח־תקווה", " פתח - תקוה "],
  ["רשלצ", "רשל״ץ"],
  ["ام الفحم", "أم الفحم", "أُمّ الفَحْم", "ام الفـحم"],
  ["الناصره", "الناصرة"],
  ["перекресток", "Перекрёсток"],
  ["beer sheva", "Be'er Sheva", "BE’ER-SHÉVA"],
  ["18", "١٨", "۱۸"]
];

for (const [expected, ...spellings] of EQUIVALENT_SPELLINGS) {
  test(`the spellings of ${expected} fold alike`, () => {
    assert.notEqual(foldSearchText(expected), "");
    for (const text of spellings) assert.equal(foldSearchText(text), foldSearchText(expected));
  });
}

const STOP_TEXTS = [{ he: "הרצל/ביאליק", en: "Herzl/Bialik" }, { he: "חיפה" }, null];

for (const query of ["", " ", "ביאל", "bialik herzl", "herzl חיפה"]) {
  test(`the query "${query}" matches Herzl/Bialik in Haifa`, () => {
    assert.equal(createSearchMatcher(query)(STOP_TEXTS), true);
  });
}

for (const query of ['"', "%", "_", "(", "herzl עכו"]) {
  test(`the query "${query}" does not match Herzl/Bialik in Haifa`, () => {
    assert.equal(createSearchMatcher(query)(STOP_TEXTS), false);
  });
}

for (const [query, name] of [
  ["תחנה מרכזית תל אביב", "ת.מרכזית ת''א/רציפים"],
  ["בית חולים רמבם", "בי''ח רמב''ם"],
  ["ת״א", "תל אביב מרכז"]
]) {
  test(`an abbreviation equals its full form: ${query} matches ${name}`, () => {
    assert.equal(createSearchMatcher(query)([{ he: name }]), true);
  });
}
