import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";
import { useDismissNotice, useNotices } from "@/hooks/use-notices";
import { useRefetchOnFocus } from "@/hooks/use-refetch-on-focus";
import { isolateLines } from "@/i18n/isolate-lines";
import { NOTICE_ICONS } from "@/screens/notices/notice-icons";

const MAX_VISIBLE_NOTICES = 3;

/** Card notices come first, because they can block riding. Surveys have a banner of their own. */
function selectVisibleNotices(notices) {
  const cardNotices = notices.filter(({ kind }) => kind === "card");
  const otherNotices = notices.filter(({ kind }) => kind !== "card" && kind !== "survey");
  return [...cardNotices, ...otherNotices].slice(0, MAX_VISIBLE_NOTICES);
}

/** The rider's notices, for Home. Renders nothing while there are none. */
export function NoticeList() {
  const { t } = useTranslation("account");
  const { getName } = useFormat();
  const noticesQuery = useNotices();
  useRefetchOnFocus(noticesQuery);
  const { mutate: dismissNotice } = useDismissNotice();

  return selectVisibleNotices(noticesQuery.data ?? []).map(({ id, kind, title, body, link }) => (
    <Banner
      key={id}
      tone={kind === "card" ? "warning" : "info"}
      icon={NOTICE_ICONS[kind]}
      title={getName(title)}
      message={isolateLines(getName(body))}
      actionLabel={link && (kind === "card" ? t("common:actions.addCard") : t("notices.open"))}
      onAction={() => router.navigate(link)}
      onDismiss={() => dismissNotice(id)}
    />
  ));
}
