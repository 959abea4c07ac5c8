import type { LineColors } from "@/features/content/lib/line-colors";

import type { MapColors } from "./map-colors";
import type { Size } from "./pixel-geometry";

const PIN_LETTERS = "ABCDEFGHIJKLMNOPQRSTUVWXYZ";
const CHARACTER_WIDTHS = { latin: 6, hangul: 11 };

export const GLYPH_SIZE = 14;

// Even-odd path data in a square of GLYPH_SIZE. Lucide's outlines are illegible at this size.
const GLYPHS = {
  elevator: "M7 1l4 5H3zM7 13l4-5H3z",
  bus: "M4 1h6q2 0 2 2v10h-2v-1.5H4V13H2V3q0-2 2-2zM3.5 3v4h7V3zM3.5 8.5V10H5V8.5zM9 8.5V10h1.5V8.5z",
  train:
    "M5 1h4q3 0 3 3v5q0 2-2 2l1.5 2h-2l-1-2h-3l-1 2h-2L4 11q-2 0-2-2V4q0-3 3-3zM3.5 3.5v3h7v-3zM6 8v1.5h2V8z",
};

export type MapSymbol =
  | { kind: "pin"; pinIndex: number; isSelected?: boolean }
  | { kind: "exit"; text: string; isApproximate?: boolean }
  | { kind: "elevator"; isApproximate?: boolean }
  | { kind: "station"; text?: string; lineColors?: LineColors }
  | { kind: "stop" | "stationDot"; color?: string }
  | { kind: "busStop" | "position" | "labelAnchor" };

export interface SymbolStyle extends Size {
  cornerRadius: number;
  background: string;
  foreground?: string;
  borderColor: string;
  borderWidth: number;
  borderStyle?: "dashed";
  text?: string;
  glyph?: string;
}

export function getPinLetter(pinIndex: number): string {
  return PIN_LETTERS[pinIndex] ?? String(pinIndex + 1);
}

/** Describes a symbol for the page, the pin list and the legend. */
export function getSymbolStyle(symbol: MapSymbol, colors: MapColors): SymbolStyle {
  const outline = { borderColor: colors.casing, borderWidth: 1 };
  const facility = { ...outline, background: colors.facility, foreground: colors.onFacility };

  switch (symbol.kind) {
    case "pin":
      return {
        ...createCircle(32, colors.casing, 2),
        background: symbol.isSelected ? colors.selectedPin : colors.pin,
        foreground: symbol.isSelected ? colors.onSelectedPin : colors.onPin,
        text: getPinLetter(symbol.pinIndex),
      };
    case "exit":
      return {
        ...createBadge(symbol.text),
        ...outline,
        background: colors.exit,
        foreground: colors.onExit,
        ...(symbol.isApproximate && getApproximateStyle(colors)),
      };
    case "elevator":
      return {
        ...createBadge(),
        ...(symbol.isApproximate ? getApproximateStyle(colors) : facility),
        glyph: GLYPHS.elevator,
      };
    case "busStop":
      return { ...createBadge(), ...facility, glyph: GLYPHS.bus };
    case "station":
      return {
        ...facility,
        ...createCircle(26, colors.casing, 2),
        ...symbol.lineColors,
        ...(symbol.text ? { text: symbol.text } : { glyph: GLYPHS.train }),
        width: Math.max(26, 16 + estimateTextWidth(symbol.text)),
      };
    case "stop":
      return { ...createCircle(11, symbol.color ?? colors.text, 2.5), background: colors.casing };
    case "stationDot":
      return {
        ...createCircle(7, symbol.color ?? colors.textSecondary, 1.5),
        background: colors.casing,
      };
    case "position":
      return { ...createCircle(20, colors.onFacility, 3), background: colors.position };
    case "labelAnchor":
      return { ...createCircle(0, colors.casing, 0), background: colors.casing };
  }
}

function createCircle(diameter: number, borderColor: string, borderWidth: number) {
  return {
    width: diameter,
    height: diameter,
    cornerRadius: diameter / 2,
    borderColor,
    borderWidth,
  };
}

function createBadge(text = "") {
  const width = Math.max(20, 12 + estimateTextWidth(text));
  return { width, height: 20, cornerRadius: 6, text };
}

function estimateTextWidth(text = ""): number {
  return text.length * CHARACTER_WIDTHS[/[가-힣]/.test(text) ? "hangul" : "latin"];
}

function getApproximateStyle(colors: MapColors) {
  return {
    background: colors.casing,
    foreground: colors.text,
    borderColor: colors.textSecondary,
    borderWidth: 1,
    borderStyle: "dashed",
  } as const;
}
