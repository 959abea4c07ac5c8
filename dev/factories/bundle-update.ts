import { createHash } from "node:crypto";

import type { ContentBundle } from "@/features/content/schema";

import { buildBundle } from "./content";

export const SHIPPED_VERSION = buildBundle().version;
export const UPDATE_VERSION = "2027.01.2";

/** Returns a bundle that is newer than the default one. */
export function buildUpdate(overrides: Partial<ContentBundle> = {}): ContentBundle {
  return buildBundle({ version: UPDATE_VERSION, publishedAt: "2027-01-10", ...overrides });
}

/** Returns the text of a bundle file, with a checksum computed independently of the app's code. */
export function serializeBundle(bundle: object): string {
  const payload = JSON.stringify({ ...bundle, checksum: undefined });
  return JSON.stringify({
    ...bundle,
    checksum: createHash("sha256").update(payload).digest("hex"),
  });
}

/** Returns the text of an update that has an unknown key holding 200,000 nested arrays. */
export function buildDeeplyNestedText(): string {
  const nestedArrays = "[".repeat(200_000) + "]".repeat(200_000);
  return serializeBundle(buildUpdate()).replace("{", `{"nested":${nestedArrays},`);
}
