import type { TFunction } from "i18next";

import { getInstruction } from "@/features/content/lib/entity-fields";
import type { Route, Step } from "@/features/content/schema";
import { localizeText, type Language } from "@/lib/localized-text";
import { formatWon } from "@/lib/number-range";

import { requiresCash } from "./fares";

export interface Preparation {
  kind: "booking" | "cash" | "bankCard" | "transitCard";
  title: string;
  detail?: string;
}

/** Returns what the party should have ready before it starts the route. */
export function listPreparations(
  { route, steps }: { route: Route; steps: Step[] },
  travelerCount: number,
  t: TFunction,
  language: Language,
): Preparation[] {
  return [
    describeBooking(steps, t, language),
    describeCash(route, travelerCount, t),
    describeBankCard(route, steps, t, language),
    describeTransitCard(steps, t),
  ].filter((preparation) => preparation !== undefined);
}

function describeBooking(steps: Step[], t: TFunction, language: Language): Preparation | undefined {
  const instructions = steps
    .filter(isReservation)
    .map((step) => localizeText(getInstruction(step), language));
  if (instructions.length === 0) return undefined;
  return { kind: "booking", title: t("routes.ready.bookFirst"), detail: instructions.join("\n") };
}

/** A ticket sold on the spot may also have a booking link, so `stepType` decides when present. */
function isReservation({ stepType, bookingUrl }: Step): boolean {
  return stepType === undefined ? bookingUrl !== null : stepType === "reserve";
}

function describeCash(route: Route, travelerCount: number, t: TFunction): Preparation {
  const { cashAmountKrw } = route;
  if (!requiresCash(route)) {
    return { kind: "cash", title: t("routes.ready.noCash"), detail: t("routes.ready.noCashHint") };
  }
  if (cashAmountKrw === undefined) {
    return { kind: "cash", title: t("routes.ready.cash"), detail: t("routes.ready.cashHint") };
  }

  const title = t("routes.ready.cashAmount", { amount: formatWon(cashAmountKrw * travelerCount) });
  if (travelerCount === 1) return { kind: "cash", title };
  const detail = t("routes.ready.cashPerTraveler", { amount: formatWon(cashAmountKrw) });
  return { kind: "cash", title, detail };
}

function describeBankCard(
  { foreignCard }: Route,
  steps: Step[],
  t: TFunction,
  language: Language,
): Preparation | undefined {
  if (foreignCard === "no") return undefined;

  const notes = steps.flatMap(({ payMethod, paymentNote }) =>
    payMethod === "card" && paymentNote ? [localizeText(paymentNote, language)] : [],
  );
  const detail = [...new Set(notes)].join(" ") || t(`routes.ready.bankCardHint.${foreignCard}`);
  return { kind: "bankCard", title: t("routes.ready.bankCard"), detail };
}

function describeTransitCard(steps: Step[], t: TFunction): Preparation | undefined {
  if (!steps.some((step) => step.payMethod === "transit_card")) return undefined;
  return {
    kind: "transitCard",
    title: t("routes.ready.transitCard"),
    detail: t("routes.ready.transitCardHint"),
  };
}
