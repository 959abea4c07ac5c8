import type { ContentIndex } from "@/features/content/lib/content-index";
import { getRideLines, resolveItinerary } from "@/features/content/lib/itinerary";
import type { StuckScenario, TransitLine } from "@/features/content/schema";
import { findActiveJourney, getCurrentStep } from "@/features/traveler/lib/journey-selectors";
import type { ActiveJourney, Journey } from "@/features/traveler/lib/traveler-state";

const RECENT_JOURNEY_MS = 24 * 60 * 60 * 1000;

/** The line and hub that a problem concerns, as far as the traveler's journeys tell. */
export interface RecoveryContext {
  line?: TransitLine;
  hubId?: string;
}

export function getRecoveryContext(
  content: ContentIndex,
  scenario: StuckScenario,
  journeys: Journey[],
  now: Date,
): RecoveryContext {
  const isLeftItem = scenario.type === "left_item";
  const activeJourney = findActiveJourney(journeys);
  if (!activeJourney) return isLeftItem ? { line: findRecentLine(content, journeys, now) } : {};

  const { line, hubId } = getCurrentStep(activeJourney);
  if (!isLeftItem) return { line, hubId };
  return { line: findLastBoardedLine(activeJourney) ?? line, hubId };
}

export function listRecentlyAbandonedRouteIds(journeys: Journey[], now: Date): string[] {
  return journeys
    .filter(({ status, updatedAt }) => status === "abandoned" && isRecent(updatedAt, now))
    .map(({ routeId }) => routeId);
}

function isRecent(timestamp: string, now: Date): boolean {
  return now.getTime() - Date.parse(timestamp) <= RECENT_JOURNEY_MS;
}

function findLastBoardedLine(journey: ActiveJourney): TransitLine | undefined {
  const reachedSteps = journey.routeSnapshot.steps.slice(0, journey.currentStepIndex + 1);
  return reachedSteps.filter((step) => step.transitLeg).pop()?.line;
}

/** A traveler often misses an item only at the hotel, after the journey is completed. */
function findRecentLine(
  content: ContentIndex,
  [latestJourney]: Journey[],
  now: Date,
): TransitLine | undefined {
  if (!latestJourney?.completedAt || !isRecent(latestJourney.completedAt, now)) return undefined;
  const route = content.routes.get(latestJourney.routeId);
  return route && getRideLines(resolveItinerary(content, route)).pop();
}
