import type { ContentIndex } from "@/features/content/lib/content-index";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { getLabel, getName, type Language } from "@/lib/localized-text";

import { formatMeters } from "./format-meters";
import { getLabelTexts, type MapMarker } from "./marker";
import { isLocated, pickCoordinate } from "./network";
import { buildNetworkMarkers } from "./network-markers";
import { offsetNorth } from "./projection";
import type { DistanceRing, MapScene } from "./scene";

const MIN_RING_LABEL_ZOOM = 15;

/** Returns every marker of Map View. Where two collide, the earlier one is displayed. */
export function buildSceneMarkers(
  scene: MapScene,
  step: ItineraryStep,
  content: ContentIndex,
  language: Language,
): MapMarker[] {
  const pinMarkers = scene.pins.map((pin, pinIndex): MapMarker => ({
    coordinate: pickCoordinate(pin),
    symbol: { kind: "pin", pinIndex },
    label: { ...getLabelTexts(getLabel(pin), language), emphasis: "high" },
  }));
  const stopMarkers = step.stops.filter(isLocated).map((stop): MapMarker => ({
    coordinate: pickCoordinate(stop),
    symbol: { kind: "stop", color: scene.ride?.isSchematic ? undefined : scene.ride?.color },
    label: { ...getLabelTexts(getName(stop), language), emphasis: "medium" },
  }));

  return [
    ...pinMarkers,
    ...stopMarkers,
    ...buildNetworkMarkers(content, language),
    ...scene.rings.flatMap(buildRingMarkers),
  ];
}

/** Equal labels are merged, so the southern one appears only if the northern one does not fit. */
function buildRingMarkers({ center, radiusMeters }: DistanceRing): MapMarker[] {
  return [radiusMeters, -radiusMeters].map((offsetMeters) => ({
    coordinate: offsetNorth(center, offsetMeters),
    symbol: { kind: "labelAnchor" },
    label: { title: formatMeters(radiusMeters), emphasis: "low" },
    minZoom: MIN_RING_LABEL_ZOOM,
  }));
}
