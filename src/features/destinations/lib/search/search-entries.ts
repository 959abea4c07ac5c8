import type { ContentIndex } from "@/features/content/lib/content-index";
import type { Destination, Hub, SearchableName } from "@/features/content/schema";
import { groupBy } from "@/lib/group-by";

/** A name that leads to a destination of the origin hub. */
export interface CoveredEntry {
  role: "destination" | "city" | "landmark";
  name: SearchableName;
  destination: Destination;
}

/** A real place that has no route from the origin hub. */
export interface UncoveredEntry {
  name: SearchableName;
  /** A hub that does have routes to it. */
  otherHubId?: string;
}

interface SearchEntries {
  covered: CoveredEntry[];
  uncovered: UncoveredEntry[];
}

/** Partitions every place name of the bundle by whether the hub `hubId` has routes to it. */
export function listSearchEntries(content: ContentIndex, hubId: string): SearchEntries {
  const { hubs, unsupportedDestinations } = content.bundle;
  const destinations = content.destinationsByHubId.get(hubId) ?? [];
  const destinationsByCity = groupBy(destinations, ({ city }) => city);
  const covered = destinations.flatMap(listCoveredEntries);
  const uncovered: UncoveredEntry[] = [];

  // One hub may list a city whole while another lists its areas, as Incheon and Gimhae do Busan.
  for (const area of listOtherAreas(content, destinations)) {
    const landmarks = area.landmarks ?? [];
    const wholeCity = destinationsByCity.get(area.city)?.find(({ nameEn }) => nameEn === area.city);
    const innerAreas = destinationsByCity.get(area.nameEn);
    if (wholeCity) {
      for (const name of [area, ...landmarks]) {
        covered.push({ role: "landmark", name, destination: wholeCity });
      }
    } else if (innerAreas) {
      for (const destination of innerAreas) covered.push({ role: "city", name: area, destination });
      for (const name of landmarks) uncovered.push({ name });
    } else {
      const otherHubId = area.hubId;
      for (const { name } of listCoveredEntries(area)) uncovered.push({ name, otherHubId });
    }
  }
  for (const name of [...unsupportedDestinations, ...hubs.map(getHubName)]) {
    uncovered.push({ name });
  }
  return { covered, uncovered };
}

function listCoveredEntries(destination: Destination): CoveredEntry[] {
  const { nameEn, city, cityKo = "", landmarks = [] } = destination;
  const entries: CoveredEntry[] = [{ role: "destination", name: destination, destination }];
  if (city !== nameEn) {
    entries.push({ role: "city", name: { nameEn: city, nameKo: cityKo }, destination });
  }
  for (const name of landmarks) entries.push({ role: "landmark", name, destination });
  return entries;
}

/** Returns each area that is absent from `destinations`, as listed by the first hub that has it. */
function listOtherAreas(content: ContentIndex, destinations: Destination[]): Destination[] {
  const areaKeys = new Set(destinations.map(getAreaKey));
  const otherAreas: Destination[] = [];
  for (const hub of content.bundle.hubs) {
    for (const area of content.destinationsByHubId.get(hub.id) ?? []) {
      if (areaKeys.has(getAreaKey(area))) continue;
      areaKeys.add(getAreaKey(area));
      otherAreas.push(area);
    }
  }
  return otherAreas;
}

function getAreaKey(destination: Destination): string {
  return destination.areaId ?? destination.nameEn;
}

function getHubName(hub: Hub): SearchableName {
  if (!hub.airport) return hub;
  return { nameEn: hub.airport.name.en, nameKo: hub.airport.name.ko };
}
