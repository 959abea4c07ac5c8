import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { StuckScenario } from "@/features/content/schema";
import { groupScenarios } from "@/features/recovery/lib/scenario-groups";
import { buildStep, buildStuckScenario, buildTransitLine } from "@dev/factories/content";

const subwayRide: ItineraryStep = {
  ...buildStep({ stepType: "ride" }),
  line: buildTransitLine({ mode: "subway" }),
  stops: [],
};

describe("groupScenarios", () => {
  it.each<Partial<StuckScenario>>([
    { modes: ["subway"], stepTypes: ["ride"] },
    { modes: ["subway"] },
    { stepTypes: ["ride"] },
  ])("counts %j as likely on a subway ride", (overrides) => {
    const scenario = buildStuckScenario(overrides);

    expect(groupScenarios([scenario], subwayRide)).toEqual({
      likelyScenarios: [scenario],
      otherScenarios: [],
    });
  });

  it.each<Partial<StuckScenario>>([
    { modes: ["taxi"], stepTypes: ["ride"] },
    { modes: ["subway"], stepTypes: ["buy"] },
    {},
  ])("keeps %j among the others on a subway ride", (overrides) => {
    const scenario = buildStuckScenario(overrides);

    expect(groupScenarios([scenario], subwayRide).otherScenarios).toEqual([scenario]);
  });

  it("counts none as likely without a step", () => {
    const scenario = buildStuckScenario({ stepTypes: ["ride"] });

    expect(groupScenarios([scenario]).likelyScenarios).toEqual([]);
  });
});
