import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: "en-GB",
} as const satisfies BrowserContextOptions;

/** How to start the Chromium that is already on this computer. */
export function chromiumOptions(...flags: string[]): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH || NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.");
  }
  return {
    executablePath,
    // Only the loopback address resolves, so neither a page nor Chromium itself can reach another machine.
    args: [
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
      "--no-proxy-server",
      "--disable-gpu",
      ...flags,
    ],
  };
}
