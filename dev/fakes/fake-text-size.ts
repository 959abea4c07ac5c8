import type { TextSize } from "@/services/services";

export function createFakeTextSize(fontScale: number): TextSize {
  return { getFontScale: () => fontScale, subscribe: () => () => undefined };
}
