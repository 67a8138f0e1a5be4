// The checks that every other browser test relies on must themselves be able to fail.
import { watchForFaults } from "./support/guard";
import { clippedTexts, largeTextStyles } from "./support/layout";
import { expect, test } from "./support/test";

const VIEWPORT = '<meta name="viewport" content="width=device-width">';

test("the guard reports an uncaught error and a request to another host", async ({ browser, server }) => {
  const context = await browser.newContext();
  const faults = watchForFaults(context);
  const page = await context.newPage();
  // The test's own server, under a name that the guard does not allow.
  const elsewhere = `${server.url.replace("127.0.0.1", "localhost")}/health`;

  await page.setContent(`<script>throw new Error("broken")</script><img src="${elsewhere}">`);

  await expect.poll(faults).toEqual([expect.stringContaining("broken"), expect.stringContaining(elsewhere)]);
  await context.close();
});

test("text counts as clipped when it is cut off or leaves its box, not when it wraps or scrolls", async ({
  page,
}) => {
  await page.setContent(`${VIEWPORT}<style>p { width: 60px; font: 14px/18px sans-serif }</style>
    <p>wraps over several lines</p>
    <p style="overflow: auto; white-space: nowrap">scrolls sideways</p>
    <p style="overflow: hidden; white-space: nowrap; text-overflow: ellipsis">ends in an ellipsis</p>
    <p style="overflow: hidden; height: 18px">loses its second line</p>
    <p style="background: grey; white-space: nowrap">leaves its pill</p>
    <p style="margin-left: 370px">offscreen</p>`);

  expect(await page.evaluate(clippedTexts)).toEqual([
    "ends in an ellipsis",
    "loses its second line",
    "leaves its pill",
    "offscreen",
  ]);
});

test("large text outgrows a fixed height unless its scale is capped", async ({ page }) => {
  await page.setContent(`${VIEWPORT}<style>p { height: 18px; overflow: hidden; font: 14px/18px sans-serif }</style>
    <p>grows</p><p data-max-text-scale="1">capped</p>`);
  expect(await page.evaluate(clippedTexts)).toEqual([]);

  await page.addStyleTag({ content: await page.evaluate(largeTextStyles, 2) });

  expect(await page.evaluate(clippedTexts)).toEqual(["grows"]);
});
