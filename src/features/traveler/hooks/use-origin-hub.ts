import type { Hub } from "@/features/content/schema";
import { useContent } from "@/features/content/stores/content-store";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

/** Returns the hub that the traveler last chose, or else the first hub of the bundle. */
export function useOriginHub(): Hub {
  const { hubs } = useContent().bundle;
  const originHubId = useTravelerState((state) => state.originHubId);
  const originHub = hubs.find((hub) => hub.id === originHubId) ?? hubs[0];
  if (!originHub) throw new Error("bundle.hubs is empty");
  return originHub;
}
