import { getEntities, getEntity } from "@/features/content/lib/content-index";

import type { Catalog } from "../load/catalog";
import type { STEP_PLACEHOLDER_NAMES } from "../placeholders";
import type { BilingualText, StationEntry } from "../schema";
import type { PlannedStep } from "./plan";

const STATION_SUFFIX_KO = "역";

export type StepValues = Record<(typeof STEP_PLACEHOLDER_NAMES)[number], BilingualText | undefined>;

export function getStepValues(step: PlannedStep, catalog: Catalog): StepValues {
  const { ride, areaId, ticketStopId = ride.leg.to } = step;
  const stops = ride.line.stops ? getEntities(catalog.stations, ride.stationIds) : [];
  return {
    area: getEntity(catalog.areas, areaId).name,
    line: ride.line.name,
    from: formatStationName(ride.from),
    to: formatStationName(ride.to),
    toward: ride.leg.toward ?? stops[1]?.name,
    ticketStop: formatStationName(getEntity(catalog.stations, ticketStopId)),
    bay: toBilingualText(ride.bay),
    exit: toBilingualText(ride.to.arrival?.exit),
  };
}

/** A sign reads 명동, but a Korean sentence needs 명동역. */
function formatStationName({ name, kind }: StationEntry): BilingualText {
  const needsSuffix = kind === "rail" && !name.ko.endsWith(STATION_SUFFIX_KO);
  return needsSuffix ? { en: name.en, ko: name.ko + STATION_SUFFIX_KO } : name;
}

function toBilingualText(code: string | undefined): BilingualText | undefined {
  return code === undefined ? undefined : { en: code, ko: code };
}
