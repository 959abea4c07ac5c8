export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Box = Point & Size;

export type Segment = [start: Point, end: Point];

export function createCenteredBox(center: Point, { width, height }: Size): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getEnclosingBox(points: Point[]): Box {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function scaleBox({ x, y, width, height }: Box, factor: number): Box {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

export function overlapsBox(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** A separating axis test on the two axes of `box` and on the segment's normal. */
export function crossesBox([start, end]: Segment, box: Box): boolean {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const offsetX = (start.x + end.x - box.width) / 2 - box.x;
  const offsetY = (start.y + end.y - box.height) / 2 - box.y;
  return (
    2 * Math.abs(offsetX) <= box.width + Math.abs(deltaX) &&
    2 * Math.abs(offsetY) <= box.height + Math.abs(deltaY) &&
    2 * Math.abs(offsetX * deltaY - offsetY * deltaX) <=
      box.width * Math.abs(deltaY) + box.height * Math.abs(deltaX)
  );
}

/** Returns each pair of consecutive vertices. */
export function getSegments<Vertex>(vertices: Vertex[]): [start: Vertex, end: Vertex][] {
  const segments: [Vertex, Vertex][] = [];
  let start: Vertex | undefined;
  for (const end of vertices) {
    if (start !== undefined) segments.push([start, end]);
    start = end;
  }
  return segments;
}
