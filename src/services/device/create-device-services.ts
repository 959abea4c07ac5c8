import { setStringAsync } from "expo-clipboard";
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";

import { BUNDLE_TIMEOUT_MS, MAX_BUNDLE_BYTES } from "@/constants/bundle-limits";
import type { Services } from "@/services/services";

import { readAppConfig, readConfiguredUrl } from "./app-config";
import { assetReader } from "./asset-reader";
import { createBundleClient } from "./bundle-client";
import { DeviceHtmlView } from "./DeviceHtmlView";
import { fileStorage } from "./file-storage";
import { fontLoader } from "./font-loader";
import { haptics } from "./haptics";
import { createHttpUsageSink } from "./http-usage-sink";
import { ignoreRejection } from "./ignore-rejection";
import { dialer, linkOpener } from "./linking";
import { locationProvider } from "./location-provider";
import { networkMonitor } from "./network-monitor";
import { screenReader } from "./screen-reader";
import { speechPlayer } from "./speech-player";
import { textSize } from "./text-size";
import { wakeLock } from "./wake-lock";

export function createDeviceServices(): Services {
  return {
    appConfig: readAppConfig(),
    assetReader,
    bundleClient: createBundleClient({ timeoutMs: BUNDLE_TIMEOUT_MS, maxBytes: MAX_BUNDLE_BYTES }),
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    clock: { getNow: () => new Date() },
    cryptoProvider: {
      createUuid: randomUUID,
      computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    },
    dialer,
    fileStorage,
    fontLoader,
    haptics,
    HtmlView: DeviceHtmlView,
    linkOpener,
    localeProvider: { getLanguageCode: () => getLocales()[0].languageCode },
    locationProvider,
    networkMonitor,
    screenReader,
    speechPlayer,
    splashScreen: {
      preventAutoHide: () => ignoreRejection(preventAutoHideAsync()),
      hide: () => ignoreRejection(hideAsync()),
    },
    textSize,
    usageSink: createHttpUsageSink(readConfiguredUrl("usageEndpointUrl")),
    wakeLock,
  };
}
