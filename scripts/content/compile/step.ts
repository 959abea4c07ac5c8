import { getEntities, getEntity } from "@/features/content/lib/content-index";
import type { Phrase, Step, TransitLeg } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { interpolateText } from "../placeholders";
import { RouteError } from "../problem";
import type { BilingualText } from "../schema";
import { deriveId } from "./derived-id";
import { compilePhrase } from "./phrases";
import { compilePins } from "./pins";
import { getArrival, type PlannedStep } from "./plan";
import { sumRanges } from "./ranges";
import { getStepValues, type StepValues } from "./step-values";

const MAX_CHECK_COUNT = 3;

type SignFields = Pick<Step, "signTextKo" | "signTextEn" | "signVariant" | "signCode">;

export interface CompiledStep {
  step: Step;
  phrase: Phrase;
}

export function compileStep(plannedStep: PlannedStep, catalog: Catalog): CompiledStep {
  const { template, ride, payment, minutes } = plannedStep;
  const values = getStepValues(plannedStep, catalog);
  const instruction = interpolateText(template.instruction, values);
  const phrase = compilePhrase(template.phrase, values, catalog);
  const pins = compilePins(plannedStep, values, catalog);
  const fares = getEntities(catalog.fares, plannedStep.fareIds);
  const fare = fares.length > 0 ? sumRanges(fares.map(({ krw }) => krw)) : undefined;
  const isRide = template.type === "ride";

  const step: Step = {
    id: createStepId(plannedStep),
    order: plannedStep.order,
    stepType: template.type,
    instructionEn: instruction.en,
    instructionKo: instruction.ko,
    checks: compileChecks(plannedStep, values),
    payMethod: payment?.method ?? "none",
    fareMinKrw: fare?.min ?? null,
    fareMaxKrw: fare?.max ?? null,
    paymentNote: payment?.note,
    paymentFallback: payment?.fallback,
    ...compileSign(plannedStep, values),
    phraseId: phrase.id,
    bookingUrl: template.bookingSource
      ? getEntity(catalog.sources, template.bookingSource).url
      : null,
    lat: pins[0]?.lat ?? null,
    lng: pins[0]?.lng ?? null,
    pins,
    timeMinMin: minutes.min,
    timeMaxMin: minutes.max,
    floorChange: template.floors && { from: template.floors[0], to: template.floors[1] },
    transitLeg: isRide ? compileTransitLeg(plannedStep) : undefined,
    lineId: isRide ? undefined : ride.leg.line,
    hubId: getStepHubId(plannedStep),
  };
  return { step, phrase };
}

/** Uses only the ids of entries, so that an edit to a fare or to wording changes no step id. */
function createStepId({ key, hubId, template, ride, fareIds, ticketStopId }: PlannedStep): string {
  const { line, to } = ride.leg;
  const idsByScope = { leg: ride.legId, stop: `${line}/${to}`, line };
  return deriveId(key, [hubId, idsByScope[template.scope], fareIds[0], ticketStopId]);
}

function getStepHubId({ template, ride, hubId }: PlannedStep): string | undefined {
  if (template.omitsHub) return undefined;
  return template.type === "ride" ? ride.to.hub : (hubId ?? ride.to.hub);
}

function compileChecks(plannedStep: PlannedStep, values: StepValues): BilingualText[] {
  const { template, ride } = plannedStep;
  const legChecks = template.scope === "leg" ? ride.leg.checks[template.type] : undefined;
  const checks = [
    ...(legChecks ?? []),
    ...(ride.line.checks[template.type] ?? []),
    ...(getArrival(plannedStep)?.checks ?? []),
    ...template.checks.map((check) => interpolateText(check, values)),
  ];
  if (checks.length === 0 || checks.length > MAX_CHECK_COUNT) {
    throw new RouteError(
      `step "${plannedStep.key}" of leg "${ride.legId}" has ${checks.length} checks; expected 1 to ${MAX_CHECK_COUNT} from its segment and checks.${template.type} of its leg and line`,
    );
  }
  return checks;
}

function compileSign({ template: { sign } }: PlannedStep, values: StepValues): SignFields {
  if (!sign) return { signTextKo: null };
  const { variant } = sign;
  const text = interpolateText(sign, values);
  return {
    signTextKo: text.ko,
    signTextEn: text.en,
    signVariant: variant,
    signCode: variant === "bay" || variant === "exit" ? values[variant]?.en : undefined,
  };
}

/** Omits `direction`, because the platform sign on the same card states it. */
function compileTransitLeg({ ride }: PlannedStep): TransitLeg {
  return {
    lineId: ride.leg.line,
    stationIds: ride.stationIds,
    hasUnlistedStops: ride.line.stops ? undefined : true,
  };
}
