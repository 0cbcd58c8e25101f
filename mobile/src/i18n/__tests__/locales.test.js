import fs from "node:fs";
import path from "node:path";

import { LANGUAGES } from "@kavli/rules/languages";
import { MODES } from "@kavli/rules/modes";
import { PROFILES } from "@kavli/rules/tariff";

import { resources } from "@/i18n/resources";

const SOURCE_DIRECTORY = path.join(__dirname, "../..");
const NAMESPACES = Object.keys(resources.en);
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** Returns the [dotted key, text] pairs of a nested `texts` object. */
function listEntries(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`)
  );
}

const sortUnique = (values) => [...new Set(values)].sort();
const listKeys = (language, namespace) =>
  listEntries(resources[language][namespace]).map(([key]) => key);
const listBaseKeys = (language, namespace) =>
  sortUnique(listKeys(language, namespace).map((key) => key.replace(PLURAL_SUFFIX, "")));
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

/** Returns "key: placeholder" for each placeholder but `count`, which some plural forms spell out. */
function listPlaceholders(language, namespace) {
  const placeholders = listEntries(resources[language][namespace]).flatMap(([key, text]) =>
    listMatches(text, /{{(?!count}})(\w+)}}/g).map(
      (name) => `${key.replace(PLURAL_SUFFIX, "")}: ${name}`
    )
  );
  return sortUnique(placeholders);
}

/** Returns the literal keys that `source` passes to `t` and that none of its namespaces has. */
function findMissingKeys(source) {
  // A module that is handed `t` does not name its namespace.
  const namespaces = source.includes("useTranslation(")
    ? ["common", ...listMatches(source, /useTranslation\("(\w+)"/g)]
    : NAMESPACES;
  const knownKeys = [
    ...namespaces.flatMap((namespace) => listBaseKeys("en", namespace)),
    ...NAMESPACES.flatMap((namespace) =>
      listBaseKeys("en", namespace).map((key) => `${namespace}:${key}`)
    )
  ];
  return listMatches(source, /\bt\(\s*"([^"]+)"/g).filter((key) => !knownKeys.includes(key));
}

describe.each(LANGUAGES)("the %s texts", (language) => {
  test.each(NAMESPACES)("have every plural form in %s", (namespace) => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const pluralKeys = listKeys(language, namespace).filter((key) => PLURAL_SUFFIX.test(key));
    const expectedKeys = pluralKeys.flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
    );

    expect(sortUnique(pluralKeys)).toEqual(sortUnique(expectedKeys));
  });
});

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s and English", (language) => {
  test.each(NAMESPACES)("have the same keys in %s", (namespace) => {
    expect(listBaseKeys(language, namespace)).toEqual(listBaseKeys("en", namespace));
  });

  test.each(NAMESPACES)("have the same placeholders in %s", (namespace) => {
    expect(listPlaceholders(language, namespace)).toEqual(listPlaceholders("en", namespace));
  });
});

function readSources() {
  return fs
    .readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.includes("__tests__"))
    .map((fileName) => fs.readFileSync(path.join(SOURCE_DIRECTORY, fileName), "utf8"));
}

test("every key in the source exists", () => {
  expect(readSources().flatMap(findMissingKeys)).toEqual([]);
});

test("every key is used", () => {
  const source = readSources().join("\n");
  const literalKeys = listMatches(source, /"(?:\w+:)?([\w.]+)"/g);
  // app.config.cjs reads the "permissions." texts when it builds the app.
  const keyPrefixes = ["permissions.", ...listMatches(source, /`(?:\w+:)?([\w.]+\.)\${/g)];
  const isUsed = (key) =>
    literalKeys.includes(key) || keyPrefixes.some((prefix) => key.startsWith(prefix));
  const keys = NAMESPACES.flatMap((namespace) => listBaseKeys("en", namespace));

  expect(keys.filter((key) => !isUsed(key))).toEqual([]);
});

test("every mode and profile has a name", () => {
  expect(Object.keys(resources.en.common.modes)).toEqual([...MODES, "walk"]);
  expect(Object.keys(resources.en.common.profiles)).toEqual(PROFILES);
});
