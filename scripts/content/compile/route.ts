import { getEntities, getEntity } from "@/features/content/lib/content-index";
import type { Route, Step } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { RouteError } from "../problem";
import type { BilingualText, RouteEntry } from "../schema";
import { rateForeignCard, rateLuggage, rateStepFreeAccess, rateTransferRisk } from "./badges";
import { compileCitations, type Citations } from "./citations";
import { getArrival, listRides, planSteps, type PlannedStep } from "./plan";
import { roundUp, sumRanges } from "./ranges";
import type { Ride } from "./ride";
import { compileRouteFare } from "./route-fare";
import { deriveServiceHours } from "./service-hours";
import { compileStep, type CompiledStep } from "./step";

const TIME_PRECISION_MINUTES = 5;

const englishListFormat = new Intl.ListFormat("en-GB");

export interface CompiledRoute {
  route: Omit<Route, "alternativeRouteIds">;
  steps: CompiledStep[];
}

/** @throws RouteError for the first defect found. */
export function compileRoute(
  id: string,
  hubId: string,
  entry: RouteEntry,
  catalog: Catalog,
): CompiledRoute {
  const destinationId = `${hubId}-${entry.area}`;
  if (!id.startsWith(`${destinationId}-`)) {
    throw new RouteError(`expected an id that starts with "${destinationId}-"`);
  }
  const plannedSteps = planSteps(entry, hubId, catalog);
  const compiledSteps = plannedSteps.map((step) => compileStep(step, catalog));
  const steps = compiledSteps.map(({ step }) => step);
  const rides = listRides(plannedSteps);
  const modes = rides.map(({ line }) => line.mode);
  const title = entry.title ?? joinLineNames(rides);
  const totalMinutes = sumRanges(plannedSteps.map(({ minutes }) => minutes));
  const stepFreeAccess = rateStepFreeAccess(modes, entry.stepFreeSources !== undefined);
  const { accessMinutes } = getEntity(catalog.hubs, hubId);

  const route: CompiledRoute["route"] = {
    id,
    hubId,
    destinationId,
    titleEn: title.en,
    titleKo: title.ko,
    timeMinMin: roundUp(totalMinutes.min, TIME_PRECISION_MINUTES),
    timeMaxMin: roundUp(totalMinutes.max, TIME_PRECISION_MINUTES),
    ...compileRouteFare(steps, rides, catalog),
    foreignCard: rateForeignCard(plannedSteps.flatMap(({ payment }) => payment ?? [])),
    luggage: rateLuggage(modes),
    transferRisk: rateTransferRisk(modes),
    transfers: rides.length - 1,
    stepIds: listStepIds(steps),
    ...compileRouteCitations(entry, plannedSteps, catalog),
    serviceHours: deriveServiceHours(plannedSteps, accessMinutes, catalog),
    stepFreeAccess: stepFreeAccess === "unknown" ? undefined : stepFreeAccess,
    stepFreeNotes: stepFreeAccess === "no" ? undefined : listStepFreeNotes(plannedSteps),
    // Every total includes allowances for walking and waiting.
    isEstimate: true,
    isIntercity: modes.includes("train") || modes.includes("intercity_bus") ? true : undefined,
  };
  return { route, steps: compiledSteps };
}

function joinLineNames(rides: Ride[]): BilingualText {
  return {
    en: englishListFormat.format(rides.map(({ line }) => line.name.en)),
    ko: rides.map(({ line }) => line.name.ko).join(" + "),
  };
}

function listStepIds(steps: Step[]): string[] {
  const stepIds = steps.map(({ id }) => id);
  const repeatedId = stepIds.find((id, index) => stepIds.indexOf(id) !== index);
  if (repeatedId) throw new RouteError(`step "${repeatedId}" occurs twice`);
  return stepIds;
}

function listStepFreeNotes(steps: PlannedStep[]): BilingualText[] | undefined {
  const notes = steps
    .flatMap((step) => [step.segment.stepFreeNote, getArrival(step)?.stepFreeNote])
    .filter((note) => note !== undefined);
  return notes.length > 0 ? [...new Set(notes)] : undefined;
}

function compileRouteCitations(
  entry: RouteEntry,
  steps: PlannedStep[],
  catalog: Catalog,
): Citations {
  const figureSourceIds = steps.flatMap(({ fareIds, ride }) => [
    ...getEntities(catalog.fares, fareIds).flatMap(({ sources }) => sources),
    ...ride.leg.figureSources,
    ...ride.line.figureSources,
  ]);
  const otherSourceIds = steps.flatMap((step) => [
    ...step.ride.leg.sources,
    ...step.ride.line.sources,
    ...step.segment.sources,
    ...(step.payment?.sources ?? []),
    ...(getArrival(step)?.sources ?? []),
  ]);
  const stepFreeSourceIds = entry.stepFreeSources ?? [];
  return compileCitations(figureSourceIds, [...otherSourceIds, ...stepFreeSourceIds], catalog);
}
