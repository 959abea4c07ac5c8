import * as calendarsByYear from "@hyunbinseo/holidays-kr/all";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { compileContent, type CompileResult } from "./compile-content";
import type { HolidayCalendar } from "./compile/holidays";
import type { ContentFile } from "./load/raw-entries";

// npm runs every script from the project's root.
const CONTENT_DIRECTORY = "content";
export const BUNDLE_PATH = "assets/generated/bundle.content";

export function compileProjectContent(): Promise<CompileResult> {
  return compileContent(readContentFiles(), getOfficialHolidays());
}

function readContentFiles(): ContentFile[] {
  return readdirSync(CONTENT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.ya?ml$/.test(filePath))
    .map((filePath) => filePath.replaceAll(path.sep, "/"))
    .sort()
    .map((filePath) => ({
      filePath,
      text: readFileSync(path.join(CONTENT_DIRECTORY, filePath), "utf8"),
    }));
}

function getOfficialHolidays(): HolidayCalendar {
  const calendars: HolidayCalendar[] = Object.values(calendarsByYear);
  return Object.fromEntries(calendars.flatMap((calendar) => Object.entries(calendar)));
}
