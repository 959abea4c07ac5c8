import { DomUtil, SVG } from "leaflet";

import type { MarkerLabel } from "@/features/map/lib/marker";
import type { Size } from "@/features/map/lib/pixel-geometry";
import { GLYPH_SIZE, type SymbolStyle } from "@/features/map/lib/symbols";

// Content reaches the DOM only through `textContent`, so a label that holds HTML stays text.

const labelSizes = new WeakMap<MarkerLabel, Size>();

export function createSymbolElement(style: SymbolStyle): HTMLElement {
  const element = DomUtil.create("div", "symbol");
  element.textContent = style.text ?? "";
  Object.assign(element.style, {
    width: `${style.width}px`,
    height: `${style.height}px`,
    border: `${style.borderWidth}px ${style.borderStyle ?? "solid"} ${style.borderColor}`,
    borderRadius: `${style.cornerRadius}px`,
    background: style.background,
    color: style.foreground,
  });
  if (style.glyph) element.append(createGlyphElement(style.glyph));
  return element;
}

export function createLabelElement({ title, subtitle, emphasis }: MarkerLabel): HTMLElement {
  const element = DomUtil.create("div", `label label-${emphasis}`);
  DomUtil.create("div", "label-title", element).textContent = title;
  if (subtitle) DomUtil.create("div", "label-subtitle", element).textContent = subtitle;
  return element;
}

/** Cached, because each measurement forces a layout. */
export function measureLabel(label: MarkerLabel): Size {
  const cachedSize = labelSizes.get(label);
  if (cachedSize) return cachedSize;

  const element = document.body.appendChild(createLabelElement(label));
  const size = { width: element.offsetWidth, height: element.offsetHeight };
  element.remove();
  labelSizes.set(label, size);
  return size;
}

function createGlyphElement(pathData: string): SVGElement {
  const svg = SVG.create("svg");
  svg.setAttribute("width", String(GLYPH_SIZE));
  svg.setAttribute("height", String(GLYPH_SIZE));
  svg.appendChild(SVG.create("path")).setAttribute("d", pathData);
  return svg;
}
