import { readFileSync, writeFileSync } from "node:fs";
import { parseArgs } from "node:util";

import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";

import { BUNDLE_PATH } from "../content/project";
import { runCommand } from "../content/run-command";
import { PAGE_PATH, TILES_PATH } from "./asset-paths";
import { buildTileSet, serializeTileSet, type StreetInput } from "./build-tile-set";
import { loadDistricts } from "./districts";
import { buildMapPage } from "./map-page";
import { parseStreetFeatures } from "./street-features";

function readStreetInput(filePaths: string[]): StreetInput {
  const { bundle } = parseContentBundle(readFileSync(BUNDLE_PATH, "utf8"));
  return {
    features: filePaths.flatMap((filePath) =>
      parseStreetFeatures(readFileSync(filePath, "utf8"), filePath),
    ),
    pins: bundle.steps.flatMap((step) => step.pins),
  };
}

function writeAsset(filePath: string, text: string): string {
  writeFileSync(filePath, text);
  return `Wrote ${filePath} (${Buffer.byteLength(text)} bytes)`;
}

async function buildMapAssets(): Promise<string> {
  const { values } = parseArgs({ options: { streets: { type: "string", multiple: true } } });
  const streets = values.streets && readStreetInput(values.streets);
  const tilesText = serializeTileSet(buildTileSet(loadDistricts(), streets));
  const pageHtml = await buildMapPage();
  return [writeAsset(TILES_PATH, tilesText), writeAsset(PAGE_PATH, pageHtml)].join("\n");
}

runCommand(buildMapAssets);
