import { act } from "@testing-library/react-native";

import type { ContentBundle } from "@/features/content/schema";
import { buildUpdate, serializeBundle } from "@dev/factories/bundle-update";

import { createDeferred } from "./deferred";
import { renderApp } from "./render-app";

export const UPDATES_CONFIG = {
  appVersion: "1.0.0",
  contentBundleUrl: "https://example.com/bundle.json",
};

/** Starts the app, and then completes its download of an update that has `overrides`. */
export async function renderUpdatedApp(
  overrides: Partial<ContentBundle>,
  options: Parameters<typeof renderApp>[0],
) {
  const download = createDeferred<string>();
  const downloadBundle = jest
    .fn()
    .mockReturnValueOnce(download.promise)
    .mockRejectedValue(new Error("only the first download succeeds"));
  const app = await renderApp({
    ...options,
    services: { appConfig: UPDATES_CONFIG, bundleClient: { downloadBundle } },
  });

  await act(async () => download.resolve(serializeBundle(buildUpdate(overrides))));
  return app;
}
