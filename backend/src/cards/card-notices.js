import { isolateLeftToRight } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";

import { queueMail } from "../notices/mail-queue.js";
import { withdrawNotices } from "../notices/notice-store.js";
import { createNotice } from "../notices/notices.js";

const ADD_CARD_LINK = "/add-card";
const CARD_LIST_LINK = "/settings/cards";

const TITLES_BY_CARD_STATUS = {
  declined: {
    en: "Your card was declined",
    he: "הכרטיס שלך נדחה",
    ar: "تم رفض بطاقتك",
    ru: "Ваша карта отклонена"
  },
  expired: {
    en: "Your card has expired",
    he: "פג תוקף הכרטיס שלך",
    ar: "انتهت صلاحية بطاقتك",
    ru: "Срок действия карты истёк"
  }
};

export function withdrawCardNotices(context, userId) {
  withdrawNotices(context, { userId, kind: "card" });
}

function replaceCardNotice(context, notice) {
  withdrawCardNotices(context, notice.userId);
  createNotice(context, { ...notice, kind: "card" });
}

/** Tells the rider that a charge on `card` was declined and will be retried. */
export function notifyChargeDeclined(context, { userId, brandLast4 }, amountAgorot) {
  const amount = isolateLeftToRight(formatAgorot(amountAgorot));
  const cardName = isolateLeftToRight(brandLast4);
  const title = {
    en: "A payment did not go through",
    he: "חיוב לא עבר",
    ar: "لم تنجح عملية الدفع",
    ru: "Платёж не прошёл"
  };
  const body = {
    en: `We could not charge ${amount} to ${cardName}. We will try again, or you can add another card.`,
    he: `לא הצלחנו לחייב ${amount} בכרטיס ${cardName}. ננסה שוב, ואפשר גם להוסיף כרטיס אחר.`,
    ar: `لم نتمكن من خصم ${amount} من البطاقة ${cardName}. سنحاول مجددًا، ويمكنك إضافة بطاقة أخرى.`,
    ru: `Не удалось списать ${amount} с карты ${cardName}. Мы повторим попытку. Можно также добавить другую карту.`
  };
  replaceCardNotice(context, { userId, title, body, link: ADD_CARD_LINK });
}

/** Tells the rider, also by mail, that their last active card has become `status`. */
export function notifyCardDeactivated(context, { userId, brandLast4 }, status) {
  const cardName = isolateLeftToRight(brandLast4);
  const title = TITLES_BY_CARD_STATUS[status];
  const body = {
    en: `We can no longer charge ${cardName}. Add a new card in Kavli to keep riding.`,
    he: `לא ניתן עוד לחייב את הכרטיס ${cardName}. כדי להמשיך לנסוע יש להוסיף כרטיס חדש בקוולי.`,
    ar: `لم يعد بإمكاننا الخصم من البطاقة ${cardName}. يُرجى إضافة بطاقة جديدة في كافلي لمواصلة السفر.`,
    ru: `Списания с карты ${cardName} больше невозможны. Добавьте новую карту в Кавли, чтобы ездить дальше.`
  };
  replaceCardNotice(context, { userId, title, body, link: ADD_CARD_LINK });
  queueMail(context, { userId, kind: "card", subject: title, text: body });
}

/** Tells the rider that `newCard` is the default, because the previous one has become `status`. */
export function notifyCardReplaced(context, newCard, status) {
  const cardName = isolateLeftToRight(newCard.brandLast4);
  const title = TITLES_BY_CARD_STATUS[status];
  const body = {
    en: `From now on we will charge your other card, ${cardName}.`,
    he: `מעכשיו נחייב את הכרטיס האחר שלך, ${cardName}.`,
    ar: `من الآن سنخصم من بطاقتك الأخرى، ${cardName}.`,
    ru: `Теперь оплата будет списываться с другой вашей карты, ${cardName}.`
  };
  replaceCardNotice(context, { userId: newCard.userId, title, body, link: CARD_LIST_LINK });
}

/** Tells the rider that a charge is waiting for an active card. */
export function notifyCardRequired(context, { userId, amountAgorot }) {
  const amount = isolateLeftToRight(formatAgorot(amountAgorot));
  const title = {
    en: "Add a card to pay for your rides",
    he: "יש להוסיף כרטיס לתשלום על הנסיעות",
    ar: "يُرجى إضافة بطاقة لدفع أجرة رحلاتك",
    ru: "Добавьте карту для оплаты поездок"
  };
  const body = {
    en: `A payment of ${amount} is waiting for a working card.`,
    he: `חיוב של ${amount} ממתין לכרטיס תקין.`,
    ar: `دفعة بقيمة ${amount} بانتظار بطاقة صالحة.`,
    ru: `Для платежа на ${amount} нужна действующая карта.`
  };
  replaceCardNotice(context, { userId, title, body, link: ADD_CARD_LINK });
}
