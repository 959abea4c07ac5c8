import type { Hub, Route, Step } from "@/features/content/schema";
import { getName, type LocalizedText } from "@/lib/localized-text";
import type { NumberRange } from "@/lib/number-range";

export function getInstruction(step: Step): LocalizedText {
  return { en: step.instructionEn, ko: step.instructionKo };
}

export function getHubShortName(hub: Hub): LocalizedText {
  return hub.shortName ?? getName(hub);
}

export function getRouteTime(route: Route): NumberRange {
  return { min: route.timeMinMin, max: route.timeMaxMin };
}

export function getStepFare(step: Step): NumberRange | undefined {
  return createOptionalRange(step.fareMinKrw ?? undefined, step.fareMaxKrw ?? undefined);
}

export function getStepTime(step: Step): NumberRange | undefined {
  return createOptionalRange(step.timeMinMin, step.timeMaxMin);
}

/** A single bound serves as both. */
function createOptionalRange(min?: number, max?: number): NumberRange | undefined {
  const lowerBound = min ?? max;
  return lowerBound === undefined ? undefined : { min: lowerBound, max: max ?? lowerBound };
}
