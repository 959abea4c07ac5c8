import { TEXT_VARIANTS } from "@/constants/typography";

/** Makes the browser wrap Korean between words and draw no focus ring on inputs, as a phone does. */
export function emulatePhoneText(): void {
  const styleElement = document.createElement("style");
  styleElement.textContent = "body { word-break: keep-all } input, textarea { outline: none }";
  document.head.append(styleElement);
}

/** Emulates the system text size, which react-native-web ignores, with each variant's `maxScale`. */
export function emulateTextScale(textScale: number): void {
  const observer = new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]")) {
      scaleTextElement(element, textScale);
    }
  });
  observer.observe(document.body, { childList: true, subtree: true });
}

function scaleTextElement(element: HTMLElement, textScale: number): void {
  const { fontSize, lineHeight } = getComputedStyle(element);
  const variant = Object.values(TEXT_VARIANTS).find(
    (candidate) =>
      fontSize === `${candidate.fontSize}px` && lineHeight === `${candidate.lineHeight}px`,
  );
  if (!variant || element.dataset.isScaled) return;

  const scale = Math.min(textScale, variant.maxScale ?? Infinity);
  element.dataset.isScaled = "true";
  element.style.fontSize = `${variant.fontSize * scale}px`;
  element.style.lineHeight = `${variant.lineHeight * scale}px`;
}
