export const SURVEY_ALREADY_ANSWERED = {
  status: 409,
  code: "survey_already_answered",
  messages: {
    en: "You have already answered this survey",
    he: "כבר ענית על הסקר הזה",
    ar: "سبق أن أجبت عن هذا الاستطلاع",
    ru: "Вы уже прошли этот опрос"
  }
};

export const SURVEY_CLOSED = {
  status: 409,
  code: "survey_closed",
  messages: {
    en: "This survey has closed",
    he: "הסקר הזה נסגר",
    ar: "أُغلق هذا الاستطلاع",
    ru: "Этот опрос завершён"
  }
};
