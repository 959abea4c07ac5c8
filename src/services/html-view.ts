import type { Ref } from "react";

export interface HtmlViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage: (message: string) => void;
}

/** The props of a web view that displays one inline page and can navigate nowhere. */
export interface HtmlViewProps {
  ref: Ref<HtmlViewHandle>;
  html: string;
  /** Read by screen readers; not displayed. */
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  /** Called if the page fails to load or the system kills its process. */
  onFailure: () => void;
}
