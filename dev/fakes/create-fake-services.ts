import { createHash, randomUUID } from "node:crypto";

import type { Services } from "@/services/services";

import { createFakeAssetReader } from "./fake-asset-reader";
import { createFakeClock, type FakeClock } from "./fake-clock";
import { createFakeLocationProvider } from "./fake-location-provider";
import { createFakeNetworkMonitor } from "./fake-network-monitor";
import { createFakeTextSize } from "./fake-text-size";
import { createMemoryFileStorage, type MemoryFileStorage } from "./memory-file-storage";
import { createMemoryUsageSink, type MemoryUsageSink } from "./memory-usage-sink";

export interface FakeServices extends Services {
  clock: FakeClock;
  fileStorage: MemoryFileStorage;
  usageSink: MemoryUsageSink;
}

function doNothing(): void {}

/**
 * An English-language phone that is online, can call, has no Korean voice and denies location.
 * It ships `bundle` and no map assets.
 */
export function createFakeServices(bundle: object): FakeServices {
  return {
    appConfig: { appVersion: "1.0.0", contentBundleUrl: null },
    assetReader: createFakeAssetReader({ contentBundle: JSON.stringify(bundle) }),
    bundleClient: {
      downloadBundle: (url) => Promise.reject(new Error(`no fake response for url "${url}"`)),
    },
    clipboard: { copyText: async () => undefined },
    clock: createFakeClock(),
    cryptoProvider: {
      createUuid: randomUUID,
      computeSha256: async (text) => createHash("sha256").update(text).digest("hex"),
    },
    dialer: { dialNumber: async () => true },
    fileStorage: createMemoryFileStorage(),
    fontLoader: { loadFonts: async () => undefined },
    haptics: { playImpact: doNothing, playSuccess: doNothing },
    HtmlView: () => null,
    linkOpener: { openLink: async () => true },
    localeProvider: { getLanguageCode: () => "en" },
    locationProvider: createFakeLocationProvider("denied"),
    networkMonitor: createFakeNetworkMonitor({ isOffline: false }),
    screenReader: { moveFocus: doNothing },
    speechPlayer: {
      findKoreanVoice: async () => null,
      speakKorean: doNothing,
      stopSpeech: doNothing,
    },
    splashScreen: { preventAutoHide: doNothing, hide: doNothing },
    textSize: createFakeTextSize(1),
    usageSink: createMemoryUsageSink(),
    wakeLock: { acquire: () => doNothing },
  };
}
