import Color from "color";
import * as fc from "fast-check";

import { getLineColors } from "@/features/content/lib/line-colors";
import { TransportModeSchema } from "@/features/content/schema/primitives";

it("keeps a pale subway color under dark text", () => {
  expect(getLineColors({ mode: "subway", color: "#00A5DE" })).toEqual({
    background: "#00A5DE",
    foreground: "#17181C",
  });
});

it("keeps a dark color under white text", () => {
  expect(getLineColors({ mode: "subway", color: "#0052A4" })).toEqual({
    background: "#0052A4",
    foreground: "#FFFFFF",
  });
});

it("keeps the hue of a pale color that it darkens", () => {
  const { background } = getLineColors({ mode: "airport_rail", color: "#0090D2" });

  expect(Math.abs(Color(background).hue() - Color("#0090D2").hue())).toBeLessThanOrEqual(2);
});

it("reaches a contrast of 4.5:1 for any color and mode", () => {
  const anyLine = fc.record({
    color: fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`),
    mode: fc.constantFrom(...TransportModeSchema.options),
  });

  fc.assert(
    fc.property(anyLine, (line) => {
      const { background, foreground } = getLineColors(line);
      expect(Color(background).contrast(Color(foreground))).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 1330, numRuns: 500 },
  );
});
