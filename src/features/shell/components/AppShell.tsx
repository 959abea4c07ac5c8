import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { ContentStoreContext } from "@/features/content/stores/content-store";
import { useStartup } from "@/features/shell/hooks/use-startup";
import { TravelerStoreContext } from "@/features/traveler/stores/traveler-store";
import { useServices } from "@/services/services-context";

import { ContentUpdater } from "./ContentUpdater";
import { StackNavigator } from "./StackNavigator";

/** Renders no screen until the saved state and the content are loaded; the splash screen covers it. */
export function AppShell(): ReactNode {
  const { contentBundleUrl } = useServices().appConfig;
  const stores = useStartup();
  if (!stores) return null;

  return (
    <ContentStoreContext value={stores.contentStore}>
      <TravelerStoreContext value={stores.travelerStore}>
        <GestureHandlerRootView>
          <StatusBar style="auto" />
          <StackNavigator />
        </GestureHandlerRootView>
      </TravelerStoreContext>
      {contentBundleUrl !== null && <ContentUpdater url={contentBundleUrl} />}
    </ContentStoreContext>
  );
}
