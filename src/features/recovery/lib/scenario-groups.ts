import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { StuckScenario } from "@/features/content/schema";

import { matchesConstraint } from "./constraint";

interface ScenarioGroups {
  likelyScenarios: StuckScenario[];
  otherScenarios: StuckScenario[];
}

/** Separates the scenarios that fit `step` from the rest. Both groups keep the bundle's order. */
export function groupScenarios(scenarios: StuckScenario[], step?: ItineraryStep): ScenarioGroups {
  const likelyScenarios = step ? scenarios.filter((scenario) => fitsStep(scenario, step)) : [];
  const otherScenarios = scenarios.filter((scenario) => !likelyScenarios.includes(scenario));
  return { likelyScenarios, otherScenarios };
}

function fitsStep({ modes, stepTypes }: StuckScenario, step: ItineraryStep): boolean {
  if (!modes && !stepTypes) return false;
  return matchesConstraint(modes, step.line?.mode) && matchesConstraint(stepTypes, step.stepType);
}
