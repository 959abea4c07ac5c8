import type { TFunction } from "i18next";

import { getStepTime } from "@/features/content/lib/entity-fields";
import type { Step } from "@/features/content/schema";
import type { ActiveJourney } from "@/features/traveler/lib/traveler-state";
import { formatTimeRange } from "@/i18n/format";

export function formatProgress(journey: ActiveJourney, t: TFunction): string {
  return t("journey.progress", {
    stepNumber: journey.currentStepIndex + 1,
    stepCount: journey.routeSnapshot.steps.length,
  });
}

/** Returns the parts of a summary such as "Walk · 8–12 min" or "12 stops · 59 min". */
export function getStepSummaryParts(step: Step, t: TFunction): string[] {
  const parts: string[] = [];
  if (step.transitLeg && !step.transitLeg.hasUnlistedStops) {
    parts.push(t("journey.stops.count", { count: step.transitLeg.stationIds.length - 1 }));
  } else if (step.stepType) {
    parts.push(t(`journey.stepType.${step.stepType}`));
  }
  const timeRange = getStepTime(step);
  if (timeRange && timeRange.max > 0) parts.push(formatTimeRange(timeRange, t));
  return parts;
}
