import { readFileSync } from "node:fs";

import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";

export const shippedContent = parseContentBundle(
  readFileSync("assets/generated/bundle.content", "utf8"),
);
export const shippedBundle = shippedContent.bundle;
