export const UNKNOWN_VALIDATOR = {
  status: 404,
  code: "unknown_validator",
  messages: {
    en: "We do not know this code. Check the digits and try again",
    he: "הקוד הזה לא מוכר לנו. כדאי לבדוק את הספרות ולנסות שוב",
    ar: "هذا الرمز غير معروف لدينا. تحقق من الأرقام وحاول مجددًا",
    ru: "Такого кода нет. Проверьте цифры и повторите попытку"
  }
};
