import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";

/** A failure of the whole app. It needs no session, query client or navigator. */
export function FailureScreen({ onRetry, ...emptyStateProps }) {
  const { t } = useTranslation();
  return (
    <Screen hasBack={false} footer={<Button label={t("actions.retry")} onPress={onRetry} />}>
      <EmptyState tone="warning" {...emptyStateProps} />
    </Screen>
  );
}
