import Constants from "expo-constants";

import { isHttpsUrl } from "@/lib/https-url";
import type { AppConfig } from "@/services/services";

/** Returns `expo.extra[key]` from app.json, or null unless it is an https URL. */
export function readConfiguredUrl(key: "contentBundleUrl" | "usageEndpointUrl"): string | null {
  const value: unknown = Constants.expoConfig?.extra?.[key];
  return typeof value === "string" && isHttpsUrl(value) ? value : null;
}

export function readAppConfig(): AppConfig {
  return {
    appVersion: Constants.expoConfig?.version ?? "",
    contentBundleUrl: readConfiguredUrl("contentBundleUrl"),
  };
}
