import { validateRanges } from "@/features/content/lib/validate-ranges";
import type { ContentBundle } from "@/features/content/schema";
import { buildBundle, buildGuide, buildRoute, buildSteps } from "@dev/factories/content";

const VALID_HOURS = { firstDepartureMinute: 300, lastDepartureMinute: 1400 };
const REVERSED_HOURS = { firstDepartureMinute: 300, lastDepartureMinute: 80 };

it.each<[string, Partial<ContentBundle>]>([
  ["a min equal to its max", { routes: [buildRoute({ fareMinKrw: 5000, fareMaxKrw: 5000 })] }],
  ["a step with only a min", { steps: buildSteps({ fareMinKrw: 5000 }) }],
  ["a step with only a max", { steps: buildSteps({ fareMaxKrw: 0 }) }],
])("accepts %s", (_description, overrides) => {
  expect(() => validateRanges(buildBundle(overrides))).not.toThrow();
});

it.each<[string, Partial<ContentBundle>]>([
  [
    'route "route": fareMinKrw (5001) exceeds fareMaxKrw (5000)',
    { routes: [buildRoute({ fareMinKrw: 5001 })] },
  ],
  [
    'route "route": timeMinMin (81) exceeds timeMaxMin (80)',
    { routes: [buildRoute({ timeMinMin: 81 })] },
  ],
  [
    'step "step-1": fareMinKrw (1) exceeds fareMaxKrw (0)',
    { steps: buildSteps({ fareMinKrw: 1, fareMaxKrw: 0 }) },
  ],
  [
    'step "step-1": timeMinMin (9) exceeds timeMaxMin (5)',
    { steps: buildSteps({ timeMinMin: 9, timeMaxMin: 5 }) },
  ],
])("reports %s", (expectedMessage, overrides) => {
  expect(() => validateRanges(buildBundle(overrides))).toThrow(expectedMessage);
});

it.each([
  ["weekday", { weekday: REVERSED_HOURS, weekend: VALID_HOURS }],
  ["weekend", { weekday: VALID_HOURS, weekend: REVERSED_HOURS }],
])("rejects a %s timetable that ends before it starts", (_description, timetables) => {
  const route = buildRoute({
    serviceHours: { kind: "timetable", accessMinutes: 20, ...timetables },
  });

  expect(() => validateRanges(buildBundle({ routes: [route] }))).toThrow(
    "lastDepartureMinute (80)",
  );
});

it("rejects a reversed range in a guide", () => {
  const range = { label: { en: "Card", ko: "카드" }, unit: "krw", min: 2, max: 1 } as const;
  const sections = buildGuide().sections.map((section) => ({ ...section, ranges: [range] }));

  expect(() => validateRanges(buildBundle({ guides: [buildGuide({ sections })] }))).toThrow(
    'guide "guide": min (2) exceeds max (1)',
  );
});
