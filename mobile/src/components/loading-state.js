import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { Bar } from "react-native-progress";

import { AppText } from "@/components/app-text";
import { CenteredState } from "@/components/centered-state";
import { colors } from "@/design/tokens";
import { REQUEST_TIMEOUT_MS } from "@/services/create-api-client";

const SLOW_THRESHOLD_MS = 3000;
const TICK_INTERVAL_MS = 250;

/** A spinner. Once a request is slow, it adds the progress towards the request timeout. */
export function LoadingState() {
  const { t } = useTranslation();
  const [elapsedMs, setElapsedMs] = useState(0);

  useEffect(() => {
    const advanceTime = () => setElapsedMs((previous) => previous + TICK_INTERVAL_MS);
    const timer = setInterval(advanceTime, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <CenteredState>
      <ActivityIndicator
        accessibilityLabel={t("status.loading")}
        size="large"
        color={colors.accent}
      />
      {elapsedMs >= SLOW_THRESHOLD_MS && (
        <>
          <AppText aria-live="polite" color="textMuted" isCentered>
            {t("status.slow")}
          </AppText>
          <Bar
            aria-hidden
            animated={false}
            progress={elapsedMs / REQUEST_TIMEOUT_MS}
            borderWidth={0}
            color={colors.accent}
            unfilledColor={colors.surfacePressed}
          />
        </>
      )}
    </CenteredState>
  );
}
