import { formatDate } from "@/i18n/format";
import {
  createKoreaInstant,
  formatKoreaTime,
  getKoreaDate,
  isCalendarDate,
} from "@/lib/korea-time";
import type { Language } from "@/lib/localized-text";

const PLANNED_TIME_PATTERN = /^(20\d{2}-\d{2}-\d{2})T([01]\d|2[0-3]):([0-5]\d)$/;

/** Returns the route parameter for `instant`: YYYY-MM-DDTHH:mm in Korea time. */
export function serializePlannedTime(instant: Date): string {
  return `${getKoreaDate(instant)}T${formatKoreaTime(instant)}`;
}

/** Returns `undefined` if `parameter` is missing or is not a date and time that exist. */
export function parsePlannedTime(parameter = ""): Date | undefined {
  const [, date, hour, minute] = PLANNED_TIME_PATTERN.exec(parameter) ?? [];
  if (date === undefined || !isCalendarDate(date)) return undefined;
  return createKoreaInstant(date, Number(hour) * 60 + Number(minute));
}

/** Returns a label such as "Sat 6 Feb 09:00", in Korea time. */
export function formatPlannedTime(instant: Date, language: Language): string {
  const date = formatDate(getKoreaDate(instant), language, "withWeekday");
  return `${date} ${formatKoreaTime(instant)}`;
}
