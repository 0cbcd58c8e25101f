import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";

/** Marks the cached data of `query` as stale after a failed fetch. Otherwise renders nothing. */
export function StaleBanner({ query }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  if (!query.isError || query.data === undefined) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t("status.staleTitle")}
      message={t("status.staleMessage", { time: formatDateTime(query.dataUpdatedAt) })}
      actionLabel={query.isFetching ? t("status.loading") : t("actions.retry")}
      onAction={() => query.refetch()}
    />
  );
}
