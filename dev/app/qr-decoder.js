import { prepareZXingModule } from "barcode-detector/polyfill";
import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** Makes expo-camera load its QR decoder from the app's own server, on first use. */
export function configureQrDecoder() {
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
