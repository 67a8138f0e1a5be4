import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { PHONE } from "../../scripts/support/chromium";
import { clippedTexts, hiddenHeight, largeTextStyles, layoutSignature } from "./layout";

const SMALL_PHONE = { width: 320, height: 568 };
/** A virtualised list has no end worth picturing. */
const MAX_HEIGHT = 4000;
/** A spinner never comes to rest. */
const MAX_LOOKS = 15;

async function settle(page: Page): Promise<void> {
  let before = await page.evaluate(layoutSignature);
  for (let look = 0; look < MAX_LOOKS; look++) {
    await page.waitForTimeout(80);
    const now = await page.evaluate(layoutSignature);
    if (now === before) return;
    before = now;
  }
}

async function capture(page: Page, file: string, { width, height }: typeof SMALL_PHONE): Promise<void> {
  await page.setViewportSize({ width, height });
  await settle(page);
  expect.soft(await page.evaluate(clippedTexts), `clipped text in screens/${file}.png`).toEqual([]);

  // The app scrolls inside a view, which a full-page screenshot would not unroll.
  const extra = await page.evaluate(hiddenHeight);
  if (extra > 0) {
    await page.setViewportSize({ width, height: Math.min(height + extra, MAX_HEIGHT) });
    await settle(page);
  }
  await page.screenshot({ path: `screens/${file}.png` });
}

async function accessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary}\n${html}`),
  );
}

/** Saves the page on a small and an ordinary phone and with 200% text, and checks that it can be read. */
export async function takeShot(page: Page, name: string): Promise<void> {
  await capture(page, `${name}-320`, SMALL_PHONE);
  await capture(page, `${name}-390`, PHONE.viewport);
  expect.soft(await accessibilityViolations(page), `axe on ${name}`).toEqual([]);

  const largeText = await page.addStyleTag({ content: await page.evaluate(largeTextStyles, 2) });
  await capture(page, `${name}-large-text`, PHONE.viewport);
  await largeText.evaluate((sheet: Element) => sheet.remove());
  await page.setViewportSize(PHONE.viewport);
}
