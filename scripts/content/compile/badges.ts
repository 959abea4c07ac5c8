import type { Route, TransportMode } from "@/features/content/schema";

import type { PaymentEntry } from "../schema";

const MODES_WITHOUT_LUGGAGE_SPACE: TransportMode[] = ["airport_rail", "subway"];
const BUS_MODES: TransportMode[] = ["airport_bus", "intercity_bus"];

export function rateForeignCard(payments: PaymentEntry[]): Route["foreignCard"] {
  const ratings = payments.map(({ foreignCard }) => foreignCard);
  if (ratings.every((rating) => rating === "yes")) return "yes";
  return ratings.every((rating) => rating === "no") ? "no" : "partial";
}

/** One point for each transfer, and one for each vehicle without luggage space. */
export function rateLuggage(modes: TransportMode[]): Route["luggage"] {
  const transferCount = modes.length - 1;
  const rideCountWithoutLuggageSpace = modes.filter((mode) =>
    MODES_WITHOUT_LUGGAGE_SPACE.includes(mode),
  ).length;
  const score = transferCount + rideCountWithoutLuggageSpace;
  if (score === 0) return "easy";
  return score <= 2 ? "medium" : "hard";
}

export function rateTransferRisk(modes: TransportMode[]): Route["transferRisk"] {
  const transferCount = modes.length - 1;
  if (transferCount === 0) return "low";
  return transferCount === 1 ? "med" : "high";
}

export function rateStepFreeAccess(
  modes: TransportMode[],
  isConfirmedStepFree: boolean,
): Route["stepFreeAccess"] {
  if (modes.some((mode) => BUS_MODES.includes(mode))) return "no";
  return isConfirmedStepFree ? "yes" : "unknown";
}
