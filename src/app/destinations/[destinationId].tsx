import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { RouteCompareScreen } from "@/features/routes/components/RouteCompareScreen";

export default function RouteCompareRoute(): ReactNode {
  const { destinationId } = useLocalSearchParams<{ destinationId: string }>();

  return <RouteCompareScreen destinationId={destinationId} />;
}
