import path from "node:path";

import { getEntities, getEntity, type ContentIndex } from "@/features/content/lib/content-index";
import { parseContentBundle } from "@/features/content/lib/parse-content-bundle";
import type { Step } from "@/features/content/schema";

import { compileContent } from "../../compile-content";
import { readContentFiles } from "../../load/content-files";
import type { ContentFile } from "../../load/raw-entries";
import { formatProblem, formatProblems } from "../../problem";

export const SAMPLE_FILES = readContentFiles(path.join(__dirname, "sample-content"));

export const SAMPLE_CALENDAR = {
  "2026-12-25": ["기독탄신일"],
  "2027-02-09": ["대체공휴일(설날)"],
  "2027-06-03": ["임시공휴일"],
};

/** Replaces the first occurrence of `searchText` in a sample file, or adds a file if it is new. */
export type Edit = [filePath: string, searchText: string, replacementText: string];

export async function compileSample(...edits: Edit[]): Promise<ContentIndex> {
  const { bundleText, problems } = await compileContent(applyEdits(edits), SAMPLE_CALENDAR);
  if (bundleText === undefined) throw new Error(formatProblems(problems));
  return parseContentBundle(bundleText);
}

export async function listSampleProblems(...edits: Edit[]): Promise<string[]> {
  const { problems, unusedEntries } = await compileContent(applyEdits(edits), SAMPLE_CALENDAR);
  return [...problems, ...unusedEntries].map(formatProblem);
}

export function getRouteSteps(content: ContentIndex, routeId: string): Step[] {
  return getEntities(content.steps, getEntity(content.routes, routeId).stepIds);
}

function applyEdits(edits: Edit[]): ContentFile[] {
  const textsByPath = new Map(SAMPLE_FILES.map(({ filePath, text }) => [filePath, text]));
  for (const [filePath, searchText, replacementText] of edits) {
    const text = textsByPath.get(filePath) ?? "";
    if (!text.includes(searchText)) throw new Error(`${filePath} lacks "${searchText}"`);
    textsByPath.set(filePath, text.replace(searchText, replacementText));
  }
  return [...textsByPath].map(([filePath, text]) => ({ filePath, text }));
}
