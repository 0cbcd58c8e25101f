import { isolateText } from "@kavli/rules/languages";
import { getIsraelTime, HOUR_MS } from "@kavli/rules/time";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { useNarrowWindow } from "@/design/use-narrow-window";
import { useNow, useUtcOffsets } from "@/rides/ride-hooks";
import { useSessionStore } from "@/state/session-store";

function getDayPart(time) {
  if (time < "05:00") return "night";
  if (time < "12:00") return "morning";
  return time < "17:00" ? "afternoon" : "evening";
}

export function Greeting() {
  const { t } = useTranslation("home");
  const firstName = useSessionStore((session) => session.user?.firstName ?? "");
  const isNarrow = useNarrowWindow();
  const dayPart = getDayPart(getIsraelTime(useNow(HOUR_MS), useUtcOffsets()));
  return (
    <AppText role="heading" variant={isNarrow ? "heading" : "title"}>
      {t(`greetings.${dayPart}`, { name: isolateText(firstName) })}
    </AppText>
  );
}
