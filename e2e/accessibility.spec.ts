import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

import { lightTheme } from "@/constants/theme";
import { SCENARIOS } from "@dev/scenarios";

import { openScenario } from "./support/open-scenario";

const CONTROL_SELECTOR =
  "button, input, textarea, [role=link], [role=radio], [role=tab], [role=switch]";

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest("[aria-hidden=true]"))
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            (control) =>
              `target under ${minSize} points: ${control.ariaLabel ?? control.innerText}`,
          ),
      lightTheme.size.touchTarget,
    );
}

for (const scenarioName of Object.keys(SCENARIOS)) {
  test(`${scenarioName} has no accessibility violation`, async ({ page }) => {
    await openScenario(page, scenarioName);

    const violations = [...(await findSeriousViolations(page)), ...(await findSmallTargets(page))];

    expect(violations).toEqual([]);
  });
}
