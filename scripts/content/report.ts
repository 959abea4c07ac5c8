import { readFileSync } from "node:fs";

import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";

import { BUNDLE_PATH } from "./project";
import { runCommand } from "./run-command";
import { formatStalenessReport } from "./staleness-report";

async function reportStaleSources(): Promise<string> {
  const { bundle } = parseContentBundle(readFileSync(BUNDLE_PATH, "utf8"));
  return formatStalenessReport(bundle, new Date());
}

runCommand(reportStaleSources);
