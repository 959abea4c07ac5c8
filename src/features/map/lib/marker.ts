import type { Coordinate } from "@/features/content/schema";
import {
  getPairedText,
  localizeText,
  type Language,
  type LocalizedText,
} from "@/lib/localized-text";

import type { MapSymbol } from "./symbols";

export interface MarkerLabel {
  title: string;
  /** The title in the other language. */
  subtitle?: string;
  emphasis: "high" | "medium" | "low";
  minZoom?: number;
}

/** A symbol at a coordinate. It is displayed from `minZoom` up to, but not at, `maxZoom`. */
export interface MapMarker {
  coordinate: Coordinate;
  symbol: MapSymbol;
  label?: MarkerLabel;
  minZoom?: number;
  maxZoom?: number;
}

export function getLabelTexts(
  text: LocalizedText,
  language: Language,
): Pick<MarkerLabel, "title" | "subtitle"> {
  return { title: localizeText(text, language), subtitle: getPairedText(text, language) };
}
