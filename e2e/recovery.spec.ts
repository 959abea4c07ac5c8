import { expect, test, type Page } from "@playwright/test";

import { openScenario, waitForStableFrame } from "./support/open-scenario";

const SOLD_OUT_TITLE = "The train is sold out";
const HOTLINE_LABEL = "Call tourist hotline 1330";
const SMALL_PHONE = { width: 320, height: 568 };

function getRecoverySheet(page: Page) {
  return page.getByRole("dialog", { name: SOLD_OUT_TITLE });
}

test.describe("the Recovery sheet", () => {
  test.beforeEach(async ({ page }) => {
    await openScenario(page, "recovery-sold-out");
    await expect(page.getByRole("heading", { name: SOLD_OUT_TITLE })).toBeInViewport();
  });

  test("closes with its button", async ({ page }) => {
    await page.getByRole("button", { name: "Close", exact: true }).click();

    await expect(getRecoverySheet(page)).toBeHidden();
  });

  test("closes on a tap on the backdrop", async ({ page }) => {
    await page.mouse.click(200, 10);

    await expect(getRecoverySheet(page)).toBeHidden();
  });

  test("closes when its handle is dragged down", async ({ page }) => {
    await page.getByTestId("sheet-handle").hover();
    await page.mouse.down();
    await page.mouse.move(200, 800, { steps: 10 });
    await page.mouse.up();

    await expect(getRecoverySheet(page)).toBeHidden();
  });

  test("returns when the sheet that replaced it closes", async ({ page }) => {
    await page.getByRole("button", { name: HOTLINE_LABEL }).click();
    await expect(page.getByText("1330", { exact: true })).toBeInViewport();
    await waitForStableFrame(page);

    await page.getByRole("button", { name: "Close", exact: true }).click();

    await expect(page.getByRole("heading", { name: SOLD_OUT_TITLE })).toBeInViewport();
  });

  test("switches to an alternative at step 1", async ({ page }) => {
    await page.getByRole("button", { name: "Switch to alternative route" }).first().click();

    await expect(page.getByRole("heading", { name: /^Step 1 of/ })).toBeVisible();
  });
});

test("a Recovery sheet grows to fit the actions of another mode", async ({ page }) => {
  await openScenario(page, "recovery-no-journey");

  await page.getByRole("radio", { name: "Subway" }).click();
  await waitForStableFrame(page);

  const overflowHeight = await page
    .getByTestId("sheet-scroll-view")
    .evaluate((element) => element.scrollHeight - element.clientHeight);
  expect(overflowHeight).toBeLessThanOrEqual(1);
});

test.describe("on a small phone with 200% text", () => {
  test.use({ viewport: SMALL_PHONE });

  test("the Recovery sheet scrolls to its end with the hotline in view", async ({ page }) => {
    await openScenario(page, "recovery-sold-out", 2);
    const lastItem = page.getByTestId("source-list-toggle");
    await expect(lastItem).not.toBeInViewport();

    await page.getByTestId("sheet-scroll-view").hover();
    await page.mouse.wheel(0, 10_000);

    await expect(lastItem).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("button", { name: HOTLINE_LABEL })).toBeInViewport({ ratio: 1 });
  });

  test("the list of problems keeps most of the screen", async ({ page }) => {
    await openScenario(page, "stuck", 2);

    const listBox = await page.getByTestId("scenario-list").boundingBox();

    expect(listBox?.height).toBeGreaterThan(SMALL_PHONE.height * 0.6);
  });
});
