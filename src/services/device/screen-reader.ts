import { AccessibilityInfo } from "react-native";

import type { ScreenReader } from "@/services/services";

// Fabric sends the event at once but mounts a new view after the effects have run, and a screen
// reader cannot focus a view that is still outside the window in a sliding sheet or screen.
const FOCUS_DELAY_MS = 300;

export const screenReader: ScreenReader = {
  moveFocus(element) {
    setTimeout(() => {
      if (element.isConnected) AccessibilityInfo.sendAccessibilityEvent(element, "focus");
    }, FOCUS_DELAY_MS);
  },
};
