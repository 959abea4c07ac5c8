import * as v from "valibot";

import type { Coordinate } from "@/features/content/schema";
import type { Language } from "@/lib/localized-text";
import type { DevicePosition } from "@/services/location-provider";

import type { MapColors } from "./map-colors";
import type { MapMarker } from "./marker";
import type { MapScene } from "./scene";
import type { Tile, TileAddress } from "./tile-set";

/** Everything that the page draws, apart from the tiles, the selection and the position. */
export interface PageContent {
  scene: MapScene;
  markers: MapMarker[];
  colors: MapColors;
  language: Language;
}

/** From the app to the page. None is sent before the page's `ready` event. */
export type PageCommand =
  | { type: "setContent"; content: PageContent }
  | { type: "selectPin"; pinIndex: number }
  | { type: "setPosition"; position?: DevicePosition }
  | { type: "fitView"; coordinates: Coordinate[] }
  | { type: "changeZoom"; zoomDelta: number }
  | { type: "drawTile"; address: TileAddress; tile?: Tile };

const PageEventSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant("type", [
    v.object({ type: v.literal("ready") }),
    v.object({ type: v.literal("failed") }),
    v.object({ type: v.literal("pinPressed"), pinIndex: v.number() }),
    v.object({
      type: v.literal("tileRequested"),
      address: v.object({ z: v.number(), x: v.number(), y: v.number() }),
    }),
  ]),
);

/** From the page to the app. */
export type PageEvent = v.InferOutput<typeof PageEventSchema>;

export function parsePageEvent(message: string): PageEvent | undefined {
  const result = v.safeParse(PageEventSchema, message);
  return result.success ? result.output : undefined;
}
