import { expect, test } from "@playwright/test";

import { openScenario } from "./support/open-scenario";

test("a guide's table of contents jumps to the chosen section", async ({ page }) => {
  await openScenario(page, "guide-article");

  await page.getByRole("button", { name: "In this guide" }).click();
  await page.getByRole("button", { name: "Night buses" }).click();

  await expect(page.getByRole("heading", { name: "Night buses" })).toBeInViewport();
});
