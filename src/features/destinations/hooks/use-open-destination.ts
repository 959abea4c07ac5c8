import { router } from "expo-router";
import { Keyboard } from "react-native";

import { useUsageReporter } from "@/features/usage/hooks/use-usage-reporter";

/** Returns a function that reports the choice of a destination and opens its Route Compare. */
export function useOpenDestination(): (destinationId: string) => void {
  const reportUsage = useUsageReporter();

  return (destinationId) => {
    reportUsage({ name: "destination_selected", destinationId });
    Keyboard.dismiss();
    router.navigate({ pathname: "/destinations/[destinationId]", params: { destinationId } });
  };
}
