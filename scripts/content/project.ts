import * as calendarsByYear from "@hyunbinseo/holidays-kr/all";

import { compileContent, type CompileResult } from "./compile-content";
import type { HolidayCalendar } from "./compile/holidays";
import { readContentFiles } from "./load/content-files";

// npm runs every script from the project's root.
const CONTENT_DIRECTORY = "content";
export const BUNDLE_PATH = "assets/generated/bundle.content";

export function compileProjectContent(): Promise<CompileResult> {
  return compileContent(readContentFiles(CONTENT_DIRECTORY), getOfficialHolidays());
}

function getOfficialHolidays(): HolidayCalendar {
  const calendars: HolidayCalendar[] = Object.values(calendarsByYear);
  return Object.fromEntries(calendars.flatMap((calendar) => Object.entries(calendar)));
}
