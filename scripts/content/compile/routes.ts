import { ContentError } from "@/features/content/lib/content-error";
import type { Phrase, Route, Step } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { createProblem, type RawEntry } from "../load/raw-entries";
import { interpolateHubId } from "../placeholders";
import { RouteError, type ContentProblem } from "../problem";
import { compileRoute, type CompiledRoute } from "./route";

export interface RouteContent {
  routes: Route[];
  steps: Step[];
  phrases: Phrase[];
  problems: ContentProblem[];
}

export function compileRoutes(entries: RawEntry[], catalog: Catalog): RouteContent {
  const routes = new Map<string, CompiledRoute["route"]>();
  const steps = new Map<string, Step>();
  const phrases = new Map<string, Phrase>();
  const problems: ContentProblem[] = [];

  for (const rawEntry of entries.filter(({ collection }) => collection === "routes")) {
    const entry = catalog.routes.get(rawEntry.id);
    if (!entry) continue;
    for (const hubId of entry.hubs) {
      const routeId = interpolateHubId(rawEntry.id, hubId);
      try {
        const compiledRoute = compileRoute(routeId, hubId, entry, catalog);
        addEntity(routes, compiledRoute.route);
        for (const { step, phrase } of compiledRoute.steps) {
          addEntity(steps, step);
          addEntity(phrases, phrase);
        }
      } catch (error) {
        // A failed lookup means a missing or invalid entry, which has a problem of its own.
        if (error instanceof ContentError) continue;
        if (!(error instanceof RouteError)) throw error;
        problems.push(createProblem({ ...rawEntry, id: routeId }, [], error.message));
      }
    }
  }

  return {
    routes: addAlternativeRouteIds([...routes.values()]),
    steps: [...steps.values()],
    phrases: [...phrases.values()],
    problems,
  };
}

function addEntity<Entity extends { id: string }>(
  entities: Map<string, Entity>,
  entity: Entity,
): void {
  const existingEntity = entities.get(entity.id) ?? entity;
  if (JSON.stringify(existingEntity) !== JSON.stringify(entity)) {
    throw new RouteError(`"${entity.id}" compiles to different content in another route`);
  }
  entities.set(entity.id, entity);
}

/** The alternatives of a route are the other routes to its destination, fastest first. */
function addAlternativeRouteIds(routes: CompiledRoute["route"][]): Route[] {
  return routes.map((route) => ({
    ...route,
    alternativeRouteIds: routes
      .filter(({ id, destinationId }) => destinationId === route.destinationId && id !== route.id)
      .sort((first, second) => first.timeMaxMin - second.timeMaxMin)
      .map(({ id }) => id),
  }));
}
