import { registerRootComponent } from "expo";

import { AppRoot } from "@/AppRoot";
import type { Services } from "@/services/services";

export function registerApp(services: Services): void {
  services.splashScreen.preventAutoHide();
  registerRootComponent(() => <AppRoot services={services} />);
}
