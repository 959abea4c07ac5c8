import { Asset } from "expo-asset";

import type { AssetReader } from "@/services/asset-reader";
import { ASSET_MODULES } from "@/services/device/asset-modules";
import { createDeviceServices } from "@/services/device/create-device-services";
import type { Services } from "@/services/services";
import { createMemoryUsageSink } from "@dev/fakes/memory-usage-sink";

import { IframeHtmlView } from "./IframeHtmlView";
import { localFileStorage } from "./local-file-storage";

const assetReader: AssetReader = {
  async readText(assetName) {
    const response = await fetch(Asset.fromModule(ASSET_MODULES[assetName]).uri);
    return response.text();
  },
};

/** The device services, with a stand-in for each one that does not work in a browser. */
export function createBrowserServices(): Services {
  return {
    ...createDeviceServices(),
    assetReader,
    dialer: { dialNumber: async () => false },
    fileStorage: localFileStorage,
    HtmlView: IframeHtmlView,
    screenReader: { moveFocus: () => undefined },
    usageSink: createMemoryUsageSink(),
  };
}
