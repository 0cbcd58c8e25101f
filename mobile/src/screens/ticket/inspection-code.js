import {
  formatInspectionCode,
  getInspectionSlot,
  INSPECTION_SLOT_MS
} from "@kavli/rules/inspection-code";
import { SECOND_MS } from "@kavli/rules/time";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";

import { AppText } from "@/components/app-text";
import { DeferredContent } from "@/components/deferred-content";
import { colors, modeColors, radii, sizes, spacing } from "@/design/tokens";
import { useDevice } from "@/device/device-context";
import { useScreenActive } from "@/hooks/use-screen-active";
import { useNow } from "@/rides/ride-hooks";
import { QrSymbol } from "@/screens/ticket/qr-symbol";

const RING_THICKNESS = 4;

/** Enables the device's ticket mode while the code is in front. */
function useTicketMode() {
  const { screen } = useDevice();
  const isScreenActive = useScreenActive();
  useEffect(() => {
    if (!isScreenActive) return undefined;
    screen.enableTicketMode();
    return () => {
      screen.disableTicketMode();
    };
  }, [isScreenActive, screen]);
}

function CountdownRing({ color }) {
  const remainingMs = INSPECTION_SLOT_MS - (useNow(SECOND_MS) % INSPECTION_SLOT_MS);
  return (
    <View aria-hidden style={styles.ring}>
      <Circle
        animated={false}
        progress={remainingMs / INSPECTION_SLOT_MS}
        size={sizes.iconCircle}
        thickness={RING_THICKNESS}
        borderWidth={0}
        color={color}
        unfilledColor={colors.border}
        strokeCap="round"
      />
      <AppText variant="label" allowFontScaling={false} style={styles.seconds}>
        {remainingMs / SECOND_MS}
      </AppText>
    </View>
  );
}

/** The rotating QR code of the active `ride`, beside the seconds until the next one. */
export function InspectionCode({ ride }) {
  const { t } = useTranslation("ride");
  const slot = getInspectionSlot(useNow(INSPECTION_SLOT_MS));
  useTicketMode();
  return (
    <View style={styles.container}>
      <View accessible role="img" aria-label={t("ticket.code")} style={styles.pad}>
        <QrSymbol text={formatInspectionCode(ride, slot)} />
      </View>
      <DeferredContent placeholderStyle={styles.ringPlaceholder}>
        <CountdownRing color={modeColors[ride.mode]} />
      </DeferredContent>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-evenly",
    rowGap: spacing.sm
  },
  pad: { overflow: "hidden", borderRadius: radii.lg },
  ring: { alignItems: "center", justifyContent: "center" },
  ringPlaceholder: { width: sizes.iconCircle, height: sizes.iconCircle },
  seconds: { position: "absolute", fontVariant: ["tabular-nums"] }
});
