// The journey rules restated on minimal data. It shares no code with the app that it checks.

/** The step ids of each route, by route id. */
export type RouteTable = Record<string, string[]>;

export interface JourneyModel {
  active?: { routeId: string; stepIds: string[]; stepIndex: number };
  /** Newest first. */
  history: { routeId: string; status: string }[];
}

export function startRoute(model: JourneyModel, routeId: string, stepIds: string[]): JourneyModel {
  return { ...endActiveJourney(model, "abandoned"), active: { routeId, stepIds, stepIndex: 0 } };
}

export function moveByOffset(model: JourneyModel, offset: 1 | -1): JourneyModel {
  if (!model.active) return model;
  const stepIndex = Math.max(model.active.stepIndex + offset, 0);
  if (stepIndex === model.active.stepIds.length) return endActiveJourney(model, "completed");
  return { ...model, active: { ...model.active, stepIndex } };
}

export function applyRoutes(model: JourneyModel, routes: RouteTable): JourneyModel {
  const { active } = model;
  const stepIds = active && routes[active.routeId];
  if (!active || !stepIds) return model;

  const matchingIndex = stepIds.findIndex((id) => id === active.stepIds[active.stepIndex]);
  const clampedIndex = Math.min(active.stepIndex, stepIds.length - 1);
  const stepIndex = matchingIndex === -1 ? clampedIndex : matchingIndex;
  return { ...model, active: { ...active, stepIds, stepIndex } };
}

function endActiveJourney({ active, history }: JourneyModel, status: string): JourneyModel {
  return { history: active ? [{ routeId: active.routeId, status }, ...history] : history };
}
