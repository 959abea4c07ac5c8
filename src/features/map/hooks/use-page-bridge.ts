import { useCallback, useEffect, useRef, useState, type RefObject } from "react";

import {
  parsePageEvent,
  type PageCommand,
  type PageContent,
} from "@/features/map/lib/page-messages";
import { getFocusCoordinates } from "@/features/map/lib/scene";
import { findTile, type TileSet } from "@/features/map/lib/tile-set";
import type { HtmlViewHandle } from "@/services/html-view";
import type { DevicePosition } from "@/services/location-provider";

const READY_TIMEOUT_MS = 15_000;

export interface PageBridgeOptions {
  content: PageContent;
  selectedPinIndex: number;
  position?: DevicePosition;
  onSelectPin: (pinIndex: number) => void;
  /** Must be a stable function. */
  onFailure: () => void;
}

interface PageBridge {
  viewRef: RefObject<HtmlViewHandle | null>;
  isReady: boolean;
  handleMessage: (message: string) => void;
  changeZoom: (zoomDelta: number) => void;
  fitView: () => void;
}

/** Synchronizes the page with `options` once it is ready, and answers its requests for tiles. */
export function usePageBridge(
  tileSet: TileSet | undefined,
  options: PageBridgeOptions,
): PageBridge {
  const { content, selectedPinIndex, position, onSelectPin, onFailure } = options;
  const { scene } = content;
  const viewRef = useRef<HtmlViewHandle>(null);
  const [isReady, setIsReady] = useState(false);

  const sendCommand = useCallback(
    (command: PageCommand) => {
      if (isReady) viewRef.current?.postMessage(JSON.stringify(command));
    },
    [isReady],
  );
  const fitView = useCallback(() => {
    const coordinates = getFocusCoordinates(scene).concat(position ?? []);
    sendCommand({ type: "fitView", coordinates });
  }, [sendCommand, scene, position]);

  // The view is fitted first, so that the page requests only the tiles that it will display.
  useEffect(fitView, [fitView]);
  useEffect(
    () => sendCommand({ type: "selectPin", pinIndex: selectedPinIndex }),
    [sendCommand, selectedPinIndex],
  );
  useEffect(() => sendCommand({ type: "setPosition", position }), [sendCommand, position]);
  useEffect(() => sendCommand({ type: "setContent", content }), [sendCommand, content]);

  useEffect(() => {
    if (isReady) return undefined;
    const timeoutId = setTimeout(onFailure, READY_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isReady, onFailure]);

  function handleMessage(message: string): void {
    const event = parsePageEvent(message);
    if (event?.type === "ready") setIsReady(true);
    if (event?.type === "failed") onFailure();
    if (event?.type === "pinPressed") onSelectPin(event.pinIndex);
    if (event?.type === "tileRequested" && tileSet) {
      const { address } = event;
      sendCommand({ type: "drawTile", address, tile: findTile(tileSet, address) });
    }
  }

  const changeZoom = (zoomDelta: number) => sendCommand({ type: "changeZoom", zoomDelta });
  return { viewRef, isReady, handleMessage, changeZoom, fitView };
}
