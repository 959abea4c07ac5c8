import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { verifyContentBundle } from "@/features/content/lib/verify-content-bundle";

import { formatProblems } from "./problem";
import { BUNDLE_PATH, compileProjectContent } from "./project";
import { runCommand } from "./run-command";
import { computeSha256 } from "./sha256";

async function checkBundleFile(filePath: string): Promise<string> {
  // INIT_CWD is the directory in which npm was invoked.
  const bundleText = readFileSync(path.resolve(process.env.INIT_CWD ?? ".", filePath), "utf8");
  const { bundle } = await verifyContentBundle(bundleText, computeSha256);
  return `${filePath} is valid: version ${bundle.version}, ${bundle.routes.length} routes`;
}

async function checkContentDirectory(): Promise<string> {
  const { bundleText, problems, unusedEntries } = await compileProjectContent();
  const allProblems = [...problems, ...unusedEntries];
  if (allProblems.length > 0) throw new Error(formatProblems(allProblems));

  if (!existsSync(BUNDLE_PATH) || readFileSync(BUNDLE_PATH, "utf8") !== bundleText) {
    throw new Error(`${BUNDLE_PATH} differs from content/. Run "npm run content:build".`);
  }
  return `content/ is valid and matches ${BUNDLE_PATH}`;
}

const [bundleFilePath] = process.argv.slice(2);
runCommand(() => (bundleFilePath ? checkBundleFile(bundleFilePath) : checkContentDirectory()));
