import * as z from "zod";

import { LANGUAGES } from "./languages.js";
import { nationalIdSchema } from "./national-id.js";
import { PROFILES } from "./tariff.js";

export const MAX_NAME_LENGTH = 50;
export const NOTICE_KINDS = ["card", "billing", "profile", "reply", "survey"];
/** One switch for the push of each kind of notice, and one for all e-mail. */
export const NOTIFICATION_SETTINGS = [...NOTICE_KINDS, "email"];

const BIDI_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Removes the bidi marks and extra whitespace that pasted `text` carries. */
function normalizeText(text) {
  return text.replace(BIDI_MARKS, "").replace(/\s+/g, " ").trim();
}

const nameSchema = z
  .string()
  .overwrite(normalizeText)
  .max(MAX_NAME_LENGTH)
  .regex(/\p{L}/u)
  .regex(/^\P{Cc}*$/u);

export const profileSchema = z.object({
  firstName: nameSchema,
  lastName: nameSchema,
  nationalId: nationalIdSchema,
  email: z.string().overwrite(normalizeText).max(254).pipe(z.email()),
  profile: z.enum(PROFILES)
});

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES).optional(),
  notifications: z.partialRecord(z.enum(NOTIFICATION_SETTINGS), z.boolean()).optional()
});

/** Returns whether saving the parsed `details` ends the approved discount of `user`. */
export function endsApprovedDiscount(user, details) {
  const isChanged = details.nationalId !== user.nationalId || details.profile !== user.profile;
  return user.profileStatus === "approved" && isChanged;
}

/** The rider's text for each invalid field, the same in the form as in an API error. */
export const PROFILE_FIELD_MESSAGES = {
  firstName: {
    en: "Enter your first name, up to 50 characters",
    he: "יש להזין שם פרטי, עד 50 תווים",
    ar: "يُرجى إدخال اسمك الشخصي، حتى 50 حرفًا",
    ru: "Введите имя, не более 50 символов"
  },
  lastName: {
    en: "Enter your last name, up to 50 characters",
    he: "יש להזין שם משפחה, עד 50 תווים",
    ar: "يُرجى إدخال اسم العائلة، حتى 50 حرفًا",
    ru: "Введите фамилию, не более 50 символов"
  },
  nationalId: {
    en: "Enter a valid ID number: 9 digits, with the check digit",
    he: "יש להזין מספר זהות תקין: 9 ספרות, כולל ספרת הביקורת",
    ar: "يُرجى إدخال رقم هوية صالح: 9 أرقام مع رقم التحقق",
    ru: "Введите верный номер удостоверения: 9 цифр, включая контрольную"
  },
  email: {
    en: "Enter a valid e-mail address",
    he: "יש להזין כתובת דוא״ל תקינה",
    ar: "يُرجى إدخال عنوان بريد إلكتروني صالح",
    ru: "Введите правильный адрес эл. почты"
  },
  profile: {
    en: "Choose a fare profile",
    he: "יש לבחור פרופיל נסיעה",
    ar: "يُرجى اختيار فئة التعرفة",
    ru: "Выберите тарифный профиль"
  }
};
