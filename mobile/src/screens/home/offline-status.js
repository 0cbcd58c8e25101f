import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import {
  useCatalogue,
  usePendingEventCount,
  useStartRefusal,
  useSyncStatus
} from "@/rides/ride-hooks";
import { IconText } from "@/components/icon-text";

const STATUS_ICONS = {
  ready: CloudCheck,
  downloading: CloudDownload,
  missing: CloudOff,
  pending: CloudUpload
};

function useOfflineStatus() {
  const catalogueStatus = useStore(useCatalogue().store, (state) => state.status);
  const needsConnection = useStartRefusal() === "connection_required";
  const hasPendingEvents = usePendingEventCount() > 0;
  const hasSyncFailed = useSyncStatus() === "failed";
  if (needsConnection) return "missing";
  return hasPendingEvents && hasSyncFailed ? "pending" : catalogueStatus;
}

const StatusLine = memo(function StatusLine({ status }) {
  const { t } = useTranslation("home");
  return <IconText icon={STATUS_ICONS[status]} color="textMuted" text={t(`offline.${status}`)} />;
});

export function OfflineStatus() {
  return <StatusLine status={useOfflineStatus()} />;
}
