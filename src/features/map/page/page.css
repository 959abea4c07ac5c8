@import "leaflet/dist/leaflet.css";

/* main.ts sets a custom property for each key of MapColors. */

html,
body,
#map {
  height: 100%;
  margin: 0;
  overflow: hidden;
  font-family: system-ui, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
  user-select: none;
}

body:not(.has-content) {
  opacity: 0;
}

#map {
  background: var(--land);
}

.marker,
.symbol {
  display: flex;
  align-items: center;
  justify-content: center;
}

.symbol {
  flex: none;
  box-sizing: border-box;
  font-size: 12px;
  font-weight: 700;
  line-height: 1;
  white-space: nowrap;
  fill: currentColor;
  fill-rule: evenodd;
}

.marker-pin .symbol {
  font-size: 15px;
}

.label {
  position: absolute;
  width: max-content;
  max-width: 136px;
  padding: 1px 3px;
  color: var(--text);
  font-size: 11px;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-wrap: balance;
  word-break: keep-all;
  overflow-wrap: anywhere;
  /* A halo, which keeps the text legible over lines and water. */
  text-shadow:
    1px 1px 1px var(--land),
    -1px 1px 1px var(--land),
    1px -1px 1px var(--land),
    -1px -1px 1px var(--land),
    0 0 3px var(--land);
}

.label-high {
  max-width: 140px;
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--casing);
  font-size: 13px;
  text-shadow: none;
}

.label-low,
.label-subtitle {
  color: var(--textSecondary);
  font-size: 11px;
  font-weight: 500;
}

#compass {
  position: absolute;
  top: 13px;
  left: 12px;
  z-index: 900;
  /* The right padding is the backdrop of the scale. */
  padding: 9px 92px 9px 18px;
  border-radius: 24px;
  background: var(--casing);
  color: var(--text);
  font-size: 11px;
  font-weight: 700;
  line-height: 14px;
  text-align: center;
  pointer-events: none;
}

#compass::before {
  display: block;
  width: 14px;
  height: 16px;
  background: currentColor;
  clip-path: polygon(50% 0, 100% 100%, 50% 75%, 0 100%);
  content: "";
}

#map .leaflet-control-scale {
  margin: 27px 0 0 54px;
}

#map .leaflet-control-scale-line {
  padding: 0 0 3px;
  border: 0;
  border-bottom: 2px solid;
  background: none;
  color: var(--text);
  font-size: 11px;
  font-weight: 700;
  text-shadow: none;
}
