import type { Route } from "@/features/content/schema";
import { getKoreaDate, MINUTE_MS } from "@/lib/korea-time";
import type { LocalizedText } from "@/lib/localized-text";

import { listDepartureWindows, type DepartureWindow } from "./departure-windows";
import type { HolidayCalendar } from "./holidays";

/** A route is running if the wait at the platform or bay is no longer than this. */
export const MAX_WAIT_MINUTES = 90;
const ENDING_SOON_MINUTES = 40;

type DepartureStatus =
  /** `lastDepartureAt` is absent if the last connection of the day is unconfirmed. */
  | { kind: "running"; lastDepartureAt?: Date }
  | { kind: "ending_soon"; lastDepartureAt: Date }
  | { kind: "next_departure"; departureAt: Date; followingDepartureAt?: Date }
  /** The only remaining departure of a sparse service. */
  | { kind: "last_departure"; departureAt: Date };

export type ServiceStatus =
  | { kind: "unknown" }
  | { kind: "all_day" }
  | { kind: "not_running"; departureAt: Date; isFirstOfDay: boolean; isNextDay: boolean }
  | (DepartureStatus & { isConnectionUnconfirmed: boolean; boardingPoint?: LocalizedText });

/** Returns the status for a traveler who starts the first step of `route` at `instant`. */
export function getServiceStatus(
  route: Route,
  calendar: HolidayCalendar,
  instant: Date,
): ServiceStatus {
  const { serviceHours } = route;
  if (!serviceHours) return { kind: "unknown" };
  if (serviceHours.kind === "all_day") return { kind: "all_day" };

  const startMinute = Math.floor(instant.getTime() / MINUTE_MS);
  const boardingMs = (startMinute + serviceHours.accessMinutes) * MINUTE_MS;
  const [nextWindow, followingWindow] = listDepartureWindows(serviceHours, calendar, boardingMs);
  if (!nextWindow) return { kind: "unknown" };

  const departureMs = Math.max(nextWindow.startMs, boardingMs);
  if (departureMs - boardingMs > MAX_WAIT_MINUTES * MINUTE_MS) {
    const departureAt = new Date(departureMs);
    const isNextDay = getKoreaDate(departureAt) !== getKoreaDate(instant);
    return { kind: "not_running", departureAt, isFirstOfDay: nextWindow.isFirstOfDay, isNextDay };
  }

  const isSparse = nextWindow.startMs === nextWindow.endMs;
  return {
    ...(isSparse
      ? getSparseStatus(nextWindow, followingWindow)
      : getFrequentStatus(nextWindow, boardingMs)),
    isConnectionUnconfirmed: departureMs >= nextWindow.unconfirmedFromMs,
    boardingPoint: serviceHours.boardingPoint,
  };
}

/** A route with unknown hours counts as running, since no source says that it has stopped. */
export function isRunning(status: ServiceStatus): boolean {
  return status.kind !== "not_running";
}

function getSparseStatus(
  nextWindow: DepartureWindow,
  followingWindow?: DepartureWindow,
): DepartureStatus {
  const departureAt = new Date(nextWindow.startMs);
  if (nextWindow.isLastOfDay) return { kind: "last_departure", departureAt };

  const followingDepartureAt = followingWindow && new Date(followingWindow.startMs);
  return { kind: "next_departure", departureAt, followingDepartureAt };
}

function getFrequentStatus(
  { startMs, endMs, unconfirmedFromMs }: DepartureWindow,
  boardingMs: number,
): DepartureStatus {
  if (boardingMs < startMs) return { kind: "next_departure", departureAt: new Date(startMs) };

  const lastDepartureAt = new Date(endMs);
  if (endMs - boardingMs <= ENDING_SOON_MINUTES * MINUTE_MS) {
    return { kind: "ending_soon", lastDepartureAt };
  }
  return endMs < unconfirmedFromMs ? { kind: "running", lastDepartureAt } : { kind: "running" };
}
