import type {
  ContentBundle,
  Destination,
  Guide,
  Hub,
  OperatorContact,
  Phrase,
  Route,
  Source,
  Station,
  Step,
  StuckScenario,
  TransitLine,
} from "@/features/content/schema";
import { groupBy } from "@/lib/group-by";

import { ContentError } from "./content-error";

export interface ContentIndex {
  bundle: ContentBundle;
  hubs: ReadonlyMap<string, Hub>;
  destinations: ReadonlyMap<string, Destination>;
  routes: ReadonlyMap<string, Route>;
  steps: ReadonlyMap<string, Step>;
  phrases: ReadonlyMap<string, Phrase>;
  stuckScenarios: ReadonlyMap<string, StuckScenario>;
  guides: ReadonlyMap<string, Guide>;
  sources: ReadonlyMap<string, Source>;
  transitLines: ReadonlyMap<string, TransitLine>;
  stations: ReadonlyMap<string, Station>;
  operatorContacts: ReadonlyMap<string, OperatorContact>;
  destinationsByHubId: ReadonlyMap<string, Destination[]>;
  routesByDestinationId: ReadonlyMap<string, Route[]>;
}

/** @throws ContentError if two entities of one collection have the same id. */
export function createContentIndex(bundle: ContentBundle): ContentIndex {
  return {
    bundle,
    hubs: indexById("hubs", bundle.hubs),
    destinations: indexById("destinations", bundle.destinations),
    routes: indexById("routes", bundle.routes),
    steps: indexById("steps", bundle.steps),
    phrases: indexById("phrases", bundle.phrases),
    stuckScenarios: indexById("stuckScenarios", bundle.stuckScenarios),
    guides: indexById("guides", bundle.guides),
    sources: indexById("sources", bundle.sources),
    transitLines: indexById("transitLines", bundle.transitLines),
    stations: indexById("stations", bundle.stations),
    operatorContacts: indexById("operatorContacts", bundle.operatorContacts),
    destinationsByHubId: groupBy(bundle.destinations, (destination) => destination.hubId),
    routesByDestinationId: groupBy(bundle.routes, (route) => route.destinationId),
  };
}

/**
 * Resolves a reference between entities of a validated bundle.
 * For an id from a link or from saved state, call `entities.get` and handle `undefined`.
 */
export function getEntity<Entity>(entities: ReadonlyMap<string, Entity>, id: string): Entity {
  const entity = entities.get(id);
  if (entity === undefined) {
    throw new ContentError("dangling_reference", `no entity has the id "${id}"`);
  }
  return entity;
}

export function getEntities<Entity>(
  entities: ReadonlyMap<string, Entity>,
  ids: readonly string[] = [],
): Entity[] {
  return ids.map((id) => getEntity(entities, id));
}

function indexById<Entity extends { id: string }>(
  collectionName: string,
  entities: Entity[],
): Map<string, Entity> {
  const entitiesById = new Map<string, Entity>();
  for (const entity of entities) {
    if (entitiesById.has(entity.id)) {
      throw new ContentError("duplicate_id", `${collectionName}: duplicate id "${entity.id}"`);
    }
    entitiesById.set(entity.id, entity);
  }
  return entitiesById;
}
