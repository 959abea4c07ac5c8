import { useEffect, useImperativeHandle, useRef, type ReactNode } from "react";

import type { HtmlViewProps } from "@/services/html-view";

import { FONT_RECEIVER_HTML, postFonts } from "./iframe-fonts";

const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };
</script>`;

/** Runs the page in a sandboxed iframe, with the bridge that react-native-webview would inject. */
export function IframeHtmlView({ ref, html, label, onMessage }: HtmlViewProps): ReactNode {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const fontsPosted = useRef<Promise<void>>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message, "*"),
  }));

  useEffect(() => {
    async function forwardMessage(event: MessageEvent<string>): Promise<void> {
      const frameWindow = iframeRef.current?.contentWindow;
      if (!frameWindow || event.source !== frameWindow) return;

      fontsPosted.current ??= postFonts(frameWindow);
      await fontsPosted.current;
      onMessage(event.data);
    }
    window.addEventListener("message", forwardMessage);
    return () => window.removeEventListener("message", forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={label}
      sandbox="allow-scripts"
      srcDoc={html.replace("</head>", `${BRIDGE_SCRIPT}${FONT_RECEIVER_HTML}</head>`)}
      style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
    />
  );
}
