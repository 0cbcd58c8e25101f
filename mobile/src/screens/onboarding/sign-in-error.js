import { SECOND_MS } from "@kavli/rules/time";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";
import { useCountdown } from "@/screens/onboarding/use-countdown";

/** Holds the latest sign-in error. One with `retryAfterSeconds` clears itself after that time. */
export function useSignInError() {
  const [latestError, setLatestError] = useState(null);
  const [retryDelayMs, startRetryCountdown] = useCountdown();

  function setError(error) {
    setLatestError(error);
    startRetryCountdown((error?.details?.retryAfterSeconds ?? 0) * SECOND_MS);
  }

  const hasElapsed = latestError?.details?.retryAfterSeconds !== undefined && retryDelayMs === 0;
  return { error: hasElapsed ? null : latestError, retryDelayMs, setError };
}

/** Shows `error` with the time until the next try, or the number of tries left. */
export function SignInErrorBanner({ error, retryDelayMs }) {
  const { t } = useTranslation("onboarding");
  const { formatCountdown, formatError } = useFormat();
  if (!error) return null;

  const triesLeft = error.details?.triesLeft;

  function getDetailText() {
    if (retryDelayMs > 0) return t("retryIn", { time: formatCountdown(retryDelayMs) });
    return triesLeft === undefined
      ? undefined
      : t("verify.remainingAttempts", { count: triesLeft });
  }

  const title = triesLeft === 0 ? t("verify.locked") : formatError(error);
  return <Banner tone="danger" title={title} message={getDetailText()} />;
}
