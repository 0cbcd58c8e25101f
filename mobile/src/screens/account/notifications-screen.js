import { NOTICE_KINDS } from "@kavli/rules/profile";
import BellOff from "lucide-react-native/icons/bell-off";
import Mail from "lucide-react-native/icons/mail";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Card } from "@/components/card";
import { ErrorBanner } from "@/components/error-banner";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen";
import { Section } from "@/components/section";
import { SwitchRow } from "@/components/switch-row";
import { useDevice } from "@/device/device-context";
import { useMe, useSaveSettings } from "@/hooks/use-me";
import { usePushPermission } from "@/hooks/use-push-permission";
import { NOTICE_ICONS } from "@/screens/notices/notice-icons";

const SETTING_ICONS = { ...NOTICE_ICONS, email: Mail };

export function NotificationsScreen() {
  const { t } = useTranslation("account");
  const { openSystemSettings } = useDevice();
  const { data: permission } = usePushPermission();
  const meQuery = useMe();
  const saveSettings = useSaveSettings();
  const unsavedValues = saveSettings.isPending ? saveSettings.variables.notifications : {};

  function renderSwitch(user, name) {
    return (
      <SwitchRow
        key={name}
        icon={SETTING_ICONS[name]}
        title={t(`notifications.settings.${name}.title`)}
        subtitle={t(`notifications.settings.${name}.description`)}
        value={unsavedValues[name] ?? user.notifications[name]}
        isDisabled={saveSettings.isPending}
        onValueChange={(value) => saveSettings.mutate({ notifications: { [name]: value } })}
      />
    );
  }

  return (
    <Screen
      title={t("notifications.title")}
      footer={saveSettings.error && <ErrorBanner error={saveSettings.error} />}
    >
      {permission === "denied" && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t("notifications.denied")}
          actionLabel={t("common:actions.openSettings")}
          onAction={openSystemSettings}
        />
      )}
      <QueryState query={meQuery}>
        {(user) => (
          <>
            <Section title={t("notifications.pushSection")}>
              <Card isList>{NOTICE_KINDS.map((kind) => renderSwitch(user, kind))}</Card>
            </Section>
            <Card isList>{renderSwitch(user, "email")}</Card>
            <AppText variant="caption" color="textMuted">
              {t("notifications.explanation")}
            </AppText>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
