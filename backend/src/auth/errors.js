export const UNAUTHORIZED = {
  status: 401,
  code: "unauthorized",
  messages: {
    en: "Sign in again to continue",
    he: "כדי להמשיך יש להיכנס שוב",
    ar: "يُرجى تسجيل الدخول مجددًا للمتابعة",
    ru: "Чтобы продолжить, войдите снова"
  }
};

export const WRONG_CODE = {
  status: 400,
  code: "wrong_code",
  messages: {
    en: "That code is not right",
    he: "הקוד שגוי",
    ar: "الرمز غير صحيح",
    ru: "Неверный код"
  }
};

export const CODE_EXPIRED = {
  status: 400,
  code: "code_expired",
  messages: {
    en: "This code has expired. Ask for a new one",
    he: "פג תוקף הקוד. אפשר לבקש קוד חדש",
    ar: "انتهت صلاحية الرمز. يُرجى طلب رمز جديد",
    ru: "Срок действия кода истёк. Запросите новый"
  }
};

export const SIGN_IN_LOCKED = {
  status: 429,
  code: "sign_in_locked",
  messages: {
    en: "Too many wrong codes. Sign-in is locked for 10 minutes",
    he: "יותר מדי קודים שגויים. הכניסה ננעלה ל־10 דקות",
    ar: "رموز خاطئة كثيرة. أُقفل تسجيل الدخول لمدة 10 دقائق",
    ru: "Слишком много неверных кодов. Вход заблокирован на 10 минут"
  }
};

export const TOO_MANY_CODES = {
  status: 429,
  code: "too_many_codes",
  messages: {
    en: "Too many codes were requested. Try again later",
    he: "נשלחו יותר מדי קודים. אפשר לנסות שוב מאוחר יותר",
    ar: "طُلبت رموز كثيرة. يُرجى المحاولة مجددًا لاحقًا",
    ru: "Запрошено слишком много кодов. Повторите позже"
  }
};

export const SMS_UNAVAILABLE = {
  status: 503,
  code: "sms_unavailable",
  messages: {
    en: "We could not send the text message. Try again shortly",
    he: "לא הצלחנו לשלוח את ההודעה. אפשר לנסות שוב בעוד זמן קצר",
    ar: "تعذّر إرسال الرسالة. يُرجى المحاولة مجددًا بعد قليل",
    ru: "Не удалось отправить SMS. Повторите чуть позже"
  }
};
