import type { Box } from "./pixel-geometry";

// The page cannot measure the native controls above it, so their extents are declared here.
const SCALE = { width: 140, height: 62 };
const ZOOM_BUTTONS = { width: 160, height: 62 };
const POSITION_BUTTON = { width: 200, height: 62 };
const PIN_CLEARANCE = 24;

/** Keeps fitted pins clear of the controls and the edges. */
export const FIT_PADDING = {
  top: ZOOM_BUTTONS.height + PIN_CLEARANCE,
  bottom: POSITION_BUTTON.height + PIN_CLEARANCE,
  side: 52,
};

export function getControlBoxes({ x, y, width, height }: Box): Box[] {
  const right = x + width;
  const bottom = y + height;
  return [
    { x, y, ...SCALE },
    { x: right - ZOOM_BUTTONS.width, y, ...ZOOM_BUTTONS },
    { x: right - POSITION_BUTTON.width, y: bottom - POSITION_BUTTON.height, ...POSITION_BUTTON },
  ];
}
