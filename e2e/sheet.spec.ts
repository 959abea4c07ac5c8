import { expect, test } from "@playwright/test";

import { DEFAULT_NOW } from "@dev/fakes/fake-clock";

import { openScenario, waitForStableFrame } from "./support/open-scenario";

test("ignores a backdrop tap within the double-tap interval of opening a sheet", async ({
  page,
}) => {
  await page.clock.setFixedTime(DEFAULT_NOW);
  await openScenario(page, "step-list");

  await page
    .getByRole("button", { name: "Close the sheet" })
    .click({ position: { x: 360, y: 10 } });
  await waitForStableFrame(page);

  await expect(page.getByRole("dialog")).toBeVisible();
});
