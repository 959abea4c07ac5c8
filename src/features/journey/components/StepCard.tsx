import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useAccessibilityFocus } from "@/components/use-accessibility-focus";
import { BookingButton } from "@/features/content/components/BookingButton";
import { getInstruction } from "@/features/content/lib/entity-fields";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import { MapThumbnail } from "@/features/map/components/MapThumbnail";
import { useLocalize } from "@/i18n/use-localize";

import { StepDetails } from "./StepDetails";
import { StepMetadata } from "./StepMetadata";

interface StepCardProps {
  step: ItineraryStep;
}

export function StepCard({ step }: StepCardProps): ReactNode {
  const localize = useLocalize();
  const instructionRef = useAccessibilityFocus(step.id);

  return (
    <>
      <StepMetadata step={step} />
      <AppText ref={instructionRef} variant="instruction" role="heading">
        {localize(getInstruction(step))}
      </AppText>
      {step.bookingUrl !== null && <BookingButton url={step.bookingUrl} />}
      <StepDetails step={step} />
      <MapThumbnail step={step} />
    </>
  );
}
