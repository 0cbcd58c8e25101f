export const UNKNOWN_STOP = {
  status: 404,
  code: "unknown_stop",
  messages: {
    en: "We could not find that stop. Search for it again",
    he: "לא מצאנו את התחנה. אפשר לחפש אותה שוב",
    ar: "لم نعثر على هذه المحطة. يُرجى البحث عنها مجددًا",
    ru: "Остановка не найдена. Повторите поиск"
  }
};

export const PLANNER_BUSY = {
  status: 503,
  code: "planner_busy",
  messages: {
    en: "Journey planning is busy. Try again in a moment",
    he: "יש עומס בתכנון המסלולים. אפשר לנסות שוב בעוד רגע",
    ar: "خدمة تخطيط الرحلات مشغولة. يُرجى المحاولة مجددًا بعد لحظات",
    ru: "Поиск маршрутов перегружен. Повторите через несколько секунд"
  }
};
