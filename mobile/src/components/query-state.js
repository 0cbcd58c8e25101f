import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/empty-state";
import { LoadingState } from "@/components/loading-state";
import { StaleBanner } from "@/components/stale-banner";
import { useFormat } from "@/hooks/use-format";

/**
 * Renders the loading, error, stale and empty states of a TanStack `query`. `children` is a
 * function of the data, and `empty` replaces it when `isEmpty(data)` is true.
 */
export function QueryState({ query, isEmpty, empty, children }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();

  if (query.data !== undefined) {
    return (
      <>
        <StaleBanner query={query} />
        {isEmpty?.(query.data) ? empty : children(query.data)}
      </>
    );
  }
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon={query.error.isUnreachable ? CloudOff : CircleAlert}
      tone="warning"
      title={t("errors.loadFailed")}
      message={formatError(query.error)}
      actionLabel={t("actions.retry")}
      onAction={() => query.refetch()}
    />
  );
}
