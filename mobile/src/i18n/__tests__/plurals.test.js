const COUNTS = [1, 2, 5, 11, 21];
const EXPECTED_TEXTS = {
  ru: ["1 остановка", "2 остановки", "5 остановок", "11 остановок", "21 остановка"],
  ar: ["محطة واحدة", "محطتان", "5 محطات", "11 محطة", "21 محطة"],
  he: ["תחנה אחת", "שתי תחנות", "5 תחנות", "11 תחנות", "21 תחנות"]
};
const BuiltInPluralRules = Intl.PluralRules;

afterEach(() => {
  Intl.PluralRules = BuiltInPluralRules;
});

describe.each([
  ["with", BuiltInPluralRules],
  ["without", undefined]
])("%s a built-in Intl.PluralRules", (_, PluralRules) => {
  test.each(Object.keys(EXPECTED_TEXTS))("stops are counted correctly in %s", (language) => {
    Intl.PluralRules = PluralRules;
    jest.resetModules();
    const t = jest.requireActual("@/i18n/i18n").i18n.getFixedT(language);

    expect(COUNTS.map((count) => t("stopCount", { count }))).toEqual(EXPECTED_TEXTS[language]);
  });
});
