import { getEntity } from "@/features/content/lib/content-index";
import type { NumberRange } from "@/lib/number-range";

import type { Catalog } from "../load/catalog";
import { RouteError } from "../problem";
import type { LegEntry, LineEntry, Schedule, StationEntry } from "../schema";

/** A leg with everything that depends on where the traveler boards. */
export interface Ride {
  legId: string;
  leg: LegEntry;
  line: LineEntry;
  from: StationEntry;
  to: StationEntry;
  /** From the boarding stop to the alighting stop, both included. */
  stationIds: string[];
  minutes: NumberRange;
  bay?: string;
  schedule: Schedule;
}

/** @param hubId The hub where the traveler is, if any. */
export function resolveRide(legId: string, hubId: string | undefined, catalog: Catalog): Ride {
  const leg = getEntity(catalog.legs, legId);
  const line = getEntity(catalog.lines, leg.line);
  const boarding = leg.from
    ? Object.values(line.boarding).find(({ station }) => station === leg.from)
    : line.boarding[hubId ?? ""];
  const fromId = leg.from ?? boarding?.station;
  if (fromId === undefined) {
    throw new RouteError(`leg "${legId}": line "${leg.line}" has no boarding at hub "${hubId}"`);
  }

  const extraMinutes = boarding?.extraMinutes ?? 0;
  return {
    legId,
    leg,
    line,
    from: getEntity(catalog.stations, fromId),
    to: getEntity(catalog.stations, leg.to),
    stationIds: listStops(line, leg, fromId),
    minutes: { min: leg.minutes.min + extraMinutes, max: leg.minutes.max + extraMinutes },
    bay: boarding?.bay,
    schedule: leg.hours || leg.departures ? leg : (boarding ?? {}),
  };
}

function listStops({ stops, isLoop }: LineEntry, leg: LegEntry, fromId: string): string[] {
  if (!stops) return [fromId, leg.to];
  if (isLoop && !leg.via) {
    throw new RouteError(`line "${leg.line}" is a loop, so the leg to "${leg.to}" needs "via"`);
  }

  // Repeating a loop lets a slice pass the end of its list.
  const forwardStops = isLoop ? [...stops, ...stops] : stops;
  for (const orderedStops of [forwardStops, [...forwardStops].reverse()]) {
    const fromIndex = orderedStops.indexOf(fromId);
    const toIndex = orderedStops.indexOf(leg.to, fromIndex + 1);
    const matchesVia = !leg.via || orderedStops[fromIndex + 1] === leg.via;
    if (fromIndex >= 0 && toIndex >= 0 && matchesVia) {
      return orderedStops.slice(fromIndex, toIndex + 1);
    }
  }
  throw new RouteError(`stops of line "${leg.line}" have no path from "${fromId}" to "${leg.to}"`);
}
