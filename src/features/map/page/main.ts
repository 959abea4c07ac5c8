// The entry point of the WebView page. `npm run tiles:build` bundles it; the app never imports it.
import { layerGroup } from "leaflet";

import type { PageCommand, PageContent } from "@/features/map/lib/page-messages";

import { postEvent, subscribeToCommands } from "./bridge";
import {
  createMap,
  createZoomQueue,
  fitView,
  getViewport,
  observeSize,
  revealCoordinate,
} from "./camera";
import { createMarkerLayers } from "./marker-layers";
import type { PageState } from "./page-state";
import { createShapeLayers } from "./shape-layers";
import { BridgedTileLayer, drawTile, releaseTileCanvas } from "./tile-layer";

window.addEventListener("error", () => postEvent({ type: "failed" }));

const state: PageState = { fittedCoordinates: [] };
const map = createMap("map");
const changeZoom = createZoomQueue(map);
const tileLayer = new BridgedTileLayer({ updateWhenIdle: false, keepBuffer: 1 });
const overlay = layerGroup().addTo(map);

function drawOverlay(): void {
  if (!state.content) return;
  const viewport = getViewport(map);
  const layers = [
    ...createShapeLayers(state.content, state, viewport.zoom),
    ...createMarkerLayers(state.content, state, viewport),
  ];
  overlay.clearLayers();
  for (const layer of layers) overlay.addLayer(layer);
}

function setContent(content: PageContent): void {
  state.content = content;
  document.documentElement.lang = content.language;
  for (const [name, color] of Object.entries(content.colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  document.body.classList.add("has-content");
  // Adding the layer again requests its tiles, which are then painted in the new colors.
  tileLayer.remove().addTo(map);
  drawOverlay();
}

function selectPin(pinIndex: number): void {
  state.selectedPinIndex = pinIndex;
  drawOverlay();
  const pin = state.content?.scene.pins[pinIndex];
  if (pin) revealCoordinate(map, pin);
}

function runCommand(command: PageCommand): void {
  switch (command.type) {
    case "setContent":
      setContent(command.content);
      break;
    case "selectPin":
      selectPin(command.pinIndex);
      break;
    case "setPosition":
      state.position = command.position;
      drawOverlay();
      break;
    case "fitView":
      state.fittedCoordinates = command.coordinates;
      fitView(map, command.coordinates);
      break;
    case "changeZoom":
      changeZoom(command.zoomDelta);
      break;
    case "drawTile":
      if (state.content) drawTile(command.address, command.tile, state.content.colors);
      break;
  }
}

map.on("moveend", drawOverlay);
tileLayer.on("tileunload", releaseTileCanvas);
observeSize(map, () => fitView(map, state.fittedCoordinates));
subscribeToCommands(runCommand);
postEvent({ type: "ready" });
