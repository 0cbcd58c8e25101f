import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { EmptyState } from "@/components/empty-state";
import { useDevice } from "@/device/device-context";

/** Says why there is no camera picture. `camera` is the result of useCameraAccess. */
export function CameraPrompt({ camera }) {
  const { t } = useTranslation("ride");
  const { openSystemSettings } = useDevice();
  const promptsByStatus = {
    undetermined: {
      icon: Camera,
      title: t("scan.permissionTitle"),
      message: t("scan.permissionMessage"),
      actionLabel: t("scan.allowCamera"),
      onAction: camera.requestAccess
    },
    denied: {
      icon: CameraOff,
      title: t("scan.deniedTitle"),
      message: t("scan.deniedMessage"),
      actionLabel: t("common:actions.openSettings"),
      onAction: () => openSystemSettings()
    },
    unavailable: {
      icon: CameraOff,
      title: t("scan.unavailableTitle"),
      message: t("scan.unavailableMessage"),
      actionLabel: t("common:actions.retry"),
      onAction: camera.requestAccess
    }
  };
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState {...promptsByStatus[camera.status]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 }
});
