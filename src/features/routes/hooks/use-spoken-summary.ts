import { useTranslation } from "react-i18next";

import { useSourceLabel } from "@/features/content/hooks/use-source-label";
import { getRouteTime } from "@/features/content/lib/entity-fields";
import { isStale } from "@/features/content/lib/staleness";
import type { Route } from "@/features/content/schema";
import type { FareQuote } from "@/features/routes/lib/fares";
import {
  formatFareBasis,
  formatParty,
  formatStepFreeAccess,
  formatSurcharge,
  formatTransfers,
  listBadges,
} from "@/features/routes/lib/route-labels";
import type { ServiceStatus } from "@/features/routes/lib/service-status";
import { formatConnectionWarning, formatServiceStatus } from "@/features/routes/lib/status-labels";
import { formatSpokenRange } from "@/i18n/format";
import { useLanguage } from "@/i18n/use-localize";
import { getTitle, localizeText } from "@/lib/localized-text";
import { useServices } from "@/services/services-context";

import { useTripOptions } from "./use-trip-options";

/** Returns everything that a route's row displays, as one label for screen readers. */
export function useSpokenSummary(route: Route, status: ServiceStatus, quote: FareQuote): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const { clock } = useServices();
  const { isStepFree } = useTripOptions();
  const sourceLabel = useSourceLabel(route);
  const party = formatParty(quote, t);

  return [
    localizeText(getTitle(route), language),
    formatServiceStatus(status, t, language),
    formatConnectionWarning(status, t),
    formatSpokenRange(getRouteTime(route), "minutes", t),
    formatSpokenRange(quote.unitFare, "krw", t),
    formatFareBasis(quote, t),
    party && `${party}: ${formatSpokenRange(quote.partyFare, "krw", t)}`,
    formatSurcharge(quote, t),
    formatTransfers(route, t),
    ...listBadges(route, t).map((badge) => badge.label),
    isStepFree && formatStepFreeAccess(route, t),
    sourceLabel,
    isStale(route.verifiedAt, clock.getNow()) && t("content.stale"),
  ]
    .filter(Boolean)
    .join(", ");
}
