import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";

import { useDevice } from "@/device/device-context";
import { FailureScreen } from "@/screens/errors/failure-screen";
import { loadLanguage } from "@/state/language-store";
import { loadSession, resetSession } from "@/state/session-store";

/** Shown instead of Welcome when the saved session exists but cannot be read. */
export function StorageFailureScreen() {
  const { t } = useTranslation();
  const { secureStore, layoutDirection } = useDevice();

  async function retryLoad() {
    await loadLanguage(layoutDirection);
    await loadSession(secureStore);
  }

  return (
    <FailureScreen
      icon={HardDrive}
      title={t("storageFailure.title")}
      message={t("storageFailure.message")}
      actionLabel={t("storageFailure.signIn")}
      onAction={resetSession}
      onRetry={retryLoad}
    />
  );
}
