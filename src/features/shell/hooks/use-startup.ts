import { useEffect, useState } from "react";

import { loadAppStores, type AppStores } from "@/features/shell/usecases/load-app-stores";
import { useServices } from "@/services/services-context";

type Startup =
  | { status: "loading" }
  | { status: "ready"; stores: AppStores }
  | { status: "failed"; error: unknown };

/** Returns null while the stores load, and throws to the root error boundary if they fail to. */
export function useStartup(): AppStores | null {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ status: "loading" });

  useEffect(() => {
    loadAppStores(services).then(
      (stores) => setStartup({ status: "ready", stores }),
      (error: unknown) => setStartup({ status: "failed", error }),
    );
  }, [services]);

  if (startup.status === "failed") throw startup.error;
  return startup.status === "ready" ? startup.stores : null;
}
