import type {
  Destination,
  Hub,
  Route,
  SearchableName,
  Station,
  TransitLine,
} from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import type { AreaEntry, HubEntry, LineEntry, SearchableNameEntry, StationEntry } from "../schema";

export function compileHub(id: string, hub: HubEntry): Hub {
  return {
    id,
    nameEn: hub.name.en,
    nameKo: hub.name.ko,
    city: hub.city.en,
    cityKo: hub.city.ko,
    ...hub.position,
    shortName: hub.shortName,
    airport: hub.airport,
    isTransferPoint: hub.airport ? undefined : true,
    airlines: hub.airlines,
    airlineNote: hub.airlineNote,
    sourceIds: hub.sources,
  };
}

/** Returns one destination for each pair of a hub and an area that has a route. */
export function compileDestinations(routes: Route[], catalog: Catalog): Destination[] {
  const servedIds = new Set(routes.map(({ destinationId }) => destinationId));
  const destinations = [...catalog.hubs].flatMap(([hubId, hub]) =>
    [...catalog.areas].map(([areaId, area]) => ({
      id: `${hubId}-${areaId}`,
      hubId,
      areaId,
      nameEn: area.name.en,
      nameKo: area.name.ko,
      city: area.city.en,
      cityKo: area.city.ko,
      // The destination picker offers only airports, so a transfer point needs no search terms.
      ...(hub.airport && compilePickerFields(area)),
    })),
  );
  return destinations.filter(({ id }) => servedIds.has(id));
}

function compilePickerFields(area: AreaEntry): Partial<Destination> {
  return {
    aliases: area.aliases,
    summary: area.summary,
    landmarks: area.landmarks?.map(compileSearchableName),
    isQuickPick: area.isQuickPick,
  };
}

export function compileSearchableName({ name, aliases }: SearchableNameEntry): SearchableName {
  return { nameEn: name.en, nameKo: name.ko, aliases };
}

export function compileStation(id: string, station: StationEntry): Station {
  return {
    id,
    nameEn: station.name.en,
    nameKo: station.name.ko,
    kind: station.kind,
    ...station.position,
    entrances: station.entrances?.map(({ exit, position, isApproximate }) => ({
      kind: exit === undefined ? "elevator" : "exit",
      exitNumber: exit,
      ...position,
      isApproximate,
    })),
  };
}

export function compileLine(id: string, line: LineEntry): TransitLine {
  const stops = line.stops ?? [];
  const closingStops = line.isLoop ? stops.slice(0, 1) : [];
  return {
    id,
    nameEn: line.name.en,
    nameKo: line.name.ko,
    badgeLabel: line.badge,
    mode: line.mode,
    color: line.color,
    operatorContactId: line.contact,
    stationIds: line.isOnMap ? [...stops, ...closingStops] : undefined,
  };
}
