import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useAccessibilityFocus } from "@/components/use-accessibility-focus";
import { BookingButton } from "@/features/content/components/BookingButton";
import { getInstruction } from "@/features/content/lib/entity-fields";
import type { ItineraryStep } from "@/features/content/lib/itinerary";
import type { Route } from "@/features/content/schema";
import { LodgingCard } from "@/features/lodging/components/LodgingCard";
import { MapThumbnail } from "@/features/map/components/MapThumbnail";
import { useLocalize } from "@/i18n/use-localize";

import { StepDetails } from "./StepDetails";
import { StepMetadata } from "./StepMetadata";
import { SurchargeNotice } from "./SurchargeNotice";

interface StepCardProps {
  route: Route;
  step: ItineraryStep;
}

export function StepCard({ route, step }: StepCardProps): ReactNode {
  const localize = useLocalize();
  const instructionRef = useAccessibilityFocus(step.id);

  return (
    <>
      <StepMetadata step={step} />
      <AppText ref={instructionRef} variant="instruction" role="heading">
        {localize(getInstruction(step))}
      </AppText>
      {step.bookingUrl !== null && <BookingButton url={step.bookingUrl} />}
      {step.line?.mode === "taxi" && step.stepType !== "exit" && <LodgingCard variant="taxi" />}
      {step.fareMinKrw !== null && <SurchargeNotice route={route} />}
      <StepDetails step={step} />
      <MapThumbnail step={step} />
    </>
  );
}
