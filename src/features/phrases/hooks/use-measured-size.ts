import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { BoxSize } from "@/features/phrases/lib/text-layout";

/** Used for the frame before the first layout event. It fits on the smallest supported phone. */
const INITIAL_SIZE = { width: 280, height: 280 };

/** Returns the size of the view that has the returned `onLayout` handler. */
export function useMeasuredSize(): [BoxSize, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<BoxSize>(INITIAL_SIZE);

  return [size, (event) => setSize(event.nativeEvent.layout)];
}
