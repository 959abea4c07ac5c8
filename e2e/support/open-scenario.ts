import { expect, type Page } from "@playwright/test";

import { SCENARIOS } from "@dev/scenarios";

/** Loads a scenario of dev/scenarios, performs its actions and waits for the screen to be still. */
export async function openScenario(page: Page, scenarioName: string, textScale = 1): Promise<void> {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) throw new Error(`scenario "${scenarioName}" is not in dev/scenarios`);

  const separator = scenario.path.includes("?") ? "&" : "?";
  await page.goto(`${scenario.path}${separator}scenario=${scenarioName}&textScale=${textScale}`);
  await page.getByRole("heading").first().waitFor();

  for (const { testId, text } of scenario.actions ?? []) {
    const element = page.getByTestId(testId).filter({ visible: true }).first();
    await (text === undefined ? element.click() : element.fill(text));
  }
  await waitForStableFrame(page);
}

/** Waits until two consecutive screenshots are equal, which ends a sheet's slide. */
export async function waitForStableFrame(page: Page): Promise<void> {
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({ scale: "css" });
        const isStable = frame.equals(previousFrame);
        previousFrame = frame;
        return isStable;
      },
      { intervals: [200] },
    )
    .toBe(true);
}
