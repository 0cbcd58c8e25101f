// Routes load on first use. These imports load the next two before a sticker is read.
import "@/screens/destination/destination-screen";
import "@/screens/ticket/ticket-screen";

import Flashlight from "lucide-react-native/icons/flashlight";
import KeyboardIcon from "lucide-react-native/icons/keyboard";
import { memo, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button } from "@/components/button";
import { IconButton } from "@/components/icon-button";
import { ScreenHeader } from "@/components/screen-header";
import { colors, radii, sizes, spacing } from "@/design/tokens";
import { useBottomClearance } from "@/hooks/use-bottom-clearance";
import { useScreenActive } from "@/hooks/use-screen-active";
import { useStartRefusal } from "@/rides/ride-hooks";
import { CameraPrompt } from "@/screens/scan/camera-prompt";
import { CodeEntry } from "@/screens/scan/code-entry";
import { RefusalSheet } from "@/screens/scan/refusal-sheet";
import { useScanPosition } from "@/screens/scan/scan-position-store";
import { StickerCamera } from "@/screens/scan/sticker-camera";
import { useCameraAccess } from "@/screens/scan/use-camera-access";
import { useForeignCodeMessage } from "@/screens/scan/use-foreign-code-message";
import { useOpenDestination } from "@/screens/scan/use-open-destination";
import { useStandingRefresh } from "@/screens/scan/use-standing-refresh";
import { Viewfinder } from "@/screens/scan/viewfinder";

const VIEWFINDER_STATUSES = ["checking", "granted"];

const Scanner = memo(function Scanner({ refusalCode, isScreenActive }) {
  const { t } = useTranslation("ride");
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomClearance() };
  const camera = useCameraAccess({ isScreenActive, canPrompt: !refusalCode });
  const openDestination = useOpenDestination();
  const { hasForeignCode, reportForeignCode } = useForeignCodeMessage();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const hasCamera = camera.status === "granted";
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {hasCamera && isScreenActive && !refusalCode && !isTyping && (
        <StickerCamera
          isTorchOn={isTorchOn}
          onSticker={openDestination}
          onForeignCode={reportForeignCode}
          onFailure={camera.reportFailure}
        />
      )}
      <View style={[styles.overlay, padding]}>
        <View style={styles.header}>
          <ScreenHeader title={isTyping ? t("scan.enterCode") : t("scan.title")} />
        </View>
        {isTyping ? (
          <CodeEntry onCode={openDestination} onClose={() => setIsTyping(false)} />
        ) : (
          <>
            {VIEWFINDER_STATUSES.includes(camera.status) ? (
              <Viewfinder hasForeignCode={hasForeignCode} />
            ) : (
              <CameraPrompt camera={camera} />
            )}
            <View style={styles.controls}>
              <Button
                label={t("scan.enterCode")}
                icon={KeyboardIcon}
                onPress={() => setIsTyping(true)}
                style={styles.enterCode}
              />
              {hasCamera && (
                <IconButton
                  icon={Flashlight}
                  label={isTorchOn ? t("scan.torchOff") : t("scan.torchOn")}
                  isActive={isTorchOn}
                  onPress={() => setIsTorchOn(!isTorchOn)}
                  style={styles.torch}
                />
              )}
            </View>
          </>
        )}
      </View>
      <RefusalSheet refusalCode={refusalCode} />
    </KeyboardAvoidingView>
  );
});

export function ScanScreen() {
  const refusalCode = useStartRefusal();
  // Deferred, so that stopping the camera does not delay the stop list.
  const isScreenActive = useDeferredValue(useScreenActive());
  useStandingRefresh();
  useScanPosition();
  // An active ride is refused on Destination instead, where the rider can end it and go on.
  return (
    <Scanner
      refusalCode={refusalCode === "ride_active" ? null : refusalCode}
      isScreenActive={isScreenActive}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.background },
  overlay: { flex: 1 },
  // Raised above the viewfinder's shadow.
  header: { zIndex: 1 },
  controls: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md
  },
  enterCode: { flex: 1 },
  torch: { width: sizes.control, height: sizes.control, borderRadius: radii.lg }
});
