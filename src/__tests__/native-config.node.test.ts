import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

import { containsHangul } from "@/lib/hangul";

interface ManifestElement {
  $: Record<string, string>;
}

/** Resolves app.json with every config plugin applied. It needs no native SDK and no network. */
function introspectConfig() {
  const output = execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    { encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  return JSON.parse(output);
}

const config = introspectConfig();
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function getPermissions({ isRemoved }: { isRemoved: boolean }) {
  const elements: ManifestElement[] = manifest["uses-permission"];
  return elements
    .filter((element) => (element.$["tools:node"] === "remove") === isRemoved)
    .map((element) => element.$["android:name"])
    .sort();
}

function readLocationPrompt(language: string): string {
  const { ios } = JSON.parse(readFileSync(config.locales[language], "utf8"));
  return ios.NSLocationWhenInUseUsageDescription;
}

describe("iOS", () => {
  // App Store Connect rejects a build with expo-location and no motion description (ITMS-90683).
  it("declares no tracking or always-on location prompt", () => {
    const promptKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));

    expect(promptKeys.sort()).toEqual([
      "NSLocationWhenInUseUsageDescription",
      "NSMotionUsageDescription",
    ]);
  });

  it("declares no advertising network", () => {
    expect(infoPlist).not.toHaveProperty("SKAdNetworkItems");
  });

  it("declares no background mode", () => {
    expect(infoPlist).not.toHaveProperty("UIBackgroundModes");
  });

  it("has the same English location prompt in app.json and the locale file", () => {
    expect(readLocationPrompt("en")).toBe(infoPlist.NSLocationWhenInUseUsageDescription);
  });

  it("has a Korean location prompt", () => {
    expect(containsHangul(readLocationPrompt("ko"))).toBe(true);
  });
});

describe("Android", () => {
  it("requests only foreground location, the network and vibration", () => {
    expect(getPermissions({ isRemoved: false })).toEqual([
      "android.permission.ACCESS_COARSE_LOCATION",
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.INTERNET",
      "android.permission.VIBRATE",
    ]);
  });

  it.each([
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.WRITE_EXTERNAL_STORAGE",
    "com.google.android.gms.permission.AD_ID",
  ])("removes %s if a library's manifest adds it", (permission) => {
    expect(getPermissions({ isRemoved: true })).toContain(permission);
  });

  it("turns backups off", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });
});

it.each(["contentBundleUrl", "usageEndpointUrl"])("leaves extra.%s unset or https", (key) => {
  expect(config.extra?.[key] ?? "https://").toMatch(/^https:\/\//);
});
