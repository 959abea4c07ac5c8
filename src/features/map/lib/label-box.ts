import {
  containsBox,
  createCenteredBox,
  crossesBox,
  overlapsBox,
  type Box,
  type Segment,
  type Size,
} from "./pixel-geometry";

/** From the symbol to its label, in order of preference. */
const DIRECTIONS = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0.4, y: 1 },
  { x: -0.4, y: 1 },
  { x: 0.4, y: -1 },
  { x: -0.4, y: -1 },
  { x: 0.75, y: 1 },
  { x: -0.75, y: 1 },
  { x: 0.75, y: -1 },
  { x: -0.75, y: -1 },
];

/** In pixels of gap: a label moves this much farther from its symbol to avoid each. */
const COSTS = { crossesRide: 40, crossesLine: 10 };

interface LabelConstraints {
  /** A label lies entirely inside it. */
  labelArea: Box;
  /** A label overlaps none of them. */
  obstacles: Box[];
  rideSegments: Segment[];
  lineSegments: Segment[];
}

/** Returns the best free box at one of `gaps` from `symbolBox`, or undefined if none is free. */
export function findLabelBox(
  symbolBox: Box,
  labelSize: Size,
  gaps: number[],
  { labelArea, obstacles, rideSegments, lineSegments }: LabelConstraints,
): Box | undefined {
  const candidates = gaps
    .flatMap((gap) => listAdjacentBoxes(symbolBox, labelSize, gap).map((box) => ({ box, gap })))
    .filter(({ box }) => containsBox(labelArea, box))
    .filter(({ box }) => !obstacles.some((obstacle) => overlapsBox(obstacle, box)))
    .map(({ box, gap }) => {
      const crossesLabel = (segment: Segment) => crossesBox(segment, box);
      const rideCost = rideSegments.some(crossesLabel) ? COSTS.crossesRide : 0;
      const lineCost = lineSegments.some(crossesLabel) ? COSTS.crossesLine : 0;
      return { box, cost: gap + rideCost + lineCost };
    });
  return candidates.sort((first, second) => first.cost - second.cost)[0]?.box;
}

function listAdjacentBoxes({ x, y, width, height }: Box, size: Size, gap: number): Box[] {
  return DIRECTIONS.map((direction) => {
    const center = {
      x: x + width / 2 + direction.x * ((width + size.width) / 2 + gap),
      y: y + height / 2 + direction.y * ((height + size.height) / 2 + gap),
    };
    return createCenteredBox(center, size);
  });
}
