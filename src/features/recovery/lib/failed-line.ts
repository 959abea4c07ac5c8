import type { StuckScenario, TransitLine, TransportMode } from "@/features/content/schema";
import { getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";

const RESERVED_SEAT_MODES: TransportMode[] = [
  "train",
  "airport_express",
  "airport_bus",
  "intercity_bus",
];

/** What went wrong, and on which step of which route. */
export interface Disruption {
  journey: Pick<ActiveJourney, "routeSnapshot" | "currentStepIndex">;
  type: StuckScenario["type"];
  /** The mode that the traveler chose on the Recovery sheet, if any. */
  selectedMode?: TransportMode;
}

/** Returns the line that an alternative must avoid: normally the next one to board. */
export function findFailedLine({
  journey,
  type,
  selectedMode,
}: Disruption): TransitLine | undefined {
  const currentStep = getCurrentStep(journey);
  // A vehicle that the traveler is riding was neither sold out nor missed.
  const startIndex = journey.currentStepIndex + (currentStep.transitLeg ? 1 : 0);
  const upcomingLines = journey.routeSnapshot.steps
    .slice(startIndex)
    .flatMap((step) => step.line ?? []);

  const candidateLines =
    type === "sold_out" ? upcomingLines.filter(hasReservedSeats) : upcomingLines;
  const selectedLine = candidateLines.find((line) => line.mode === selectedMode);
  return selectedLine ?? candidateLines[0] ?? upcomingLines[0] ?? currentStep.line;
}

function hasReservedSeats(line: TransitLine): boolean {
  return RESERVED_SEAT_MODES.includes(line.mode);
}
