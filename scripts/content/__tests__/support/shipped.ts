import { readFileSync } from "node:fs";

import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";

import { BUNDLE_PATH } from "../../project";

export const SHIPPED_BUNDLE_TEXT = readFileSync(BUNDLE_PATH, "utf8");
export const shippedContent = parseContentBundle(SHIPPED_BUNDLE_TEXT);
