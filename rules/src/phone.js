import * as z from "zod";

import { normalizeDigits } from "./digits.js";

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_INPUT_LENGTH = 64;
const ISRAELI_MOBILE_NUMBER = /^(?:(?:\+|00)?972)?0?(5\d{8})$/;

/** Returns the Israeli mobile number in `text` in E.164 form, or null if it is not one. */
export function parsePhone(text) {
  const match = ISRAELI_MOBILE_NUMBER.exec(normalizeDigits(text).replace(/[().]/g, ""));
  return match ? `+972${match[1]}` : null;
}

/** Formats an E.164 `phone` as it is written in Israel: "050-123-4567". */
export function formatPhone(phone) {
  return phone.replace(/^\+972(\d{2})(\d{3})(\d{4})$/, "0$1-$2-$3");
}

const phoneSchema = z.string().max(MAX_INPUT_LENGTH).transform(parsePhone).pipe(z.string());

const signInCodeSchema = z
  .string()
  .max(MAX_INPUT_LENGTH)
  .transform(normalizeDigits)
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/));

export const codeRequestSchema = z.object({ phone: phoneSchema });
export const codeVerificationSchema = z.object({ phone: phoneSchema, code: signInCodeSchema });

/** The rider's text for each invalid field, the same in the form as in an API error. */
export const SIGN_IN_FIELD_MESSAGES = {
  phone: {
    en: "Enter an Israeli mobile number: 10 digits, starting with 05",
    he: "יש להזין מספר נייד ישראלי: 10 ספרות, שמתחילות ב־05",
    ar: "يُرجى إدخال رقم هاتف محمول إسرائيلي: 10 أرقام تبدأ بـ 05",
    ru: "Введите израильский мобильный номер: 10 цифр, начиная с 05"
  },
  code: {
    en: "Enter the 6 digits from the text message",
    he: "יש להזין את 6 הספרות שקיבלת בהודעה",
    ar: "يُرجى إدخال الأرقام الستة الواردة في الرسالة",
    ru: "Введите 6 цифр из SMS"
  }
};
