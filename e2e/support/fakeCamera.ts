import { writeFile } from "node:fs/promises";
import { create as createQrCode } from "qrcode";

const WIDTH = 640;
const HEIGHT = 480;
const WHITE = 235;
const BLACK = 16;
const COLOURLESS = 128;

function drawQrCode(brightness: Buffer, text: string): void {
  const { modules } = createQrCode(text);
  const scale = Math.floor((HEIGHT * 0.6) / modules.size);
  const side = scale * modules.size;
  const left = Math.floor((WIDTH - side) / 2);
  const top = Math.floor((HEIGHT - side) / 2);
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      if (modules.get(Math.floor(y / scale), Math.floor(x / scale))) {
        brightness[(top + y) * WIDTH + left + x] = BLACK;
      }
    }
  }
}

/** Writes the one-frame video that Chromium plays as its camera: a QR code, or a blank wall. */
export function writeCameraVideo(file: string, qrText: string | null): Promise<void> {
  const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const brightness = Buffer.alloc(WIDTH * HEIGHT, WHITE);
  if (qrText !== null) drawQrCode(brightness, qrText);
  return writeFile(file, Buffer.concat([header, brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, COLOURLESS)]));
}

export function fakeCameraFlags(file: string): string[] {
  return ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${file}`];
}
