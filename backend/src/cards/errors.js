export const GATEWAY_UNAVAILABLE = {
  status: 503,
  code: "gateway_unavailable",
  messages: {
    en: "The card service is not responding. Try again in a few minutes",
    he: "שירות הסליקה אינו מגיב. אפשר לנסות שוב בעוד כמה דקות",
    ar: "خدمة البطاقات لا تستجيب. يُرجى المحاولة مجددًا بعد بضع دقائق",
    ru: "Платёжный сервис не отвечает. Повторите через несколько минут"
  }
};

export const CARD_NOT_ACTIVE = {
  status: 409,
  code: "card_not_active",
  messages: {
    en: "This card was declined or has expired. Choose another card",
    he: "הכרטיס הזה נדחה או שפג תוקפו. יש לבחור כרטיס אחר",
    ar: "هذه البطاقة مرفوضة أو منتهية الصلاحية. يُرجى اختيار بطاقة أخرى",
    ru: "Эта карта отклонена или просрочена. Выберите другую"
  }
};

export const REPLACEMENT_CARD_REQUIRED = {
  status: 409,
  code: "replacement_card_required",
  messages: {
    en: "You still have a balance to pay. Add another card before removing this one",
    he: "נותרה יתרה לתשלום. יש להוסיף כרטיס אחר לפני הסרת הכרטיס הזה",
    ar: "ما زال هناك مبلغ مستحق. يُرجى إضافة بطاقة أخرى قبل إزالة هذه البطاقة",
    ru: "У вас есть сумма к оплате. Добавьте другую карту, прежде чем удалить эту"
  }
};
