import type { Route, Step, StuckScenario } from "@/features/content/schema";

import { ContentError } from "./content-error";
import type { ContentIndex } from "./content-index";

type EntityMap = ReadonlyMap<string, unknown>;

/** @throws ContentError for the first id that refers to no entity, or an invalid step sequence. */
export function validateReferences(content: ContentIndex): void {
  const { bundle } = content;
  for (const route of bundle.routes) validateRoute(route, content);
  for (const step of bundle.steps) validateStep(step, content);
  for (const scenario of bundle.stuckScenarios) validateScenario(scenario, content);
  for (const hub of bundle.hubs) {
    validateIds(`hub "${hub.id}"`, "sourceIds", hub.sourceIds, content.sources);
  }
  for (const destination of bundle.destinations) {
    validateId(`destination "${destination.id}"`, "hubId", destination.hubId, content.hubs);
  }
  for (const guide of bundle.guides) {
    const owner = `guide "${guide.id}"`;
    validateIds(owner, "sourceIds", guide.sourceIds, content.sources);
    for (const section of guide.sections) {
      validateIds(owner, "phraseIds", section.phraseIds, content.phrases);
    }
  }
  for (const line of bundle.transitLines) {
    const owner = `transit line "${line.id}"`;
    validateId(owner, "operatorContactId", line.operatorContactId, content.operatorContacts);
    validateIds(owner, "stationIds", line.stationIds, content.stations);
  }
  for (const contact of bundle.operatorContacts) {
    validateIds(`contact "${contact.id}"`, "sourceIds", contact.sourceIds, content.sources);
  }
}

function validateRoute(route: Route, content: ContentIndex): void {
  const owner = `route "${route.id}"`;
  if (route.stepIds.length === 0) {
    throw new ContentError("empty_route", `${owner}: stepIds is empty`);
  }
  // A journey follows its current step by id, so one route cannot contain a step twice.
  if (new Set(route.stepIds).size < route.stepIds.length) {
    throw new ContentError("duplicate_id", `${owner}: stepIds (${route.stepIds}) repeats an id`);
  }
  validateId(owner, "hubId", route.hubId, content.hubs);
  validateId(owner, "destinationId", route.destinationId, content.destinations);
  validateIds(owner, "stepIds", route.stepIds, content.steps);
  validateIds(owner, "sourceIds", route.sourceIds, content.sources);
  validateIds(owner, "alternativeRouteIds", route.alternativeRouteIds, content.routes);
}

function validateStep(step: Step, content: ContentIndex): void {
  const owner = `step "${step.id}"`;
  validateId(owner, "phraseId", step.phraseId, content.phrases);
  validateId(owner, "hubId", step.hubId, content.hubs);
  validateId(owner, "lineId", step.lineId, content.transitLines);
  validateId(owner, "transitLeg.lineId", step.transitLeg?.lineId, content.transitLines);
  validateIds(owner, "transitLeg.stationIds", step.transitLeg?.stationIds, content.stations);
}

function validateScenario(scenario: StuckScenario, content: ContentIndex): void {
  const owner = `stuck scenario "${scenario.id}"`;
  const modePhraseIds = Object.values(scenario.phraseIdByMode ?? {});
  validateId(owner, "phraseId", scenario.phraseId, content.phrases);
  validateIds(owner, "phraseIdByMode", modePhraseIds, content.phrases);
  validateIds(owner, "sourceIds", scenario.sourceIds, content.sources);
  for (const action of scenario.actions) {
    validateIds(owner, "lineIds", action.lineIds, content.transitLines);
    validateIds(owner, "hubIds", action.hubIds, content.hubs);
    validateId(owner, "operatorContactId", action.operatorContactId, content.operatorContacts);
  }
}

function validateIds(
  owner: string,
  fieldName: string,
  ids: string[] | undefined,
  entities: EntityMap,
): void {
  for (const id of ids ?? []) validateId(owner, fieldName, id, entities);
}

function validateId(
  owner: string,
  fieldName: string,
  id: string | null | undefined,
  entities: EntityMap,
): void {
  if (typeof id === "string" && !entities.has(id)) {
    throw new ContentError("dangling_reference", `${owner}: ${fieldName} has unknown id "${id}"`);
  }
}
