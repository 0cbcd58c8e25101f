/** An error that the API reports as `{ error: { code, message, ...details } }`. */
export class ApiError extends Error {
  /**
   * @param definition { status, code, messages }, where `messages` is a { he, ar, en, ru } map.
   * @param details Extra response fields. `retryAfterSeconds` also sets the Retry-After header.
   */
  constructor({ status, code, messages }, details = {}) {
    super(messages.en);
    Object.assign(this, { status, code, messages, details });
  }
}

/** An error in an operator's command or file. The CLI prints its message without a stack trace. */
export class OfficeError extends Error {}

export const NOT_FOUND = {
  status: 404,
  code: "not_found",
  messages: {
    en: "We could not find that",
    he: "לא מצאנו את מה שביקשת",
    ar: "لم نعثر على ما طلبته",
    ru: "Ничего не найдено"
  }
};

export const INVALID_REQUEST = {
  status: 400,
  code: "invalid_request",
  messages: {
    en: "The request is not valid",
    he: "הבקשה אינה תקינה",
    ar: "الطلب غير صالح",
    ru: "Некорректный запрос"
  }
};

export const REQUEST_TOO_LARGE = {
  status: 413,
  code: "request_too_large",
  messages: {
    en: "The request is too large",
    he: "הבקשה גדולה מדי",
    ar: "الطلب كبير جدًا",
    ru: "Слишком большой запрос"
  }
};

export const RATE_LIMITED = {
  status: 429,
  code: "rate_limited",
  messages: {
    en: "Too many requests. Try again shortly",
    he: "יותר מדי בקשות. אפשר לנסות שוב בעוד זמן קצר",
    ar: "طلبات كثيرة جدًا. يُرجى المحاولة مجددًا بعد قليل",
    ru: "Слишком много запросов. Повторите чуть позже"
  }
};

export const INTERNAL_ERROR = {
  status: 500,
  code: "internal_error",
  messages: {
    en: "Something went wrong on our side. Try again",
    he: "משהו השתבש אצלנו. אפשר לנסות שוב",
    ar: "حدث خطأ لدينا. يُرجى المحاولة مجددًا",
    ru: "У нас произошла ошибка. Повторите попытку"
  }
};
