import { MONTHLY_PASS_DAYS } from "./tariff.js";

function formatArabicDayCount(days) {
  if (days === 2) return "يومين";
  return days <= 10 ? `${days} أيام` : `${days} يومًا`;
}

const PHRASES_BY_LANGUAGE = {
  en: {
    daily: "Day pass",
    monthly: "Monthly pass",
    formatMultiDay: (days) => `${days}-day pass`,
    anyDistance: "any distance",
    formatLimit: (km) => `up to ${km} km`,
    withRail: "with rail",
    railOnly: "rail only",
    separator: ", "
  },
  he: {
    daily: "חופשי יומי",
    monthly: "חופשי חודשי",
    formatMultiDay: (days) => (days === 2 ? "חופשי ליומיים" : `חופשי ל־${days} ימים`),
    anyDistance: "לכל מרחק",
    formatLimit: (km) => `עד ${km} ק״מ`,
    withRail: "כולל רכבת",
    railOnly: "רכבת בלבד",
    separator: ", "
  },
  ar: {
    daily: "اشتراك يومي",
    monthly: "اشتراك شهري",
    formatMultiDay: (days) => `اشتراك لمدة ${formatArabicDayCount(days)}`,
    anyDistance: "لأي مسافة",
    formatLimit: (km) => `حتى ${km} كم`,
    withRail: "يشمل القطار",
    railOnly: "للقطار فقط",
    separator: "، "
  },
  ru: {
    daily: "Проездной на день",
    monthly: "Проездной на месяц",
    formatMultiDay: (days) => `${days}-дневный проездной`,
    anyDistance: "на любое расстояние",
    formatLimit: (km) => `до ${km} км`,
    withRail: "включая поезд",
    railOnly: "только поезд",
    separator: ", "
  }
};

function describeLength(days, phrases) {
  if (days === 1) return phrases.daily;
  return days === MONTHLY_PASS_DAYS ? phrases.monthly : phrases.formatMultiDay(days);
}

function describeScope({ maxKm, railMaxKm }, phrases) {
  const describeLimit = (km) => (km === null ? phrases.anyDistance : phrases.formatLimit(km));
  if (railMaxKm === 0) return [describeLimit(maxKm)];
  if (maxKm === 0) return [describeLimit(railMaxKm), phrases.railOnly];
  if (railMaxKm === maxKm) return [describeLimit(maxKm), phrases.withRail];
  return [describeLimit(maxKm), `${phrases.withRail} ${describeLimit(railMaxKm)}`];
}

/** Returns the name of `pass` without its scope, such as "Day pass". */
export function getShortPassName({ days }, language) {
  return describeLength(days, PHRASES_BY_LANGUAGE[language]);
}

/** Returns the full name of `pass`, such as "Day pass, up to 40 km, with rail". */
export function getPassName({ days, scope }, language) {
  const phrases = PHRASES_BY_LANGUAGE[language];
  return [describeLength(days, phrases), ...describeScope(scope, phrases)].join(phrases.separator);
}
