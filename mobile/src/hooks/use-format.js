import { useMemo } from "react";

import { createFormatters } from "@/i18n/formatters";
import { useUtcOffsets } from "@/rides/ride-hooks";
import { useLanguageStore } from "@/state/language-store";

/** Returns the formatters for the rider's language. */
export function useFormat() {
  const language = useLanguageStore((state) => state.language);
  const utcOffsets = useUtcOffsets();
  return useMemo(() => createFormatters(language, utcOffsets), [language, utcOffsets]);
}
