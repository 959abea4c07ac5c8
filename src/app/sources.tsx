import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { SourcesScreen } from "@/features/settings/components/SourcesScreen";

export default function SourcesRoute(): ReactNode {
  const { list } = useLocalSearchParams<{ list?: string }>();

  return <SourcesScreen initialList={list === "licenses" ? "licenses" : "sources"} />;
}
