import decoderUrl from "zxing-wasm/reader/zxing_reader.wasm";

/** Points the decoder at our own copy; by default it comes from a third party's CDN. */
export async function prepareQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: () => decoderUrl } });
}
