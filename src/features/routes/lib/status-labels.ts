import type { TFunction } from "i18next";

import { formatKoreaTime } from "@/lib/korea-time";
import { localizeText, type Language } from "@/lib/localized-text";

import type { ServiceStatus } from "./service-status";

/** Returns a line such as "Next departures 01:20, 03:25 · Bay 18". */
export function formatServiceStatus(
  status: ServiceStatus,
  t: TFunction,
  language: Language,
): string {
  const departures = formatDepartures(status, t);
  const boardingPoint = "boardingPoint" in status ? status.boardingPoint : undefined;
  return boardingPoint ? `${departures} · ${localizeText(boardingPoint, language)}` : departures;
}

export function formatConnectionWarning(status: ServiceStatus, t: TFunction): string | undefined {
  const isUnconfirmed = "isConnectionUnconfirmed" in status && status.isConnectionUnconfirmed;
  return isUnconfirmed ? t("routes.status.connectionUnconfirmed") : undefined;
}

function formatDepartures(status: ServiceStatus, t: TFunction): string {
  switch (status.kind) {
    case "unknown":
      return t("routes.status.unknown");
    case "all_day":
      return t("routes.status.allDay");
    case "running":
      if (!status.lastDepartureAt) return t("routes.status.running");
      return t("routes.status.runningUntil", { time: formatKoreaTime(status.lastDepartureAt) });
    case "ending_soon":
      return t("routes.status.endingSoon", { time: formatKoreaTime(status.lastDepartureAt) });
    case "last_departure":
      return t("routes.status.lastDeparture", { time: formatKoreaTime(status.departureAt) });
    case "next_departure": {
      const time = formatKoreaTime(status.departureAt);
      if (!status.followingDepartureAt) return t("routes.status.nextDeparture", { time });
      const followingTime = formatKoreaTime(status.followingDepartureAt);
      return t("routes.status.nextDepartures", { time, followingTime });
    }
    case "not_running": {
      const clockTime = formatKoreaTime(status.departureAt);
      const time = status.isNextDay ? t("routes.status.nextDay", { time: clockTime }) : clockTime;
      return t(`routes.status.${status.isFirstOfDay ? "notRunning" : "longWait"}`, { time });
    }
  }
}
