/** The rider's text for each ride refusal code, the same offline as in an API error. */
export const RIDE_REFUSAL_MESSAGES = {
  connection_required: {
    en: "Connect to the internet once before your next ride",
    he: "יש להתחבר לאינטרנט פעם אחת לפני הנסיעה הבאה",
    ar: "يلزم الاتصال بالإنترنت مرة واحدة قبل رحلتك القادمة",
    ru: "Перед следующей поездкой подключитесь к интернету"
  },
  not_available: {
    en: "Not yet available on this line",
    he: "עדיין לא זמין בקו הזה",
    ar: "غير متاح بعد على هذا الخط",
    ru: "На этом маршруте пока недоступно"
  },
  card_required: {
    en: "Add a card to start riding",
    he: "כדי להתחיל לנסוע יש להוסיף כרטיס",
    ar: "يلزم إضافة بطاقة لبدء السفر",
    ru: "Добавьте карту, чтобы начать поездку"
  },
  card_declined: {
    en: "Your card was declined. Add another card to ride",
    he: "הכרטיס שלך נדחה. כדי לנסוע יש להוסיף כרטיס אחר",
    ar: "رُفضت بطاقتك. يلزم إضافة بطاقة أخرى للسفر",
    ru: "Карта отклонена. Добавьте другую, чтобы ехать"
  },
  card_expired: {
    en: "Your card has expired. Add another card to ride",
    he: "פג תוקף הכרטיס שלך. כדי לנסוע יש להוסיף כרטיס אחר",
    ar: "انتهت صلاحية بطاقتك. يلزم إضافة بطاقة أخرى للسفر",
    ru: "Срок действия карты истёк. Добавьте другую, чтобы ехать"
  },
  ride_active: {
    en: "End current ride first",
    he: "יש לסיים קודם את הנסיעה הנוכחית",
    ar: "يلزم إنهاء الرحلة الحالية أولًا",
    ru: "Сначала завершите текущую поездку"
  },
  ride_ended: {
    en: "This ride has already ended",
    he: "הנסיעה הזאת כבר הסתיימה",
    ar: "انتهت هذه الرحلة بالفعل",
    ru: "Эта поездка уже завершена"
  },
  cancellation_expired: {
    en: "This ride can no longer be cancelled for free",
    he: "כבר אי אפשר לבטל את הנסיעה הזאת ללא תשלום",
    ar: "لم يعد بالإمكان إلغاء هذه الرحلة مجانًا",
    ru: "Эту поездку уже нельзя отменить бесплатно"
  },
  too_many_changes: {
    en: "This ride was changed too many times",
    he: "הנסיעה הזאת שונתה יותר מדי פעמים",
    ar: "عُدّلت هذه الرحلة مرات كثيرة جدًا",
    ru: "Эту поездку меняли слишком много раз"
  },
  unknown_validator: {
    en: "No line or station has this code",
    he: "אין קו או תחנה עם הקוד הזה",
    ar: "لا يوجد خط أو محطة بهذا الرمز",
    ru: "Нет маршрута или станции с таким кодом"
  },
  unknown_stop: {
    en: "This line does not go to that stop",
    he: "הקו הזה לא מגיע לתחנה שנבחרה",
    ar: "هذا الخط لا يصل إلى تلك المحطة",
    ru: "Этот маршрут не идёт до выбранной остановки"
  },
  invalid_signature: {
    en: "We could not verify that this ride came from your phone",
    he: "לא הצלחנו לאמת שהנסיעה נשלחה מהטלפון שלך",
    ar: "تعذّر التحقق من أن هذه الرحلة أُرسلت من هاتفك",
    ru: "Не удалось подтвердить, что поездка отправлена с вашего телефона"
  },
  sign_in_required: {
    en: "Sign in again to continue",
    he: "כדי להמשיך יש להיכנס שוב",
    ar: "يُرجى تسجيل الدخول مجددًا للمتابعة",
    ru: "Войдите снова, чтобы продолжить"
  },
  storage_failed: {
    en: "This could not be saved on your phone. Free some space and try again",
    he: "לא הצלחנו לשמור בטלפון. יש לפנות מקום ולנסות שוב",
    ar: "تعذّر الحفظ على هاتفك. يُرجى إخلاء بعض المساحة والمحاولة مجددًا",
    ru: "Не удалось сохранить на телефоне. Освободите место и повторите"
  }
};
