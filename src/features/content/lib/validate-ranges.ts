import type { ContentBundle } from "@/features/content/schema";

import { ContentError } from "./content-error";

/** @throws ContentError for the first range whose minimum exceeds its maximum. */
export function validateRanges(bundle: ContentBundle): void {
  for (const route of bundle.routes) {
    const owner = `route "${route.id}"`;
    validateRange(owner, route, "fareMinKrw", "fareMaxKrw");
    validateRange(owner, route, "timeMinMin", "timeMaxMin");
    if (route.serviceHours?.kind === "timetable") {
      const { weekday, weekend } = route.serviceHours;
      validateRange(owner, weekday, "firstDepartureMinute", "lastDepartureMinute");
      validateRange(owner, weekend, "firstDepartureMinute", "lastDepartureMinute");
    }
  }
  for (const step of bundle.steps) {
    const owner = `step "${step.id}"`;
    validateRange(owner, step, "fareMinKrw", "fareMaxKrw");
    validateRange(owner, step, "timeMinMin", "timeMaxMin");
  }
  for (const guide of bundle.guides) {
    for (const range of guide.sections.flatMap((section) => section.ranges ?? [])) {
      validateRange(`guide "${guide.id}"`, range, "min", "max");
    }
  }
}

function validateRange<Key extends string>(
  owner: string,
  entity: Partial<Record<NoInfer<Key>, number | null>>,
  minKey: Key,
  maxKey: Key,
): void {
  const min = entity[minKey] ?? -Infinity;
  const max = entity[maxKey] ?? Infinity;
  if (min > max) {
    throw new ContentError(
      "invalid_range",
      `${owner}: ${minKey} (${min}) exceeds ${maxKey} (${max})`,
    );
  }
}
