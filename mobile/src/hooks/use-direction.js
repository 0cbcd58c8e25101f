import { getDirection } from "@/i18n/languages";
import { useLanguageStore } from "@/state/language-store";

const selectDirection = (state) => getDirection(state.language);

/** Returns "ltr" or "rtl" for the rider's language. */
export function useDirection() {
  return useLanguageStore(selectDirection);
}
