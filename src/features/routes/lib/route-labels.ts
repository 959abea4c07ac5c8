import type { TFunction } from "i18next";

import type { Tone } from "@/constants/theme";
import type { Route } from "@/features/content/schema";

import type { FareQuote } from "./fares";

const CARD_TONES: Record<Route["foreignCard"], Tone> = {
  yes: "success",
  partial: "warning",
  no: "danger",
};
const LUGGAGE_TONES: Record<Route["luggage"], Tone> = {
  easy: "success",
  medium: "warning",
  hard: "danger",
};
const RISK_TONES: Record<Route["transferRisk"], Tone> = {
  low: "success",
  med: "warning",
  high: "danger",
};

export interface RouteBadge {
  kind: "foreignCard" | "cash" | "luggage" | "risk";
  label: string;
  tone: Tone;
}

export function listBadges(route: Route, t: TFunction): RouteBadge[] {
  const { foreignCard, cashNeeded, luggage, transferRisk } = route;

  return [
    {
      kind: "foreignCard",
      label: t(`routes.badge.foreignCard.${foreignCard}`),
      tone: CARD_TONES[foreignCard],
    },
    {
      kind: "cash",
      label: t(`routes.badge.cash.${cashNeeded ? "yes" : "no"}`),
      tone: cashNeeded ? "warning" : "success",
    },
    { kind: "luggage", label: t(`routes.badge.luggage.${luggage}`), tone: LUGGAGE_TONES[luggage] },
    { kind: "risk", label: t(`routes.badge.risk.${transferRisk}`), tone: RISK_TONES[transferRisk] },
  ];
}

export function formatTransfers({ transfers }: Route, t: TFunction): string {
  return transfers === 0 ? t("routes.noTransfers") : t("routes.transfers", { count: transfers });
}

export function formatStepFreeAccess({ stepFreeAccess = "unknown" }: Route, t: TFunction): string {
  return t(`routes.stepFree.access.${stepFreeAccess}`);
}

/** Returns `undefined` for one traveler's per-person fare, which needs no explanation. */
export function formatFareBasis(quote: FareQuote, t: TFunction): string | undefined {
  if (quote.vehicleCount !== undefined) return t("routes.fare.perVehicle");
  return quote.travelerCount > 1 ? t("routes.fare.perPerson") : undefined;
}

/** Returns the caption of the party's total, or `undefined` for one traveler. */
export function formatParty(quote: FareQuote, t: TFunction): string | undefined {
  const { travelerCount, vehicleCount } = quote;
  if (travelerCount === 1) return undefined;
  if (vehicleCount === undefined) return t("routes.fare.party", { travelerCount });
  return t("routes.fare.partyInVehicles", { travelerCount, count: vehicleCount });
}

export function formatSurcharge({ surchargePercent }: FareQuote, t: TFunction): string | undefined {
  if (surchargePercent === 0) return undefined;
  return t("routes.fare.surcharge", { percent: surchargePercent });
}
