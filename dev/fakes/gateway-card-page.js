import { randomInt, randomUUID } from "node:crypto";

import express from "express";

const CARD_VALIDITY_YEARS = 3;

const TEST_CARDS = new Map([
  ["credit", { brand: "Visa", cardType: "credit", declineReason: null }],
  ["debit", { brand: "Mastercard", cardType: "debit", declineReason: null }],
  ["declining", { brand: "Isracard", cardType: "debit", declineReason: "declined" }]
]);

const TEXTS = {
  en: {
    title: "Choose a test card",
    note: "This page stands in for the payment gateway. No money moves.",
    credit: "Credit card",
    debit: "Debit card",
    declining: "Card that declines every charge",
    cancel: "Cancel"
  },
  he: {
    title: "בחירת כרטיס לבדיקה",
    note: "הדף הזה מחליף את דף הסליקה. לא מתבצע חיוב אמיתי.",
    credit: "כרטיס אשראי",
    debit: "כרטיס דביט",
    declining: "כרטיס שדוחה כל חיוב",
    cancel: "ביטול"
  },
  ar: {
    title: "اختيار بطاقة تجريبية",
    note: "هذه الصفحة بديل عن بوابة الدفع. لا يتم خصم أي مبلغ.",
    credit: "بطاقة ائتمان",
    debit: "بطاقة خصم مباشر",
    declining: "بطاقة ترفض كل عملية",
    cancel: "إلغاء"
  },
  ru: {
    title: "Выберите тестовую карту",
    note: "Эта страница заменяет платёжный шлюз. Деньги не списываются.",
    credit: "Кредитная карта",
    debit: "Дебетовая карта",
    declining: "Карта, отклоняющая все списания",
    cancel: "Отмена"
  }
};

function renderCardPage(language) {
  const texts = TEXTS[language];
  const buttons = [...TEST_CARDS.keys(), "cancel"].map(
    (name) => `<button name="card" value="${name}">${texts[name]}</button>`
  );
  return `<!doctype html>
<html lang="${language}" dir="${["he", "ar"].includes(language) ? "rtl" : "ltr"}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${texts.title}</title>
<style>
  body { margin: 0; background: #f3f5f9; color: #141a2e; font: 17px/1.45 system-ui, sans-serif; }
  main { max-width: 380px; margin: 0 auto; padding: 48px 20px; }
  h1 { margin: 0; font-size: 24px; }
  p { margin: 8px 0 28px; color: #4a5470; }
  form { display: grid; gap: 12px; }
  button { min-height: 64px; padding: 12px 20px; border: 1px solid #c5ccdd; border-radius: 12px;
    background: #fff; color: inherit; font: inherit; font-weight: 600; text-align: start;
    cursor: pointer; }
  button:hover, button:active { border-color: #2447c6; }
  button[value="cancel"] { border: 0; background: none; color: #2447c6; text-align: center; }
</style>
<main>
  <h1>${texts.title}</h1>
  <p>${texts.note}</p>
  <form method="post">${buttons.join("")}</form>
</main>
</html>`;
}

function createTestCard(name, now) {
  const expiryYear = new Date(now).getUTCFullYear() + CARD_VALIDITY_YEARS;
  return {
    ...TEST_CARDS.get(name),
    token: randomUUID(),
    last4: String(randomInt(1000, 10_000)),
    expiry: `12/${String(expiryYear).slice(2)}`
  };
}

/** Returns the Express app that serves the hosted card page at /:sessionId. */
export function createCardPageApp({ ledger, clock }) {
  const app = express();

  app.param("sessionId", (request, response, next, sessionId) => {
    request.cardSession = ledger.findSession(sessionId);
    if (!request.cardSession) return response.status(404).send("Unknown card session");
    next();
  });

  app.get("/:sessionId", (request, response) => {
    response.send(renderCardPage(request.cardSession.language));
  });

  app.post("/:sessionId", express.urlencoded(), ({ cardSession, body }, response) => {
    if (cardSession.state === "pending" && TEST_CARDS.has(body?.card)) {
      const card = createTestCard(body.card, clock.now());
      ledger.saveCard(card);
      ledger.saveSession({ ...cardSession, state: "succeeded", token: card.token });
    } else if (cardSession.state === "pending") {
      ledger.saveSession({ ...cardSession, state: "failed" });
    }
    response.redirect(303, cardSession.returnUrl);
  });

  return app;
}
