import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ShowKoreanScreen } from "@/features/phrases/components/ShowKoreanScreen";

export default function ShowKoreanRoute(): ReactNode {
  // A query parameter that a link repeats is an array.
  const { phraseId, placeName } = useLocalSearchParams();

  return <ShowKoreanScreen phraseId={phraseId?.toString()} placeName={placeName?.toString()} />;
}
