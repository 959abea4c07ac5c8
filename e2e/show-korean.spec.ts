import { expect, test, type Page } from "@playwright/test";

import { shippedBundle } from "@/__tests__/support/shipped-bundle";
import { FONT_FAMILY } from "@/constants/typography";
import { estimateWidthEm } from "@/features/phrases/lib/text-width";

import { openScenario, waitForStableFrame } from "./support/open-scenario";

const MIN_FONT_SIZE = 22;
const VIEWPORTS = {
  "a small phone": { width: 320, height: 568 },
  "a tablet": { width: 820, height: 1180 },
};

const phrasesByLength = [...shippedBundle.phrases].sort((a, b) => a.ko.length - b.ko.length);
const PHRASE_IDS = { shortest: phrasesByLength.at(0)?.id, longest: phrasesByLength.at(-1)?.id };

function listCharacters(first: string, last: string): string[] {
  const firstCode = first.charCodeAt(0);
  const length = last.charCodeAt(0) - firstCode + 1;
  return Array.from({ length }, (_, index) => String.fromCharCode(firstCode + index));
}

async function expectTextToFit(page: Page): Promise<void> {
  await waitForStableFrame(page);
  const box = await page
    .getByTestId("fitted-text-box")
    .evaluate(({ clientWidth, clientHeight }) => ({ width: clientWidth, height: clientHeight }));
  const text = await page.getByTestId("fitted-paragraph").evaluate((element) => ({
    width: element.scrollWidth,
    height: element.clientHeight,
    fontSize: parseFloat(element.style.fontSize),
    lineHeight: parseFloat(element.style.lineHeight),
    lineCount: element.textContent.split("\n").length,
  }));

  expect(text.width).toBeLessThanOrEqual(box.width);
  expect(text.height).toBeLessThanOrEqual(box.height);
  expect(text.height, "the browser added a line break").toBe(text.lineCount * text.lineHeight);
  expect(text.fontSize).toBeGreaterThanOrEqual(MIN_FONT_SIZE);
}

for (const [deviceName, viewport] of Object.entries(VIEWPORTS)) {
  for (const [lengthName, phraseId] of Object.entries(PHRASE_IDS)) {
    test(`the ${lengthName} phrase fits ${deviceName} in both orientations`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await page.goto(`/show-korean?phraseId=${phraseId}`);
      await page.getByTestId("fitted-paragraph").waitFor();
      await expectTextToFit(page);

      await page.getByRole("button", { name: "Show in landscape" }).click();
      await expectTextToFit(page);
    });
  }
}

test("estimateWidthEm is an upper bound of the widths in the font file", async ({ page }) => {
  const samples = [
    ...listCharacters(" ", "~"),
    ...listCharacters("\u00A0", "ÿ"),
    ...listCharacters("가", "힣"),
    ...shippedBundle.phrases.flatMap(({ ko, en }) => [ko, en]),
  ].map((text) => ({ text, widthEm: estimateWidthEm(text) }));
  await openScenario(page, "show-korean");

  const underestimatedSamples = await page.evaluate(
    async ({ samples, fontFamily }) => {
      const context = document.createElement("canvas").getContext("2d");
      if (!context) throw new Error("canvas has no 2d context");
      context.font = `1000px ${fontFamily}`;
      const fontFaces = await document.fonts.load(context.font);
      if (fontFaces.length === 0) throw new Error(`font "${fontFamily}" is not loaded`);
      return samples.filter(
        ({ text, widthEm }) => context.measureText(text).width > widthEm * 1000,
      );
    },
    { samples, fontFamily: FONT_FAMILY.extraBold },
  );

  expect(underestimatedSamples).toEqual([]);
});

test("the picker scrolls to a general phrase and displays it", async ({ page }) => {
  await openScenario(page, "show-korean-picker");

  await page.getByRole("radio", { name: "Taxi" }).click();
  await page.getByRole("button", { name: "A receipt, please." }).click();

  await expect(page.getByTestId("fitted-paragraph")).toHaveText("영수증 주세요");
});
