import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { formatProblems } from "./problem";
import { BUNDLE_PATH, compileProjectContent } from "./project";
import { runCommand } from "./run-command";

async function buildBundle(): Promise<string> {
  const { bundleText, problems } = await compileProjectContent();
  if (bundleText === undefined) throw new Error(formatProblems(problems));

  mkdirSync(path.dirname(BUNDLE_PATH), { recursive: true });
  writeFileSync(BUNDLE_PATH, bundleText);
  return `Wrote ${BUNDLE_PATH} (${Buffer.byteLength(bundleText)} bytes)`;
}

runCommand(buildBundle);
