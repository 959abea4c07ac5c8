import type { PageCommand, PageEvent } from "@/features/map/lib/page-messages";

declare global {
  interface Window {
    ReactNativeWebView: { postMessage: (message: string) => void };
  }
}

export function postEvent(event: PageEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function subscribeToCommands(onCommand: (command: PageCommand) => void): void {
  // iOS dispatches a message on `window` and Android on `document`; capturing receives both.
  window.addEventListener("message", (event) => onCommand(JSON.parse(event.data)), {
    capture: true,
  });
}
