import { parseStickerPayload } from "@kavli/rules/sticker";
import { CameraView } from "expo-camera";
import { StyleSheet, View } from "react-native";

const SCANNER_SETTINGS = { barcodeTypes: ["qr"] };

/** Calls `onSticker(code)` or `onForeignCode()` for every frame that holds a QR code. */
export function StickerCamera({ isTorchOn, onSticker, onForeignCode, onFailure }) {
  function handleBarcode({ data }) {
    const code = parseStickerPayload(data ?? "");
    if (code) onSticker(code);
    else onForeignCode();
  }

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={handleBarcode}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
