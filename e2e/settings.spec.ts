import { expect, test } from "@playwright/test";

import { openScenario } from "./support/open-scenario";

test("keeps the language and the opt-out after a reload", async ({ page }) => {
  await page.goto("/settings");

  await page.getByRole("switch", { name: "Opt out of usage data" }).click();
  await page.getByRole("radio", { name: "한국어" }).click();
  await page.reload();

  await expect(page.getByRole("switch", { name: "사용 데이터 보내지 않기" })).toBeChecked();
});

test("clears the history from the confirmation sheet", async ({ page }) => {
  await openScenario(page, "settings-clear-history");

  await page.getByRole("button", { name: "Clear history" }).click();
  await page.getByRole("button", { name: "Journey history, 0" }).click();

  await expect(page.getByRole("heading", { name: "No journeys yet" })).toBeVisible();
});
