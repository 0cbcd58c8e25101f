import { memo } from "react";
import QRCode from "react-native-qrcode-svg";

import { colors } from "@/design/tokens";

// The modules a side of an inspection code. Only an unusually long stop id needs more.
const MODULE_COUNT = 41;
// A round size keeps the coordinates of the SVG path short.
const MODULE_SIZE = 6.5;
const QUIET_ZONE_MODULE_COUNT = 4;
const QR_ALPHANUMERIC_PATTERN = /^[0-9A-Z $%*+./:-]+$/;

/** The QR code of the inspection code `text`. */
export const QrSymbol = memo(function QrSymbol({ text }) {
  // An explicit mode skips the encoder's search for the shortest mix of modes, half of its time.
  const value = QR_ALPHANUMERIC_PATTERN.test(text) ? [{ data: text, mode: "alphanumeric" }] : text;
  return (
    <QRCode
      value={value}
      size={MODULE_COUNT * MODULE_SIZE}
      quietZone={QUIET_ZONE_MODULE_COUNT * MODULE_SIZE}
      color={colors.black}
      backgroundColor={colors.white}
    />
  );
});
