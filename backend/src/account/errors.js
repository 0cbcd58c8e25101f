import { isolateLeftToRight } from "@kavli/rules/languages";
import { formatAgorot } from "@kavli/rules/money";
import { formatDisplayDate } from "@kavli/rules/time";

export const DISPUTE_UNDECIDED = {
  status: 409,
  code: "dispute_undecided",
  messages: {
    en: "We are still checking the fare of one of your rides, and you may be due a refund. You can delete your account after we answer",
    he: "אנחנו עדיין בודקים את המחיר של אחת הנסיעות שלך, וייתכן שמגיע לך החזר. אפשר יהיה למחוק את החשבון לאחר שנשיב",
    ar: "ما زلنا نراجع أجرة إحدى رحلاتك، وقد يحق لك استرداد مبلغ. يمكنك حذف حسابك بعد أن نرد عليك",
    ru: "Мы ещё проверяем стоимость одной из ваших поездок: возможно, вам положен возврат. Аккаунт можно удалить после нашего ответа"
  }
};

function createOpenPeriodMessages(amount, date) {
  return {
    en: `Your balance is ${amount}, and your period settles when ${date} ends. You can delete your account after that`,
    he: `היתרה שלך היא ${amount}, והתקופה תיסגר בסוף יום ${date}. לאחר מכן אפשר יהיה למחוק את החשבון`,
    ar: `رصيدك المستحق ${amount}، وتُسوّى الفترة في نهاية يوم ${date}. يمكنك حذف حسابك بعد ذلك`,
    ru: `Остаток к оплате: ${amount}. Расчёт за период будет в конце дня ${date}. После этого аккаунт можно удалить`
  };
}

function createDebtMessages(amount) {
  return {
    en: `You owe ${amount}. You can delete your account once it is paid. If your card was declined, add another`,
    he: `נותר חוב של ${amount}. אפשר יהיה למחוק את החשבון לאחר התשלום. אם הכרטיס נדחה, יש להוסיף כרטיס אחר`,
    ar: `عليك دفع ${amount}. يمكنك حذف حسابك بعد الدفع. إذا رُفضت بطاقتك فيُرجى إضافة بطاقة أخرى`,
    ru: `Ваш долг: ${amount}. Аккаунт можно удалить после оплаты. Если карта отклонена, добавьте другую`
  };
}

function createRefundMessages(amount) {
  return {
    en: `We are refunding you ${amount}. You can delete your account once it has been sent`,
    he: `החזר של ${amount} בדרך אליך. אפשר יהיה למחוק את החשבון לאחר שיישלח`,
    ar: `نعمل على إعادة ${amount} إليك. يمكنك حذف حسابك بعد إرسال المبلغ`,
    ru: `Мы возвращаем вам ${amount}. Аккаунт можно удалить после отправки возврата`
  };
}

const SETTLING_MESSAGES = {
  en: "Your bill is being settled. Try again in a few minutes",
  he: "החיוב שלך מחושב כעת. אפשר לנסות שוב בעוד כמה דקות",
  ar: "تجري تسوية فاتورتك الآن. يُرجى المحاولة مجددًا بعد بضع دقائق",
  ru: "Идёт расчёт по вашему счёту. Повторите через несколько минут"
};

function createUnsettledMessages({ balanceAgorot, settlesOn }) {
  const formatAmount = (agorot) => isolateLeftToRight(formatAgorot(agorot));
  if (settlesOn) {
    return createOpenPeriodMessages(formatAmount(balanceAgorot), formatDisplayDate(settlesOn));
  }
  if (balanceAgorot > 0) return createDebtMessages(formatAmount(balanceAgorot));
  if (balanceAgorot < 0) return createRefundMessages(formatAmount(-balanceAgorot));
  return SETTLING_MESSAGES;
}

/** Returns the error definition that says what is owed on `balance`, and when it settles. */
export function definePeriodUnsettledError(balance) {
  return { status: 409, code: "period_unsettled", messages: createUnsettledMessages(balance) };
}
