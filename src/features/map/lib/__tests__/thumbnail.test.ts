import * as fc from "fast-check";

import { lightTheme } from "@/constants/theme";
import { getMapColors } from "@/features/map/lib/map-colors";
import { layOutThumbnail, THUMBNAIL_SIZE } from "@/features/map/lib/thumbnail";
import { buildMapScene, CENTRAL } from "@dev/factories/map";

const COLORS = getMapColors(lightTheme);

it("fits every pin, wherever on Earth it is", () => {
  const pinArbitrary = fc.record({
    label: fc.constant("Pin"),
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });

  fc.assert(
    fc.property(fc.array(pinArbitrary, { minLength: 1 }), (pins) =>
      layOutThumbnail(buildMapScene({ pins }), COLORS).pins.every(
        ({ x, y }) => x > 0 && x < THUMBNAIL_SIZE.width && y > 0 && y < THUMBNAIL_SIZE.height,
      ),
    ),
  );
});

it("draws a line that passes through the view", () => {
  expect(layOutThumbnail(buildMapScene(CENTRAL), COLORS).strokes).toHaveLength(1);
});

it("omits a line that lies outside the view", () => {
  expect(layOutThumbnail(buildMapScene({ lat: 35.1, lng: 129 }), COLORS).strokes).toEqual([]);
});
