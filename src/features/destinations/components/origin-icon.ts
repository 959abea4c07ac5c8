import type { LucideIcon } from "lucide-react-native";
import MapPin from "lucide-react-native/icons/map-pin";
import PlaneLanding from "lucide-react-native/icons/plane-landing";

import type { Hub } from "@/features/content/schema";

export function getOriginIcon(hub: Hub): LucideIcon {
  return hub.isTransferPoint ? MapPin : PlaneLanding;
}
