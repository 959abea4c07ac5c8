import { Linking } from "react-native";

import type { Dialer, LinkOpener } from "@/services/services";

// `canOpenURL` is not consulted: on Android 11+ it returns false for `tel:` on phones that can call.
async function openLink(url: string): Promise<boolean> {
  try {
    // An iOS simulator resolves to false instead of rejecting.
    return (await Linking.openURL(url)) !== false;
  } catch {
    return false;
  }
}

export const linkOpener: LinkOpener = { openLink };

export const dialer: Dialer = {
  dialNumber: (phoneNumber) => openLink(`tel:${phoneNumber.replace(/[^+\d]/g, "")}`),
};
