import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MapScreen } from "@/features/map/components/MapScreen";

export default function MapRoute(): ReactNode {
  const { stepId } = useLocalSearchParams<{ stepId: string }>();

  return <MapScreen stepId={stepId} />;
}
