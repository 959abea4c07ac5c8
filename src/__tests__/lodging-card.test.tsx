import { LodgingCard } from "@/features/lodging/components/LodgingCard";
import { buildLodging } from "@dev/factories/lodging";

import { pressButton } from "./support/interactions";
import { renderInApp } from "./support/render-in-app";

describe.each([
  ["home", "My stay, 이리로 호텔 명동"],
  ["taxi", "Show my address, In large Korean, for the driver"],
  ["arrival", "Show my address, For the last few streets"],
] as const)("the %s variant of LodgingCard", (variant, savedLabel) => {
  it("opens the saved address", async () => {
    const app = await renderInApp(<LodgingCard variant={variant} />, { lodging: buildLodging() });

    await pressButton(savedLabel);

    expect(app.getPathname()).toBe("/lodging");
  });

  it("opens the form if no address is saved", async () => {
    const app = await renderInApp(<LodgingCard variant={variant} />);

    await pressButton(/Save your address/);

    expect(app.getPathname()).toBe("/lodging/edit");
  });
});
