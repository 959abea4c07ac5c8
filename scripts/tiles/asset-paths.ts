// npm runs every script from the project's root.
export const TILES_PATH = "assets/generated/map-tiles.content";
export const PAGE_PATH = "assets/generated/map-page.content";
