import boldFont from "@assets/fonts/Pretendard-Bold.otf";
import mediumFont from "@assets/fonts/Pretendard-Medium.otf";
import { Asset } from "expo-asset";

// The map page uses the phone's system font, and a desktop browser may have none with Hangul. The
// page's policy forbids loading a font, so the preview posts the bytes of Pretendard instead.

const FONT_MODULES = { 500: mediumFont, 700: boldFont };

export const FONT_RECEIVER_HTML = `<style>* { font-family: Preview !important }</style>
<script>
addEventListener("message", (event) => {
  if (typeof event.data === "string") return;
  event.stopImmediatePropagation();
  document.fonts.add(new FontFace("Preview", event.data.bytes, { weight: event.data.weight }));
}, { capture: true });
</script>`;

export async function postFonts(frameWindow: Window): Promise<void> {
  for (const [weight, moduleId] of Object.entries(FONT_MODULES)) {
    const response = await fetch(Asset.fromModule(moduleId).uri);
    frameWindow.postMessage({ weight, bytes: await response.arrayBuffer() }, "*");
  }
}
