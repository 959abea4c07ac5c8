import { act } from "@testing-library/react-native";

import type { PageCommand, PageEvent } from "@/features/map/lib/page-messages";
import type { TileSet } from "@/features/map/lib/tile-set";
import { buildMapBundle, EXIT_PIN, STATION_PIN } from "@dev/factories/map";
import { createFakeAssetReader } from "@dev/fakes/fake-asset-reader";
import { createFakeHtmlView } from "@dev/fakes/fake-html-view";

import { renderApp } from "./render-app";

type RenderMapOptions = Parameters<typeof renderApp>[0] & { tileSet?: TileSet };

export const MAP_BUNDLE = buildMapBundle({ pins: [EXIT_PIN, STATION_PIN] });

/** Starts the app with map assets, by default on the map of an exit and its station. */
export async function renderMap({
  tileSet = {},
  bundle = MAP_BUNDLE,
  ...options
}: RenderMapOptions = {}) {
  const { HtmlView, receivedMessages, getProps } = createFakeHtmlView();
  const assetReader = createFakeAssetReader({
    contentBundle: JSON.stringify(bundle),
    mapPage: "<!doctype html>",
    mapTiles: JSON.stringify(tileSet),
  });
  const readAssetSpy = jest.spyOn(assetReader, "readText");
  const app = await renderApp({
    url: "/map/step-1",
    ...options,
    services: { HtmlView, assetReader, ...options.services },
  });

  return {
    ...app,
    getReadAssetNames: () => readAssetSpy.mock.calls.flat(),
    getPageCommands: () => receivedMessages.map((message): PageCommand => JSON.parse(message)),
    emitPageEvent: (event: PageEvent) =>
      act(async () => getProps().onMessage(JSON.stringify(event))),
    killPageProcess: () => act(async () => getProps().onFailure()),
  };
}
