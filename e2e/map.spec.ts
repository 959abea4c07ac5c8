import { expect, test, type Page } from "@playwright/test";

import { darkTheme, lightTheme, type Theme } from "@/constants/theme";
import { getMapColors } from "@/features/map/lib/map-colors";
import { buildMapBundle, EXIT_PIN } from "@dev/factories/map";

import { openScenario, waitForStableFrame } from "./support/open-scenario";

const SELECTED_PIN_COLOR = "rgb(224, 36, 63)";

function getMapFrame(page: Page) {
  return page.getByTitle("Map of this step").contentFrame();
}

/** Returns the hex colors along the top edge of every painted tile. */
function readTileColors(page: Page): Promise<string[]> {
  return getMapFrame(page)
    .locator("canvas")
    .evaluateAll((canvases: HTMLCanvasElement[]) => {
      const colors = canvases.flatMap((canvas) =>
        Array.from({ length: canvas.width }, (_, x) => {
          const channels = canvas.getContext("2d")?.getImageData(x, 0, 1, 1).data.slice(0, 3) ?? [];
          return `#${[...channels].map((value) => value.toString(16).padStart(2, "0")).join("")}`;
        }),
      );
      return [...new Set(colors)].map((color) => color.toUpperCase());
    });
}

async function expectLandAndWater(page: Page, theme: Theme): Promise<void> {
  const { land, water } = getMapColors(theme);
  await expect.poll(() => readTileColors(page)).toEqual(expect.arrayContaining([land, water]));
}

test("the page draws tiles and pins with no network request", async ({ page }) => {
  const requestedUrls: string[] = [];
  page.on("request", (request) => {
    if (request.frame() !== page.mainFrame()) requestedUrls.push(request.url());
  });

  await openScenario(page, "map-ride-airport-rail");

  await expectLandAndWater(page, lightTheme);
  await expect(getMapFrame(page).locator(".marker-pin")).toHaveText(["A", "B"]);
  expect(requestedUrls).toEqual([]);
});

test("the page's policy blocks a request to the preview's own server", async ({ page }) => {
  await openScenario(page, "map-myeongdong");

  const request = getMapFrame(page)
    .locator("body")
    .evaluate((_, url) => fetch(url, { mode: "no-cors" }), page.url());

  await expect(request).rejects.toThrow("Failed to fetch");
});

test("the tiles follow a change of theme", async ({ page }) => {
  await openScenario(page, "map-ride-airport-rail");
  await expectLandAndWater(page, lightTheme);

  await page.emulateMedia({ colorScheme: "dark" });

  await expectLandAndWater(page, darkTheme);
});

test("tapping a pin selects the pin and its row", async ({ page }) => {
  await openScenario(page, "map-myeongdong");
  const pin = getMapFrame(page).getByText("B", { exact: true });

  await pin.click();

  await expect(page.getByRole("radio", { name: /Pin B/ })).toBeChecked();
  await expect(pin).toHaveCSS("background-color", SELECTED_PIN_COLOR);
});

test("quick taps on Zoom out each take effect", async ({ page }) => {
  await openScenario(page, "map-myeongdong");

  await page.getByRole("button", { name: "Zoom out" }).click({ clickCount: 4, delay: 30 });

  await expect(getMapFrame(page).locator(".leaflet-control-scale")).toHaveText("1 km");
});

test("a position is drawn as a dot with its accuracy", async ({ page }) => {
  await openScenario(page, "map-position");

  await expect(getMapFrame(page).locator(".marker-position")).toBeInViewport();
  await expect(getMapFrame(page).locator(".position-accuracy")).toBeInViewport();
});

test("a pin label that holds HTML stays text", async ({ page }) => {
  const label = "</script><b>Exit</b>";
  const bundle = buildMapBundle({ pins: [{ ...EXIT_PIN, label }] });
  await page.route(/bundle(\.\w+)?\.content/, (route) => route.fulfill({ json: bundle }));

  await page.goto("/map/step-1");

  await expect(getMapFrame(page).getByText(label, { exact: true })).toBeVisible();
});

test("a tile that is unloaded releases its canvas", async ({ page }) => {
  await openScenario(page, "map-myeongdong");
  const canvas = await getMapFrame(page).locator("canvas").first().elementHandle();

  await page.getByRole("button", { name: "Zoom out" }).click();

  await expect.poll(() => canvas?.getAttribute("width")).toBe("0");
});

test("a page that gets its size after the first commands is fitted to the pins", async ({
  page,
}) => {
  await openScenario(page, "map-myeongdong");
  const firstPin = getMapFrame(page).locator(".marker-pin").first();
  await firstPin.waitFor();
  await waitForStableFrame(page);
  const expectedBox = await firstPin.boundingBox();
  await page.getByRole("button", { name: "Go back" }).click();
  const zeroSizeStyle = await page.addStyleTag({
    content: "iframe { max-width: 0; max-height: 0 }",
  });

  await page.getByTestId("map-thumbnail").click();
  await getMapFrame(page).locator("body.has-content").waitFor({ state: "attached" });
  await zeroSizeStyle.evaluate((element) => element.parentNode?.removeChild(element));
  await firstPin.waitFor();
  await waitForStableFrame(page);

  expect(await firstPin.boundingBox()).toEqual(expectedBox);
});
