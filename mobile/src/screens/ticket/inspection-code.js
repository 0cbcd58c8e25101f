import {
  formatInspectionCode,
  getInspectionSlot,
  INSPECTION_SLOT_MS
} from "@kavli/rules/inspection-code";
import { SECOND_MS } from "@kavli/rules/time";
import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle } from "react-native-progress";
import QRCode from "react-native-qrcode-svg";

import { AppText } from "@/components/app-text";
import { colors, modeColors, radii, sizes, spacing } from "@/design/tokens";
import { useDevice } from "@/device/device-context";
import { useScreenActive } from "@/hooks/use-screen-active";
import { useNow } from "@/rides/ride-hooks";

const PAD_SIZE = 264;
const QUIET_ZONE_MODULE_COUNT = 4;
// The shortest inspection code needs a symbol of this many modules a side.
const MIN_SYMBOL_MODULE_COUNT = 41;
const QUIET_ZONE = Math.ceil((PAD_SIZE * QUIET_ZONE_MODULE_COUNT) / MIN_SYMBOL_MODULE_COUNT);
const RING_THICKNESS = 4;

const MemoizedQrCode = memo(QRCode);

/** Keeps the display bright, awake and free of screenshots while the code is in front. */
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
        <MemoizedQrCode
          value={formatInspectionCode(ride, slot)}
          size={PAD_SIZE}
          quietZone={QUIET_ZONE}
          color={colors.black}
          backgroundColor={colors.white}
        />
      </View>
      <CountdownRing color={modeColors[ride.mode]} />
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
  seconds: { position: "absolute", fontVariant: ["tabular-nums"] }
});
