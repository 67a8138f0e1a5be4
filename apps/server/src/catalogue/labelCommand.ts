import { writeFile } from "node:fs/promises";
import { resolve } from "node:path";
import { serialSchema } from "@ebike/core/schemas/fields";
import type { Command } from "commander";
import QRCode from "qrcode";
import { z } from "zod";
import type { Desk } from "../staff/desk";
import { parsedBy } from "../staff/parsedBy";
import { SERIAL_RULE } from "./serialRule";

// A label on a frame gets scratched. This level still reads with 30% of the code lost.
const STURDY = { errorCorrectionLevel: "H" } as const;

const imageFileSchema = z.string().regex(/\.(png|svg)$/i);

/** With the serial in print, for riders who type it. A serial holds nothing that XML would need escaped. */
async function vectorLabel(serial: string): Promise<string> {
  const code = await QRCode.toString(serial, { ...STURDY, type: "svg", width: 400 });
  const fontSize = Math.min(40, Math.floor(600 / serial.length));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="40mm" height="45mm" viewBox="0 0 400 450">
<rect width="400" height="450" fill="#fff"/>
${code}<text x="200" y="415" text-anchor="middle" font-family="monospace" font-size="${fontSize}">${serial}</text>
</svg>
`;
}

export function addLabelCommand(program: Command, desk: Desk): void {
  program
    .command("qr")
    .description("write the label that a rider scans to register a bike")
    .argument("<serial>", "the bike's serial", parsedBy(serialSchema, SERIAL_RULE))
    .option(
      "-o, --out <file>",
      "a .png or .svg file (default: SERIAL.png)",
      parsedBy(imageFileSchema, "a name ending in .png or .svg"),
    )
    .action(async (serial: string, { out = `${serial}.png` }: { out?: string }) => {
      const label = /svg$/i.test(out)
        ? vectorLabel(serial)
        : QRCode.toBuffer(serial, { ...STURDY, scale: 16 });
      await writeFile(resolve(desk.cwd, out), await label);
      desk.print(`Wrote ${out}\n`);
    });
}
