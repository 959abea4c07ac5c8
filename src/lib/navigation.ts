import { router } from "expo-router";

/** Closes every screen above the tabs and selects Home. */
export function navigateHome(): void {
  router.dismissTo("/");
}

/** Goes back, or to Home if a link opened this screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}
