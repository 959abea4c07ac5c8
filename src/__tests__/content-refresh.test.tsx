import { act, screen } from "@testing-library/react-native";

import type { NetworkMonitor } from "@/services/services";
import { buildUpdate, serializeBundle, UPDATE_VERSION } from "@dev/factories/bundle-update";
import type { FakeServices } from "@dev/fakes/create-fake-services";

import { renderUpdatedApp, UPDATES_CONFIG } from "./support/content-update";
import { renderApp } from "./support/render-app";

const MINUTE_MS = 60_000;
const UPDATE_TEXT = serializeBundle(buildUpdate());

async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Opens Settings with updates on, and lets the refresh and its retries finish. */
async function runRefresh(downloadBundle: jest.Mock, services: Partial<FakeServices> = {}) {
  await renderApp({
    url: "/settings",
    services: { appConfig: UPDATES_CONFIG, bundleClient: { downloadBundle }, ...services },
  });
  await advanceTimers(MINUTE_MS);
}

function createReconnectingNetwork() {
  const listeners = new Set<(isOffline: boolean) => void>();
  const networkMonitor: NetworkMonitor = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  async function reconnectNetwork() {
    await act(async () => listeners.forEach((listener) => listener(true)));
    await act(async () => listeners.forEach((listener) => listener(false)));
  }

  return { networkMonitor, reconnectNetwork };
}

it("makes no request when no URL is configured", async () => {
  const downloadBundle = jest.fn();

  await runRefresh(downloadBundle, { appConfig: { ...UPDATES_CONFIG, contentBundleUrl: null } });

  expect(downloadBundle).not.toHaveBeenCalled();
});

it("requests the configured URL once when the download succeeds", async () => {
  const downloadBundle = jest.fn().mockResolvedValue(UPDATE_TEXT);

  await runRefresh(downloadBundle);

  expect(downloadBundle.mock.calls).toEqual([[UPDATES_CONFIG.contentBundleUrl]]);
});

it("shows an update without a restart", async () => {
  await renderUpdatedApp({}, { url: "/settings" });

  expect(screen.getByText(`Version ${UPDATE_VERSION}`)).toBeOnTheScreen();
});

it("keeps an update after a restart with no network", async () => {
  const app = await renderUpdatedApp({}, { url: "/settings" });

  await app.restartApp("/settings");

  expect(screen.getByText(`Version ${UPDATE_VERSION}`)).toBeOnTheScreen();
});

it("retries a failed download exactly once", async () => {
  const downloadBundle = jest.fn().mockRejectedValue(new Error("Network Error"));

  await runRefresh(downloadBundle);

  expect(downloadBundle).toHaveBeenCalledTimes(2);
});

it("uses a valid retry after an invalid download", async () => {
  await runRefresh(jest.fn().mockResolvedValueOnce("<html>").mockResolvedValue(UPDATE_TEXT));

  expect(screen.getByText(`Version ${UPDATE_VERSION}`)).toBeOnTheScreen();
});

it("changes nothing on screen when both attempts fail", async () => {
  await runRefresh(jest.fn().mockRejectedValue(new Error("Network Error")));

  expect(screen.getByText("Version 2027.01.1")).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});

it("tries again on reconnecting after a failure", async () => {
  const { networkMonitor, reconnectNetwork } = createReconnectingNetwork();
  const downloadBundle = jest.fn().mockRejectedValue(new Error("Network Error"));
  await runRefresh(downloadBundle, { networkMonitor });

  downloadBundle.mockResolvedValue(UPDATE_TEXT);
  await reconnectNetwork();

  expect(screen.getByText(`Version ${UPDATE_VERSION}`)).toBeOnTheScreen();
});

it("does not download again on reconnecting after a success", async () => {
  const { networkMonitor, reconnectNetwork } = createReconnectingNetwork();
  const downloadBundle = jest.fn().mockResolvedValue(UPDATE_TEXT);
  await runRefresh(downloadBundle, { networkMonitor });

  await reconnectNetwork();

  expect(downloadBundle).toHaveBeenCalledTimes(1);
});

it("checks again after 12 hours", async () => {
  const downloadBundle = jest.fn().mockResolvedValue(UPDATE_TEXT);
  await runRefresh(downloadBundle);

  await advanceTimers(12 * 60 * MINUTE_MS);

  expect(downloadBundle).toHaveBeenCalledTimes(2);
});
