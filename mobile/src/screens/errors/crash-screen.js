import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { FailureScreen } from "@/screens/errors/failure-screen";

/** The router's error boundary. `retry` mounts the app again. */
export function CrashScreen({ retry }) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      icon={TriangleAlert}
      title={t("crash.title")}
      message={t("crash.message")}
      onRetry={retry}
    />
  );
}
