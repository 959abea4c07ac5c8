import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { GuideArticleScreen } from "@/features/guides/components/GuideArticleScreen";

export default function GuideArticleRoute(): ReactNode {
  const { guideId } = useLocalSearchParams<{ guideId: string }>();

  return <GuideArticleScreen guideId={guideId} />;
}
