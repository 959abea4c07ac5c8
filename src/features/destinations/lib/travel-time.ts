import type { Route } from "@/features/content/schema";
import type { NumberRange } from "@/lib/number-range";

/** Returns the range that spans the times of all `routes`, or undefined if there are none. */
export function getOverallTime(routes: Route[] = []): NumberRange | undefined {
  if (routes.length === 0) return undefined;
  return {
    min: Math.min(...routes.map((route) => route.timeMinMin)),
    max: Math.max(...routes.map((route) => route.timeMaxMin)),
  };
}
