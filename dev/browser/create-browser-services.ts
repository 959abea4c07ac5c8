import { createDeviceServices } from "@/services/device/create-device-services";
import type { Services } from "@/services/services";
import { createMemoryUsageSink } from "@dev/fakes/memory-usage-sink";

import { IframeHtmlView } from "./IframeHtmlView";
import { localFileStorage } from "./local-file-storage";
import { createPrefetchedAssetReader } from "./prefetched-asset-reader";

/** The device services, with a stand-in for each one that does not work in a browser. */
export function createBrowserServices(): Services {
  return {
    ...createDeviceServices(),
    assetReader: createPrefetchedAssetReader(),
    dialer: { dialNumber: async () => false },
    fileStorage: localFileStorage,
    HtmlView: IframeHtmlView,
    screenReader: { moveFocus: () => undefined },
    usageSink: createMemoryUsageSink(),
  };
}
