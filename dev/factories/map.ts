import { createContentIndex } from "@/features/content/lib/content-index";
import { resolveStep } from "@/features/content/lib/itinerary";
import type { ContentBundle, Coordinate, Pin, Step } from "@/features/content/schema";
import { buildScene, type MapScene } from "@/features/map/lib/scene";

import { buildBundle, buildStation, buildStep, buildSteps, buildTransitLine } from "./content";

export const WEST: Coordinate = { lat: 37.55, lng: 126.97 };
export const CENTRAL: Coordinate = { lat: 37.56, lng: 126.98 };
export const EAST: Coordinate = { lat: 37.56, lng: 126.99 };

/** 111 m north of CENTRAL. */
export const EXIT_PIN: Pin = { label: "Exit 6", labelKo: "6번 출구", lat: 37.561, lng: 126.98 };
export const STATION_PIN: Pin = { label: "Central", labelKo: "중앙", ...CENTRAL };

/** Has three stations on the line "subway". The lines "express" and "bus" list no stations. */
export function buildMapBundle(firstStepOverrides: Partial<Step>): ContentBundle {
  return buildBundle({
    steps: buildSteps(firstStepOverrides),
    stations: [
      buildStation({ id: "west", nameEn: "West", nameKo: "서부", ...WEST }),
      buildStation({
        id: "central",
        nameEn: "Central",
        nameKo: "중앙",
        ...CENTRAL,
        entrances: [{ kind: "elevator", lat: 37.5605, lng: 126.981 }],
      }),
      buildStation({ id: "east", nameEn: "East", nameKo: "동부", ...EAST }),
      buildStation({ id: "unlocated" }),
    ],
    transitLines: [
      buildTransitLine({ id: "subway", stationIds: ["west", "central", "east"] }),
      buildTransitLine({ id: "express", mode: "airport_express" }),
      buildTransitLine({ id: "bus", mode: "airport_bus" }),
    ],
  });
}

export function buildMapScene(stepOverrides: Partial<Step>): MapScene {
  const content = createContentIndex(buildMapBundle(stepOverrides));
  const scene = buildScene(resolveStep(content, buildStep(stepOverrides)), content);
  if (!scene) throw new Error("stepOverrides has no coordinates");
  return scene;
}
