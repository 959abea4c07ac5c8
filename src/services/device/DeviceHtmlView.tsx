import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";

import type { HtmlViewProps } from "@/services/html-view";

/** The URL of a page that was loaded from an HTML string. */
const INLINE_PAGE_URL = "about:blank";
// The library opens a URL outside this list in the browser, without asking the handler below.
const ALL_ORIGINS = ["*"];

export function DeviceHtmlView({
  ref,
  html,
  label,
  onMessage,
  onFailure,
}: HtmlViewProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ html }}
      accessibilityLabel={label}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={({ url }) => url === INLINE_PAGE_URL}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onFailure}
      onContentProcessDidTerminate={onFailure}
      onRenderProcessGone={onFailure}
      allowsLinkPreview={false}
      dataDetectorTypes={["none"]}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default white background would flash in the dark theme.
  webView: { backgroundColor: "transparent" },
});
