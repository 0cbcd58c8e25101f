import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";

/** The router's error boundary. `retry` mounts the app again. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <Screen hasBack={false} footer={<Button label={t("actions.retry")} onPress={retry} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="warning"
        title={t("crash.title")}
        message={t("crash.message")}
      />
    </Screen>
  );
}
