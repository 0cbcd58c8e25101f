/** What a rider reads when the operator answers a message or decides a dispute. */
import { isolateText, LANGUAGES } from "@kavli/rules/languages";

const ANSWER_TITLE = {
  en: "We answered your message",
  he: "ענינו לפנייה שלך",
  ar: "أجبنا عن رسالتك",
  ru: "Мы ответили на ваше обращение"
};

const TITLE_BY_DECISION = {
  corrected: {
    en: "We corrected the stops of your ride",
    he: "תיקנו את התחנות של הנסיעה שלך",
    ar: "صحّحنا محطات رحلتك",
    ru: "Мы исправили остановки вашей поездки"
  },
  cancelled: {
    en: "We took the ride off your bill",
    he: "הסרנו את הנסיעה מהחיוב שלך",
    ar: "حذفنا الرحلة من فاتورتك",
    ru: "Мы исключили поездку из вашего счёта"
  },
  rejected: {
    en: "We checked your ride, and its fare stands",
    he: "בדקנו את הנסיעה שלך, והמחיר נשאר ללא שינוי",
    ar: "فحصنا رحلتك، وبقيت الأجرة دون تغيير",
    ru: "Мы проверили поездку: стоимость не изменилась"
  }
};

const RIDE_DATE_LABEL = {
  en: "Ride date",
  he: "תאריך הנסיעה",
  ar: "تاريخ الرحلة",
  ru: "Дата поездки"
};

const QUOTE_LABEL = { en: "You wrote", he: "הפנייה שלך", ar: "رسالتك", ru: "Вы писали" };

function createLocalizedText(getText) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getText(language)]));
}

/**
 * Returns the LocalizedTexts { title, noticeBody, mailText } of a reply. `decision` is null for a
 * plain answer, `riderText` may be empty, and `rideDate` is null without a ride.
 */
export function createReplyTexts({ decision, answerText, riderText, rideDate }) {
  function createMailText(language) {
    const paragraphs = [answerText];
    if (rideDate) paragraphs.push(`${RIDE_DATE_LABEL[language]}: ${isolateText(rideDate)}`);
    if (riderText) paragraphs.push(`${QUOTE_LABEL[language]}:\n${riderText}`);
    return paragraphs.join("\n\n");
  }
  return {
    title: decision ? TITLE_BY_DECISION[decision] : ANSWER_TITLE,
    noticeBody: createLocalizedText(() => answerText),
    mailText: createLocalizedText(createMailText)
  };
}
