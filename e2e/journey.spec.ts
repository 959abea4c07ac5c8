import { expect, test, type Page } from "@playwright/test";

import { DEFAULT_NOW } from "@dev/fakes/fake-clock";

/** Moves the clock first, so that the tap is not taken for the second half of a double tap. */
async function completeStep(page: Page, stepNumber: number): Promise<void> {
  await expect(page.getByRole("heading", { name: `Step ${stepNumber} of` })).toBeVisible();
  await page.clock.fastForward("01:00");
  await page.getByRole("button", { name: "Done" }).click();
}

test("follows Terminal 1 to Myeongdong, with a restart at step 3", async ({ page, context }) => {
  await page.clock.install({ time: DEFAULT_NOW });
  await page.goto("/");
  await page.getByRole("button", { name: "Start from the airport" }).click();
  await page.getByRole("radio", { name: "Terminal 1" }).click();
  await page.getByRole("button", { name: /^Myeongdong/ }).click();
  await page.getByRole("button", { name: /^All-Stop train and Line 4/ }).click();
  await page.getByRole("button", { name: "Start journey" }).click();
  await completeStep(page, 1);
  await completeStep(page, 2);

  await page.goto("/");
  await page.getByRole("button", { name: "Continue journey" }).click();
  await context.setOffline(true);
  const progress = await page.getByRole("heading", { name: "Step 3 of" }).innerText();
  const stepCount = Number(progress.split(" ").at(-1));
  for (let stepNumber = 3; stepNumber <= stepCount; stepNumber += 1) {
    await completeStep(page, stepNumber);
  }

  await expect(page.getByRole("heading", { name: "You made it to Myeongdong" })).toBeVisible();
});
