import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RouteDetailScreen } from "@/features/routes/components/RouteDetailScreen";
import { parsePlannedTime } from "@/features/routes/lib/planned-time";

export default function RouteDetailRoute(): ReactNode {
  const { routeId, plannedAt } = useLocalSearchParams<{ routeId: string; plannedAt?: string }>();

  return <RouteDetailScreen routeId={routeId} plannedAt={parsePlannedTime(plannedAt)} />;
}
