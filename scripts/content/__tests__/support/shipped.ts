import { readFileSync } from "node:fs";

import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";

import { BUNDLE_PATH } from "../../project";

export const shippedContent = parseContentBundle(readFileSync(BUNDLE_PATH, "utf8"));
