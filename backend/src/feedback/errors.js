import { MAX_FREE_TEXT_LENGTH } from "@kavli/rules/feedback";

export const DISPUTE_LOCKED = {
  status: 409,
  code: "dispute_locked",
  messages: {
    en: "This ride ended more than 30 days ago, so its fare can no longer be disputed",
    he: "הנסיעה הסתיימה לפני יותר מ־30 יום, ולכן כבר אי אפשר לערער על המחיר שלה",
    ar: "انتهت هذه الرحلة قبل أكثر من 30 يومًا، لذلك لم يعد الاعتراض على أجرتها ممكنًا",
    ru: "Поездка закончилась больше 30 дней назад, оспорить её стоимость уже нельзя"
  }
};

export const DISPUTE_OPEN = {
  status: 409,
  code: "dispute_open",
  messages: {
    en: "We are already checking the fare of this ride",
    he: "המחיר של הנסיעה הזאת כבר בבדיקה אצלנו",
    ar: "أجرة هذه الرحلة قيد الفحص لدينا",
    ru: "Мы уже проверяем стоимость этой поездки"
  }
};

export const FEEDBACK_LIMIT_REACHED = {
  status: 429,
  code: "feedback_limit_reached",
  messages: {
    en: "You have reached the daily limit of messages. Try again tomorrow",
    he: "הגעת למכסת הפניות היומית. אפשר לנסות שוב מחר",
    ar: "وصلت إلى الحد اليومي للرسائل. يمكن المحاولة مجددًا غدًا",
    ru: "Достигнут дневной лимит обращений. Повторите завтра"
  }
};

export const FEEDBACK_MESSAGES_BY_FIELD = {
  text: {
    en: `Write a message of up to ${MAX_FREE_TEXT_LENGTH} characters`,
    he: `יש לכתוב הודעה של עד ${MAX_FREE_TEXT_LENGTH} תווים`,
    ar: `يُرجى كتابة رسالة لا تتجاوز ${MAX_FREE_TEXT_LENGTH} حرف`,
    ru: `Напишите сообщение длиной до ${MAX_FREE_TEXT_LENGTH} символов`
  }
};
