import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import type { Services } from "@/services/services";
import { ServicesContext } from "@/services/services-context";

// The dev entry point has another project root, from which the router cannot find src/app itself.
const routeContext = require.context("./app", true, /\.tsx$/);

interface AppRootProps {
  services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
