import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

const MESSAGE_DURATION_MS = 2500;

/** Turns any number of `reportForeignCode` calls in quick succession into one message. */
export function useForeignCodeMessage() {
  const { t } = useTranslation("ride");
  const [hasForeignCode, setHasForeignCode] = useState(false);
  const timer = useRef(null);

  useEffect(() => {
    if (hasForeignCode) AccessibilityInfo.announceForAccessibility(t("scan.foreignCode"));
  }, [hasForeignCode, t]);
  useEffect(() => () => clearTimeout(timer.current), []);

  function reportForeignCode() {
    setHasForeignCode(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setHasForeignCode(false), MESSAGE_DURATION_MS);
  }

  return { hasForeignCode, reportForeignCode };
}
