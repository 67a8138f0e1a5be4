import type { Size } from "@/types/sharing";

export function layoutSizeFor({ width, height }: Size): Size {
  return { width, height };
}

/**
 * Paints the view's one drawing. In a browser view-shot draws at the window's density, and returns a blank
 * picture instead of an error when it cannot draw SVG.
 */
export async function capturePng(view: Element, { width, height }: Size): Promise<string> {
  const drawing = new XMLSerializer().serializeToString(view.firstElementChild as SVGElement);
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(drawing)}` });
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d");
  if (context === null) throw new Error("The browser has no room for a canvas");
  context.drawImage(image, 0, 0, width, height);
  return canvas.toDataURL("image/png").replace(/^.*?,/, "");
}
