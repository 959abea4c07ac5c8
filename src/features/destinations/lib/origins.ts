import type { Hub } from "@/features/content/schema";
import { getName, type LocalizedText } from "@/lib/localized-text";

/** Returns whether both are the same hub, or terminals of one airport. */
export function isSameOrigin(hub: Hub, otherHub: Hub): boolean {
  return hub.airport ? hub.airport.code === otherHub.airport?.code : hub.id === otherHub.id;
}

/** Returns one hub for each origin. Its first terminal represents an airport. */
export function listOrigins(hubs: Hub[]): Hub[] {
  return hubs.filter((hub) => listTerminals(hubs, hub)[0] === hub);
}

export function listTerminals(hubs: Hub[], originHub: Hub): Hub[] {
  return hubs.filter((hub) => isSameOrigin(hub, originHub));
}

export function getOriginName(hub: Hub): LocalizedText {
  return hub.airport?.name ?? getName(hub);
}

export function hasAirlineInformation({ airlines = [], airlineNote }: Hub): boolean {
  return airlines.length > 0 || airlineNote !== undefined;
}

/** Names `hub` by its airport, or by its terminal if `currentHub` is at the same airport. */
export function getDistinctOriginName(hub: Hub, currentHub: Hub): LocalizedText {
  return isSameOrigin(hub, currentHub) ? getName(hub) : getOriginName(hub);
}
