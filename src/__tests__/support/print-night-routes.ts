// Runs as a child process, because a Jest test cannot change its own time zone.

import { quoteFare } from "@/features/routes/lib/fares";
import { formatPlannedTime } from "@/features/routes/lib/planned-time";
import { rankRoutes } from "@/features/routes/lib/rank-routes";
import { getServiceStatus } from "@/features/routes/lib/service-status";
import { formatServiceStatus } from "@/features/routes/lib/status-labels";
import { i18n } from "@/i18n/i18n";
import { buildTripOptions } from "@dev/factories/routes";

import { shippedBundle, shippedContent } from "./shipped-bundle";

// Monday in Korea and Sunday in Los Angeles, so the day type differs as well as the hour.
const instant = new Date("2027-01-18T00:40:00+09:00");
const tripOptions = buildTripOptions({ travelerCount: 4 });
const { mainRoutes, notRunningRoutes } = rankRoutes(
  shippedContent.routesByDestinationId.get("icn-t2-myeongdong") ?? [],
  shippedBundle,
  { ...tripOptions, sortKey: "suggested", instant },
);

const rows = [...mainRoutes, ...notRunningRoutes].map((route) => ({
  title: route.titleEn,
  status: formatServiceStatus(getServiceStatus(route, shippedBundle, instant), i18n.t, "en"),
  quote: quoteFare(route, instant, tripOptions.travelerCount),
}));

process.stdout.write(
  JSON.stringify({
    localHour: instant.getHours(),
    timeLabel: formatPlannedTime(instant, "en"),
    rows,
  }),
);
