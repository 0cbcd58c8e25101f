import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import IdCard from "lucide-react-native/icons/id-card";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/card";
import { ListRow } from "@/components/list-row";
import { Screen } from "@/components/screen";
import { StaleBanner } from "@/components/stale-banner";
import { useMe } from "@/hooks/use-me";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { RiderSummary } from "@/screens/account/rider-summary";
import { SignOutRow } from "@/screens/account/sign-out-row";
import { NOTICE_ICONS } from "@/screens/notices/notice-icons";
import { LanguagePicker } from "@/screens/onboarding/language-picker";
import { useSessionStore } from "@/state/session-store";

function LinkRow({ route, ...rowProps }) {
  return <ListRow onPress={() => router.navigate(route)} {...rowProps} />;
}

export function AccountScreen() {
  const { t } = useTranslation("account");
  const meQuery = useMe();
  useRefetchOnFocus(meQuery);
  const user = useSessionStore((session) => session.user);
  return (
    <Screen isTab title={t("common:tabs.account")} onRefresh={meQuery.refetch}>
      <StaleBanner query={meQuery} />
      {user && <RiderSummary user={user} />}
      <Card isList>
        <LinkRow route="/settings/profile" icon={IdCard} title={t("profile.title")} />
        <LinkRow route="/settings/cards" icon={NOTICE_ICONS.card} title={t("cards.title")} />
        <LinkRow route="/settings/notifications" icon={Bell} title={t("notifications.title")} />
      </Card>
      <LanguagePicker />
      <Card isList>
        <LinkRow route="/settings/help" icon={LifeBuoy} title={t("help.title")} />
        <LinkRow route="/feedback" icon={NOTICE_ICONS.reply} title={t("feedback:list.title")} />
        <LinkRow route="/surveys" icon={NOTICE_ICONS.survey} title={t("surveys:list.title")} />
      </Card>
      <Card isList>
        <SignOutRow />
        <LinkRow
          isDestructive
          route="/settings/delete-account"
          icon={Trash}
          title={t("deletion.title")}
        />
      </Card>
    </Screen>
  );
}
