// Must be the first import: it enables Fast Refresh in the browser.
import "@expo/metro-runtime";

import { Platform } from "react-native";

import { registerApp } from "@/register-app";
import { createDeviceServices } from "@/services/device/create-device-services";

import { prepareBrowserPreview } from "./browser/prepare-browser-preview";
import { createMemoryUsageSink } from "./fakes/memory-usage-sink";

if (Platform.OS === "web") {
  void prepareBrowserPreview().then(registerApp);
} else {
  registerApp({ ...createDeviceServices(), usageSink: createMemoryUsageSink() });
}
