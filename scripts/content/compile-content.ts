import {
  computeBundleChecksum,
  verifyContentBundle,
} from "@/features/content/lib/verify-content-bundle";

import { checkEntries } from "./checks/entry-checks";
import { findUnusedEntries } from "./checks/references";
import { compileBundleJson } from "./compile/bundle";
import type { HolidayCalendar } from "./compile/holidays";
import { compileRoutes } from "./compile/routes";
import { parseCatalog } from "./load/catalog";
import { parseContentFile, type ContentFile } from "./load/raw-entries";
import type { ContentProblem } from "./problem";
import { computeSha256 } from "./sha256";

export interface CompileResult {
  /** Absent if `problems` has any. */
  bundleText?: string;
  problems: ContentProblem[];
  /** These fail `content:check` but not the build, so that unfinished work can be previewed. */
  unusedEntries: ContentProblem[];
}

export async function compileContent(
  files: ContentFile[],
  holidayCalendar: HolidayCalendar,
): Promise<CompileResult> {
  const parsedFiles = files.map(parseContentFile);
  const syntaxProblems = parsedFiles.flatMap((file) => file.problems);
  // Every reference into an unreadable file would be reported too, and would hide the cause.
  if (syntaxProblems.length > 0) return { problems: syntaxProblems, unusedEntries: [] };

  const entries = parsedFiles.flatMap((file) => file.entries);
  const { catalog, problems: schemaProblems } = parseCatalog(entries);
  const routeContent = compileRoutes(entries, catalog);
  const problems = [...schemaProblems, ...checkEntries(entries, catalog), ...routeContent.problems];
  const unusedEntries = findUnusedEntries(entries, catalog);
  if (problems.length > 0) return { problems, unusedEntries };

  const bundle: object = JSON.parse(compileBundleJson(catalog, routeContent, holidayCalendar));
  const checksum = await computeBundleChecksum(bundle, computeSha256);
  const bundleText = JSON.stringify({ ...bundle, checksum });
  await verifyContentBundle(bundleText, computeSha256);
  return { bundleText, problems, unusedEntries };
}
