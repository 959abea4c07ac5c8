import { useEffect, useRef, type RefObject } from "react";
import type { Text } from "react-native";

import { useServices } from "@/services/services-context";

/** Moves screen-reader focus to the text that has the returned ref, whenever `focusKey` changes. */
export function useAccessibilityFocus(focusKey: string): RefObject<Text | null> {
  const { screenReader } = useServices();
  const textRef = useRef<Text>(null);

  useEffect(() => {
    if (textRef.current) screenReader.moveFocus(textRef.current);
  }, [focusKey, screenReader]);

  return textRef;
}
