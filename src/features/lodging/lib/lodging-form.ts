import type { Lodging } from "@/features/traveler/lib/traveler-state";
import { normalizePastedText } from "@/lib/pasted-text";

import { isPhoneNumber } from "./phone-number";

/** In the order of the form. */
export const LODGING_FIELDS = ["name", "address", "phoneNumber"] as const;
export const EMPTY_LODGING: Lodging = { name: "", address: "", phoneNumber: "" };
/** Longer text would be too small to read in the large view of a small phone. */
export const MAX_FIELD_LENGTHS = { name: 80, address: 160, phoneNumber: 40 };

export type LodgingField = (typeof LODGING_FIELDS)[number];
export type LodgingErrorCode = "missing_address" | "too_long" | "invalid_phone_number";

export function normalizeLodging({ name, address, phoneNumber }: Lodging): Lodging {
  return {
    name: normalizePastedText(name),
    address: normalizePastedText(address),
    phoneNumber: normalizePastedText(phoneNumber),
  };
}

/** `lodging` is a result of `normalizeLodging`. */
export function findFieldError(
  lodging: Lodging,
  field: LodgingField,
): LodgingErrorCode | undefined {
  const text = lodging[field];
  if (text === "") return field === "address" ? "missing_address" : undefined;
  if (text.length > MAX_FIELD_LENGTHS[field]) return "too_long";
  if (field === "phoneNumber" && !isPhoneNumber(text)) return "invalid_phone_number";
  return undefined;
}
