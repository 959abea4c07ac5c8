import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { CompletionScreen } from "@/features/journey/components/CompletionScreen";

export default function CompletionRoute(): ReactNode {
  const { journeyId } = useLocalSearchParams<{ journeyId: string }>();

  return <CompletionScreen journeyId={journeyId} />;
}
