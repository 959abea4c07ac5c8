import { test } from "@playwright/test";

import { SCENARIOS } from "@dev/scenarios";

import { openScenario } from "./support/open-scenario";

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

const CONFIGURATIONS = [
  { name: "en-light", locale: "en-US", colorScheme: "light", viewport: PHONE, textScale: 1 },
  { name: "ko-dark", locale: "ko-KR", colorScheme: "dark", viewport: PHONE, textScale: 1 },
  { name: "small-en", locale: "en-US", colorScheme: "dark", viewport: SMALL_PHONE, textScale: 1 },
  { name: "small-ko", locale: "ko-KR", colorScheme: "light", viewport: SMALL_PHONE, textScale: 1 },
  { name: "large-text", locale: "en-US", colorScheme: "light", viewport: PHONE, textScale: 2 },
  { name: "tablet", locale: "en-US", colorScheme: "light", viewport: TABLET, textScale: 1 },
] as const;

for (const { name, textScale, ...browserOptions } of CONFIGURATIONS) {
  test.describe(name, () => {
    test.use({ ...browserOptions, deviceScaleFactor: 2 });

    for (const scenarioName of Object.keys(SCENARIOS)) {
      test(scenarioName, async ({ page }) => {
        await openScenario(page, scenarioName, textScale);
        await page.screenshot({ path: `screenshots/${name}/${scenarioName}.png` });
      });
    }
  });
}
