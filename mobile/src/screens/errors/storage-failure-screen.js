import HardDrive from "lucide-react-native/icons/hard-drive";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Screen } from "@/components/screen";
import { useDevice } from "@/device/device-context";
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

  const footer = (
    <>
      <Button label={t("actions.retry")} onPress={retryLoad} />
      <Button label={t("storageFailure.signIn")} variant="ghost" onPress={resetSession} />
    </>
  );
  return (
    <Screen hasBack={false} footer={footer}>
      <EmptyState
        icon={HardDrive}
        tone="warning"
        title={t("storageFailure.title")}
        message={t("storageFailure.message")}
      />
    </Screen>
  );
}
