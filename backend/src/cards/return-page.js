const TITLES_BY_STATE = {
  succeeded: {
    en: "Your card was added",
    he: "הכרטיס נוסף",
    ar: "تمت إضافة البطاقة",
    ru: "Карта добавлена"
  },
  failed: {
    en: "No card was added",
    he: "לא נוסף כרטיס",
    ar: "لم تتم إضافة بطاقة",
    ru: "Карта не добавлена"
  },
  pending: {
    en: "Your card is not confirmed yet",
    he: "הכרטיס עדיין לא אושר",
    ar: "لم يتم تأكيد البطاقة بعد",
    ru: "Карта ещё не подтверждена"
  }
};

const INSTRUCTION = {
  en: "You can close this page and go back to Kavli.",
  he: "אפשר לסגור את הדף ולחזור לקוולי.",
  ar: "يمكنك إغلاق هذه الصفحة والعودة إلى كافلي.",
  ru: "Можно закрыть эту страницу и вернуться в Кавли."
};

/** Returns the HTML page that ends a card session which has no `returnUrl`. */
export function renderReturnPage(state, language) {
  const title = TITLES_BY_STATE[state][language];
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { margin: 30vh 24px 0; background: #060a18; color: #fff; text-align: center;
    font: 18px/1.5 system-ui, sans-serif; }
</style>
<main dir="auto"><h1>${title}</h1><p>${INSTRUCTION[language]}</p></main>
</html>`;
}
