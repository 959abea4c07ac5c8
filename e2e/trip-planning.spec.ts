import { expect, test } from "@playwright/test";

import { RAIL_ROUTE_ID } from "@dev/scenarios/presets";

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

for (const width of [360, 375]) {
  test(`a route's four badges form two columns at ${width} points`, async ({ page }) => {
    await page.setViewportSize({ width, height: 740 });
    await openScenario(page, "compare");

    const [cardLeft, cashLeft, luggageLeft, riskLeft] = await page
      .getByTestId(`route-${RAIL_ROUTE_ID}`)
      .getByText(/foreign card|cash needed|luggage|transfer risk/i)
      .evaluateAll((labels) => labels.map((label) => label.getBoundingClientRect().left));

    expect(cashLeft).not.toBe(cardLeft);
    expect([luggageLeft, riskLeft]).toEqual([cardLeft, cashLeft]);
  });
}
