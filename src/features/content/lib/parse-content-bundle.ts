import * as v from "valibot";

import { ContentBundleSchema } from "@/features/content/schema/bundle";

import { ContentError } from "./content-error";
import { createContentIndex, type ContentIndex } from "./content-index";
import { validateRanges } from "./validate-ranges";
import { validateReferences } from "./validate-references";

/**
 * Parses, validates and indexes the text of a bundle file. It does not verify the checksum.
 * @throws ContentError for the first problem found.
 */
export function parseContentBundle(bundleText: string): ContentIndex {
  const result = v.safeParse(ContentBundleSchema, parseJson(bundleText), { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new ContentError(
      "invalid_schema",
      `${v.getDotPath(issue) ?? "bundle"}: ${issue.message}`,
    );
  }

  const content = createContentIndex(result.output);
  validateRanges(content.bundle);
  validateReferences(content);
  return content;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ContentError("invalid_json", `bundle is not valid JSON: ${String(error)}`);
  }
}
