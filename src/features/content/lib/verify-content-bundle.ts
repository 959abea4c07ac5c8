import { MAX_BUNDLE_BYTES } from "@/constants/bundle-limits";

import { ContentError } from "./content-error";
import type { ContentIndex } from "./content-index";
import { parseContentBundle } from "./parse-content-bundle";

/** Returns the lowercase hex SHA-256 digest of the UTF-8 encoding of `text`. */
type ComputeSha256 = (text: string) => Promise<string>;

/** Hashes `bundleJson` as written, unknown keys included, without its `checksum` key. */
export function computeBundleChecksum(
  bundleJson: object,
  computeSha256: ComputeSha256,
): Promise<string> {
  return computeSha256(serializeJson({ ...bundleJson, checksum: undefined }));
}

/**
 * Parses a bundle that did not ship with the app, and verifies its size and checksum.
 * @throws ContentError for the first problem found.
 */
export async function verifyContentBundle(
  bundleText: string,
  computeSha256: ComputeSha256,
): Promise<ContentIndex> {
  if (bundleText.length > MAX_BUNDLE_BYTES) {
    throw new ContentError(
      "oversized",
      `bundle length (${bundleText.length}) exceeds ${MAX_BUNDLE_BYTES} bytes`,
    );
  }

  const content = parseContentBundle(bundleText);
  const computedChecksum = await computeBundleChecksum(JSON.parse(bundleText), computeSha256);
  if (computedChecksum !== content.bundle.checksum) {
    throw new ContentError(
      "checksum_mismatch",
      `checksum ("${content.bundle.checksum}") differs from the computed "${computedChecksum}"`,
    );
  }
  return content;
}

// The schema ignores unknown keys, so excessive nesting under one first fails here.
function serializeJson(value: object): string {
  try {
    return JSON.stringify(value);
  } catch (error) {
    throw new ContentError("invalid_json", `bundle is nested too deeply: ${String(error)}`);
  }
}
