import { useState } from "react";

import {
  EMPTY_LODGING,
  findFieldError,
  LODGING_FIELDS,
  normalizeLodging,
  type LodgingErrorCode,
  type LodgingField,
} from "@/features/lodging/lib/lodging-form";
import type { Lodging } from "@/features/traveler/lib/traveler-state";
import { useTravelerState, useTravelerStore } from "@/features/traveler/stores/traveler-store";
import { containsHangul } from "@/lib/hangul";

export interface LodgingForm {
  /** The text as typed. Normalizing it in the inputs would interrupt Hangul composition. */
  draft: Lodging;
  hasChanges: boolean;
  hasSavedLodging: boolean;
  hasNonKoreanAddress: boolean;
  getVisibleError: (field: LodgingField) => LodgingErrorCode | undefined;
  updateField: (field: LodgingField, text: string) => void;
  /** Saves the draft, unless it has an invalid field. */
  saveDraft: () => { invalidField?: LodgingField };
  removeLodging: () => void;
}

export function useLodgingForm(): LodgingForm {
  const store = useTravelerStore();
  const savedLodging = useTravelerState((state) => state.lodging);
  const initialDraft = savedLodging ?? EMPTY_LODGING;
  const [draft, setDraft] = useState(initialDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lodging = normalizeLodging(draft);

  return {
    draft,
    hasChanges: LODGING_FIELDS.some((field) => lodging[field] !== initialDraft[field]),
    hasSavedLodging: savedLodging !== null,
    hasNonKoreanAddress: lodging.address !== "" && !containsHangul(lodging.address),
    getVisibleError(field) {
      const errorCode = findFieldError(lodging, field);
      // The other errors also apply to text that is merely unfinished.
      return isSubmitted || errorCode === "too_long" ? errorCode : undefined;
    },
    updateField: (field, text) => setDraft((current) => ({ ...current, [field]: text })),
    saveDraft() {
      setIsSubmitted(true);
      const invalidField = LODGING_FIELDS.find((field) => findFieldError(lodging, field));
      if (!invalidField) store.setState({ lodging });
      return { invalidField };
    },
    removeLodging() {
      setDraft(EMPTY_LODGING);
      setIsSubmitted(false);
      store.setState({ lodging: null });
    },
  };
}
