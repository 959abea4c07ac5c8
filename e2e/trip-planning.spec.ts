import { expect, test } from "@playwright/test";

import { openScenario } from "./support/open-scenario";

test("a trip planned for Chuseok says to book ahead", async ({ page }) => {
  await openScenario(page, "compare-not-running");

  await page.getByRole("button", { name: "Trip options" }).click();
  await page.getByRole("button", { name: "Leave, Now" }).click();
  await page.getByRole("button", { name: "Jan 2027" }).click();
  await page.getByRole("radio", { name: "Sep 2027" }).click();
  await page.getByRole("radio", { name: "Tue 14 Sep, Chuseok" }).click();
  await page.getByRole("button", { name: "Set time" }).click();
  await page.getByRole("button", { name: /^Show \d+ routes$/ }).click();

  await expect(page.getByText("Chuseok: book ahead")).toBeVisible();
});
